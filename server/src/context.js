import { createDatabase } from './database/database.js';
import { createIndexGeocoder } from './geocoder/indexGeocoder.js';

/**
 * The first argument of every service. A request adds `actor` and `organization` after authentication,
 * and a write replaces `db` with its transaction.
 */
export function createContext({ pool, clock, geocoder = createIndexGeocoder(pool), ...otherDependencies }) {
  return {
    ...otherDependencies,
    geocoder,
    db: createDatabase(pool),
    now: clock.now(),
    actor: null,
    organization: null,
  };
}
