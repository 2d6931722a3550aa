import { randomUUID } from 'node:crypto';
import { DEMO_LOGINS } from '../../organization/users.js';
import { createTripIdGetter, findRecord } from './records.js';
import { FORM_VARIANTS, LIST_VARIANTS, RECORD_VARIANTS } from './variants.js';

const getRequestedTripParams = createTripIdGetter('requested');
const getAssignedTripParams = createTripIdGetter('assigned');

async function getTemplateParams({ api }) {
  return { template: await findRecord(api, '/reservations?status=assigned') };
}

/** The demo's series, as if its second and third trips had found no vehicle. */
async function getSeriesResultParams({ api }) {
  const { seriesId } = await findRecord(api, '/reservations?status=open', (trip) => trip.seriesId);
  const trips = await api.listAll('/reservations', { seriesId });
  const unassigned = trips.slice(1, 3).map(({ id, startAt }) => ({
    reservationId: id,
    date: startAt.slice(0, 10),
    cause: 'vehicles_booked',
  }));
  const counts = { occurrenceCount: trips.length, assignedCount: trips.length - unassigned.length };
  return { isNew: true, seriesResult: { id: seriesId, ...counts, unassigned } };
}

async function openPinEditor({ t, tapControl }) {
  await tapControl(t('route.pickup'));
  await tapControl(t('addressPicker.chooseOnMap'));
}

const LIST_SCENES = [
  { isPaged: true, variants: LIST_VARIANTS },
  { name: 'ReservationFilters', interact: ({ t, tapControl }) => tapControl(t('filters.title')) },
  { name: 'ReservationNoMatch', interact: ({ page }) => page.locator('input:visible').fill('Atlantis') },
].map((scene) => ({ screen: 'ReservationList', ...scene }));

const DETAIL_SCENES = [
  { getParams: createTripIdGetter('in_progress'), variants: RECORD_VARIANTS },
  { name: 'RequestedTrip', getParams: getRequestedTripParams },
  { name: 'AssignedTrip', getParams: getAssignedTripParams },
  { name: 'DriverTrip', login: DEMO_LOGINS.driver, getParams: getAssignedTripParams },
  { name: 'CompletedTrip', getParams: createTripIdGetter('completed', 'desc') },
  { name: 'CancelledTrip', getParams: createTripIdGetter('cancelled', 'desc') },
  { name: 'MissingTrip', params: { reservationId: randomUUID() } },
  {
    name: 'TripMenu',
    getParams: getAssignedTripParams,
    interact: ({ t, tapControl }) => tapControl(t('reservationDetail.moreActions')),
  },
  {
    name: 'CancelSheet',
    getParams: getAssignedTripParams,
    interact: ({ t, tapControl }) => tapControl(t('reservationActions.cancel')),
  },
].map((scene) => ({ screen: 'ReservationDetail', ...scene }));

const FORM_SCENES = [
  { getParams: getTemplateParams, variants: FORM_VARIANTS },
  {
    name: 'InvalidReservation',
    login: DEMO_LOGINS.requester,
    interact: ({ t, tapControl }) => tapControl(t('reservationForm.create')),
  },
  {
    name: 'RepeatingReservation',
    login: DEMO_LOGINS.requester,
    interact: ({ t, tapControl }) => tapControl(t('series.repeat'), 'switch'),
  },
  { name: 'AddressPicker', interact: ({ t, tapControl }) => tapControl(t('route.pickup')) },
  { name: 'PinEditor', getParams: getTemplateParams, interact: openPinEditor },
].map((scene) => ({ screen: 'ReservationForm', ...scene }));

export const RESERVATION_SCENES = [
  ...LIST_SCENES,
  ...DETAIL_SCENES,
  ...FORM_SCENES,
  { screen: 'SeriesResult', getParams: getSeriesResultParams },
  { screen: 'Assignment', getParams: getRequestedTripParams, variants: RECORD_VARIANTS },
  {
    screen: 'Assignment',
    name: 'DriverPicker',
    getParams: getRequestedTripParams,
    interact: ({ t, tapControl }) => tapControl(t('assignmentSheet.changeDriver')),
  },
];
