import { useTripSharing } from '@redlane/common/hooks/useTripSharing';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useTrackingLinkStatus } from '@redlane/common/queries/tracking';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { Card } from '../../components/Card';
import { CardAction, CardActions } from '../../components/CardActions';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useDevice, useIsOffline } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

function SharingCard({ reservation, statusQuery }) {
  const { t, formatDay, formatTime, getDate } = useLocale();
  const { links, dialogs } = useDevice();
  const isOffline = useIsOffline();
  const { linkCount, canCreate, canRevoke } = statusQuery.data;
  // The message may be read on another day, so it names the date.
  const time = `${formatDay(getDate(reservation.startAt))}, ${formatTime(reservation.startAt)}`;
  const sharing = useTripSharing(reservation, statusQuery, {
    ...useToast(),
    requestConfirmation: dialogs.requestConfirmation,
    deliverUrl: (url) => links.shareText(t('trackingLink.shareMessage', { time, url })),
  });

  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Link2} tone={linkCount > 0 ? 'success' : 'neutral'} />}
        title={t('trackingLink.title')}
        subtitle={sharing.description}
      />
      {(canCreate || canRevoke) && (
        <CardActions>
          {canCreate && (
            <CardAction
              icon={Share2}
              label={t('trackingLink.share')}
              isBusy={sharing.isSharing}
              isDisabled={isOffline}
              onPress={sharing.shareLink}
            />
          )}
          {canRevoke && (
            <CardAction
              icon={Link2Off}
              label={t('trackingLink.revoke')}
              isEmphasized
              isBusy={sharing.isRevoking}
              isDisabled={isOffline}
              onPress={sharing.revokeLinks}
            />
          )}
        </CardActions>
      )}
    </Card>
  );
}

/** Shown to whoever may share the trip, and to every reader, such as its driver, once it is shared. */
export function TrackingLinkCard({ reservation, refetchInterval }) {
  const statusQuery = useTrackingLinkStatus(reservation.id, { refetchInterval });
  const isVisible = statusQuery.data?.canCreate || statusQuery.data?.linkCount > 0;
  return isVisible ? <SharingCard reservation={reservation} statusQuery={statusQuery} /> : null;
}
