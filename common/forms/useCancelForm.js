import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { formatReservationNumber } from '../format/names';
import { useLocale } from '../locales/LocaleProvider';
import { useCancelFollowingOccurrences, useCancelReservation } from '../queries/reservations';
import { createCancelFormSchema } from '../schemas/reservations';
import { useSchemaForm } from './useSchemaForm';

/**
 * The form that cancels `reservation`, alone or, when it `hasScopeChoice`, with the following ones of its series.
 * `cancelTrips` resolves to the text that confirms it.
 */
export function useCancelForm(reservation) {
  const { t } = useLocale();
  const { id, version, seriesId, allowedActions } = reservation;
  const schemaForm = useSchemaForm(() => createCancelFormSchema(t).extend({ scope: z.string() }), {
    reason: '',
    scope: 'single',
  });
  const singleMutation = useCancelReservation(id);
  const followingMutation = useCancelFollowingOccurrences(id);
  const scope = useWatch({ control: schemaForm.form.control, name: 'scope' });
  // A trip that has started can no longer be edited, and is cancelled on its own.
  const hasScopeChoice = Boolean(seriesId) && allowedActions.includes('edit');
  const isFollowing = hasScopeChoice && scope === 'following';

  async function cancelTrips({ reason }) {
    if (isFollowing) {
      const { occurrenceCount } = await followingMutation.mutateAsync({ reason, version });
      return t('series.cancelled', { count: occurrenceCount });
    }
    await singleMutation.mutateAsync({ reason, version });
    return t('reservationDetail.cancelled', { number: formatReservationNumber(reservation) });
  }

  return {
    schemaForm,
    cancelTrips,
    hasScopeChoice,
    confirmLabel: t(isFollowing ? 'series.confirmCancel' : 'reservationDetail.confirmCancel'),
    keepLabel: t(isFollowing ? 'series.keepTrips' : 'reservationDetail.keepTrip'),
  };
}
