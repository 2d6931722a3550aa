import { screen } from '@testing-library/react-native';
import { createDispatchOrganization, listReservations } from '../support/dispatchOrganization';
import { pickTime, tapControl } from '../support/gestures';
import { openFilledReservationForm } from '../support/reservationScreens';

describe('3. Time validation', () => {
  it('shows an inline error and saves nothing when the end precedes the start', async () => {
    const { dispatcher } = await createDispatchOrganization();
    await openFilledReservationForm(dispatcher);
    await pickTime('Start', '2040-06-01T14:30:00+02:00');
    await pickTime('End', '2040-06-01T14:00:00+02:00');

    await tapControl('Create reservation');

    expect(await screen.findByText('Must be after the start')).toBeVisible();
    expect(await listReservations(dispatcher)).toEqual([]);
  });
});
