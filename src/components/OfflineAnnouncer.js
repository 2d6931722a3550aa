import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOffline } from '../hooks/useRuntime';

/** Announces an outage once. Every screen of the stack mounts its own OfflineBanner. */
export function OfflineAnnouncer() {
  const { t } = useLocale();
  useAnnouncement(useIsOffline() && t('states.offlineTitle'));
  return null;
}
