import { LIMITS } from '../../schemas/limits.js';
import { getLocalDate } from '../calendar.js';
import { listAudiences, PARTICIPANTS } from './audiences.js';
import { ITEM_TYPES } from './types.js';

const LATE_TYPES = ['trip_not_started', 'trip_overdue'];
const STATUS_FILTERS_BY_TYPE = { trip_cancelled: 'cancelled', vehicle_needed: 'requested' };

/** The value that all of `notices` share, or undefined. */
function findSharedValue(notices, getValue) {
  const firstValue = getValue(notices[0]);
  return notices.every((notice) => getValue(notice) === firstValue) ? (firstValue ?? undefined) : undefined;
}

function selectType(notices) {
  const sharedType = findSharedValue(notices, ({ item }) => item.type);
  if (sharedType) return sharedType;
  if (notices[0].recordType === 'vehicle') return 'vehicles_due';
  return LATE_TYPES.includes(notices[0].item.type) ? 'trips_late' : 'trips_updated';
}

/** The filters of the list that shows the records of `notices` best. */
function buildListFilters(notices, type, timeZone) {
  const [{ recordType, item }] = notices;
  if (recordType === 'report') return {};
  if (recordType === 'vehicle') return { hasWarnings: true };
  if (LATE_TYPES.includes(item.type)) return { needsAttention: true };

  // Whoever has lost the trips of a series would find its list empty.
  const seriesId =
    type === 'trip_removed' ? undefined : findSharedValue(notices, ({ record }) => record.seriesId);
  const [firstDate, lastDate] = [notices[0], notices.at(-1)].map(({ record }) =>
    getLocalDate(record.startAt, timeZone),
  );
  const status = STATUS_FILTERS_BY_TYPE[type];
  if (firstDate === lastDate) return { date: firstDate, status };
  return { seriesId, status };
}

function getSortTime({ item }) {
  return new Date(item.reservation?.startAt ?? item.vehicle?.dueDate ?? 0).getTime();
}

function buildMessage(recipient, unsortedNotices, timeZone) {
  const notices = unsortedNotices.toSorted((first, second) => getSortTime(first) - getSortTime(second));
  const noticesByType = Map.groupBy(notices, ({ item }) => item.type);
  const type = selectType(notices);
  return {
    userId: recipient.id,
    clientId: recipient.clientId,
    audience: notices.find(({ audience }) => audience !== PARTICIPANTS)?.audience ?? PARTICIPANTS,
    type,
    counts: ITEM_TYPES.filter((itemType) => noticesByType.has(itemType)).map((itemType) => ({
      type: itemType,
      count: noticesByType.get(itemType).length,
    })),
    items: notices.slice(0, LIMITS.maxNotificationItems).map(({ item }) => item),
    recordType: notices[0].recordType,
    recordId: findSharedValue(notices, ({ record }) => record.id) ?? null,
    listFilters: buildListFilters(notices, type, timeZone),
  };
}

/** What a user hears about their own trip replaces what they would hear about it as a dispatcher. */
function selectNotices(recipient, ownNotices, staffNotices) {
  const audiences = listAudiences(recipient);
  const ownRecordIds = new Set(ownNotices.map(({ record }) => record.id));
  return [
    ...ownNotices.filter(({ record }) => !recipient.clientId || record.clientId === recipient.clientId),
    ...staffNotices.filter(
      ({ audience, record }) => audiences.includes(audience) && !ownRecordIds.has(record.id),
    ),
  ];
}

/**
 * One message for each recipient whom any of `notices` concerns. The notices are of one record type.
 *
 * @param {import('./notices.js').Notice[]} notices
 * @param {{ id: string, clientId: string | null, privileges: string[] }[]} recipients
 */
export function buildMessages(notices, recipients, timeZone) {
  const noticesByUserId = Map.groupBy(notices, ({ userId }) => userId ?? null);
  const staffNotices = noticesByUserId.get(null) ?? [];
  return recipients.flatMap((recipient) => {
    const selectedNotices = selectNotices(recipient, noticesByUserId.get(recipient.id) ?? [], staffNotices);
    return selectedNotices.length > 0 ? [buildMessage(recipient, selectedNotices, timeZone)] : [];
  });
}
