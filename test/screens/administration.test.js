import { screen, waitFor } from '@testing-library/react-native';
import { pickTime, selectOption, setSwitch, tapControl, typeInto } from '../support/gestures';
import { createTestOrganization, createUserWithPrivileges } from '../support/organization';
import { launchPhone } from '../support/phone';

async function openScreen(user, shortcutName) {
  const phone = await launchPhone({ user });
  await tapControl(shortcutName);
  return phone;
}

describe('profiles', () => {
  it('are created with the chosen privileges', async () => {
    const { administrator, findProfile } = await createTestOrganization();
    await openScreen(administrator, 'Profiles');

    await tapControl('New profile');
    await typeInto('Profile name', 'Mechanic');
    await setSwitch('Manage vehicles', true);
    await tapControl('Create profile');

    await screen.findByRole('button', { name: /^Mechanic/ });
    expect((await findProfile('Mechanic')).privileges).toEqual(['fleet.manage']);
  });

  it('say how many people a change affects', async () => {
    const { administrator, createUser } = await createTestOrganization();
    await Promise.all([createUser('Driver'), createUser('Driver')]);
    await openScreen(administrator, 'Profiles');

    await tapControl(/^Driver/);

    expect(await screen.findByText(/Changes affect 2 people/)).toBeVisible();
  });

  it('lock a privilege that the editor does not hold', async () => {
    const testOrganization = await createTestOrganization();
    await openScreen(await createUserWithPrivileges(testOrganization, 'HR', ['profiles.manage']), 'Profiles');

    await tapControl('New profile');

    await screen.findAllByText('Locked: you don’t have this privilege yourself');
    expect(screen.getByLabelText('Manage users')).toBeDisabled();
  });

  it("keep the typed name and someone else's newer privileges", async () => {
    const { administrator, findProfile } = await createTestOrganization();
    const { device } = await openScreen(administrator, 'Profiles');
    await tapControl(/^Requester/);
    await typeInto('Profile name', 'Passenger');
    const { id } = await findProfile('Requester');

    await administrator.api.patch(`/profiles/${id}`, { privileges: ['fleet.track'] });
    device.returnToForeground();
    await screen.findByText('1 of 2');
    await tapControl('Save changes');

    await screen.findByText('Profile Passenger saved');
    expect((await findProfile('Passenger')).privileges).toEqual(['fleet.track']);
  });

  it('are deleted when unused', async () => {
    const { administrator, findProfile } = await createTestOrganization();
    await openScreen(administrator, 'Profiles');

    await tapControl(/^Technician/);
    await tapControl('Delete profile');

    await screen.findByText('Profile Technician deleted');
    expect(await findProfile('Technician')).toBeUndefined();
  });
});

describe('clients', () => {
  it('are absent in internal mode', async () => {
    const { administrator } = await createTestOrganization();

    await launchPhone({ user: administrator });

    await screen.findByRole('button', { name: 'Profiles' });
    expect(screen.queryByRole('button', { name: 'Clients' })).toBeNull();
  });

  it('are added to the list', async () => {
    const { administrator } = await createTestOrganization({ mode: 'b2b' });
    await openScreen(administrator, 'Clients');
    await screen.findByText('No clients yet');

    await tapControl('Add client');
    await typeInto('Company name', 'Andina Labs');
    await tapControl('Add client');

    expect(await screen.findByRole('button', { name: /^Andina Labs/ })).toBeVisible();
  });

  it('are deactivated after a confirmation that names the consequence', async () => {
    const { administrator, createUser } = await createTestOrganization({ mode: 'b2b' });
    const client = await administrator.api.post('/clients', { name: 'Andina Labs' });
    await createUser('Requester', { clientId: client.id });
    const { device } = await openScreen(administrator, 'Clients');

    await tapControl(/^Andina Labs/);
    await setSwitch('Active', false);
    await tapControl('Save changes');

    await screen.findByText('Deactivated');
    expect(device.dialogs.requestConfirmation.mock.calls).toMatchObject([
      [{ message: expect.stringContaining('Its user is signed out') }],
    ]);
  });
});

describe('Activity', () => {
  it('shows the old and the new value', async () => {
    const { administrator, createVehicle } = await createTestOrganization();
    const vehicle = await createVehicle({ fuel: 'diesel' });
    await administrator.api.patch(`/vehicles/${vehicle.id}`, { fuel: 'hybrid' });

    await openScreen(administrator, 'Activity');

    expect(await screen.findByText('Diesel → Hybrid')).toBeVisible();
  });

  it.each([
    ['person', () => selectOption('Person', 'Test Requester')],
    ['record type', () => selectOption('Type', 'Users')],
  ])('filters by %s', async (_, selectFilter) => {
    const { administrator, createUser } = await createTestOrganization();
    await createUser('Requester');
    await openScreen(administrator, 'Activity');
    await screen.findByText(/^Organization created/);

    await selectFilter();

    await waitFor(() => expect(screen.queryByText(/^Organization created/)).toBeNull());
    expect(await screen.findByText('Invite accepted · Test Requester')).toBeVisible();
  });

  it('filters by date', async () => {
    const { administrator } = await createTestOrganization();
    await openScreen(administrator, 'Activity');

    await pickTime('Date', '2020-01-01T12:00:00Z');

    expect(await screen.findByText('No match')).toBeVisible();
  });

  it("opens an event's record", async () => {
    const { administrator, createUser } = await createTestOrganization();
    await createUser('Requester');
    await openScreen(administrator, 'Activity');

    await tapControl(/^Invite accepted/);

    expect(await screen.findByText('Added on')).toBeVisible();
  });

  it('offers no record that the user may not open', async () => {
    const { createUser } = await createTestOrganization();

    await openScreen(await createUser('Supervisor'), 'Activity');

    await screen.findByText(/^Organization created/);
    expect(screen.queryByRole('button', { name: /^Organization created/ })).toBeNull();
  });
});
