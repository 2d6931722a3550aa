import { formatReservationNumber } from '@redlane/common/format/names';
import { searchItems } from '@redlane/common/format/searchText';
import { useLinkableReservations } from '@redlane/common/queries/reports';
import { useQueryClient } from '@tanstack/react-query';

/** Fills the read cache, so that the form can offer reservations after the connection is lost. */
export function usePrefetchedReservations(isEnabled) {
  useLinkableReservations({ q: '' }, { enabled: isEnabled });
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

function listSearchedTexts(reservation) {
  const { pickupAddress, destAddress, vehicle } = reservation;
  return [formatReservationNumber(reservation), pickupAddress, destAddress, vehicle?.plate];
}

/** The server's `reservations` with their `query`, or the cached ones, without a query, when it does not answer. */
export function useReservationChoices(q) {
  const queryClient = useQueryClient();
  const query = useLinkableReservations({ q });
  if (!query.error?.isUnreachable) return { reservations: query.data ?? [], query };
  return { reservations: searchItems(listCachedReservations(queryClient), q, listSearchedTexts) };
}
