import { useAccountSetting } from '@redlane/common/hooks/useAccountSetting';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { Card, CardSection } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline, useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

export function EmailSettingCard() {
  const { t } = useLocale();
  const { user } = useAccount();
  const { session } = useRuntime();
  const isOffline = useIsOffline();
  const { pendingValue, saveValue } = useAccountSetting('emailNotifications', {
    ...useToast(),
    refreshAccount: session.refreshAccount,
  });

  return (
    <Card>
      <CardSection>
        <SwitchRow
          label={t('notifications.email')}
          description={
            isOffline ? t('inbox.emailOffline') : t('notifications.emailHint', { email: user.email })
          }
          // A stored account may lack the field until its next refresh. The server's default is true.
          value={pendingValue ?? user.emailNotifications ?? true}
          isDisabled={isOffline || pendingValue !== null}
          onChange={saveValue}
        />
      </CardSection>
    </Card>
  );
}
