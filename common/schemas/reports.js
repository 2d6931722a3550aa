import { z } from 'zod';
import { LIMITS, REPORT_TYPE_VALUES } from '../api/generated/constants';
import { createOptionalIntegerSchema, createOptionalTextSchema, createRequiredTextSchema } from './fields';

// A queued report may reach the server days later, so the form refuses every value that the server would.
const NUL_OR_UNPAIRED_SURROGATE_PATTERN = /[\0\ud800-\udfff]/u;
const SUPPORTED_YEAR_PATTERN = /^(19|20|21)\d\d-/;

function restrictToStorableText(t, textSchema) {
  return textSchema.refine(
    (text) => !NUL_OR_UNPAIRED_SURROGATE_PATTERN.test(text),
    t('fieldErrors.unsupported_characters'),
  );
}

function createTimestampSchema(t) {
  return z.iso
    .datetime({ offset: true, error: t('fieldErrors.required') })
    .regex(SUPPORTED_YEAR_PATTERN, t('fieldErrors.unsupported_year'));
}

function createPhotoIdsSchema(t) {
  const maxCount = LIMITS.maxPhotosPerReport;
  return z
    .array(z.guid(t('fieldErrors.invalid')))
    .max(maxCount, t('fieldErrors.too_many_photos', { maxCount }))
    .refine((photoIds) => new Set(photoIds).size === photoIds.length, t('fieldErrors.invalid'));
}

/** Options that run a check of two fields as soon as both are valid, whatever the state of the others. */
function createPairCheckOptions(startField, endField, message) {
  return {
    path: [endField],
    error: message,
    when: ({ issues }) => !issues.some(({ path }) => [startField, endField].includes(path?.[0])),
  };
}

function hasOrderedTimes({ startedAt, endedAt }) {
  return endedAt === null || new Date(endedAt) >= new Date(startedAt);
}

function hasOrderedMileage({ mileageStartKm, mileageEndKm }) {
  return mileageStartKm === null || mileageEndKm === null || mileageEndKm >= mileageStartKm;
}

/** Parses the form's values to the body of PUT /reports/:id, without its `version`. */
export function createReportFormSchema(t) {
  const mileageSchema = createOptionalIntegerSchema(t, { min: 0, max: LIMITS.maxMileageKm });
  return z
    .object({
      type: z.enum(REPORT_TYPE_VALUES, t('fieldErrors.required')),
      title: restrictToStorableText(t, createRequiredTextSchema(t)),
      body: restrictToStorableText(t, createOptionalTextSchema(t, LIMITS.maxReportBodyLength)),
      startedAt: createTimestampSchema(t),
      endedAt: createTimestampSchema(t).nullable(),
      mileageStartKm: mileageSchema,
      mileageEndKm: mileageSchema,
      photoIds: createPhotoIdsSchema(t),
      reservationId: z.guid(t('fieldErrors.invalid')).nullable(),
      signatureName: restrictToStorableText(t, createOptionalTextSchema(t)).transform((name) => name || null),
    })
    .refine(
      hasOrderedTimes,
      createPairCheckOptions('startedAt', 'endedAt', t('fieldErrors.ended_before_start')),
    )
    .refine(
      hasOrderedMileage,
      createPairCheckOptions('mileageStartKm', 'mileageEndKm', t('fieldErrors.mileage_below_start')),
    );
}

/** Takes a report, or the fields that a new one starts with. The values survive JSON, so a draft can store them. */
export function getReportFormValues(report) {
  return {
    type: report.type ?? 'intervention',
    title: report.title ?? '',
    body: report.body ?? '',
    startedAt: report.startedAt,
    endedAt: report.endedAt ?? null,
    mileageStartKm: String(report.mileageStartKm ?? ''),
    mileageEndKm: String(report.mileageEndKm ?? ''),
    photoIds: report.photoIds ?? [],
    reservationId: report.reservationId ?? null,
    signatureName: report.signatureName ?? '',
  };
}
