import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount, useSync } from '../../hooks/useAccount';
import { useDevice, useRuntime } from '../../hooks/useRuntime';
import { buildReminders } from '../../sync/reminders/buildReminders';
import { useOpenTrips } from '../trips/useMyTrips';

const MIN_UPCOMING_TRIP_COUNT = 20;

/** Trips that were never started stay at the head of the list, and can push the upcoming ones to a later page. */
function useUpcomingPages({ data, error, hasNextPage, isFetching, fetchNextPage }, isDriver) {
  useEffect(() => {
    if (!isDriver || !hasNextPage || isFetching || error) return;
    const upcomingTrips = data.filter(({ startAt }) => Date.parse(startAt) > Date.now());
    if (upcomingTrips.length < MIN_UPCOMING_TRIP_COUNT) fetchNextPage();
  }, [isDriver, data, error, hasNextPage, isFetching, fetchNextPage]);
}

function useReminderSchedule(scheduler) {
  const locale = useLocale();
  const { isDriver } = useAccount().user;
  const clockOffsetMs = useStore(useRuntime().connectionStore, (connection) => connection.clockOffsetMs);
  const { query, reservations } = useOpenTrips({ enabled: isDriver });
  // Offline with nothing cached, the list is unknown and not empty.
  const isKnown = !isDriver || query.data !== undefined;
  useUpcomingPages(query, isDriver);

  useEffect(() => {
    if (!isKnown) return;
    scheduler.setSchedule({
      reminders: isDriver ? buildReminders(locale, reservations, clockOffsetMs) : [],
      channelName: locale.t('reminders.name'),
    });
  }, [scheduler, locale, isDriver, isKnown, reservations, clockOffsetMs, query.dataUpdatedAt]);
}

/** Keeps the driver's reminders in step with their trips whatever the screen, and opens the trip of a tapped one. */
export function ReminderMonitor() {
  const device = useDevice();
  const navigation = useNavigation();
  const { reminders: scheduler } = useSync();
  useReminderSchedule(scheduler);

  // The permission can change in the system's settings.
  useEffect(() => {
    scheduler.refresh();
    return device.subscribeToForeground(scheduler.refresh);
  }, [device, scheduler]);

  useEffect(
    () =>
      device.reminders.subscribeToTaps((reservationId) =>
        navigation.navigate('ReservationDetail', { reservationId }),
      ),
    [device, navigation],
  );

  return null;
}
