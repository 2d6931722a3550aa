import * as authApi from '@redlane/common/api/auth';
import { screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { acceptInvite, createAccount } from '../support/forms';
import { tapControl, typeInto } from '../support/gestures';
import { createEmail, createTestOrganization, TEST_PASSWORD } from '../support/organization';
import { launchPhone } from '../support/phone';

const findHomeGreeting = (firstName) => screen.findByText(new RegExp(`^Good \\w+, ${firstName}$`));

async function signIn(email, password) {
  await typeInto('E-mail', email);
  await typeInto('Password', password);
  await tapControl('Sign in');
}

describe('Sign-in', () => {
  it('accepts the address in any case and with spaces', async () => {
    const { administrator } = await createTestOrganization();
    await launchPhone();

    await signIn(` ${administrator.email.toUpperCase()} `, TEST_PASSWORD);

    expect(await findHomeGreeting('Alex')).toBeVisible();
  });

  it('says that the password is wrong', async () => {
    const { administrator } = await createTestOrganization();
    await launchPhone();

    await signIn(administrator.email, 'not the password');

    expect(await screen.findByText('The e-mail or password is wrong.')).toBeVisible();
  });

  it('stops offering "Create account" once sign-up is closed', async () => {
    const { device } = await launchPhone();
    await screen.findByRole('button', { name: 'Create account' });

    // The test server keeps sign-up open, because every test creates an organization.
    jest.spyOn(authApi, 'getSignUpStatus').mockResolvedValueOnce({ canSignUp: false });
    device.returnToForeground();

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Create account' })).toBeNull());
  });

  it("gives the picture's space to the form while the keyboard is open", async () => {
    await launchPhone();
    await screen.findByText(/Every trip, vehicle/);

    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260, screenY: 407 } });

    await waitFor(() => expect(screen.queryByText(/Every trip, vehicle/)).toBeNull());
    DeviceEventEmitter.emit('keyboardDidHide', {});
  });

  it('tells a deactivated user why their session ended', async () => {
    const { administrator, createUser } = await createTestOrganization();
    const requester = await createUser('Requester');
    const { device } = await launchPhone({ user: requester });
    await findHomeGreeting('Test');

    await administrator.api.patch(`/users/${requester.id}`, { active: false });
    device.returnToForeground();

    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.getByText('Your account has been deactivated. Ask your administrator.')).toBeVisible();
  });
});

describe('an invite', () => {
  it('signs its recipient in with the typed code', async () => {
    const { administrator, findProfile } = await createTestOrganization();
    const { id: profileId } = await findProfile('Driver');
    const user = await administrator.api.post('/users', {
      displayName: 'Marco Silva',
      email: createEmail(),
      profileId,
    });
    const { code } = await administrator.api.post(`/users/${user.id}/invite`);
    await launchPhone();

    await acceptInvite(code.toLowerCase());

    expect(await findHomeGreeting('Marco')).toBeVisible();
  });

  it('refuses a wrong code under its field', async () => {
    await launchPhone();

    await acceptInvite('7K2M-QX9D-04TB-HW5R');

    expect(await screen.findByText(/This code is wrong, expired or already used/)).toBeVisible();
  });
});

describe('Forgot password', () => {
  it('requests a code for the address typed on Sign-in', async () => {
    const email = createEmail();
    await launchPhone();
    await typeInto('E-mail', email);

    await tapControl('Forgot password?');
    await tapControl('Send the code');

    expect(await screen.findByText(new RegExp(`If an account uses ${email}`))).toBeVisible();
  });
});

describe('Organization setup', () => {
  it('finds a time zone by city', async () => {
    await launchPhone();
    await createAccount();

    await tapControl('Time zone');
    await typeInto('Search', 'marseille');
    await tapControl(/Europe\/Paris/, 'radio');

    expect(
      await screen.findByRole('button', { name: 'Time zone', value: { text: 'Europe/Paris' } }),
    ).toBeVisible();
  });

  it('opens Home when only the response was lost', async () => {
    const { network } = await launchPhone();
    await createAccount();
    await typeInto('Organization name', 'Meridian');
    network.setFault('loseResponse', { pattern: /^POST \/api\/orgs/ });

    await tapControl('Create organization');

    expect(await findHomeGreeting('Nora')).toBeVisible();
  });

  it('can be left by signing out', async () => {
    await launchPhone();
    await createAccount();

    await tapControl('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});
