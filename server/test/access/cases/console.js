export const CONSOLE_CASES = {
  getBasemap: { access: 'public' },
  // test/console/ checks which events an open stream carries.
  streamUpdates: { access: 'member' },
  getTripTrends: { access: 'member', outsiderBody: { starts: { startedCount: 0 } } },
};
