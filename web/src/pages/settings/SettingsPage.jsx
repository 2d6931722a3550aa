import { Anchor, Stack } from '@mantine/core';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { version } from '../../../package.json';
import { DetailList, DetailRow } from '../../components/DetailPanel';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { AccountCard } from './AccountCard';
import { OrganizationCard } from './OrganizationCard';
import { PreferencesCard } from './PreferencesCard';
import classes from './settings.module.css';

const CREDIT_URLS = {
  map: 'https://www.openstreetmap.org/copyright',
  towns: 'https://www.geonames.org/',
  font: 'https://rsms.me/inter/',
};

function AboutCard() {
  const { t } = useLocale();

  return (
    <Panel title={t('settings.sections.about')}>
      <div className={classes.body}>
        <DetailList>
          <DetailRow label={t('settings.version')}>{`${t('appName')} ${version}`}</DetailRow>
          {Object.entries(CREDIT_URLS).map(([name, url]) => (
            <DetailRow key={name} label={t(`consoleSettings.credits.${name}.label`)}>
              <Anchor href={url} target="_blank" rel="noreferrer" c="inherit" fw={500} underline="always">
                {t(`consoleSettings.credits.${name}.source`)}
              </Anchor>
            </DetailRow>
          ))}
        </DetailList>
      </div>
    </Panel>
  );
}

export function SettingsPage() {
  return (
    <Page>
      <div className={classes.columns}>
        <Stack gap="lg">
          <AccountCard />
          <PreferencesCard />
        </Stack>
        <Stack gap="lg">
          <OrganizationCard />
          <AboutCard />
        </Stack>
      </div>
    </Page>
  );
}
