import { QueryErrorNotice } from './QueryError';
import { SkeletonRowsCard } from './Skeleton';

/** In place of a card whose `query` has no data yet: its skeleton, or its failure. */
export function PendingCard({ query }) {
  return query.error ? <QueryErrorNotice query={query} /> : <SkeletonRowsCard />;
}
