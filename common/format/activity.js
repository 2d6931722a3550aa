import { AUDITED_FIELD_VALUES } from '../api/generated/constants';
import { formatActorName } from './names';
import { formatPrivileges } from './privileges';
import { formatTimeZone } from './timeZones';

/** @import { ActivityEvent } from '../api/generated/schema' */

const COORDINATE_DECIMALS = 5;

/** For each field that is not shown as it is stored, the function that words its value. */
function createValueFormatters({ t, formatDate, formatDateTime, formatKilometers }) {
  const formatStatus = (status) => t(`status.${status}`);
  const formatBoolean = (value) => t(`activity.values.${value}`);
  const formatCoordinate = (degrees) => degrees.toFixed(COORDINATE_DECIMALS);

  return {
    status: formatStatus,
    baseStatus: formatStatus,
    active: (isActive) => formatStatus(isActive ? 'active' : 'deactivated'),
    isDriver: formatBoolean,
    positionShared: formatBoolean,
    mode: (mode) => t(`organization.modes.${mode}.label`),
    fuel: (fuel) => t(`fuel.${fuel}`),
    purpose: (purpose) => t(`purposes.${purpose}`),
    assignMode: (assignMode) => t(`activity.values.${assignMode}`),
    type: (reportType) => t(`reportType.${reportType}`),
    timeZone: formatTimeZone,
    privileges: (privileges) => formatPrivileges(t, privileges),
    eventTypes: (eventTypes) => eventTypes.join(', '),
    averageSpeedKmh: (value) => t('activity.values.speed', { value }),
    positionRetentionDays: (count) => t('activity.values.days', { count }),
    mileageKm: formatKilometers,
    mileageStartKm: formatKilometers,
    mileageEndKm: formatKilometers,
    nextServiceDate: formatDate,
    insuranceExpiry: formatDate,
    fromDate: formatDate,
    toDate: formatDate,
    startAt: formatDateTime,
    endAt: formatDateTime,
    startedAt: formatDateTime,
    endedAt: formatDateTime,
    completedAt: formatDateTime,
    approvedAt: formatDateTime,
    lat: formatCoordinate,
    lng: formatCoordinate,
  };
}

/** @returns {'creation' | 'deletion' | 'update'} */
function getEventKind({ type }) {
  if (/\.(created|invited)$/.test(type)) return 'creation';
  return type.endsWith('.deleted') ? 'deletion' : 'update';
}

/** Two whole lists of privileges would hide the one that differs. */
function describePrivilegeChange(t, { previousValue, newValue }) {
  const differences = {
    granted: newValue.filter((privilege) => !previousValue.includes(privilege)),
    removed: previousValue.filter((privilege) => !newValue.includes(privilege)),
  };
  return Object.entries(differences)
    .filter(([, privileges]) => privileges.length > 0)
    .map(([key, privileges]) => ({
      key,
      label: t(`activity.${key}`),
      previousText: null,
      text: formatPrivileges(t, privileges),
    }));
}

function describeChange(locale, kind, change) {
  const { t } = locale;
  const { field, previousValue, newValue } = change;
  if (kind === 'update' && field === 'privileges') return describePrivilegeChange(t, change);

  const formatValue = createValueFormatters(locale)[field] ?? String;
  const [previousText, newText] = [previousValue, newValue].map((value) =>
    value === null ? '' : formatValue(value),
  );
  const line = { key: field, label: t(`activity.fields.${field}`) };
  if (kind === 'update') {
    return [{ ...line, previousText: previousText || null, text: newText || t('activity.values.empty') }];
  }
  const text = newText || previousText;
  return text ? [{ ...line, previousText: null, text }] : [];
}

/**
 * An event in the user's words. Each line is `{ key, label, previousText, text }`, and `previousText` is null
 * where there was no earlier value. A field that only a newer server knows is left out.
 *
 * @param {object} locale The result of useLocale().
 * @param {ActivityEvent} event
 */
export function describeEvent(locale, event) {
  const { t } = locale;
  const kind = getEventKind(event);

  return {
    kind,
    title: t(`activity.events.${event.type}`, { defaultValue: t('activity.otherEvent') }),
    actorText: event.actorName
      ? t('activity.byActor', { name: formatActorName(t, event) })
      : t('activity.automatically'),
    lines: event.changes
      .filter(({ field }) => AUDITED_FIELD_VALUES.includes(field))
      .flatMap((change) => describeChange(locale, kind, change)),
  };
}
