import { formatReservationNumber } from '../rules/reservationNumbers.js';
import { ENGLISH_NOTIFICATION_TEXTS } from './locales/notificationsEn.js';
import { FRENCH_NOTIFICATION_TEXTS } from './locales/notificationsFr.js';
import { renderNotificationMailHtml, renderNotificationMailText } from './notificationMailLayout.js';

const TEXTS_BY_LANGUAGE = { en: ENGLISH_NOTIFICATION_TEXTS, fr: FRENCH_NOTIFICATION_TEXTS };
const CONSOLE_PATHS = { reservation: '/reservations', report: '/reports', vehicle: '/fleet' };
const DATE_FORMAT = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' };
const TIME_FORMAT = { hour: '2-digit', minute: '2-digit' };

function listTripFields(texts, timeZone, { reservation, changes }) {
  const format = new Intl.DateTimeFormat(texts.dateLocale, { ...DATE_FORMAT, ...TIME_FORMAT, timeZone });
  return {
    changes: changes?.map((change) => texts.changes[change]).join(', '),
    reason: reservation.cancelReason,
    time: format.formatRange(new Date(reservation.startAt), new Date(reservation.endAt)),
    pickup: reservation.pickupAddress,
    destination: reservation.destAddress,
    vehicle: reservation.plate,
    driver: reservation.driverName,
  };
}

function listVehicleFields(texts, { type, vehicle }) {
  const format = new Intl.DateTimeFormat(texts.dateLocale, { ...DATE_FORMAT, timeZone: 'UTC' });
  return {
    vehicle: `${vehicle.plate} · ${vehicle.make} ${vehicle.model}`,
    [type]: format.format(new Date(vehicle.dueDate)),
  };
}

/** The record's `label`, and its `values` by the names of `texts.labels`. */
function describeRecord(texts, timeZone, item) {
  const { reservation, report, vehicle } = item;
  if (reservation)
    return {
      label: formatReservationNumber(reservation.number),
      values: listTripFields(texts, timeZone, item),
    };
  if (vehicle) return { label: vehicle.plate, values: listVehicleFields(texts, item) };
  return { label: report.title, values: { report: report.title, author: report.authorName } };
}

function buildSection(texts, timeZone, item) {
  const { label, values } = describeRecord(texts, timeZone, item);
  const fields = Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => [texts.labels[name], value]);
  return { title: texts.subjects[item.type].one(label), fields };
}

function buildTargetUrl(publicUrl, { recordType, recordId, filters }) {
  const url = new URL(`${publicUrl}${CONSOLE_PATHS[recordType]}`);
  if (recordId) url.pathname += `/${recordId}`;
  else url.search = new URLSearchParams(filters).toString();
  return url.href;
}

/** The subject and sections. A single record's title is the subject, so its section does not repeat it. */
function summarizeItems(texts, timeZone, { type, counts, items }) {
  const sections = items.map((item) => buildSection(texts, timeZone, item));
  const totalCount = counts.reduce((sum, { count }) => sum + count, 0);
  if (totalCount === 1) return { subject: sections[0].title, sections: [{ fields: sections[0].fields }] };

  const omittedCount = totalCount - items.length;
  const omittedItems = omittedCount > 0 ? texts.omittedItems(omittedCount) : null;
  return { subject: texts.subjects[type].other(totalCount), sections, omittedItems };
}

export function buildNotificationMail({ notification, recipient, organization }, publicUrl) {
  const texts = TEXTS_BY_LANGUAGE[recipient.language];
  const { recordType, recordId } = notification.target;
  const content = {
    ...summarizeItems(texts, organization.timeZone, notification),
    language: recipient.language,
    greeting: texts.greeting(recipient.displayName),
    introduction: texts.introductions[recordType](organization.name),
    action: (recordId ? texts.recordActions : texts.listActions)[recordType],
    url: buildTargetUrl(publicUrl, notification.target),
    footer: texts.footer(organization.timeZone),
    settingsAction: texts.settingsAction,
    settingsUrl: `${publicUrl}/settings`,
  };
  return {
    to: { name: recipient.displayName, address: recipient.email },
    // A job that is repeated after a crash sends the same id, by which mailboxes drop the copy.
    messageId: `<${notification.id}@${new URL(publicUrl).hostname}>`,
    subject: content.subject,
    html: renderNotificationMailHtml(content),
    text: renderNotificationMailText(content, texts.formatField),
  };
}
