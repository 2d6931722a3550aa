const SECTION_PATH = '/reservations';

/** Opens a reservation. From the list, whose `location` this is then, it keeps the filters. */
export function buildReservationUrl({ pathname, search }, reservation, { isAssigning = false } = {}) {
  const searchParams = new URLSearchParams(pathname.startsWith(SECTION_PATH) ? search : '');
  if (isAssigning) searchParams.set('assign', '1');
  else searchParams.delete('assign');
  return { pathname: `${SECTION_PATH}/${reservation.id}`, search: searchParams.toString() };
}

/** The list of a series' trips, with `reservationId` open when it is given. */
export function buildSeriesUrl(seriesId, reservationId) {
  const pathname = reservationId ? `${SECTION_PATH}/${reservationId}` : SECTION_PATH;
  return { pathname, search: `seriesId=${seriesId}` };
}
