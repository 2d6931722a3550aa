import { screen, within } from '@testing-library/react-native';
import { setSwitch, tapControl } from '../support/gestures';
import { createTestOrganization } from '../support/organization';
import { launchPhone } from '../support/phone';

async function grantBookingOnPhone(administrator, profileName) {
  await launchPhone({ user: administrator });
  await tapControl('Profiles');
  await tapControl(new RegExp(`^${profileName}`));
  await setSwitch('Book trips', true);
  await tapControl('Save changes');
  await screen.findByText(`Profile ${profileName} saved`);
}

describe('2. Profile change', () => {
  it('shows "New reservation" after the administrator grants the privilege and the user refreshes', async () => {
    const { administrator, createUser } = await createTestOrganization();
    await launchPhone({ user: await createUser('Supervisor') });
    await screen.findByRole('button', { name: 'Reservations' });
    // `screen` moves on to the administrator's phone.
    const { container } = screen;
    const supervisorScreen = within(container);

    await grantBookingOnPhone(administrator, 'Supervisor');
    expect(supervisorScreen.queryByRole('button', { name: 'New reservation' })).toBeNull();
    const [homeContent] = container.queryAll((element) => Boolean(element.props.refreshControl));
    await homeContent.props.refreshControl.props.onRefresh();

    expect(await supervisorScreen.findByRole('button', { name: 'New reservation' })).toBeVisible();
  });
});
