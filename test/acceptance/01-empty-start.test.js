import { screen } from '@testing-library/react-native';
import { createAccount } from '../support/forms';
import { tapControl, typeInto } from '../support/gestures';
import { launchPhone } from '../support/phone';

async function completeOrganizationSetup() {
  await launchPhone();
  await createAccount();
  await typeInto('Organization name', 'Meridian Transport');
  await tapControl(/^Business-to-business/, 'radio');
  await tapControl('Create organization');
}

describe('1. Empty start', () => {
  it("makes the user the Administrator of an organization in the phone's time zone", async () => {
    await completeOrganizationSetup();

    await tapControl('Settings');

    expect(await screen.findByText('Administrator')).toBeVisible();
    expect(screen.getByText('Meridian Transport · America/New York')).toBeVisible();
  });

  it('creates the default profiles', async () => {
    await completeOrganizationSetup();

    await tapControl('Profiles');

    expect(
      await screen.findAllByText(/^(Administrator|Dispatcher|Requester|Driver|Technician|Supervisor)$/),
    ).toHaveLength(6);
  });

  it.each([
    ['Reservations', 'No reservations yet', 'New reservation'],
    ['Fleet', 'No vehicles yet', 'Add vehicle'],
    ['Reports', 'No reports yet', 'New report'],
    ['Clients', 'No clients yet', 'Add client'],
    ['Saved addresses', 'No saved addresses yet', 'Add address'],
    ['Users', 'It’s just you so far', 'Invite user'],
  ])('shows %s empty, with a create button', async (listName, emptyTitle, createLabel) => {
    await completeOrganizationSetup();

    await tapControl(listName);

    expect(await screen.findByText(emptyTitle)).toBeVisible();
    expect(screen.getByRole('button', { name: createLabel })).toBeEnabled();
  });
});
