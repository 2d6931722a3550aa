import { screen } from '@testing-library/react-native';
import { createDispatchOrganization, listReservations } from '../support/dispatchOrganization';
import { pickTime, setSwitch, tapControl, typeInto } from '../support/gestures';
import { buildJanuaryWindow, createReservation, createSeries } from '../support/reservations';
import { openFilledReservationForm, openReservationDetail } from '../support/reservationScreens';

async function createFleetOrganization() {
  const organization = await createDispatchOrganization();
  return { ...organization, vehicle: await organization.createVehicle() };
}

/** Fills the form for Monday 2 to Friday 6 January 2040. */
async function openFilledSeriesForm(dispatcher) {
  const phone = await openFilledReservationForm(dispatcher);
  await pickTime('Start', buildJanuaryWindow(2).startAt);
  await setSwitch('Repeat', true);
  await pickTime('Until', '2040-01-06T11:00:00Z');
  return phone;
}

async function submitWithLostResponse(dispatcher) {
  const { network } = await openFilledSeriesForm(dispatcher);
  network.setFault('loseResponse', { pattern: /^POST \/api\/reservation-series$/, count: 1 });
  await tapControl('Book 5 trips');
  await screen.findByText(/The server can’t be reached/);
}

async function openFollowingEdit(dispatcher, occurrence) {
  await openReservationDetail(dispatcher, occurrence);
  await tapControl('More actions');
  await tapControl(/^Edit/);
  await tapControl('This and the following', 'radio');
}

async function listField(user, field) {
  return (await listReservations(user)).map((reservation) => reservation[field]);
}

describe('booking a series', () => {
  it('names the date without a vehicle, and opens its trip', async () => {
    const { dispatcher } = await createFleetOrganization();
    await createReservation(dispatcher, buildJanuaryWindow(4));
    await openFilledSeriesForm(dispatcher);

    await tapControl('Friday', 'checkbox');
    await tapControl('Book 4 trips');
    await screen.findByText('1 date has no vehicle');
    await tapControl(/Wed 4 Jan 2040/);

    expect(await screen.findByText('No vehicle free')).toBeVisible();
    expect(screen.getByText('Repeats Mon–Thu until 6 Jan 2040')).toBeVisible();
  });

  it('refuses an end date more than a year away', async () => {
    const { dispatcher } = await createFleetOrganization();
    await openFilledSeriesForm(dispatcher);

    await pickTime('Until', '2041-01-03T11:00:00Z');
    await tapControl('Create reservation');

    expect(await screen.findByText('Choose a date within a year of the first trip.')).toBeVisible();
  });

  it('books one series, with the last values, after a lost response', async () => {
    const { dispatcher } = await createFleetOrganization();
    await submitWithLostResponse(dispatcher);

    await typeInto('Notes', 'Gate B');
    await tapControl('Book 5 trips');

    await screen.findByText(/^Repeats Mon–Fri/);
    expect(await listField(dispatcher, 'notes')).toEqual(Array(5).fill('Gate B'));
  });

  it('books no second series when the weekdays change after a lost response', async () => {
    const { dispatcher } = await createFleetOrganization();
    await submitWithLostResponse(dispatcher);

    await tapControl('Friday', 'checkbox');
    await tapControl('Book 4 trips');

    await screen.findByText(/were booked before the connection dropped/);
    expect(await listReservations(dispatcher)).toHaveLength(5);
  });
});

describe('an occurrence', () => {
  it('is edited with the following ones', async () => {
    const { dispatcher } = await createFleetOrganization();
    await createSeries(dispatcher);
    await openFollowingEdit(dispatcher, (await listReservations(dispatcher))[2]);

    await typeInto('Notes', 'Gate B');
    await tapControl('Save changes');

    await screen.findByText('3 trips saved');
    expect(await listField(dispatcher, 'notes')).toEqual(['', '', 'Gate B', 'Gate B', 'Gate B']);
  });

  it('names the date whose manual assignment refuses a new time', async () => {
    const { dispatcher, driver, vehicle } = await createFleetOrganization();
    await createSeries(dispatcher);
    const [monday, { id, version }] = await listReservations(dispatcher);
    await dispatcher.api.post(`/reservations/${id}/assign`, {
      version,
      vehicleId: vehicle.id,
      driverId: driver.id,
    });
    await createReservation(dispatcher, buildJanuaryWindow(3, 11));
    await openFollowingEdit(dispatcher, monday);

    await pickTime('Start', buildJanuaryWindow(2, 11).startAt);
    await tapControl('Save changes');

    expect(await screen.findByText(/^Tue 3 Jan 2040: The vehicle is booked/)).toBeVisible();
  });

  it('is cancelled with the following ones', async () => {
    const { dispatcher } = await createFleetOrganization();
    await createSeries(dispatcher);
    await openReservationDetail(dispatcher, (await listReservations(dispatcher))[2]);

    await tapControl('Cancel trip');
    await tapControl('This and the following', 'radio');
    await typeInto('Reason', 'Site closed');
    await tapControl('Cancel these trips');

    await screen.findByText('3 trips cancelled');
    expect(await screen.findByText('Repeats Mon–Fri until 3 Jan 2040')).toBeVisible();
  });

  it('opens the list of its series', async () => {
    const { dispatcher } = await createFleetOrganization();
    const otherReservation = await createReservation(dispatcher);
    await openReservationDetail(dispatcher, (await createSeries(dispatcher)).reservation);

    await tapControl(/See the whole series/);

    expect(await screen.findAllByLabelText('Recurring trip')).toHaveLength(5);
    expect(screen.queryByText(new RegExp(`R-${otherReservation.number}`))).toBeNull();
  });
});
