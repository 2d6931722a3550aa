import { buildVehicle } from '../../support/vehicleFixtures.js';
import { buildRecordRequest } from './requests.js';

const FLEET_READERS = ['fleet.manage', 'fleet.track', 'reservations.assign'];
const ABSENCE_MANAGERS = ['reservations.assign', 'users.manage'];

export const FLEET_CASES = {
  listVehicles: { access: FLEET_READERS },
  createVehicle: { access: ['fleet.manage'], buildRequest: () => ({ body: buildVehicle() }) },
  getVehicle: { access: FLEET_READERS, buildRequest: buildRecordRequest('vehicle') },
  updateVehicle: {
    access: ['fleet.manage'],
    buildRequest: buildRecordRequest('vehicle', { status: 'retired' }),
  },

  listAbsences: { access: 'member' },
  createAbsence: {
    access: ABSENCE_MANAGERS,
    buildRequest: ({ driver }) => ({
      body: { driverId: driver.id, fromDate: '2027-03-01', toDate: '2027-03-02' },
    }),
  },
  deleteAbsence: { access: ABSENCE_MANAGERS, buildRequest: buildRecordRequest('absence') },
};
