import { formatReservationNumber } from '@redlane/common/format/names';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useReservations } from '@redlane/common/queries/reservations';
import { useQueryClient } from '@tanstack/react-query';
import { containsWords } from '../../sync/reports/mergeReports';

/** A report is about a trip that has taken place or is about to, so only a search looks past today. */
function useRecentReservations(q, options) {
  const { getDate } = useLocale();
  return useReservations({ q, toDate: q ? null : getDate(), order: 'desc' }, options);
}

/** Fills the read cache, so that the form can offer reservations after the connection is lost. */
export function usePrefetchedReservations(isEnabled) {
  useRecentReservations('', { enabled: isEnabled });
}

/** Every reservation that any screen has loaded, latest start first. */
function listCachedReservations(queryClient) {
  const reservations = queryClient
    .getQueriesData({ queryKey: ['reservations'] })
    .flatMap(([, data]) => data?.pages?.flatMap((page) => page.items) ?? [data])
    .filter((reservation) => reservation?.number !== undefined);
  const reservationsById = new Map(reservations.map((reservation) => [reservation.id, reservation]));
  return [...reservationsById.values()].sort(
    (first, second) => Date.parse(second.startAt) - Date.parse(first.startAt),
  );
}

function matchesSearch(reservation, q) {
  const { pickupAddress, destAddress, vehicle } = reservation;
  return containsWords([formatReservationNumber(reservation), pickupAddress, destAddress, vehicle?.plate], q);
}

/** The server's `reservations` with their `query`, or the cached ones, without a query, when it does not answer. */
export function useReservationChoices(q) {
  const queryClient = useQueryClient();
  const query = useRecentReservations(q);
  if (!query.error?.isUnreachable) return { reservations: query.data ?? [], query };
  return { reservations: listCachedReservations(queryClient).filter((item) => matchesSearch(item, q)) };
}
