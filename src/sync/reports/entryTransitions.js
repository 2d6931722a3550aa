// Pure functions from one state of a report's entry to the next. reportEntry.js documents the fields.

/** Drops the photos that the user has taken out of the draft and the edits before the server listed them. */
export function dropUnusedPhotos(entry) {
  const usedPhotoIds = [entry.draft, ...entry.edits].flatMap((revision) => revision?.values.photoIds ?? []);
  return {
    ...entry,
    photos: entry.photos.filter(({ id, isListed }) => isListed || usedPhotoIds.includes(id)),
  };
}

/**
 * Bases the next input on `baseReport`, the server's copy that the form was filled from. Earlier input keeps
 * its own base, and so does an entry that has been acknowledged since the form was filled.
 */
export function adoptBaseReport(entry, baseReport) {
  const hasInput = entry.draft !== null || entry.edits.length > 0;
  if (!baseReport || hasInput || baseReport.version <= entry.baseVersion) return entry;
  return { ...entry, baseVersion: baseReport.version, serverReport: baseReport };
}

export function addPhotos(entry, photoIds) {
  const newPhotos = photoIds
    .filter((photoId) => !entry.photos.some(({ id }) => id === photoId))
    .map((id) => ({ id, isListed: false, errorCode: null }));
  return { ...entry, photos: [...entry.photos, ...newPhotos] };
}

export function queueEdit(entry, revision, idempotencyKey) {
  const sentEdits = entry.edits.filter(({ isSent }) => isSent);
  const edit = { ...revision, idempotencyKey, isSent: false };
  return { ...entry, draft: null, edits: [...sentEdits, edit], refusal: null };
}

export function markEditSent(entry) {
  const [edit, ...laterEdits] = entry.edits;
  return edit ? { ...entry, edits: [{ ...edit, isSent: true }, ...laterEdits] } : entry;
}

/** A photo that this edit has removed is no longer uploaded. */
export function acknowledgeEdit(entry, report) {
  const previousPhotoIds = entry.serverReport?.photoIds ?? [];
  const isStillListed = ({ id, isListed }) =>
    report.photoIds.includes(id) || (isListed && !previousPhotoIds.includes(id));
  return {
    ...entry,
    baseVersion: report.version,
    serverReport: report,
    edits: entry.edits.slice(1),
    photos: entry.photos.map((photo) => ({ ...photo, isListed: isStillListed(photo) })),
  };
}

/** The server did not commit the sent edit. A later edit may well succeed, so `failure` applies only without one. */
function rejectEdit(entry, failure) {
  const [edit, ...laterEdits] = entry.edits;
  if (laterEdits.length > 0) return { ...entry, edits: laterEdits };
  return { ...entry, ...failure, edits: [{ ...edit, isSent: false }] };
}

export function refuseEdit(entry, { status, code, fieldErrors, details }) {
  const refusal = { status, code, fieldErrors };
  // The server checks privileges before idempotency keys, so an earlier attempt may have been committed.
  if (status === 403) return { ...entry, refusal };
  if (code !== 'version_conflict') return rejectEdit(entry, { refusal });
  return rejectEdit(entry, { hasConflict: true, serverReport: details.currentReport });
}

export function acknowledgePhoto(entry, uploadedPhoto) {
  const photos = entry.serverReport.photos.map((photo) =>
    photo.id === uploadedPhoto.id ? uploadedPhoto : photo,
  );
  const syncState = photos.every(({ isUploaded }) => isUploaded) ? 'synced' : 'pending';
  return {
    ...entry,
    serverReport: { ...entry.serverReport, photos, syncState },
    photos: entry.photos.filter(({ id }) => id !== uploadedPhoto.id),
  };
}

export function refusePhoto(entry, photoId, { status, code }) {
  if (status === 403) return { ...entry, refusal: { status, code, fieldErrors: {} } };
  const photos = entry.photos.map((photo) => (photo.id === photoId ? { ...photo, errorCode: code } : photo));
  return { ...entry, photos };
}

export function clearSyncErrors(entry) {
  return { ...entry, refusal: null, photos: entry.photos.map((photo) => ({ ...photo, errorCode: null })) };
}

export function keepPhoneCopy(entry, idempotencyKey) {
  if (!entry.hasConflict) return entry;
  const edits = [{ ...entry.edits.at(-1), idempotencyKey }];
  return { ...entry, hasConflict: false, baseVersion: entry.serverReport.version, edits };
}

/** The photos that an earlier version lists are still uploaded. */
export function keepServerCopy(entry) {
  if (!entry.hasConflict) return entry;
  return { ...entry, hasConflict: false, baseVersion: entry.serverReport.version, draft: null, edits: [] };
}

export function discardUnsentWork(entry) {
  return { ...entry, draft: null, edits: [], photos: [], hasConflict: false, refusal: null };
}
