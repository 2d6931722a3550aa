import { useNavigation } from '@react-navigation/native';
import { describeError } from '@redlane/common/format/errors';
import { formatReservationNumber } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useAccount, useSync } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useOpenTrips } from './useMyTrips';

const OPEN_TRIPS_POLL_INTERVAL_MS = 60_000;

/** Keeps the driver's trips cached for offline use, and has the queue check a trip on which the two disagree. */
function useTripReconciliation(trips) {
  const { isDriver } = useAccount().user;
  const { query } = useOpenTrips({ enabled: isDriver, refetchInterval: OPEN_TRIPS_POLL_INTERVAL_MS });
  const serverTripId = query.data?.find(({ status }) => status === 'in_progress')?.id;

  useEffect(() => {
    if (serverTripId !== trips.store.getState().activeTrip?.reservation.id) trips.requestServerCheck();
  }, [trips, serverTripId, query.dataUpdatedAt]);
}

/** Tells the driver that the server ended or refused a trip. The notice stays stored until it is acknowledged. */
function useTripNotices(trips) {
  const { t } = useLocale();
  const { dialogs, haptics } = useDevice();
  const trip = useStore(trips.store, (state) => state.trips.find(({ noticeCode }) => noticeCode !== null));
  const reservationId = trip?.reservation.id;

  const showNotice = useEffectEvent(async () => {
    const { reservation, noticeCode } = trip;
    const number = formatReservationNumber(reservation);
    const cause = describeError(t, { code: noticeCode });
    const reason = reservation.cancelReason && t('tripNotice.reason', { reason: reservation.cancelReason });
    haptics.signalError();
    await dialogs.requestConfirmation({
      title: t(`tripNotice.titles.${noticeCode}`, {
        number,
        defaults: [{ scope: 'tripNotice.titles.refused' }],
      }),
      message: [cause, reason, t('tripNotice.sharingStopped')].filter(Boolean).join('\n'),
      confirmLabel: t('tripNotice.acknowledge'),
    });
    await trips.dismissNotice(reservation.id);
  });

  useEffect(() => {
    if (reservationId) showNotice();
  }, [reservationId]);
}

function useStorageWarning(trips) {
  const { t } = useLocale();
  const { showWarning } = useToast();
  const hasStorageError = useStore(trips.store, (state) => state.hasStorageError);
  const showStorageWarning = useEffectEvent(() => showWarning(t('tripNotice.storageTitle')));

  useEffect(() => {
    if (hasStorageError) showStorageWarning();
  }, [hasStorageError]);
}

/** Follows the signed-in driver's trips whatever the screen, and reopens the active one at launch. */
export function TripMonitor() {
  const { trips } = useSync();
  const navigation = useNavigation();
  useTripReconciliation(trips);
  useTripNotices(trips);
  useStorageWarning(trips);

  useEffect(() => {
    const { activeTrip } = trips.store.getState();
    if (activeTrip) navigation.navigate('ActiveTrip', { reservationId: activeTrip.reservation.id });
  }, [trips, navigation]);

  return null;
}
