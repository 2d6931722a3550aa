import { sendLiveMessages } from '../models/liveMessages.js';

const ACCESS_RECORD_TYPES = ['user', 'profile', 'client'];

/** Sent with the commit, unlike other messages, so that no later change reaches a stream that has lost its access. */
export async function announceAccessChanges({ db }, events) {
  const accessEvent = events.find((event) => ACCESS_RECORD_TYPES.includes(event.recordType));
  if (accessEvent) await sendLiveMessages(db, [{ kind: 'accessCheck', orgId: accessEvent.orgId }]);
}
