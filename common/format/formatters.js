import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { countDaysBetween, getLocalDate, getNoonOfDate } from './calendar';
import { memoizeFunction } from './memoize';

const MILLISECONDS_PER_MINUTE = 60_000;
const DATE_LOCALES = { en: enGB, fr };
const RELATIVE_DAY_KEYS = { '-1': 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };

function createCalendarFormatters({ t, language, timeZone }) {
  // On the phone, a conversion to the zone runs in a polyfill and takes milliseconds. A list needs hundreds a render.
  const formatTimeMs = memoizeFunction((timeMs, pattern) =>
    format(new TZDate(timeMs, timeZone), pattern, { locale: DATE_LOCALES[language] }),
  );
  const getDateOfMinute = memoizeFunction((minuteIndex) =>
    getLocalDate(minuteIndex * MILLISECONDS_PER_MINUTE, timeZone),
  );
  const getNoon = memoizeFunction((date) => getNoonOfDate(date, timeZone));

  const formatInstant = (instant, pattern) => formatTimeMs(new Date(instant).getTime(), pattern);

  /** The instant's calendar date in the organization's zone; today's by default. */
  const getDate = (instant = Date.now()) =>
    getDateOfMinute(Math.floor(new Date(instant) / MILLISECONDS_PER_MINUTE));

  /** 09:30 */
  const formatTime = (instant) => formatInstant(instant, 'HH:mm');

  /** 12 Jan 2027 */
  const formatDate = (date) => formatInstant(getNoon(date), 'd MMM yyyy');

  /** Tue 12 Jan, with the year when it is not the current one. */
  function formatDay(date) {
    const isCurrentYear = date.slice(0, 4) === getDate().slice(0, 4);
    return formatInstant(getNoon(date), isCurrentYear ? 'EEE d MMM' : 'EEE d MMM yyyy');
  }

  /** Yesterday, Today, Tomorrow, or as formatDay. */
  function formatRelativeDay(date) {
    const translationKey = RELATIVE_DAY_KEYS[countDaysBetween(getDate(), date)];
    return translationKey ? t(translationKey) : formatDay(date);
  }

  /** Today 09:30 */
  const formatDateTime = (instant) => `${formatRelativeDay(getDate(instant))} ${formatTime(instant)}`;

  /** 09:30 – 10:30, or 23:00 – 01:00 +1 across midnight. */
  function formatTimeRange(startAt, endAt) {
    const dayCount = countDaysBetween(getDate(startAt), getDate(endAt));
    return `${formatTime(startAt)} – ${formatTime(endAt)}${dayCount > 0 ? ` +${dayCount}` : ''}`;
  }

  /** Good morning, Nora */
  function formatGreeting(name, now) {
    const hour = Number(formatInstant(now, 'H'));
    if (hour >= 5 && hour < 12) return t('greeting.morning', { name });
    return t(hour >= 12 && hour < 18 ? 'greeting.afternoon' : 'greeting.evening', { name });
  }

  return {
    formatGreeting,
    getDate,
    formatInstant,
    formatTime,
    formatDate,
    formatDay,
    formatRelativeDay,
    formatDateTime,
    formatTimeRange,
  };
}

function createQuantityFormatters({ t, language }) {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });

  const formatNumber = (value) => numberFormat.format(value);

  /** 1.4 km, 48,212 km */
  function formatKilometers(distanceKm) {
    return t('units.kilometers', {
      value: formatNumber(distanceKm < 100 ? distanceKm : Math.round(distanceKm)),
    });
  }

  /** 8 min, 2 h, 1 h 20 min */
  function formatDuration(durationMinutes) {
    const hours = Math.floor(Math.round(durationMinutes) / 60);
    const minutes = Math.round(durationMinutes) % 60;
    if (hours === 0) return t('units.minutes', { minutes });
    return minutes === 0 ? t('units.hours', { hours }) : t('units.hoursAndMinutes', { hours, minutes });
  }

  /** just now, 8 s ago, 5 min ago, 3 h ago, 2 days ago */
  function formatAge(instant, now = Date.now()) {
    const seconds = Math.floor((now - new Date(instant)) / 1000);
    if (seconds < 5) return t('time.justNow');
    if (seconds < 60) return t('time.secondsAgo', { count: seconds });
    if (seconds < 3600) return t('time.minutesAgo', { count: Math.floor(seconds / 60) });
    if (seconds < 86_400) return t('time.hoursAgo', { count: Math.floor(seconds / 3600) });
    return t('time.daysAgo', { count: Math.floor(seconds / 86_400) });
  }

  return { formatNumber, formatKilometers, formatDuration, formatAge };
}

/** Formatters for one language and one time zone. They never read the device's zone. */
export function createFormatters(locale) {
  return { ...createCalendarFormatters(locale), ...createQuantityFormatters(locale) };
}
