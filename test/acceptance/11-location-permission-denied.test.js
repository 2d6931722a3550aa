import { screen, waitFor } from '@testing-library/react-native';
import { createAssignedTrip } from '../support/assignedTrip';
import { tapControl } from '../support/gestures';
import { launchPhone } from '../support/phone';
import { PICKUP } from '../support/reservations';

async function startTripWithoutPermission() {
  const trip = await createAssignedTrip();
  const { device } = await launchPhone({ user: trip.driver });
  device.location.access = 'denied';
  await tapControl('My trips');
  await tapControl('Start trip');
  await waitFor(async () => expect((await trip.fetchReservation()).status).toBe('in_progress'));
  return { ...trip, device };
}

describe('11. Location permission denied', () => {
  it("starts the trip, and the driver's map says that the position is not shared", async () => {
    await startTripWithoutPermission();

    expect(await screen.findByText('Position not shared')).toBeVisible();
  });

  it("says so on the dispatcher's live map", async () => {
    const { createUser } = await startTripWithoutPermission();
    await launchPhone({ user: await createUser('Dispatcher') });

    await tapControl('Live map');
    await tapControl(/^TS 1 · In use/);

    expect(await screen.findByText(/^Marco Silva · Position not shared · Last seen /)).toBeVisible();
  });

  it('shares once the driver comes back from the settings with the permission', async () => {
    const { device, fetchReservation } = await startTripWithoutPermission();
    device.links.openSystemSettings.mockImplementation(async () => {
      device.location.access = 'granted';
      device.returnToForeground();
    });

    await tapControl('Open settings');
    await waitFor(() => expect(device.location.isUpdating()).toBe(true));
    await device.location.emitFix(PICKUP);

    expect(await screen.findByText('Sharing position')).toBeVisible();
    await waitFor(async () => expect((await fetchReservation()).positionShared).toBe(true));
  });
});
