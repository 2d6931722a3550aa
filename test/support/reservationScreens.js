import { screen } from '@testing-library/react-native';
import { tapControl } from './gestures';
import { createTestOrganization } from './organization';
import { launchPhone } from './phone';
import { DESTINATION, PICKUP } from './reservations';

/** An organization with a dispatcher, the driver Marco Silva, and both stops as saved addresses. */
export async function createDispatchOrganization(options) {
  const organization = await createTestOrganization(options);
  const [dispatcher, driver] = await Promise.all([
    organization.createUser('Dispatcher', { displayName: 'Nora Keller' }),
    organization.createUser('Driver', { displayName: 'Marco Silva', phone: '+33 6 12 34 56 78' }),
  ]);
  for (const stop of [PICKUP, DESTINATION]) {
    await organization.administrator.api.post('/saved-addresses', { name: stop.address, ...stop });
  }
  return { ...organization, dispatcher, driver };
}

export async function listReservations(user) {
  return (await user.api.get('/reservations')).items;
}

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
