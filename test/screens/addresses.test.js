import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../support/device';
import { pressBackButton, selectOption, tapControl, typeInto } from '../support/gestures';
import { createTestOrganization } from '../support/organization';
import { launchPhone } from '../support/phone';

const SEARCH_LABEL = 'Address, place or coordinates';
const POINT = { lat: 48.8443, lng: 2.3743 };
const NORTH_DEPOT = { name: 'North depot', address: '1 Rue du Nord', lat: 48.9, lng: 2.3 };

async function openSavedAddresses({ mode, device } = {}) {
  const { administrator } = await createTestOrganization({ mode });
  await administrator.api.post('/saved-addresses', NORTH_DEPOT);
  const phone = await launchPhone({ user: administrator, device });
  await tapControl('Saved addresses');
  await screen.findByText(NORTH_DEPOT.name);
  return { ...phone, api: administrator.api };
}

async function openPicker(options) {
  const phone = await openSavedAddresses(options);
  await tapControl('Add address');
  await typeInto('Name', 'Site');
  await tapControl('Address');
  return phone;
}

function createDeviceWithPosition(getCurrentPosition) {
  const device = createTestDevice();
  device.location = { ...device.location, getCurrentPosition };
  return device;
}

/** Saves the form, and returns what the server stored. */
async function saveSite(api) {
  await tapControl('Add address');
  await screen.findByText('Site added');
  const { items } = await api.get('/saved-addresses', { params: { q: 'Site' } });
  return items[0];
}

describe('the address picker', () => {
  it('offers saved addresses before anything is typed', async () => {
    const { api } = await openPicker();
    await screen.findByLabelText(SEARCH_LABEL);

    await tapControl(/North depot/);

    expect(await saveSite(api)).toMatchObject({ lat: NORTH_DEPOT.lat, lng: NORTH_DEPOT.lng });
  });

  it('takes pasted coordinates, which are their own label', async () => {
    const { api } = await openPicker();

    await typeInto(SEARCH_LABEL, 'geo:48.8443,2.3743');
    await tapControl(/Use these coordinates/);
    await tapControl('Use this place');

    expect(await saveSite(api)).toMatchObject({ ...POINT, address: '48.84430, 2.37430' });
  });

  it('places a site that the search does not find, under the typed name', async () => {
    const { api } = await openPicker();
    await typeInto(SEARCH_LABEL, 'Qzxwv gate');
    await screen.findByText(/^Nothing found for “Qzxwv gate”/);

    await tapControl('Choose on the map');
    await fireEvent(await screen.findByTestId('map'), 'mapPress', POINT);
    await tapControl('Use this place');

    expect(await saveSite(api)).toMatchObject({ ...POINT, address: 'Qzxwv gate' });
  });

  it("takes the phone's position, with the user's label", async () => {
    const { api } = await openPicker({ device: createDeviceWithPosition(async () => POINT) });

    await tapControl('My position');
    await typeInto('Name of this place', 'Gate B');
    await tapControl('Use this place');

    expect(await saveSite(api)).toMatchObject({ ...POINT, address: 'Gate B' });
  });

  it("keeps a pin's typed name when the user declines to discard it", async () => {
    const { device } = await openPicker();
    device.dialogs.requestConfirmation.mockResolvedValue(false);
    await tapControl('My position');
    await typeInto('Name of this place', 'Gate B');

    await pressBackButton();

    await waitFor(() => expect(device.dialogs.requestConfirmation).toHaveBeenCalled());
    expect(screen.getByLabelText('Name of this place')).toHaveDisplayValue('Gate B');
  });

  it("links to the system's settings when location is denied", async () => {
    const { device } = await openPicker({ device: createDeviceWithPosition(async () => null) });

    await tapControl('My position');
    await tapControl('Open settings');

    expect(device.links.openSystemSettings).toHaveBeenCalled();
  });

  it('offers Retry when the search fails', async () => {
    const { network } = await openPicker();
    network.setFault('serverError', { pattern: /geocode\?q=north/ });
    await typeInto(SEARCH_LABEL, 'north');
    await screen.findByText(/^The server had a problem/);

    network.clearFault();
    await tapControl('Retry');

    expect(await screen.findByRole('button', { name: /North depot/ })).toBeVisible();
  });
});

describe('saved addresses', () => {
  it('needs an address', async () => {
    await openSavedAddresses();
    await tapControl('Add address');
    await typeInto('Name', 'Site');

    await tapControl('Add address');

    expect(await screen.findByText('Required')).toBeVisible();
  });

  it('shares an address with a client', async () => {
    const { api } = await openSavedAddresses({ mode: 'b2b' });
    await api.post('/clients', { name: 'Andina Labs' });
    await tapControl(/North depot/);

    await selectOption('Client', 'Andina Labs');
    await tapControl('Save changes');

    expect(await screen.findByText('1 Rue du Nord · Andina Labs')).toBeVisible();
  });

  it('deletes an address after one confirmation, even with unsaved input', async () => {
    const { device } = await openSavedAddresses();
    await tapControl(/North depot/);
    await typeInto('Name', 'Old depot');

    await tapControl('Delete address');

    expect(await screen.findByText('No saved addresses yet')).toBeVisible();
    expect(device.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  });

  it('keeps an address when the user declines to delete it', async () => {
    const { device, network } = await openSavedAddresses();
    device.dialogs.requestConfirmation.mockResolvedValue(false);
    await tapControl(/North depot/);

    await tapControl('Delete address');

    await waitFor(() => expect(device.dialogs.requestConfirmation).toHaveBeenCalled());
    expect(network.requestLines).not.toContainEqual(expect.stringMatching(/^DELETE/));
  });
});
