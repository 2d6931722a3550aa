import { resolveReservationFilters } from '@redlane/common/queries/reservationFilters';
import { z } from 'zod';
import { dateFilterSchema, useUrlFilters } from '../../hooks/useUrlFilters';

const NO_FILTERS = {
  q: '',
  status: null,
  date: null,
  month: null,
  clientId: null,
  driverId: null,
  vehicleId: null,
  requesterId: null,
  seriesId: null,
  needsAttention: null,
};

// A month from an edited URL could not be formatted.
const monthFilterSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .catch(null);

/** The list's filters, from the URL. `status` is the selected chip, and `query` is for the API. */
export function useReservationFilters() {
  const { filters: urlFilters, setFilters, clearFilters } = useUrlFilters(NO_FILTERS);
  const filters = {
    ...urlFilters,
    date: dateFilterSchema.parse(urlFilters.date),
    month: monthFilterSchema.parse(urlFilters.month),
  };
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
