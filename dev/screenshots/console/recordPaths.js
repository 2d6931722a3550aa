/** Returns a scene's `getPath`, for the first record of the API's `listPath` that satisfies `isMatch`. */
function createPathGetter(pagePath, listPath, isMatch = () => true) {
  return async function getRecordPath({ api }) {
    const record = (await api.get(listPath)).items.find(isMatch);
    if (!record) throw new Error(`Expected a matching record in ${listPath}`);
    return `${pagePath}/${record.id}`;
  };
}

function createTripPathGetter(status, order = 'asc') {
  return createPathGetter('/reservations', `/reservations?status=${status}&order=${order}`);
}

const isInUse = ({ status }) => status === 'in_use';

export const getRequestedTripPath = createTripPathGetter('requested');
export const getAssignedTripPath = createTripPathGetter('assigned');
export const getActiveTripPath = createTripPathGetter('in_progress');
export const getCompletedTripPath = createTripPathGetter('completed', 'desc');
export const getCancelledTripPath = createTripPathGetter('cancelled', 'desc');
export const getVehiclePath = createPathGetter('/fleet', '/vehicles', isInUse);
export const getMapVehiclePath = createPathGetter('/map', '/vehicles', isInUse);
export const getReportPath = createPathGetter('/reports', '/reports', ({ photoIds }) => photoIds.length > 1);
export const getClientPath = createPathGetter('/clients', '/clients');
export const getUserPath = createPathGetter('/users', '/users', ({ isDriver }) => isDriver);
export const getInvitedUserPath = createPathGetter('/users', '/users?status=invited');
export const getProfilePath = createPathGetter('/profiles', '/profiles', ({ name }) => name === 'Dispatcher');
export const getWebhookPath = createPathGetter('/integrations', '/webhooks');
