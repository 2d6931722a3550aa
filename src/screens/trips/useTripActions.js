import { useNavigation } from '@react-navigation/native';
import { formatReservationNumber } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useServerNow } from '../../hooks/useServerNow';
import { useAccount, useSync } from '../../hooks/useAccount';
import { useReservationWithQueuedActions } from '../../hooks/useReservationWithQueuedActions';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import { useLocationPermission } from './useLocationPermission';

const CLOCK_INTERVAL_MS = 5000;

function getTripState(reservation, { userId, hasActiveTrip, now }) {
  if (reservation.driverId !== userId) return null;
  if (reservation.status === 'in_progress') return 'running';
  if (reservation.status !== 'assigned') return null;
  if (now < Date.parse(reservation.earliestStartAt)) return 'early';
  return hasActiveTrip ? 'waiting' : 'startable';
}

/** `runAction` ignores a second tap while the first one runs, and passes the time of the tap. */
function useExclusiveAction() {
  const { showError } = useToast();
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);

  async function runAction(performAction) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setIsBusy(true);
    await performAction(Date.now()).catch(showError);
    isBusyRef.current = false;
    setIsBusy(false);
  }

  return { isBusy, runAction };
}

/**
 * What the signed-in driver can do with a reservation, offline too. `tripState` is `early`, `waiting` (for the end of
 * another trip), `startable` or `running`. It is null for anyone else, and once the trip is over.
 */
export function useTripActions(cachedReservation) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { dialogs, haptics } = useDevice();
  const { trips } = useSync();
  const userId = useAccount().user.id;
  const reservation = useReservationWithQueuedActions(cachedReservation);
  const hasActiveTrip = useStore(trips.store, (state) => state.activeTrip !== null);
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const requestLocationPermission = useLocationPermission();
  const { isBusy, runAction } = useExclusiveAction();

  function openTrip() {
    navigation.navigate('ActiveTrip', { reservationId: reservation.id }, { pop: true });
  }

  async function startTrip(tappedAtMs) {
    if (!(await requestLocationPermission())) return;
    await trips.startTrip(reservation, tappedAtMs);
    haptics.signalSuccess();
    openTrip();
  }

  async function endTrip() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('activeTrip.endTitle', { number: formatReservationNumber(reservation) }),
      message: t('activeTrip.endMessage'),
      confirmLabel: t('activeTrip.end'),
      cancelLabel: t('activeTrip.keepDriving'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await trips.endTrip(reservation);
    haptics.signalSuccess();
    openTrip();
  }

  return {
    tripState: getTripState(reservation, { userId, hasActiveTrip, now }),
    isBusy,
    openTrip,
    startTrip: () => runAction(startTrip),
    endTrip: () => runAction(endTrip),
  };
}
