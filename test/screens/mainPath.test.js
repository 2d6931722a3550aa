import { screen, waitFor, within } from '@testing-library/react-native';
import { acceptInvite, createAccount, fillVehicleForm } from '../support/forms';
import { pickTime, pressBackButton, selectOption, tapControl, typeInto } from '../support/gestures';
import { createEmail } from '../support/organization';
import { launchPhone } from '../support/phone';

const POINT_ON_THE_WAY = { lat: 48.8453, lng: 2.3723 };
const START_DELAY_MS = 10 * 60_000;

async function createOrganization() {
  await createAccount();
  await typeInto('Organization name', 'Meridian Transport');
  await tapControl('Create organization');
}

async function pickTown(fieldLabel, townName) {
  await tapControl(fieldLabel);
  await typeInto('Address, place or coordinates', townName);
  await tapControl(new RegExp(`^${townName}.*France`));
}

async function addVehicle() {
  await tapControl(/^Add a vehicle/);
  await fillVehicleForm();
  await tapControl('Add vehicle');
}

/** Returns the invite's code, as the screen shows it. */
async function inviteDriver() {
  await tapControl(/^Invite a driver/);
  await typeInto('Name', 'Marco Silva');
  await typeInto('E-mail', createEmail());
  await selectOption('Profile', /^Driver/);
  await tapControl('Send invite');
  await tapControl('Share');
  return (await screen.findByText(/^(\w{4}-){3}\w{4}$/)).props.children;
}

async function bookTrip() {
  await tapControl('New reservation');
  await pickTown('Pickup address', 'Paris');
  await pickTown('Destination', 'Lille');
  await screen.findByText(/The end is suggested/);
  await pickTime('Start', Date.now() + START_DELAY_MS);
  await tapControl('Create reservation');
  await screen.findByText('Assigned automatically');
}

it('leads from the first account to the synced report of a driven trip', async () => {
  await launchPhone();
  await createOrganization();
  await addVehicle();
  const code = await inviteDriver();

  await pressBackButton();
  await bookTrip();
  await pressBackButton();
  await tapControl('Live map');
  const liveMap = within(screen.container);

  const { location } = (await launchPhone()).device;
  await acceptInvite(code);
  await tapControl('Start trip');
  await waitFor(() => expect(location.isUpdating()).toBe(true));
  await location.emitFix(POINT_ON_THE_WAY);
  expect(await liveMap.findByRole('button', { name: 'AB-123-CD · In use' })).toHaveProp(
    'point',
    POINT_ON_THE_WAY,
  );

  await tapControl('End trip');
  await tapControl('Write the report');
  await typeInto('Title', 'Trip without incident');
  await tapControl('Save report');

  expect(await screen.findByRole('button', { name: /Trip without incident.*Synced/ })).toBeVisible();
});
