import { LIMITS } from '@redlane/common/api/generated/constants';
import { describeError } from '@redlane/common/format/errors';

const BYTES_PER_MEGABYTE = 1_000_000;

export const DATE_FIELDS = ['nextServiceDate', 'insuranceExpiry'];

const CHOICE_KEY_PREFIXES = {
  fuel: 'fuel',
  status: 'status',
  language: 'import.values',
  isDriver: 'import.values',
  active: 'import.values',
};

export function getFieldLabel(t, resource, field) {
  return t(`${resource === 'vehicles' ? 'vehicle' : 'user'}.${field}`);
}

export function formatFieldValue({ t, formatDate, formatKilometers }, field, value) {
  if (value === null) return '–';
  if (field in CHOICE_KEY_PREFIXES) return t(`${CHOICE_KEY_PREFIXES[field]}.${value}`);
  if (DATE_FIELDS.includes(field)) return formatDate(value);
  return field === 'mileageKm' ? formatKilometers(value) : String(value);
}

/** `count` selects the plural form, and `number` is the same count with its separators. */
export function translateCount({ t, formatNumber }, key, count) {
  return t(key, { count, number: formatNumber(count) });
}

export function getLimitTexts({ formatNumber }) {
  return {
    megabytes: LIMITS.maxImportBytes / BYTES_PER_MEGABYTE,
    rowCount: formatNumber(LIMITS.maxImportRows),
  };
}

/** Why the whole file was refused. */
export function describeFileError(locale, error) {
  const { t } = locale;
  if (error.code === 'payload_too_large') return t('import.fileTooLarge', getLimitTexts(locale));
  if (!error.code?.startsWith?.('import_')) return describeError(t, error);
  return t(`errors.${error.code}`, { ...getLimitTexts(locale), ...error.details });
}

/** What is wrong with a row's value, and how to correct it. */
export function describeRowError(locale, { field, code, details }) {
  if (code === 'invalid_number' && field === 'mileageKm')
    return locale.t('import.rowErrors.invalid_number.mileageMessage');
  const formatLimit = (limit) => (field === 'year' ? limit : locale.formatNumber(limit));
  return locale.t(`import.rowErrors.${code}.message`, {
    firstRow: details.firstRow,
    min: formatLimit(details.min),
    max: formatLimit(details.max),
    choices: details.choices?.map((choice) => formatFieldValue(locale, field, choice)).join(', '),
  });
}
