import { createDatabase } from './database/database.js';

/**
 * The first argument of every service. A request adds `actor` and `organization` after authentication,
 * and a write replaces `db` with its transaction.
 */
export function createContext({ pool, clock, ...otherDependencies }) {
  return {
    ...otherDependencies,
    db: createDatabase(pool),
    now: clock.now(),
    actor: null,
    organization: null,
  };
}
