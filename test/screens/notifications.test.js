import { screen, waitFor } from '@testing-library/react-native';
import { createAssignedTrip } from '../support/assignedTrip';
import { setSwitch, tapControl } from '../support/gestures';
import { launchPhone } from '../support/phone';
import { createSeries } from '../support/reservations';

const ASSIGNED_TITLE = /Trip R-1001 is assigned to you/;
const EMAIL_LABEL = 'Notifications by e-mail';

/** The inbox of a driver who was assigned one trip, and also a series with `hasSeries`. */
async function openDriverInbox({ hasSeries = false } = {}) {
  const { driver, requester } = await createAssignedTrip();
  if (hasSeries) await createSeries(requester);
  const phone = await launchPhone({ user: driver });
  await tapControl(`Notifications, ${hasSeries ? 2 : 1} unread`);
  await screen.findByText(ASSIGNED_TITLE);
  const waitForUnreadCount = (count) =>
    waitFor(async () => expect(await driver.api.get('/notifications/unread-count')).toEqual({ count }));
  return { ...phone, waitForUnreadCount };
}

describe('the inbox', () => {
  it('opens the trip of a notification, which becomes read', async () => {
    const { waitForUnreadCount } = await openDriverInbox();

    await tapControl(ASSIGNED_TITLE);

    expect(await screen.findByText(/^Requested by Clara Weiss/)).toBeVisible();
    await waitForUnreadCount(0);
  });

  it("opens the list of a series' trips from their one notification", async () => {
    await openDriverInbox({ hasSeries: true });

    await tapControl(/5 trips are assigned to you/);

    expect(await screen.findAllByRole('button', { name: /09:00 – 10:00/ })).toHaveLength(5);
  });

  it('marks one notification as read without opening it', async () => {
    await openDriverInbox();
    await tapControl(/^Unread/);

    await tapControl('Mark as read');

    expect(await screen.findByText('You’re all caught up')).toBeVisible();
  });

  it('marks all as read', async () => {
    await openDriverInbox({ hasSeries: true });

    await tapControl('Mark all as read');

    await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Mark as read' })).toHaveLength(0));
    expect(screen.getByText(ASSIGNED_TITLE)).toBeVisible();
  });

  it('opens a trip offline, and leaves its notification unread', async () => {
    const { goOffline, waitForUnreadCount } = await openDriverInbox();
    goOffline();
    await screen.findByText('Reconnect to mark notifications as read.');

    await tapControl(ASSIGNED_TITLE);

    expect(await screen.findByRole('button', { name: /^Start/ })).toBeVisible();
    await waitForUnreadCount(1);
  });

  it('says what belongs in it while it is empty', async () => {
    await launchPhone({ user: (await createAssignedTrip()).administrator });

    await tapControl('Notifications');

    expect(await screen.findByText('No notifications yet')).toBeVisible();
  });
});

describe('the e-mail switch', () => {
  async function openSettings() {
    const { requester } = await createAssignedTrip();
    const phone = await launchPhone({ user: requester });
    await tapControl('Settings');
    return { ...phone, requester };
  }

  it("changes the account's setting", async () => {
    const { requester } = await openSettings();

    await setSwitch(EMAIL_LABEL, false);

    await waitFor(async () => expect((await requester.api.get('/me')).user.emailNotifications).toBe(false));
  });

  it('returns to its value and says why when the save fails', async () => {
    const { network } = await openSettings();
    network.setFault('serverError', { pattern: /^PATCH/ });

    await setSwitch(EMAIL_LABEL, false);

    expect(await screen.findByText('The server had a problem. Try again in a moment.')).toBeOnTheScreen();
    await waitFor(() => {
      // The native switch names its value `on` on Android.
      const { value, on } = screen.getByLabelText(EMAIL_LABEL).props;
      expect(value ?? on).toBe(true);
    });
  });
});
