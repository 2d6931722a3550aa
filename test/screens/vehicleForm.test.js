import { screen, waitFor } from '@testing-library/react-native';
import { fillVehicleForm } from '../support/forms';
import { pickTime, pressBackButton, tapControl, typeInto } from '../support/gestures';
import { createTestOrganization } from '../support/organization';
import { launchPhone, waitForAnnouncement } from '../support/phone';

const DISMISSALS = [
  ['Close', () => tapControl('Close')],
  ['the back button', pressBackButton],
];

async function openFilledVehicleForm(user) {
  const phone = await launchPhone({ user });
  await tapControl('Fleet');
  await screen.findByText(/No vehicles yet|Renault Trafic/);
  await tapControl('Add vehicle');
  await fillVehicleForm();
  return phone;
}

describe('the vehicle form', () => {
  it('adds a vehicle to the list', async () => {
    const { administrator } = await createTestOrganization();
    await openFilledVehicleForm(administrator);

    await tapControl('Add vehicle');

    expect(await screen.findByText('5 seats · Electric · 12,500 km')).toBeVisible();
  });

  it("takes a date in the organization's time zone", async () => {
    const { administrator } = await createTestOrganization();
    await openFilledVehicleForm(administrator);

    await pickTime('Next service', '2030-05-31T22:30:00Z');

    expect(await screen.findByText('1 Jun 2030')).toBeVisible();
  });

  it("shows the server's refusal under its field", async () => {
    const { administrator, createVehicle } = await createTestOrganization();
    await createVehicle({ plate: 'ab 123 cd' });
    await openFilledVehicleForm(administrator);

    await tapControl('Add vehicle');

    expect(await screen.findByText('Another vehicle has this plate.')).toBeVisible();
  });

  it.each(DISMISSALS)(
    'keeps the input when the user declines to discard it after %s',
    async (_, dismissForm) => {
      const { administrator } = await createTestOrganization();
      const { device } = await openFilledVehicleForm(administrator);
      device.dialogs.requestConfirmation.mockResolvedValue(false);

      await dismissForm();

      await waitFor(() => expect(device.dialogs.requestConfirmation).toHaveBeenCalled());
      expect(screen.getByLabelText('Plate')).toHaveDisplayValue('AB-123-CD');
    },
  );

  it.each(DISMISSALS)('stays open for the outcome of a save after %s', async (_, dismissForm) => {
    const { administrator } = await createTestOrganization();
    const { network } = await openFilledVehicleForm(administrator);
    network.setFault('neverRespond', { pattern: /^POST/ });
    // The tap resolves only when the save has ended.
    const savePromise = tapControl('Add vehicle');
    await waitFor(() => expect(network.requestLines).toContain('POST /api/vehicles'));

    await dismissForm();
    network.closeConnections();
    await savePromise;

    expect(await screen.findByText(/The server can’t be reached/)).toBeVisible();
  });

  it('announces an invalid field to the screen reader', async () => {
    const { administrator } = await createTestOrganization();
    await openFilledVehicleForm(administrator);
    await typeInto('Make', '');

    await tapControl('Add vehicle');

    await waitForAnnouncement('Make · Required');
  });

  it('announces a failed save to the screen reader', async () => {
    const { administrator } = await createTestOrganization();
    const { network } = await openFilledVehicleForm(administrator);
    network.setFault('serverError', { pattern: /^POST/ });

    await tapControl('Add vehicle');

    await waitForAnnouncement('The server had a problem. Try again in a moment.');
  });

  it('says offline that it needs a connection', async () => {
    const { administrator } = await createTestOrganization();
    const phone = await openFilledVehicleForm(administrator);

    phone.goOffline();

    expect(await screen.findByText(/You need a connection to save this/)).toBeVisible();
  });
});

describe('editing a vehicle', () => {
  async function openEditForm() {
    const { administrator, createVehicle } = await createTestOrganization();
    const { id } = await createVehicle({ mileageKm: 20_000 });
    await launchPhone({ user: administrator });
    await tapControl('Fleet');
    await tapControl(/TS 1/);
    await tapControl('Edit');
    return { api: administrator.api, vehiclePath: `/vehicles/${id}` };
  }

  it('keeps a mileage that was raised while the form was open', async () => {
    const { api, vehiclePath } = await openEditForm();
    await typeInto('Model', 'Master');
    await api.patch(vehiclePath, { mileageKm: 20_150 });

    await tapControl('Save changes');

    expect(await screen.findByText('Renault Master')).toBeVisible();
    expect(screen.getByText('20,150 km')).toBeVisible();
  });

  it('accepts a save without changes', async () => {
    await openEditForm();

    await tapControl('Save changes');

    expect(await screen.findByText('TS 1 saved')).toBeOnTheScreen();
  });

  it('sets the position from "Parked at"', async () => {
    const { api, vehiclePath } = await openEditForm();
    await api.post('/saved-addresses', { name: 'Depot', address: '1 rue du Dépôt', lat: 48.85, lng: 2.35 });
    await tapControl('Parked at');
    await tapControl(/Depot/);

    await tapControl('Save changes');

    await screen.findByText('Show on the live map');
    expect(await api.get(vehiclePath)).toMatchObject({ lastLat: 48.85, lastLng: 2.35 });
  });
});
