/**
 * The texts of a reservation's `progress`. They are estimates, and say so.
 *
 * @param {object} locale From useLocale.
 * @returns {{ arrival: string, duration: string, distance: string }}
 *   "Arrives about 09:49" (or "At pickup about 09:34"), "about 8 min" and "2.9 km left" (or "2.9 km to pickup").
 */
export function describeTripProgress(locale, progress, now = Date.now()) {
  const { t, formatTime, formatDuration, formatKilometers } = locale;
  const { nextStop, estimatedArrivalAt, remainingKm } = progress;
  const remainingMinutes = Math.max(1, (new Date(estimatedArrivalAt) - now) / 60_000);

  return {
    arrival: t(`tripProgress.arrival.${nextStop}`, { time: formatTime(estimatedArrivalAt) }),
    duration: t('tripProgress.duration', { duration: formatDuration(remainingMinutes) }),
    distance: t(`tripProgress.distance.${nextStop}`, { distance: formatKilometers(remainingKm) }),
  };
}
