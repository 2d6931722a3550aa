import { millisecondsInDay } from 'date-fns/constants';
import { getLocalDate, getOffsetMs } from '../rules/calendar.js';
import { createDocumentLocale } from './documentLocale.js';

const TEXTS = {
  en: {
    title: 'Statement for %{month}',
    issued: 'Issued on %{date}',
    trips: 'Trips',
    passengers: 'Passengers',
    distance: 'Distance',
    number: 'No.',
    date: 'Date',
    times: 'Actual times',
    route: 'Route',
    total: { one: 'Total, 1 trip', other: 'Total, %{formattedCount} trips' },
    unknown: 'Unknown',
    unknownDistances: {
      one: 'The distance of 1 trip is unknown and is not in the total.',
      other: 'The distances of %{formattedCount} trips are unknown and are not in the total.',
    },
    openTrips: {
      one: '1 trip of this month is still open and is not included.',
      other: '%{formattedCount} trips of this month are still open and are not included.',
    },
    noTrips: 'No completed trips in this month.',
    method: 'Completed trips, in the month of their booked start. Distances are added up before rounding.',
  },
  fr: {
    title: 'Relevé mensuel, %{month}',
    issued: 'Établi le %{date}',
    trips: 'Trajets',
    passengers: 'Passagers',
    distance: 'Distance',
    number: 'N°',
    date: 'Date',
    times: 'Horaires réels',
    route: 'Itinéraire',
    total: { one: 'Total, 1 trajet', other: 'Total, %{formattedCount} trajets' },
    unknown: 'Inconnue',
    unknownDistances: {
      one: 'La distance d’un trajet est inconnue et n’entre pas dans le total.',
      other: 'La distance de %{formattedCount} trajets est inconnue et n’entre pas dans le total.',
    },
    openTrips: {
      one: '1 trajet de ce mois n’est pas encore terminé et ne figure pas ici.',
      other: '%{formattedCount} trajets de ce mois ne sont pas encore terminés et ne figurent pas ici.',
    },
    noTrips: 'Aucun trajet terminé pour ce mois.',
    method:
      'Trajets terminés, rattachés au mois de leur début prévu. Les distances sont additionnées avant arrondi.',
  },
};

/** Formats 09:30 – 10:30, with (+1) across midnight, and with the offsets across a daylight saving change. */
function createTimeRangeFormatter(formatLocale, timeZone) {
  const timeOptions = { hour: '2-digit', minute: '2-digit', timeZone };
  const timeFormat = new Intl.DateTimeFormat(formatLocale, timeOptions);
  const offsetTimeFormat = new Intl.DateTimeFormat(formatLocale, {
    ...timeOptions,
    timeZoneName: 'shortOffset',
  });
  const getDayIndex = (instant) => Date.parse(getLocalDate(instant, timeZone)) / millisecondsInDay;

  return function formatTimeRange(startAt, endAt) {
    const hasOffsetChange =
      getOffsetMs(startAt.getTime(), timeZone) !== getOffsetMs(endAt.getTime(), timeZone);
    const { format } = hasOffsetChange ? offsetTimeFormat : timeFormat;
    const dayCount = getDayIndex(endAt) - getDayIndex(startAt);
    const separator = hasOffsetChange ? ' –\n' : ' – ';
    return `${format(startAt)}${separator}${format(endAt)}${dayCount > 0 ? ` (+${dayCount})` : ''}`;
  };
}

/** The texts and formatters of a statement's PDF for one language and time zone. */
export function createStatementLocale(language, timeZone) {
  const { t, formatLocale } = createDocumentLocale(TEXTS, language);
  const createDateFormatter = (options) => new Intl.DateTimeFormat(formatLocale, options).format;
  const formatUtcMonth = createDateFormatter({ month: 'long', year: 'numeric', timeZone: 'UTC' });
  const formatNumber = new Intl.NumberFormat(formatLocale).format;
  const kilometerOptions = {
    style: 'unit',
    unit: 'kilometer',
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  };

  return {
    t,
    formatNumber,
    describeCount: (key, count) => t(key, { count, formattedCount: formatNumber(count) }),
    formatKilometers: new Intl.NumberFormat(formatLocale, kilometerOptions).format,
    formatMonth: (month) => formatUtcMonth(Date.parse(`${month}-01`)),
    formatDate: createDateFormatter({ dateStyle: 'long', timeZone }),
    formatDay: createDateFormatter({ weekday: 'short', day: 'numeric', month: 'short', timeZone }),
    formatTimeRange: createTimeRangeFormatter(formatLocale, timeZone),
  };
}
