import { selectOption, tapControl, typeInto } from './gestures';
import { createEmail, TEST_PASSWORD } from './organization';

/** Signs Nora Keller up from Sign-in, which leads to Organization setup. */
export async function createAccount() {
  await tapControl('Create account');
  await typeInto('Your name', 'Nora Keller');
  await typeInto('E-mail', createEmail());
  await typeInto('Password', TEST_PASSWORD);
  await tapControl('Continue');
}

export async function acceptInvite(code) {
  await tapControl('Enter invite code');
  await typeInto('Code', code);
  await typeInto('New password', TEST_PASSWORD);
  await tapControl('Join the team');
}

/** An electric Citroën Jumpy, AB-123-CD, at 12,500 km. */
export async function fillVehicleForm() {
  await typeInto('Plate', 'AB-123-CD');
  await typeInto('Make', 'Citroën');
  await typeInto('Model', 'Jumpy');
  await typeInto('Year', '2025');
  await selectOption('Fuel', 'Electric');
  await typeInto('Mileage', '12 500');
}
