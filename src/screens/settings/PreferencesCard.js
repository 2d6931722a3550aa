import { LANGUAGE_VALUES } from '@redlane/common/api/generated/constants';
import { useAccountSetting } from '@redlane/common/hooks/useAccountSetting';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import Mail from 'lucide-react-native/icons/mail';
import { useStore } from 'zustand';
import { Card, CardSection } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline, useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

const APPEARANCES = ['system', 'light', 'dark'];

/** The phone's language changes at once. The account's, which the mails use, follows when online. */
function LanguageSetting() {
  const { t, language } = useLocale();
  const { user } = useAccount();
  const { session, settingsStore } = useRuntime();
  const isOffline = useIsOffline();
  const { pendingValue, saveValue } = useAccountSetting('language', {
    ...useToast(),
    refreshAccount: session.refreshAccount,
  });

  function selectLanguage(selectedLanguage) {
    settingsStore.setState({ language: selectedLanguage });
    if (!isOffline) saveValue(selectedLanguage);
  }

  return (
    <Field label={t('settings.language')}>
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGE_VALUES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={language}
        onChange={selectLanguage}
      />
      {user.language !== language && pendingValue === null && (
        <Notice
          tone="neutral"
          icon={Mail}
          message={t(`settings.mailLanguage.${user.language}`)}
          actionLabel={t('settings.switchMailLanguage')}
          onAction={isOffline ? undefined : () => selectLanguage(language)}
        />
      )}
    </Field>
  );
}

export function PreferencesCard() {
  const { t } = useLocale();
  const { settingsStore } = useRuntime();
  const appearance = useStore(settingsStore, (settings) => settings.appearance);

  return (
    <Card>
      <CardSection>
        <LanguageSetting />
      </CardSection>
      <CardSection>
        <Field label={t('settings.appearance')}>
          <SegmentedControl
            label={t('settings.appearance')}
            options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
            value={appearance}
            onChange={(value) => settingsStore.setState({ appearance: value })}
          />
        </Field>
      </CardSection>
    </Card>
  );
}
