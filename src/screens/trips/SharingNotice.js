import { useLocale } from '@redlane/common/locales/LocaleProvider';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useStore } from 'zustand';
import { Notice } from '../../components/Notice';
import { useSync } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useLocationPermission } from './useLocationPermission';

/** Why the position is not shared, with the way to share it. */
export function SharingNotice() {
  const { t } = useLocale();
  const { links, location } = useDevice();
  const { trips } = useSync();
  const { showError } = useToast();
  const sharingStatus = useStore(trips.positionStore, (state) => state.sharingStatus);
  const requestLocationPermission = useLocationPermission();

  async function allowLocation() {
    await requestLocationPermission();
    await trips.refreshSharing();
  }

  const remedy = {
    askable: { labelKey: 'sharing.allow', runAction: allowLocation },
    denied: { labelKey: 'sharing.openSettings', runAction: links.openSystemSettings },
    servicesOff: { labelKey: 'sharing.openSettings', runAction: location.openServicesSettings },
    failed: { labelKey: 'actions.retry', runAction: trips.refreshSharing },
  }[sharingStatus];
  if (!remedy) return null;

  return (
    <Notice
      icon={MapPinOff}
      message={t(`sharing.causes.${sharingStatus}`)}
      actionLabel={t(remedy.labelKey)}
      onAction={() => remedy.runAction().catch(showError)}
    />
  );
}
