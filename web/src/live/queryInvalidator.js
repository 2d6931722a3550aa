// One change often makes several events, such as a creation and its assignment.
const COALESCING_DELAY_MS = 50;
const MIN_REFETCH_INTERVAL_MS = 1000;
const MAX_VEHICLES_WITHOUT_JITTER = 1000;
const JITTER_MS_PER_VEHICLE = 3;

/**
 * For each record type, the first elements of the query keys that its events affect.
 * An `own` query that names another record of that type is left alone.
 */
const QUERY_NAMES_BY_RECORD_TYPE = {
  reservation: {
    own: ['reservations', 'timeline', 'tracks', 'trackingLinks'],
    related: ['reservationCounts', 'statements', 'candidates', 'dashboard', 'schedule'],
  },
  vehicle: {
    own: ['vehicles'],
    related: ['reservations', 'candidates', 'dashboard', 'schedule'],
  },
  absence: { own: ['absences'], related: ['reservations', 'candidates', 'dashboard', 'schedule'] },
  report: { own: ['reports'], related: ['timeline'] },
  user: {
    own: ['users'],
    related: ['people', 'profiles', 'reservations', 'candidates', 'dashboard', 'schedule'],
  },
  profile: { own: ['profiles'], related: ['users'] },
  client: { own: ['clients'], related: ['users', 'reservations', 'savedAddresses'] },
  inbox: { own: [], related: ['notifications', 'unreadCount'] },
  apiKey: { own: ['apiKeys'], related: ['profiles'] },
  webhook: { own: ['webhooks'], related: ['webhookDeliveries'] },
  savedAddress: { own: ['savedAddresses'], related: [] },
};

// These can change a vehicle's status.
const TRIP_EVENT_TYPES = [
  'reservation.started',
  'reservation.completed',
  'reservation.cancelled',
  'reservation.updated',
];

function waitForDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** A large fleet changes every second and is costly to read, so its consoles must not all refetch at each change. */
function getJitterMs(queryClient) {
  const vehicleCount =
    queryClient.getQueryData(['dashboard'])?.fleetCounts?.total ??
    queryClient.getQueryData(['vehiclePositions'])?.items?.length ??
    0;
  return Math.random() * Math.max(vehicleCount - MAX_VEHICLES_WITHOUT_JITTER, 0) * JITTER_MS_PER_VEHICLE;
}

function createTargets() {
  return { isEverything: false, names: new Set(), ownNames: new Set(), recordIds: new Set() };
}

function isTargetedKey({ isEverything, names, ownNames, recordIds }, [name, qualifier]) {
  const namesOtherRecord = typeof qualifier === 'string' && qualifier !== 'list' && !recordIds.has(qualifier);
  return isEverything || names.has(name) || (ownNames.has(name) && !namesOtherRecord);
}

/** Collects what is outdated and refetches it in rounds: never two at once, and at most one a second. */
export function createQueryInvalidator(queryClient) {
  let pendingTargets = null;
  let isRunning = false;

  async function invalidateTargets(targets) {
    const isTargetedQuery = ({ queryKey }) => isTargetedKey(targets, queryKey);
    // A request that is under way may predate the change, so it finishes first.
    await queryClient.refetchQueries(
      { predicate: isTargetedQuery, fetchStatus: 'fetching' },
      { cancelRefetch: false },
    );
    await queryClient.invalidateQueries({ predicate: isTargetedQuery });
  }

  async function runRounds() {
    isRunning = true;
    await waitForDelay(COALESCING_DELAY_MS);
    while (pendingTargets) {
      await waitForDelay(getJitterMs(queryClient));
      const targets = pendingTargets;
      pendingTargets = null;
      await Promise.all([invalidateTargets(targets), waitForDelay(MIN_REFETCH_INTERVAL_MS)]);
    }
    isRunning = false;
  }

  function scheduleRound() {
    pendingTargets ??= createTargets();
    if (!isRunning) runRounds();
    return pendingTargets;
  }

  function invalidateNames(names) {
    const targets = scheduleRound();
    for (const name of names) targets.names.add(name);
  }

  function invalidateEverything() {
    scheduleRound().isEverything = true;
  }

  /** The organization's settings, such as its time zone, can affect any query. */
  function invalidateRecord({ type, id }) {
    const queryNames = QUERY_NAMES_BY_RECORD_TYPE[type.split('.')[0]];
    if (!queryNames) {
      invalidateEverything();
      return;
    }

    invalidateNames([
      'events',
      ...queryNames.related,
      ...(TRIP_EVENT_TYPES.includes(type) ? ['vehicles'] : []),
    ]);
    for (const name of queryNames.own) pendingTargets.ownNames.add(name);
    pendingTargets.recordIds.add(id);
  }

  return { invalidateNames, invalidateEverything, invalidateRecord };
}
