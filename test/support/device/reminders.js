/**
 * A test may set `access` and `accessAfterRequest` (the user's answer to the system's dialog), read `listScheduled()` and
 * `channelName`, and tap a reminder with `tap`, also before the app is launched.
 */
export function createReminderAdapter() {
  const scheduledReminders = new Map();
  let tapListener = null;
  let launchReservationId = null;

  const reminders = {
    access: 'granted',
    accessAfterRequest: 'granted',
    channelName: null,
    listScheduled: () => [...scheduledReminders.values()],
    tap({ reservationId }) {
      if (tapListener) tapListener(reservationId);
      else launchReservationId = reservationId;
    },

    getAccess: async () => reminders.access,
    requestPermission: jest.fn(async () => {
      reminders.access = reminders.accessAfterRequest;
    }),
    async requestExactTiming() {
      reminders.access = 'granted';
    },
    async setChannelName(name) {
      reminders.channelName = name;
    },
    listIds: async () => [...scheduledReminders.keys()],
    schedule: jest.fn(async (reminder) => scheduledReminders.set(reminder.id, reminder)),
    remove: async (id) => scheduledReminders.delete(id),
    removeAll: async () => scheduledReminders.clear(),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchReservationId) listener(launchReservationId);
      launchReservationId = null;
      return () => {
        tapListener = null;
      };
    },
  };

  return reminders;
}
