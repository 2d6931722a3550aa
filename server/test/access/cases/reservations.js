import { buildReservation } from '../../support/reservationFixtures.js';
import { buildRecordRequest } from './requests.js';

const DISPATCHERS = ['reservations.assign'];
const EDITORS = ['reservations.assign', 'reservations.create'];

function buildAction({ reservation }, body) {
  return { params: { id: reservation.id }, body: { version: reservation.version, ...body } };
}

export const RESERVATION_CASES = {
  listReservations: { access: 'member' },
  countReservations: {
    access: 'member',
    buildRequest: () => ({ query: { date: '2027-01-12' } }),
    outsiderBody: { assigned: 0, in_progress: 0 },
  },
  getDashboard: { access: 'member', outsiderBody: { todayCounts: { assigned: 0, in_progress: 0 } } },
  getTravelEstimate: {
    access: 'member',
    buildRequest: () => ({ query: { pickupLat: 48.85, pickupLng: 2.35, destLat: 48.9, destLng: 2.35 } }),
  },
  createReservation: {
    access: ['reservations.create'],
    buildRequest: () => ({ body: buildReservation({ assignMode: 'manual' }) }),
  },
  getReservation: { access: 'member', buildRequest: buildRecordRequest('reservation') },
  getTimeline: { access: 'member', buildRequest: buildRecordRequest('reservation') },
  updateReservation: {
    access: EDITORS,
    buildRequest: (scenario) => buildAction(scenario, { notes: 'Edited' }),
  },
  cancelReservation: {
    access: EDITORS,
    buildRequest: (scenario) => buildAction(scenario, { reason: 'Ill' }),
  },
  listCandidates: { access: DISPATCHERS, buildRequest: buildRecordRequest('reservation') },
  assignReservation: {
    access: DISPATCHERS,
    buildRequest: (scenario) =>
      buildAction(scenario, { vehicleId: scenario.vehicle.id, driverId: scenario.driver.id }),
  },
  unassignReservation: { access: DISPATCHERS, buildRequest: buildAction },
  reassignReservations: {
    access: DISPATCHERS,
    buildRequest: ({ vehicle }) => ({ body: { vehicleId: vehicle.id } }),
  },
};
