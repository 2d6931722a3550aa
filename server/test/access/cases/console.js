export const CONSOLE_CASES = {
  getBasemap: { access: 'public' },
  // test/console/ checks which events an open stream carries.
  streamUpdates: { access: 'member' },
  getTripTrends: { access: 'member', outsiderBody: { starts: { startedCount: 0 } } },
  getStatistics: {
    access: ['activity.view'],
    buildRequest: () => ({ query: { fromDate: '2027-01-01', toDate: '2027-01-31' } }),
    outsiderBody: { totals: { reservationCount: 0 } },
  },
};
