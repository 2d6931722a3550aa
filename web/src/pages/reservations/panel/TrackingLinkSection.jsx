import { Button, Group, Text, TextInput, Title } from '@mantine/core';
import { useTripSharing } from '@redlane/common/hooks/useTripSharing';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useTrackingLinkStatus } from '@redlane/common/queries/tracking';
import { Link2 } from 'lucide-react';
import { Badge } from '../../../components/Badge';
import { DetailSection } from '../../../components/DetailPanel';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useCopyLink } from '../../../hooks/useCopyLink';
import { useToast } from '../../../hooks/useToast';

function SharingSection({ reservation, statusQuery }) {
  const { t } = useLocale();
  const { linkCount, canCreate, canRevoke } = statusQuery.data;
  const sharing = useTripSharing(reservation, statusQuery, {
    ...useToast(),
    requestConfirmation: useConfirmation(),
    deliverUrl: useCopyLink(t('trackingLink.copied')),
  });

  return (
    <DetailSection>
      <div>
        <Group gap="sm" mih={22}>
          <Title order={3}>{t('trackingLink.title')}</Title>
          {linkCount > 0 && <Badge tone="success">{t('trackingLink.shared')}</Badge>}
        </Group>
        <Text c="dimmed">{sharing.description}</Text>
      </div>
      {(canCreate || canRevoke) && (
        <Group gap="sm">
          {canCreate && (
            <Button
              variant="default"
              leftSection={<Link2 size={16} />}
              loading={sharing.isSharing}
              onClick={sharing.shareLink}
            >
              {t('trackingLink.copy')}
            </Button>
          )}
          {canRevoke && (
            <Button
              variant="subtle"
              c="var(--color-primary-text)"
              px="sm"
              loading={sharing.isRevoking}
              onClick={sharing.revokeLinks}
            >
              {t('trackingLink.revoke')}
            </Button>
          )}
        </Group>
      )}
      {sharing.url && (
        <TextInput
          readOnly
          aria-label={t('trackingLink.url')}
          value={sharing.url}
          onFocus={({ target }) => target.select()}
        />
      )}
    </DetailSection>
  );
}

/** Shown to whoever may share the trip, and to every reader once it is shared. */
export function TrackingLinkSection({ reservation }) {
  const statusQuery = useTrackingLinkStatus(reservation.id);
  const isVisible = statusQuery.data?.canCreate || statusQuery.data?.linkCount > 0;
  return isVisible ? <SharingSection reservation={reservation} statusQuery={statusQuery} /> : null;
}
