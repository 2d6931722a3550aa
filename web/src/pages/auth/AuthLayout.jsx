import { Group, Stack, Text, Title } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import logoUrl from '../../../../assets/logo.svg';
import classes from './AuthLayout.module.css';

/** A card over the dark map, for the pages that come before the console. */
export function AuthLayout({ title, subtitle, children }) {
  const { t } = useLocale();

  return (
    <main className={classes.layout}>
      <title>{`${title} · ${t('appName')}`}</title>
      <div className={classes.hero}>
        <Group gap="md" fz={32} fw={700}>
          <img src={logoUrl} alt="" width={48} height={48} />
          {t('appName')}
        </Group>
        <Text size="xl" maw={320} className={classes.tagline}>
          {t('signIn.tagline')}
        </Text>
        <Text size="xs" className={classes.credit}>
          {t('signIn.mapCredit')}
        </Text>
      </div>
      <Stack gap="xl" className={classes.card}>
        <div>
          <Title fz={28}>{title}</Title>
          <Text size="md" mt="xs" c="var(--color-text-secondary)">
            {subtitle}
          </Text>
        </div>
        {children}
      </Stack>
    </main>
  );
}
