/** The envelope of src/sync/entryStorage.js. */
function serializeEntry(value) {
  return JSON.stringify({ formatVersion: 1, value });
}

/** What the phone's storage holds at launch, by key. `session` is null when signed out. */
export function buildStoredItems({ language, session, reportEntries = [] }) {
  const settings = JSON.stringify({ version: 1, state: { language } });
  if (!session) return { settings };

  const { token, account } = session;
  const reportItems = reportEntries.map((entry) => [
    `user:${account.user.id}:report:${entry.id}`,
    serializeEntry(entry),
  ]);
  return {
    settings,
    sessionToken: token,
    'session:account': serializeEntry(account),
    ...Object.fromEntries(reportItems),
  };
}
