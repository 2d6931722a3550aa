import { z } from 'zod';

const reportCopySchema = z.looseObject({
  title: z.string(),
  body: z.string(),
  startedAt: z.string(),
  photoIds: z.array(z.string()),
});

const revisionSchema = z.object({
  values: reportCopySchema,
  /** The linked reservation's `{ id, number, plate }`, so that it can be named offline. */
  reservation: z.looseObject({ id: z.string(), number: z.number() }).nullable(),
  savedAt: z.number(),
});

/** Everything that the phone holds of one report. */
export const reportEntrySchema = z.object({
  id: z.string(),
  /** The server's version that the draft and the edits are based on; 0 for a new report. */
  baseVersion: z.number(),
  /** The form's autosaved input. It is never sent. */
  draft: revisionSchema.nullable(),
  /**
   * Saved and not acknowledged, oldest first. An edit with `isSent` may have been committed, so it is repeated
   * unchanged until the server answers. At most one more waits behind it.
   */
  edits: z.array(revisionSchema.extend({ idempotencyKey: z.string(), isSent: z.boolean() })),
  /** The photos whose file is on the phone. `isListed` means that an acknowledged version has the id. */
  photos: z.array(z.object({ id: z.string(), isListed: z.boolean(), errorCode: z.string().nullable() })),
  /** The server's last known copy. In a conflict, it is the other copy. */
  serverReport: reportCopySchema
    .extend({ version: z.number(), photos: z.array(z.looseObject({ id: z.string() })) })
    .nullable(),
  hasConflict: z.boolean(),
  refusal: z
    .object({ status: z.number(), code: z.string(), fieldErrors: z.record(z.string(), z.string()) })
    .nullable(),
  updatedAt: z.number(),
});

export function createReportEntry(id) {
  return {
    id,
    baseVersion: 0,
    draft: null,
    edits: [],
    photos: [],
    serverReport: null,
    hasConflict: false,
    refusal: null,
    updatedAt: 0,
  };
}

export function hasUnsentWork({ draft, edits, photos }) {
  return draft !== null || edits.length > 0 || photos.length > 0;
}

export function isForbidden({ refusal }) {
  return refusal?.status === 403;
}

export function hasSendableEdit({ edits, hasConflict, refusal }) {
  return edits.length > 0 && !hasConflict && refusal === null;
}

/** The photos that will be uploaded without any further action of the user. */
export function listQueuedPhotos(entry) {
  if (isForbidden(entry)) return [];
  const editPhotoIds = hasSendableEdit(entry) ? entry.edits.at(-1).values.photoIds : [];
  return entry.photos.filter(
    ({ id, isListed, errorCode }) => errorCode === null && (isListed || editPhotoIds.includes(id)),
  );
}

export function countQueuedRequests(entry) {
  return (hasSendableEdit(entry) ? entry.edits.length : 0) + listQueuedPhotos(entry).length;
}

/** Why the report cannot finish syncing, as `{ code, fieldErrors }`, or null. */
export function findSyncError({ refusal, photos }) {
  const failedPhoto = photos.find(({ errorCode }) => errorCode !== null);
  return refusal ?? (failedPhoto ? { code: failedPhoto.errorCode, fieldErrors: {} } : null);
}
