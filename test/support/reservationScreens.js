import { screen } from '@testing-library/react-native';
import { tapControl } from './gestures';
import { launchPhone } from './phone';
import { DESTINATION, PICKUP } from './reservations';

export async function openReservationList(user) {
  const phone = await launchPhone({ user });
  await tapControl('Reservations');
  return phone;
}

export async function openReservationDetail(user, { number }) {
  const phone = await openReservationList(user);
  await tapControl(new RegExp(`R-${number}`));
  return phone;
}

/** Opens a new reservation from PICKUP to DESTINATION, and waits for the suggested end. */
export async function openFilledReservationForm(user) {
  const phone = await launchPhone({ user });
  await tapControl('New reservation');
  await tapControl('Pickup address');
  await tapControl(new RegExp(PICKUP.address));
  await tapControl('Destination');
  await tapControl(new RegExp(DESTINATION.address));
  await screen.findByText(/The end is suggested/);
  return phone;
}
