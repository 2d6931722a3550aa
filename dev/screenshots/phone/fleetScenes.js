import { createIdGetter, findRecord } from './records.js';
import { FORM_VARIANTS, LIST_VARIANTS, RECORD_VARIANTS } from './variants.js';

const isInUse = ({ status }) => status === 'in_use';
const getVehicleParams = createIdGetter('vehicleId', '/vehicles', isInUse);

/** Sends the vehicle of the last assigned trip to maintenance. */
async function getAffectedTripParams({ api }) {
  const { vehicleId } = await findRecord(api, '/reservations?status=assigned&order=desc');
  await api.patch(`/vehicles/${vehicleId}`, { status: 'maintenance' });
  return { vehicleId };
}

export const FLEET_SCENES = [
  { screen: 'LiveMap', variants: LIST_VARIANTS },
  { screen: 'LiveMap', name: 'LiveMapVehicle', getParams: getVehicleParams },
  {
    screen: 'LiveMap',
    name: 'LiveMapList',
    interact: ({ t, tapControl }) => tapControl(t('liveMap.showList')),
  },
  { screen: 'VehicleList', isPaged: true, variants: LIST_VARIANTS },
  { screen: 'VehicleDetail', getParams: getVehicleParams, variants: RECORD_VARIANTS },
  {
    screen: 'VehicleForm',
    getParams: async ({ api }) => ({ vehicle: await findRecord(api, '/vehicles', isInUse) }),
    variants: FORM_VARIANTS,
  },
  { screen: 'Absences', variants: LIST_VARIANTS },
  { screen: 'AbsenceForm' },
  { screen: 'SavedAddressList', variants: LIST_VARIANTS },
  {
    screen: 'SavedAddressForm',
    getParams: async ({ api }) => ({ savedAddress: await findRecord(api, '/saved-addresses') }),
  },
  { screen: 'AffectedTrips', isPaged: true, getParams: getAffectedTripParams, variants: RECORD_VARIANTS },
];
