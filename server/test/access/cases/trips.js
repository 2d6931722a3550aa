import { buildPing } from '../scenario.js';
import { buildRecordRequest } from './requests.js';

export const TRIP_CASES = {
  startTrip: { access: 'member', caller: 'driver', buildRequest: buildRecordRequest('reservation') },
  completeTrip: { access: 'member', buildRequest: buildRecordRequest('activeTrip') },
  setPositionSharing: {
    access: 'member',
    caller: 'activeDriver',
    buildRequest: buildRecordRequest('activeTrip', { positionShared: false }),
  },
  getTrack: { access: 'member', buildRequest: buildRecordRequest('activeTrip') },
  listVehiclePositions: { access: ['fleet.track'] },
  storePings: {
    access: 'member',
    caller: 'activeDriver',
    buildRequest: (scenario) => ({ body: { pings: [buildPing(scenario)] } }),
    // A ping for a foreign trip is rejected alone, and its batch succeeds.
    exemptIdFields: ['pings[].reservationId'],
    outsiderBody: { rejected: [{ index: 0, code: 'not_trip_driver' }] },
  },
};
