const SECTION_PATH = '/reservations';

/** Opens a reservation. From the list, whose `location` this is then, it keeps the filters. */
export function buildReservationUrl({ pathname, search }, reservation, { isAssigning = false } = {}) {
  const searchParams = new URLSearchParams(pathname.startsWith(SECTION_PATH) ? search : '');
  if (isAssigning) searchParams.set('assign', '1');
  else searchParams.delete('assign');
  return { pathname: `${SECTION_PATH}/${reservation.id}`, search: searchParams.toString() };
}
