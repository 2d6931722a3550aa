import { useLocale } from '@redlane/common/locales/LocaleProvider';
import LogOut from 'lucide-react-native/icons/log-out';
import { Button } from '../../components/Button';
import { useSync } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';

function describeConsequence(t, { reports, trips }) {
  const reportCount = reports.store.getState().unsentCount;
  const tripUpdateCount = trips.store.getState().unsentCount;
  const unsentWork = [
    reportCount > 0 && t('signOut.reportCount', { count: reportCount }),
    tripUpdateCount > 0 && t('signOut.tripUpdateCount', { count: tripUpdateCount }),
  ]
    .filter(Boolean)
    .join(', ');
  return unsentWork ? t('signOut.unsentMessage', { unsentWork }) : t('signOut.message');
}

export function SignOutButton({ variant = 'danger' }) {
  const { t } = useLocale();
  const { device, session } = useRuntime();
  const sync = useSync();

  async function confirmSignOut() {
    const isConfirmed = await device.dialogs.requestConfirmation({
      title: t('signOut.title'),
      message: describeConsequence(t, sync),
      confirmLabel: t('signOut.action'),
      cancelLabel: t('actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await session.signOut();
  }

  return <Button variant={variant} icon={LogOut} label={t('signOut.action')} onPress={confirmSignOut} />;
}
