import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useUpdateAccount } from '@redlane/common/queries/account';
import { useState } from 'react';
import { Card, CardSection } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../hooks/useAccount';
import { useIsOffline, useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

export function EmailSettingCard() {
  const { t } = useLocale();
  const { user } = useAccount();
  const { session } = useRuntime();
  const { showError } = useToast();
  const isOffline = useIsOffline();
  const updateMutation = useUpdateAccount();
  const [pendingValue, setPendingValue] = useState(null);

  async function saveValue(emailNotifications) {
    setPendingValue(emailNotifications);
    await updateMutation.mutateAsync({ emailNotifications }).then(session.refreshAccount, showError);
    setPendingValue(null);
  }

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
