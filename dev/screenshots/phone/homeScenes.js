import { DEMO_LOGINS, SIMULATED_DRIVERS, SPARE_DRIVERS } from '../../organization/users.js';
import { createTripIdGetter, findRecord } from './records.js';
import { LIST_VARIANTS, RECORD_VARIANTS } from './variants.js';

const { dispatcher, driver, requester, supervisor, technician } = DEMO_LOGINS;
const [DRIVER_ON_TRIP] = SIMULATED_DRIVERS;
const [DRIVER_WITHOUT_TRIPS] = SPARE_DRIVERS;

/** Puts the phone where the server last saw the vehicle. */
async function getRunningTripParams({ api, page }) {
  const { id } = await findRecord(api, '/reservations?status=in_progress');
  const { lat, lng } = (await api.get(`/reservations/${id}/track`)).trackPoints.at(-1);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
  return { reservationId: id };
}

export const HOME_SCENES = [
  { screen: 'Home', name: 'DispatcherHome', login: dispatcher, variants: LIST_VARIANTS },
  {
    screen: 'Home',
    name: 'DriverHome',
    login: driver,
    emptyLogin: DRIVER_WITHOUT_TRIPS,
    variants: LIST_VARIANTS,
  },
  { screen: 'Home', name: 'RequesterHome', login: requester, variants: RECORD_VARIANTS },
  { screen: 'Home', name: 'TechnicianHome', login: technician },
  { screen: 'Home', name: 'SupervisorHome', login: supervisor },
  { screen: 'Home', name: 'AdministratorHome' },
  { screen: 'NeedsAttention', variants: LIST_VARIANTS },
  { screen: 'Notifications', isPaged: true, variants: LIST_VARIANTS },
  {
    screen: 'MyTrips',
    isPaged: true,
    login: driver,
    emptyLogin: DRIVER_WITHOUT_TRIPS,
    variants: LIST_VARIANTS,
  },
  { screen: 'MyTrips', name: 'MyTripsDuringTrip', isPaged: true, login: DRIVER_ON_TRIP },
  { screen: 'ActiveTrip', login: DRIVER_ON_TRIP, getParams: getRunningTripParams, variants: RECORD_VARIANTS },
  {
    screen: 'ActiveTrip',
    name: 'EndedTrip',
    login: driver,
    getParams: createTripIdGetter('completed', 'desc'),
  },
];
