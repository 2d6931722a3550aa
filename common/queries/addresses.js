import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import {
  createSavedAddress,
  deleteSavedAddress,
  listSavedAddresses,
  searchAddresses,
  updateSavedAddress,
} from '../api/addresses';
import { useApiClient } from '../api/ApiClientContext';
import { LIMITS } from '../api/generated/constants';
import { usePagedQuery } from './usePagedQuery';

// Every keystroke makes a cache entry, so they are dropped soon.
const SEARCH_CACHE_TIME_MS = 30_000;

/** About 1 km: enough to rank results, and a moving phone does not repeat the search at every fix. */
function roundCoordinate(degrees) {
  return Number(degrees.toFixed(2));
}

/**
 * `data` is the results for `text`; while they load, it stays those of the previous text (`isPlaceholderData`).
 * A request whose text is no longer current is cancelled. An empty text lists saved and recent addresses.
 *
 * @param {{ lat: number, lng: number } | null} [near] Results near this point come first.
 */
export function useAddressSearch(text, near, options) {
  const client = useApiClient();
  const query = {
    q: text.trim().slice(0, LIMITS.maxNameLength),
    ...(near && { lat: roundCoordinate(near.lat), lng: roundCoordinate(near.lng) }),
  };

  return useQuery({
    queryKey: ['addressSearch', query],
    queryFn: ({ signal }) => searchAddresses(client, query, signal),
    select: (response) => response.items,
    placeholderData: keepPreviousData,
    gcTime: SEARCH_CACHE_TIME_MS,
    ...options,
  });
}

export function useSavedAddresses(filters, options) {
  return usePagedQuery(['savedAddresses'], listSavedAddresses, filters, options);
}

export function useCreateSavedAddress() {
  const client = useApiClient();
  return useMutation({ mutationFn: (values) => createSavedAddress(client, values) });
}

export function useUpdateSavedAddress(savedAddressId) {
  const client = useApiClient();
  return useMutation({ mutationFn: (changes) => updateSavedAddress(client, savedAddressId, changes) });
}

export function useDeleteSavedAddress(savedAddressId) {
  const client = useApiClient();
  return useMutation({ mutationFn: () => deleteSavedAddress(client, savedAddressId) });
}
