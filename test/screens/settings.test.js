import { screen, waitFor } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { tapControl, typeInto } from '../support/gestures';
import { createTestOrganization, TEST_PASSWORD } from '../support/organization';
import { launchPhone } from '../support/phone';

async function openSettings() {
  const { administrator } = await createTestOrganization();
  const phone = await launchPhone({ user: administrator });
  await tapControl('Settings');
  return { ...phone, getAccount: () => administrator.api.get('/me') };
}

async function changePassword(currentPassword) {
  await tapControl('Change password');
  await typeInto('Current password', currentPassword);
  await typeInto('New password', 'a brand new password');
  await tapControl('Change password');
}

describe('Settings', () => {
  it('shows the new name after a change', async () => {
    await openSettings();

    await tapControl('Name and phone');
    await typeInto('Name', 'Alexandra Moreau');
    await tapControl('Save changes');

    expect(await screen.findByText('Alexandra Moreau')).toBeVisible();
  });

  it('changes the password', async () => {
    await openSettings();

    await changePassword(TEST_PASSWORD);

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  it('refuses a wrong current password under its field', async () => {
    await openSettings();

    await changePassword('not the password');

    expect(await screen.findByText('This isn’t your current password')).toBeVisible();
  });

  it('saves the language to the account', async () => {
    const { getAccount } = await openSettings();

    await tapControl('Français', 'radio');

    await waitFor(async () => expect((await getAccount()).user.language).toBe('fr'));
  });

  it('changes the language offline and says that the mails have not followed', async () => {
    const { goOffline } = await openSettings();
    goOffline();
    await screen.findByText('You’re offline');

    await tapControl('Français', 'radio');

    expect(await screen.findByText('Vos e-mails sont encore en anglais.')).toBeVisible();
  });

  it('keeps the appearance across a restart', async () => {
    const { restart } = await openSettings();

    await tapControl('Dark', 'radio');
    await restart();
    await tapControl('Settings');

    expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it("applies the appearance to the system's dialogs", async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await openSettings();

    await tapControl('Dark', 'radio');

    await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
  });

  it("applies the organization's new name at once", async () => {
    await openSettings();

    await tapControl(/^Organization/);
    await typeInto('Organization name', 'Meridian');
    await tapControl('Save changes');

    expect(await screen.findByText('Meridian · Europe/Paris')).toBeVisible();
  });

  it('keeps the retention when the user declines to delete positions', async () => {
    const { device, getAccount } = await openSettings();
    device.dialogs.requestConfirmation.mockResolvedValue(false);

    await tapControl(/^Organization/);
    await typeInto('Keep positions for', '9');
    await tapControl('Save changes');

    await waitFor(() => expect(device.dialogs.requestConfirmation).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Save changes', busy: false });
    expect((await getAccount()).organization.positionRetentionDays).toBe(90);
  });

  it('says at sign-out how much is unsent', async () => {
    const { administrator } = await createTestOrganization();
    const { device, goOffline, restart } = await launchPhone({ user: administrator });
    await tapControl('Reports');
    await screen.findByText('No reports yet');
    goOffline();
    await tapControl('New report');
    await typeInto('Title', 'Cooling pump seal replaced');
    await tapControl('Save report');
    await screen.findByText('Pending');
    await restart();

    await tapControl('Settings');
    await tapControl('Sign out');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(device.dialogs.requestConfirmation.mock.lastCall[0].message).toMatch(
      /^Not sent yet: 1 report\. Your work stays on this phone/,
    );
  });
});
