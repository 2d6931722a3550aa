import { formatActorName, joinDetails } from './names';

// `locale` comes from useLocale. An entry is described as `{ title, detail, note, occurredAt }`:
// "Assigned", "automatically", "SBC 4821 · Marco Silva".

function getTitleKey({ type, changedFields }) {
  const eventName = type.replace('reservation.', '');
  if (eventName === 'assigned' && !changedFields.includes('status')) return 'reassigned';
  if (eventName === 'updated' && changedFields.includes('completedAt')) return 'endCorrected';
  if (eventName === 'updated' && changedFields.includes('positionShared')) return 'sharingChanged';
  return eventName;
}

function describeNote(t, titleKey, entry) {
  if (titleKey !== 'updated') return joinDetails(entry.vehiclePlate, entry.driverName, entry.cancelReason);
  return joinDetails(...entry.changedFields.map((field) => t(`reservation.fields.${field}`)));
}

export function describeTimelineEntry({ t }, entry) {
  const titleKey = getTitleKey(entry);
  return {
    title: t(`timeline.${titleKey}`),
    detail: entry.actorName
      ? t('timeline.byActor', { name: formatActorName(t, entry) })
      : t('timeline.automatically'),
    note: describeNote(t, titleKey, entry),
    occurredAt: entry.occurredAt,
  };
}

/** The step that follows the last entry, or null once the trip is over. */
export function describeUpcomingStep({ t }, { status, progress, startAt, endAt }) {
  const buildStep = (stepName, detailKey, occurredAt) => ({
    title: t(`timeline.upcoming.${stepName}`),
    detail: t(`timeline.${detailKey}`),
    note: '',
    occurredAt,
  });

  if (status === 'completed' || status === 'cancelled') return null;
  if (status !== 'in_progress') return buildStep('start', 'planned', startAt);
  if (!progress) return buildStep('end', 'planned', endAt);
  return buildStep(progress.nextStop, 'estimated', progress.estimatedArrivalAt);
}

/** 09:34 today, and otherwise with the day. */
export function formatTimelineTime({ getDate, formatTime, formatDateTime }, instant) {
  return getDate(instant) === getDate() ? formatTime(instant) : formatDateTime(instant);
}
