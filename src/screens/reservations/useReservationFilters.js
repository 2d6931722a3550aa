import { useState } from 'react';
import { useSearchText } from '../../hooks/useSearchText';

export const NO_FILTERS = { date: null, clientId: null, driverId: null, vehicleId: null };

const HISTORY_STATUSES = ['all', 'completed', 'cancelled'];

/** The list's search, status chip and filters, starting from the route's params. `query` is for the API. */
export function useReservationFilters({ status: initialStatus = null, ...initialFilters } = {}) {
  const search = useSearchText();
  const [chosenStatus, setStatus] = useState(initialStatus);
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...initialFilters });
  const [filterLabels, setFilterLabels] = useState({});
  const hasFilters = Object.values(filters).some(Boolean);
  // Until a chip is chosen, a search or a date also finds the trips that are over.
  const status = chosenStatus ?? (search.q || filters.date ? 'all' : 'open');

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
    isFiltered: search.text !== '' || hasFilters || !['open', 'all'].includes(status),
    query: {
      ...filters,
      q: search.q || null,
      status: status === 'all' ? null : status,
      order: HISTORY_STATUSES.includes(status) && !filters.date ? 'desc' : 'asc',
    },
  };
}
