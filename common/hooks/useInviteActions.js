import { useState } from 'react';
import { useLocale } from '../locales/LocaleProvider';
import { useRenewInvite } from '../queries/users';

/**
 * Resends and shares the invite of `user`, one action at a time. `busyAction` is 'resend', 'share' or null.
 *
 * @param {(invite: { code: string, url: string }) => Promise<void>} platform.deliverInvite Copies or shares it.
 */
export function useInviteActions(user, { deliverInvite, showSuccess, showError }) {
  const { t } = useLocale();
  const renewMutation = useRenewInvite(user.id);
  const [busyAction, setBusyAction] = useState(null);

  async function resendInvite() {
    await renewMutation.mutateAsync();
    showSuccess(t('userForm.invited', { email: user.email }));
  }

  async function shareInvite() {
    // Sharing twice must not revoke the code that was shared first.
    await deliverInvite(renewMutation.data ?? (await renewMutation.mutateAsync()));
  }

  async function runAction(actionName, performAction) {
    if (busyAction) return;
    setBusyAction(actionName);
    await performAction().catch(showError);
    setBusyAction(null);
  }

  return {
    invite: renewMutation.data,
    busyAction,
    resendInvite: () => runAction('resend', resendInvite),
    shareInvite: () => runAction('share', shareInvite),
  };
}
