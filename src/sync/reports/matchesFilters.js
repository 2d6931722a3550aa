import { formatReservationNumber } from '@redlane/common/format/names';
import { searchItems } from '@redlane/common/format/searchText';

function listSearchedTexts({ title, body, signatureName, authorName, reservation }) {
  return [title, body, signatureName, authorName, reservation && formatReservationNumber(reservation)];
}

/** Applies the filters of GET /reports on the phone. One that is null or missing matches everything. */
export function matchesFilters(report, { q, date, ...filters }, getDate) {
  const actualValues = { ...report, approved: Boolean(report.approval) };
  const hasEqualValues = Object.entries(filters).every(
    ([name, value]) => value === null || actualValues[name] === value,
  );
  const matchesDate = !date || getDate(report.startedAt) === date;
  return hasEqualValues && matchesDate && (!q || searchItems([report], q, listSearchedTexts).length > 0);
}
