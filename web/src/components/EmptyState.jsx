import { Button, Center, Stack, Text, Title } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { SearchX } from 'lucide-react';

// A page of small panels sets the variable.
const ICON_SIZE = 'var(--empty-state-icon-size, 88px)';

/** Says what belongs here. The children are what to do next. */
export function EmptyState({ icon: Icon, title, message, children }) {
  return (
    <Stack flex={1} align="center" justify="center" gap="sm" p="xl" ta="center">
      <Center
        w={ICON_SIZE}
        h={ICON_SIZE}
        mb="sm"
        bdrs="50%"
        bg="var(--color-fill-pressed)"
        c="var(--color-text-secondary)"
      >
        <Icon size="46%" strokeWidth={1.5} aria-hidden />
      </Center>
      <Title order={2}>{title}</Title>
      <Text c="var(--color-text-secondary)" maw={360} mb="sm" textWrap="balance">
        {message}
      </Text>
      {children}
    </Stack>
  );
}

export function NoMatchState({ onClearFilters }) {
  const { t } = useLocale();

  return (
    <EmptyState icon={SearchX} title={t('states.noMatchTitle')} message={t('states.noMatchMessage')}>
      <Button variant="default" onClick={onClearFilters}>
        {t('actions.clearFilters')}
      </Button>
    </EmptyState>
  );
}
