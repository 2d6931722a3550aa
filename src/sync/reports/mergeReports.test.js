import { buildReportValues } from '../../../test/support/reports';
import { matchesFilters } from './matchesFilters';
import { mergeReportList } from './mergeReports';
import { createReportEntry } from './reportEntry';

const USER = { id: 'user', displayName: 'Paula Reyes' };
const SYNCED_AT = Date.parse('2027-01-08T09:00:00Z');

const getDate = (instant) => instant.slice(0, 10);

function buildServerReport(values) {
  return { ...buildReportValues(), id: 'report', version: 1, syncState: 'synced', ...values };
}

function buildEdit(values) {
  return { values: buildReportValues(values), reservation: null, savedAt: SYNCED_AT };
}

function mergeEntry(entryValues, { fetchedReports = [], fetchedAt = 0, filters = {} } = {}) {
  const entries = { report: { ...createReportEntry('report'), updatedAt: SYNCED_AT, ...entryValues } };
  const isMatch = (report) => matchesFilters(report, filters, getDate);
  return mergeReportList({ entries, fetchedReports, fetchedAt, isMatch, user: USER });
}

describe('mergeReportList', () => {
  it("sorts the phone's reports among the server's by their start", () => {
    const fetchedReports = [
      buildServerReport({ id: 'later', startedAt: '2027-01-09T08:00:00Z' }),
      buildServerReport({ id: 'earlier', startedAt: '2027-01-07T08:00:00Z' }),
    ];

    const reports = mergeEntry({ draft: buildEdit() }, { fetchedReports });

    expect(reports.map(({ id }) => id)).toEqual(['later', 'report', 'earlier']);
  });

  it("shows an unsent edit in place of the server's copy", () => {
    const reports = mergeEntry(
      { edits: [buildEdit({ title: 'Edited' })] },
      { fetchedReports: [buildServerReport()] },
    );

    expect(reports).toMatchObject([{ title: 'Edited', syncState: 'pending' }]);
  });

  it('keeps a synced report that the list was fetched too early to have', () => {
    expect(mergeEntry({ serverReport: buildServerReport() }, { fetchedAt: SYNCED_AT + 1 })).toHaveLength(1);
  });

  it('trusts a list that was fetched well after the sync', () => {
    expect(mergeEntry({ serverReport: buildServerReport() }, { fetchedAt: SYNCED_AT + 60_000 })).toEqual([]);
  });

  it.each([
    ['a cached list that still awaits a photo', { syncState: 'pending' }, { syncState: 'synced' }],
    ['a later version', { version: 2, title: 'Corrected' }, { title: 'Corrected' }],
    ['an approval', { approval: { version: 1 } }, { approval: { version: 1 } }],
  ])('takes the newer copy beside %s', (_, fetchedValues, expectedValues) => {
    const fetchedReports = [buildServerReport(fetchedValues)];

    expect(mergeEntry({ serverReport: buildServerReport() }, { fetchedReports })).toMatchObject([
      expectedValues,
    ]);
  });

  it.each([
    [{ q: 'REPARE pompe' }, 1],
    [{ q: 'paula' }, 1],
    [{ q: 'valve' }, 0],
    [{ type: 'note' }, 0],
    [{ type: null, date: '2027-01-08', authorId: 'user' }, 1],
    [{ approved: true }, 0],
    [{ reservationId: 'other' }, 0],
  ])("applies %j to the phone's reports", (filters, expectedCount) => {
    expect(mergeEntry({ edits: [buildEdit({ title: 'Pompe réparée' })] }, { filters })).toHaveLength(
      expectedCount,
    );
  });
});
