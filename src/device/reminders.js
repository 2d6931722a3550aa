import * as Notifications from 'expo-notifications';
import { AndroidImportance } from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'trip-reminders';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function isChannelBlocked() {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

/**
 * Never asks. `askable` means that requestPermission would show the system's dialog, and `inexact` that Android may
 * delay a reminder until requestExactTiming succeeds.
 *
 * @returns {Promise<'granted' | 'inexact' | 'askable' | 'denied'>}
 */
async function getAccess() {
  // On Android, `granted` stays true when the user has switched the app's notifications off. `status` does not.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return canAskAgain && !granted ? 'askable' : 'denied';
  if (await isChannelBlocked()) return 'denied';
  const exactAlarms = await Notifications.getExactAlarmPermissionsAsync();
  return exactAlarms.granted || !exactAlarms.canAskAgain ? 'granted' : 'inexact';
}

/** Creates Android's channel, or renames it. */
async function setChannelName(name) {
  if (Platform.OS !== 'android') return;
  const importance = AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
}

/** The ids of the reminders that are pending, or delivered and still shown. */
async function listIds() {
  const pendingRequests = await Notifications.getAllScheduledNotificationsAsync();
  const shownRequests = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request);
  // Android also lists the notification of position sharing.
  return [...pendingRequests, ...shownRequests]
    .filter(({ content }) => content.data?.reservationId)
    .map(({ identifier }) => identifier);
}

/** Replaces the pending reminder with the same `id`. iOS rejects a `remindAtMs` in the past. */
async function scheduleReminder({ id, reservationId, remindAtMs, title, body }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { reservationId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: remindAtMs,
      channelId: CHANNEL_ID,
    },
  });
}

async function removeReminder(id) {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

async function removeAllReminders() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  Notifications.clearLastNotificationResponse();
}

/** Calls `listener(reservationId)` for each tap, starting with the one that launched the app. Returns the function that unsubscribes. */
function subscribeToTaps(listener) {
  function handleResponse(response) {
    const reservationId = response?.notification.request.content.data?.reservationId;
    if (!reservationId) return;
    // The library keeps the last response, which the next subscriber would get again.
    Notifications.clearLastNotificationResponse();
    listener(reservationId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

/** Local notifications only: the app never requests a push token. */
export const reminders = {
  getAccess,
  requestPermission: () =>
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  /** Opens Android's "Alarms & reminders" page, and resolves when the user returns. */
  requestExactTiming: () => Notifications.requestExactAlarmPermissionsAsync(),
  setChannelName,
  listIds,
  schedule: scheduleReminder,
  remove: removeReminder,
  removeAll: removeAllReminders,
  subscribeToTaps,
};
