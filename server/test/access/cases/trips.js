import { buildPing } from '../scenario.js';
import { targetRecord } from './requests.js';

export const TRIP_CASES = {
  startTrip: { access: 'member', caller: 'driver', buildRequest: targetRecord('reservation') },
  completeTrip: { access: 'member', buildRequest: targetRecord('activeTrip') },
  setPositionSharing: {
    access: 'member',
    caller: 'activeDriver',
    buildRequest: targetRecord('activeTrip', { positionShared: false }),
  },
  getTrack: { access: 'member', buildRequest: targetRecord('activeTrip') },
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
