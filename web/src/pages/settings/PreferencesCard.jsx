import { Input, SegmentedControl, Switch, useMantineColorScheme } from '@mantine/core';
import { LANGUAGE_VALUES } from '@redlane/common/api/generated/constants';
import { useAccountSetting } from '@redlane/common/hooks/useAccountSetting';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Mail } from 'lucide-react';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { useAccount } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import classes from './settings.module.css';

const APPEARANCES_BY_COLOR_SCHEME = { auto: 'system', light: 'light', dark: 'dark' };

function SegmentedSetting({ label, description, ...controlProps }) {
  return (
    <Input.Wrapper label={label} labelElement="div" description={description}>
      <SegmentedControl fullWidth aria-label={label} {...controlProps} />
    </Input.Wrapper>
  );
}

/** This browser's language changes first. The account's, which the mails use, follows. */
function LanguageSetting() {
  const { t, language } = useLocale();
  const { user } = useAccount();
  const { session, localization } = useRuntime();
  const { showError } = useToast();
  const { pendingValue, saveValue } = useAccountSetting('language', {
    refreshAccount: session.refreshAccount,
    showError,
  });

  function selectLanguage(selectedLanguage) {
    localization.selectLanguage(selectedLanguage).then(() => saveValue(selectedLanguage), showError);
  }

  return (
    <>
      <SegmentedSetting
        label={t('settings.language')}
        description={t('consoleSettings.languageHint')}
        data={LANGUAGE_VALUES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={language}
        onChange={selectLanguage}
      />
      {user.language !== language && pendingValue === null && (
        <Notice
          tone="neutral"
          icon={Mail}
          message={t(`settings.mailLanguage.${user.language}`)}
          actionLabel={t('settings.switchMailLanguage')}
          onAction={() => selectLanguage(language)}
        />
      )}
    </>
  );
}

function EmailNotificationsSetting() {
  const { t } = useLocale();
  const { user } = useAccount();
  const { session } = useRuntime();
  const { pendingValue, saveValue } = useAccountSetting('emailNotifications', {
    ...useToast(),
    refreshAccount: session.refreshAccount,
  });

  function savePreference(emailNotifications) {
    // Two requests could arrive out of order, and disabling the switch would take the focus from it.
    if (pendingValue === null) saveValue(emailNotifications);
  }

  return (
    <Switch
      label={t('notifications.email')}
      description={t('notifications.emailHint', { email: user.email })}
      checked={pendingValue ?? user.emailNotifications}
      onChange={({ target }) => savePreference(target.checked)}
    />
  );
}

export function PreferencesCard() {
  const { t } = useLocale();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const appearanceOptions = Object.entries(APPEARANCES_BY_COLOR_SCHEME).map(([value, appearance]) => ({
    value,
    label: t(`settings.appearances.${appearance}`),
  }));

  return (
    <Panel title={t('consoleSettings.preferences')}>
      <div className={classes.body}>
        <LanguageSetting />
        <SegmentedSetting
          label={t('settings.appearance')}
          description={t('consoleSettings.appearanceHint')}
          data={appearanceOptions}
          value={colorScheme}
          onChange={setColorScheme}
        />
        <EmailNotificationsSetting />
      </div>
    </Panel>
  );
}
