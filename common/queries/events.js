import { listEvents } from '../api/events';
import { usePagedQuery } from './usePagedQuery';

export function useEvents(filters, options) {
  return usePagedQuery(['events'], listEvents, filters, options);
}
