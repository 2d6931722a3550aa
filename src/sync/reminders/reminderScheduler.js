import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

// iOS discards an app's pending notifications beyond this count.
const MAX_PENDING_COUNT = 64;
const DELIVERING_ACCESSES = ['granted', 'inexact'];

/** Makes the system hold one user's reminders. `adapter` is the device's `reminders`. No method rejects. */
export function createReminderScheduler(adapter) {
  /** `access` is the adapter's, and null until it is known. */
  const store = createStore(() => ({ access: null, hasFailed: false }));
  // Starts empty, so that each launch schedules again: Android drops the alarms of an app that was force-stopped.
  const scheduledJsonById = new Map();
  const runSerially = pLimit(1);
  let schedule = null;
  let isStopped = false;

  /** Keeps a removal from overtaking the scheduling before it. The next refresh repeats what failed. */
  function enqueueOperation(runOperation) {
    return runSerially(runOperation).then(
      () => store.setState({ hasFailed: false }),
      () => store.setState({ hasFailed: true }),
    );
  }

  async function removeOtherReminders(keptReminders) {
    const keptIds = new Set(keptReminders.map(({ id }) => id));
    for (const id of await adapter.listIds()) {
      if (keptIds.has(id)) continue;
      scheduledJsonById.delete(id);
      await adapter.remove(id);
    }
  }

  async function scheduleChangedReminders(reminders, channelName) {
    const changedReminders = reminders.filter(
      (reminder) => scheduledJsonById.get(reminder.id) !== JSON.stringify(reminder),
    );
    if (changedReminders.length > 0) await adapter.setChannelName(channelName);
    for (const reminder of changedReminders) {
      await adapter.schedule(reminder);
      scheduledJsonById.set(reminder.id, JSON.stringify(reminder));
    }
  }

  async function applySchedule() {
    if (isStopped) return;
    const access = await adapter.getAccess();
    // An alarm that was set without exact timing stays inexact until it is set again.
    if (access !== store.getState().access) scheduledJsonById.clear();
    store.setState({ access });
    if (!schedule) return;

    const { reminders, channelName } = schedule;
    const nowMs = Date.now();
    // A due reminder is shown, or still awaits Android's delivery. It is kept and never scheduled again.
    const dueReminders = reminders.filter(({ remindAtMs }) => remindAtMs <= nowMs);
    const nextReminders = reminders
      .filter(({ remindAtMs }) => remindAtMs > nowMs)
      .slice(0, MAX_PENDING_COUNT);
    await removeOtherReminders([...dueReminders, ...nextReminders]);
    if (DELIVERING_ACCESSES.includes(access)) await scheduleChangedReminders(nextReminders, channelName);
  }

  /** Reads the access again and applies the last schedule. Until there is one, the system keeps what it holds. */
  const refreshReminders = () => enqueueOperation(applySchedule);

  /** `reminders` come from buildReminders, soonest first. */
  function setSchedule({ reminders, channelName }) {
    schedule = { reminders, channelName };
    return refreshReminders();
  }

  /** Asks the system for what is missing: the permission, or else exact timing. */
  async function requestAccess() {
    const isInexact = store.getState().access === 'inexact';
    await Promise.allSettled([isInexact ? adapter.requestExactTiming() : adapter.requestPermission()]);
    await refreshReminders();
  }

  /** Removes every reminder, and ignores any later schedule. */
  function clearReminders() {
    isStopped = true;
    return enqueueOperation(adapter.removeAll);
  }

  return { store, setSchedule, refresh: refreshReminders, requestAccess, clear: clearReminders };
}
