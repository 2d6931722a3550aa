import { useSearchParams } from 'react-router';
import { z } from 'zod';

/** A URL can hold anything: a filter that is no date counts as none. */
export const dateFilterSchema = z.iso.date().catch(null);

/**
 * Keeps a list's filters in the URL's query. `defaults` names them; null and '' mean no filter.
 * A filter that equals its default stays out of the URL.
 */
export function useUrlFilters(defaults) {
  const [searchParams, setSearchParams] = useSearchParams();
  const names = Object.keys(defaults);
  const filters = Object.fromEntries(names.map((name) => [name, searchParams.get(name) ?? defaults[name]]));

  function setFilters(changes) {
    const newParams = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries(changes)) {
      if ((value ?? '') === (defaults[name] ?? '')) newParams.delete(name);
      else newParams.set(name, value ?? '');
    }
    setSearchParams(newParams, { replace: true });
  }

  return {
    filters,
    setFilters,
    isFiltered: names.some((name) => searchParams.has(name)),
    clearFilters: () => setFilters(defaults),
  };
}
