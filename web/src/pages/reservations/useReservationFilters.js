import { resolveReservationFilters } from '@redlane/common/queries/reservationFilters';
import { dateFilterSchema, useUrlFilters } from '../../hooks/useUrlFilters';

const NO_FILTERS = {
  q: '',
  status: null,
  date: null,
  clientId: null,
  driverId: null,
  vehicleId: null,
  requesterId: null,
  seriesId: null,
  needsAttention: null,
};

// A date from an edited URL could not be formatted.

/** The list's filters, from the URL. `status` is the selected chip, and `query` is for the API. */
export function useReservationFilters() {
  const { filters: urlFilters, setFilters, clearFilters } = useUrlFilters(NO_FILTERS);
  const filters = { ...urlFilters, date: dateFilterSchema.parse(urlFilters.date) };
  const { status, query } = resolveReservationFilters(filters);
  const hasFilters = Object.values({ ...filters, status: null }).some(Boolean);

  return {
    filters,
    status,
    query,
    setFilters,
    clearFilters,
    isFiltered: hasFilters || !['open', 'all'].includes(status),
  };
}
