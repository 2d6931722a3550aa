import { screen, waitFor } from '@testing-library/react-native';
import { createAssignedTrip } from '../support/assignedTrip';
import { tapControl } from '../support/gestures';
import { launchPhone } from '../support/phone';
import { DESTINATION, PICKUP } from '../support/reservations';

async function openMyTrips(reservationValues) {
  const trip = await createAssignedTrip(reservationValues);
  const phone = await launchPhone({ user: trip.driver });
  await tapControl('My trips');
  await screen.findByRole('button', { name: /^Start/ });
  return { ...trip, ...phone };
}

async function startTrip({ location }) {
  await tapControl('Start trip');
  await screen.findByRole('button', { name: 'End trip' });
  await waitFor(() => expect(location.isUpdating()).toBe(true));
}

const listDialogTitles = ({ dialogs }) => dialogs.requestConfirmation.mock.calls.map(([{ title }]) => title);

describe('My trips', () => {
  it('says when a later trip can start', async () => {
    await openMyTrips({ startsInMinutes: 120 });

    expect(screen.getByRole('button', { name: /^Start available .*at \d\d:\d\d$/ })).toBeDisabled();
  });

  it('ends the running trip, and opens its summary', async () => {
    const { device } = await openMyTrips();
    await startTrip(device);
    await tapControl('Back');
    await screen.findByRole('button', { name: 'Continue trip' });

    await tapControl('End trip');

    expect(await screen.findByRole('button', { name: 'Write the report' })).toBeVisible();
  });

  it('lists a trip that was ended offline in the history', async () => {
    const { device, goOffline } = await openMyTrips();
    goOffline();
    await startTrip(device);
    await tapControl('End trip');
    await tapControl('Done');

    await tapControl('History');

    expect(await screen.findByRole('button', { name: /Completed.*Not sent yet/ })).toBeVisible();
  });
});

describe('Start', () => {
  it('explains position sharing before the system asks', async () => {
    const { device } = await openMyTrips();
    device.location.access = 'askable';

    await startTrip(device);

    expect(listDialogTitles(device)).toEqual(['Share your position during trips']);
  });

  it('takes one tap from launch when the permission is granted', async () => {
    const { driver } = await createAssignedTrip();
    const { device } = await launchPhone({ user: driver });

    await startTrip(device);

    expect(listDialogTitles(device)).toEqual([]);
  });

  it('warns when the phone cannot store the trip', async () => {
    const { device } = await openMyTrips();
    device.storage.setFull(true);

    await startTrip(device);

    expect(await screen.findByText(/^Free up some space/)).toBeVisible();
  });
});

describe('Active trip', () => {
  it('navigates to the destination once the pickup is reached, offline too', async () => {
    const { device, goOffline } = await openMyTrips();
    goOffline();
    await startTrip(device);
    await device.location.emitFix(PICKUP);
    await screen.findByText(/^Reached at/);

    await tapControl('Navigate');

    expect(device.links.openDirections).toHaveBeenCalledWith({ lat: DESTINATION.lat, lng: DESTINATION.lng });
  });

  it('offers both stops before the pickup', async () => {
    const { device } = await openMyTrips();
    await startTrip(device);

    await tapControl('Navigate');
    await tapControl(/^Pickup.*Gare de Lyon/);

    expect(device.links.openDirections).toHaveBeenCalledWith({ lat: PICKUP.lat, lng: PICKUP.lng });
  });

  it('calls the requester', async () => {
    const { device, requester } = await openMyTrips();
    await startTrip(device);

    await tapControl('Call Clara');

    expect(device.links.callPhone).toHaveBeenCalledWith(requester.phone);
  });

  it('keeps running when the driver declines to end it', async () => {
    const { device } = await openMyTrips();
    await startTrip(device);
    device.dialogs.requestConfirmation.mockResolvedValue(false);

    await tapControl('End trip');

    expect(await screen.findByRole('button', { name: 'End trip', disabled: false })).toBeVisible();
    expect(device.location.isUpdating()).toBe(true);
  });

  it('offers the report after End', async () => {
    const { device } = await openMyTrips();
    await startTrip(device);
    await tapControl('End trip');

    await tapControl('Write the report');

    expect(await screen.findByRole('button', { name: 'Save report' })).toBeVisible();
  });

  it('resumes sharing on a new phone', async () => {
    const { driver, reservation } = await createAssignedTrip();
    await driver.api.post(`/reservations/${reservation.id}/start`, {});

    const { device } = await launchPhone({ user: driver });

    await waitFor(() => expect(device.location.isUpdating()).toBe(true));
  });
});

describe('a trip made offline', () => {
  it('survives a restart and reaches the server with its track', async () => {
    const { device, goOffline, goOnline, restart, fetchReservation } = await openMyTrips();
    goOffline();
    await startTrip(device);
    await device.location.emitFix({ lat: 48.85, lng: 2.35, timestampMs: Date.now() - 15_000 });
    await restart();
    await screen.findByText('Recording offline');
    await waitFor(() => expect(device.location.isUpdating()).toBe(true));
    await device.location.emitFix({ lat: 48.852, lng: 2.35 });
    await tapControl('End trip');
    await screen.findByText(/^This trip hasn’t been sent yet/);

    goOnline();

    await waitFor(async () =>
      expect(await fetchReservation()).toMatchObject({ status: 'completed', distanceKm: 0.222 }),
    );
  });

  it('tells the driver that it was cancelled meanwhile', async () => {
    const { device, goOffline, goOnline, postAction, reservation } = await openMyTrips();
    goOffline();
    await startTrip(device);
    await postAction('cancel', { reason: 'Flight delayed' });

    goOnline();

    await waitFor(() => expect(listDialogTitles(device)).toEqual([`R-${reservation.number} was cancelled`]));
    expect(await screen.findByText('Flight delayed')).toBeVisible();
    expect(device.location.isUpdating()).toBe(false);
  });
});
