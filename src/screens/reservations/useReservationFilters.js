import { resolveReservationFilters } from '@redlane/common/queries/reservationFilters';
import { useState } from 'react';
import { useSearchText } from '../../hooks/useSearchText';

export const NO_FILTERS = { date: null, clientId: null, driverId: null, vehicleId: null, seriesId: null };

/** The list's search, status chip and filters, starting from the route's params. `query` is for the API. */
export function useReservationFilters({ status: initialStatus = null, ...initialFilters } = {}) {
  const search = useSearchText();
  const [chosenStatus, setStatus] = useState(initialStatus);
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...initialFilters });
  const [filterLabels, setFilterLabels] = useState({});
  const hasFilters = Object.values(filters).some(Boolean);
  const { status, query } = resolveReservationFilters({ ...filters, q: search.q, status: chosenStatus });

  /** `labels` names the chosen client and driver, by id. */
  function applyFilters(newFilters, labels) {
    setFilters(newFilters);
    setFilterLabels({ ...filterLabels, ...labels });
  }

  function clearFilters() {
    search.setText('');
    setStatus(null);
    setFilters(NO_FILTERS);
  }

  return {
    search,
    status,
    setStatus,
    filters,
    filterLabels,
    applyFilters,
    clearFilters,
    isFiltered: search.q !== '' || hasFilters || !['open', 'all'].includes(status),
    query,
  };
}
