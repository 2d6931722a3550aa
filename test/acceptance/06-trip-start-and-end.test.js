import { screen, waitFor, within } from '@testing-library/react-native';
import { createAssignedTrip } from '../support/assignedTrip';
import { tapControl } from '../support/gestures';
import { launchPhone } from '../support/phone';

const POINT_ON_THE_WAY = { lat: 48.8453, lng: 2.3723 };

describe('6. Trip start and end', () => {
  it("moves the marker on the dispatcher's live map after Start", async () => {
    const { driver, createUser, fetchReservation } = await createAssignedTrip();
    await launchPhone({ user: await createUser('Dispatcher') });
    await tapControl('Live map');
    const dispatcherScreen = within(screen.container);
    await dispatcherScreen.findByRole('button', { name: 'TS 1 · Available' });
    const { location } = (await launchPhone({ user: driver })).device;

    await tapControl('My trips');
    await tapControl('Start trip');
    await waitFor(() => expect(location.isUpdating()).toBe(true));
    await location.emitFix(POINT_ON_THE_WAY);

    await waitFor(() =>
      expect(dispatcherScreen.getByRole('button', { name: 'TS 1 · In use' })).toHaveProp(
        'point',
        POINT_ON_THE_WAY,
      ),
    );
    expect((await fetchReservation()).status).toBe('in_progress');
  });

  it('completes the trip and frees the vehicle after End', async () => {
    const { driver, fetchReservation, fetchVehicle } = await createAssignedTrip();
    await launchPhone({ user: driver });
    await tapControl('My trips');
    await tapControl('Start trip');
    await waitFor(async () => expect((await fetchVehicle()).status).toBe('in_use'));

    await tapControl('End trip');

    await waitFor(async () => expect((await fetchReservation()).status).toBe('completed'));
    expect((await fetchVehicle()).status).toBe('available');
  });
});
