import { useState } from 'react';
import { formatReservationNumber } from '../format/names';
import { useLocale } from '../locales/LocaleProvider';
import { useCreateTrackingLink, useRevokeTrackingLinks } from '../queries/tracking';

/** Revoking ends all links at once, so a link is valid unless the oldest valid one is newer. */
function isLinkValid(link, { firstCreatedAt }) {
  return Boolean(link && firstCreatedAt) && Date.parse(firstCreatedAt) <= Date.parse(link.createdAt);
}

/**
 * Shares and revokes a reservation's tracking links. `url` is the link that this screen created, while it is valid.
 *
 * @param {object} statusQuery From useTrackingLinkStatus, with its data.
 * @param {(url: string) => Promise<void>} platform.deliverUrl Copies the link or opens the share sheet.
 */
export function useTripSharing(reservation, statusQuery, platform) {
  const { deliverUrl, requestConfirmation, showSuccess, showError } = platform;
  const { t } = useLocale();
  const createMutation = useCreateTrackingLink(reservation.id);
  const revokeMutation = useRevokeTrackingLinks(reservation.id);
  const [isSharing, setIsSharing] = useState(false);
  const createdLink = createMutation.data;
  const { linkCount } = statusQuery.data;

  /** Reuses the created link, unless another user has revoked it since the last fetch. */
  async function obtainLink() {
    const status = createdLink && (await statusQuery.refetch({ throwOnError: true })).data;
    return status && isLinkValid(createdLink, status) ? createdLink : createMutation.mutateAsync();
  }

  async function shareLink() {
    setIsSharing(true);
    await obtainLink()
      .then(({ url }) => deliverUrl(url))
      .catch(showError);
    setIsSharing(false);
  }

  async function revokeLinks() {
    const isConfirmed = await requestConfirmation({
      title: t('trackingLink.revokeTitle', { number: formatReservationNumber(reservation) }),
      message: t('trackingLink.revokeMessage'),
      confirmLabel: t('trackingLink.revoke'),
      cancelLabel: t('actions.goBack'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeMutation.mutateAsync().then(() => showSuccess(t('trackingLink.revoked')), showError);
  }

  return {
    description: linkCount > 0 ? t('trackingLink.activeLinks', { count: linkCount }) : t('trackingLink.hint'),
    url: isLinkValid(createdLink, statusQuery.data) ? createdLink.url : null,
    isSharing,
    isRevoking: revokeMutation.isPending,
    shareLink,
    revokeLinks,
  };
}
