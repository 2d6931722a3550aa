// The note beside each tile's figure. `locale` comes from useLocale.

export function describeTodayCounts({ t }, counts, isDispatcher) {
  if (isDispatcher && counts.requested > 0) return t('home.tiles.toAssign', { count: counts.requested });
  const waitingCount = counts.requested + counts.assigned;
  if (waitingCount > 0) return t('home.tiles.toCome', { count: waitingCount });
  if (counts.in_progress > 0) return t('home.tiles.underWay', { count: counts.in_progress });
  return counts.completed > 0 ? t('home.tiles.allDone', { count: counts.completed }) : null;
}

/** The tile counts today's trips, and says so when none of them is left. `nextTrip` may be null. */
export function describeNextTrip({ t, getDate, formatTime }, nextTrip) {
  if (nextTrip?.status === 'in_progress') return t('status.in_progress');
  if (!nextTrip || getDate(nextTrip.startAt) > getDate()) return t('time.today');
  return t('home.tiles.nextAt', { time: formatTime(nextTrip.startAt) });
}

export function describeUnsentReports({ t }, { unsentCount, queuedCount, isSyncing }) {
  if (unsentCount === 0) return t('home.tiles.allSynced');
  if (queuedCount === 0) return t('home.tiles.toFinish');
  return t(isSyncing ? 'home.tiles.syncing' : 'home.tiles.waiting');
}
