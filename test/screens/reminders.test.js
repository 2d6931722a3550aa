import { screen, waitFor } from '@testing-library/react-native';
import { createAssignedTrip } from '../support/assignedTrip';
import { createTestDevice } from '../support/device';
import { pullToRefresh, tapControl } from '../support/gestures';
import { launchPhone } from '../support/phone';
import { buildJanuaryWindow } from '../support/reservations';

const OFFER_TITLE = 'Get a reminder before each trip';

async function launchDriverPhone(reminderValues) {
  const trip = await createAssignedTrip(buildJanuaryWindow(2));
  const device = createTestDevice();
  Object.assign(device.reminders, reminderValues);
  const phone = await launchPhone({ user: trip.driver, device });
  const waitForTitles = (expectedTitles) =>
    waitFor(() => expect(device.reminders.listScheduled().map(({ title }) => title)).toEqual(expectedTitles));
  return {
    ...trip,
    ...phone,
    waitForTitles,
    title: `Your trip R-${trip.reservation.number} starts at 09:00`,
  };
}

async function launchWithReminder() {
  const phone = await launchDriverPhone();
  await phone.waitForTitles([phone.title]);
  return phone;
}

describe("a driver's reminders", () => {
  it('follow a moved trip on return to the foreground', async () => {
    const { administrator, reservation, device, title, waitForTitles } = await launchWithReminder();
    const changes = { version: reservation.version, ...buildJanuaryWindow(2, 14) };
    await administrator.api.patch(`/reservations/${reservation.id}`, changes);

    device.returnToForeground();

    await waitForTitles([title.replace('09:00', '14:00')]);
  });

  it('drop a trip that went to another driver, on refresh', async () => {
    const { createUser, postAction, vehicle, waitForTitles } = await launchWithReminder();
    await postAction('assign', { vehicleId: vehicle.id, driverId: (await createUser('Driver')).id });

    await pullToRefresh();

    await waitForTitles([]);
  });

  it('drop a cancelled trip at launch', async () => {
    const { postAction, restart, waitForTitles } = await launchWithReminder();
    await postAction('cancel', { reason: 'Flight cancelled' });

    await restart();

    await waitForTitles([]);
  });

  it('stay when the app starts offline with nothing cached', async () => {
    const { device, driver, goOffline, restart } = await launchWithReminder();
    goOffline();
    await device.storage.removeItem(`queryCache:${driver.id}`);

    await restart();
    await tapControl('Settings');
    await screen.findByText('Trip reminders · On');

    expect(device.reminders.listScheduled()).toHaveLength(1);
  });

  it('change language with the app', async () => {
    const { device, reservation, waitForTitles } = await launchWithReminder();
    await tapControl('Settings');

    await tapControl('Français', 'radio');

    await waitForTitles([`Votre trajet R-${reservation.number} commence à 09:00`]);
    expect(device.reminders.channelName).toBe('Rappels de trajet');
  });

  it('are cleared at sign-out, offline too', async () => {
    const { goOffline, waitForTitles } = await launchWithReminder();
    goOffline();
    await tapControl('Settings');

    await tapControl('Sign out');

    await waitForTitles([]);
  });

  it('are cleared when the server ends the session', async () => {
    const { device, driver, waitForTitles } = await launchWithReminder();
    await driver.api.post('/auth/sign-out');

    device.returnToForeground();

    await waitForTitles([]);
  });

  it('open the trip from a cold start', async () => {
    const { driver, reservation } = await createAssignedTrip();
    const device = createTestDevice();
    device.reminders.tap({ reservationId: reservation.id });

    await launchPhone({ user: driver, device });

    expect(await screen.findByText(/^Requested by Clara Weiss/)).toBeVisible();
  });
});

describe('the permission for reminders', () => {
  it('is requested only when the driver accepts the offer', async () => {
    const { device, title, waitForTitles } = await launchDriverPhone({ access: 'askable' });
    await screen.findByText(OFFER_TITLE);
    expect(device.reminders.requestPermission).not.toHaveBeenCalled();

    await tapControl('Turn on');

    await waitForTitles([title]);
  });

  it('is not offered again after a refusal', async () => {
    await launchDriverPhone({ access: 'askable', accessAfterRequest: 'askable' });

    await tapControl('Turn on');

    await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).toBeNull());
  });

  it("can be granted through the system's settings", async () => {
    const { device, title, waitForTitles } = await launchDriverPhone({ access: 'denied' });
    await tapControl('Settings');
    await tapControl('Open phone settings');
    expect(device.links.openSystemSettings).toHaveBeenCalled();

    device.reminders.access = 'granted';
    device.returnToForeground();

    await waitForTitles([title]);
    expect(await screen.findByText('Trip reminders · On')).toBeVisible();
  });
});
