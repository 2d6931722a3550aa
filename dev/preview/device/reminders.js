const CHECK_INTERVAL_MS = 5000;
const ACCESS_KEY = 'reminderAccess';

const pendingReminders = new Map();

/** A due reminder is a browser dialog, and OK is the tap. */
function subscribeToTaps(listener) {
  const timer = setInterval(() => {
    for (const { id, reservationId, remindAtMs, title, body } of pendingReminders.values()) {
      if (remindAtMs > Date.now()) continue;
      pendingReminders.delete(id);
      if (window.confirm(`${title}\n\n${body}`)) listener(reservationId);
    }
  }, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

async function requestPermission() {
  const isGranted = window.confirm('The phone would ask to allow notifications.');
  localStorage.setItem(ACCESS_KEY, isGranted ? 'granted' : 'denied');
}

export const reminders = {
  getAccess: async () => localStorage.getItem(ACCESS_KEY) ?? 'askable',
  requestPermission,
  requestExactTiming: requestPermission,
  async setChannelName() {},
  listIds: async () => [...pendingReminders.keys()],
  schedule: async (reminder) => pendingReminders.set(reminder.id, reminder),
  remove: async (id) => pendingReminders.delete(id),
  removeAll: async () => pendingReminders.clear(),
  subscribeToTaps,
};
