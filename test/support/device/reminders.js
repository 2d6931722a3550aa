/**
 * A test may set `access` and `accessAfterRequest` (the user's answer to the system's dialog), read `listHeld()` and
 * `channelName`, and tap a reminder with `tap`, also before the app is launched.
 */
export function createReminderAdapter() {
  const heldReminders = new Map();
  let tapListener = null;
  let launchReservationId = null;

  const reminders = {
    access: 'granted',
    accessAfterRequest: 'granted',
    channelName: null,
    listHeld: () => [...heldReminders.values()],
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
    listIds: async () => [...heldReminders.keys()],
    schedule: jest.fn(async (reminder) => heldReminders.set(reminder.id, reminder)),
    remove: async (id) => heldReminders.delete(id),
    removeAll: async () => heldReminders.clear(),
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
