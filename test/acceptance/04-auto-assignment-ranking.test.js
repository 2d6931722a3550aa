import { screen } from '@testing-library/react-native';
import { createDispatchOrganization, listReservations } from '../support/dispatchOrganization';
import { tapControl } from '../support/gestures';
import { DESTINATION, PICKUP } from '../support/reservations';
import { openFilledReservationForm } from '../support/reservationScreens';

describe('4. Auto-assignment ranking', () => {
  it('assigns the vehicle nearer to the pickup', async () => {
    const { dispatcher, createVehicle } = await createDispatchOrganization();
    await createVehicle({ plate: 'B 1', position: DESTINATION, mileageKm: 100 });
    const nearerVehicle = await createVehicle({ plate: 'A 1', position: PICKUP });
    await openFilledReservationForm(dispatcher);

    await tapControl('Create reservation');

    expect(await screen.findByText('Assigned automatically')).toBeVisible();
    expect(screen.getByText('A 1')).toBeVisible();
    expect(await listReservations(dispatcher)).toMatchObject([
      { status: 'assigned', vehicleId: nearerVehicle.id },
    ]);
  });
});
