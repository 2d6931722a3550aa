import { QueryErrorState } from './QueryError';
import { ScrollContent } from './Screen';
import { SkeletonCards } from './Skeleton';

/** Renders `children(data)` as soon as there is data, cached or fresh, and else the skeleton or the failure. */
export function QueryState({ query, skeleton = <SkeletonCards cardCount={3} lineCount={3} />, children }) {
  if (query.data !== undefined && !query.error?.isAccessDenied) return children(query.data);
  return <ScrollContent>{query.error ? <QueryErrorState query={query} /> : skeleton}</ScrollContent>;
}
