import * as Notifications from 'expo-notifications';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';
import { reminders } from './reminders';

// An automatic mock would import the library, whose Android modules jest-expo does not provide.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const isAndroid = Platform.OS === 'android';

function buildRequest(identifier, data) {
  return { identifier, content: { data } };
}

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue(GRANTED);
});

describe('native reminder access', () => {
  it.each([
    ['granted', GRANTED],
    ['askable', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s for %o', async (expectedAccess, permission) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission);

    expect(await reminders.getAccess()).toBe(expectedAccess);
  });

  it('is inexact without the permission for exact alarms', async () => {
    Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

    expect(await reminders.getAccess()).toBe('inexact');
  });

  it("follows the switch of Android's channel", async () => {
    const importance = AndroidImportance.NONE;
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });

    expect(await reminders.getAccess()).toBe(isAndroid ? 'denied' : 'granted');
  });
});

describe('native reminders', () => {
  it('show while the app is in the foreground', async () => {
    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  it('have a channel on Android only', async () => {
    await reminders.setChannelName('Trip reminders');

    const channel = { name: 'Trip reminders', importance: AndroidImportance.HIGH };
    const expectedCalls = isAndroid ? [['trip-reminders', channel]] : [];
    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
  });

  it('are scheduled by date, under their id', async () => {
    await reminders.schedule({ id: 'a', reservationId: 'r', remindAtMs: 1000, title: 'Title', body: 'Body' });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'a',
      content: { title: 'Title', body: 'Body', sound: true, data: { reservationId: 'r' } },
      trigger: { type: 'date', date: 1000, channelId: 'trip-reminders' },
    });
  });

  it("are listed without the app's other notifications", async () => {
    const data = { reservationId: 'r' };
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([buildRequest('pending', data)]);
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: buildRequest('shown', data) },
      { request: buildRequest('position-sharing', null) },
    ]);

    expect(await reminders.listIds()).toEqual(['pending', 'shown']);
  });

  it('deliver and then forget the tap that launched the app', () => {
    const listener = jest.fn();
    const request = buildRequest('a', { reservationId: 'r' });
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });

    reminders.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['r']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
