import { getNoonOfDate } from '@redlane/common/format/calendar';
import { useLocale } from '@redlane/common/locales/LocaleProvider';

export const RATIO_FIGURES = ['onTimeRatio', 'utilization'];

export function useFigureFormatters() {
  const {
    t,
    timeZone,
    formatNumber,
    formatKilometers,
    formatDuration,
    formatInstant,
    formatDate,
    formatDay,
  } = useLocale();

  const formatRatio = (ratio) => t('home.fleet.percentage', { value: formatNumber(100 * ratio) });
  const formatHours = (hours) =>
    hours < 1 ? formatDuration(hours * 60) : t('units.hours', { hours: formatNumber(hours) });
  const formatCalendarDate = (date, pattern) => formatInstant(getNoonOfDate(date, timeZone), pattern);

  /** `name` is a field of the API's figures. An unknown value stays null. */
  function formatFigure(name, value) {
    if (value === null) return null;
    if (RATIO_FIGURES.includes(name)) return formatRatio(value);
    if (name === 'distanceKm') return formatKilometers(value);
    return name === 'tripHours' ? formatHours(value) : formatNumber(value);
  }

  /** 4 Jan – 10 Jan 2027 */
  function formatPeriod({ fromDate, toDate }) {
    if (fromDate === toDate) return formatDate(toDate);
    const isOneYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
    return `${isOneYear ? formatCalendarDate(fromDate, 'd MMM') : formatDate(fromDate)} – ${formatDate(toDate)}`;
  }

  /** Tue 12 Jan for a day, and as formatPeriod for a week or a month, which may be partial. */
  function formatBucket(bucket) {
    return bucket.fromDate === bucket.toDate ? formatDay(bucket.fromDate) : formatPeriod(bucket);
  }

  return { formatRatio, formatFigure, formatCalendarDate, formatPeriod, formatBucket };
}
