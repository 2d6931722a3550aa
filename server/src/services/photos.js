import { hash } from 'node:crypto';
import { createThumbnailImage, normalizePhotoImage } from '../documents/photoImages.js';
import { ApiError, NotFoundError } from '../errors/ApiError.js';
import { enqueueJob } from '../models/jobs.js';
import {
  findPhotos,
  findPhotoUploadState,
  findVisiblePhotoContent,
  insertPhoto,
  insertPhotoThumbnail,
} from '../models/photos.js';
import { assertCanEditReport } from '../rules/reports.js';
import { presentPhoto } from './reportPresentation.js';
import { runWriteTransaction } from './transactions.js';

const IMMUTABLE_CACHE_CONTROL = 'private, max-age=31536000, immutable';

/** Returns false when a concurrent upload has stored the photo first. */
function storePhoto(context, reportId, photoId, values) {
  return runWriteTransaction(context, async ({ db, now }) => {
    const isInserted = await insertPhoto(db, { ...values, reportId, id: photoId, createdAt: now });
    if (isInserted) await enqueueJob(db, 'createPhotoThumbnail', { reportId, photoId });
    return isInserted;
  });
}

function presentRepeatedUpload(context, reportId, photoId, uploadHash, storedPhoto) {
  if (storedPhoto.uploadHash.equals(uploadHash)) return presentPhoto(context, reportId, photoId, storedPhoto);
  throw new ApiError('photo_immutable', `Photo ${photoId} is already stored with other content`);
}

/** `upload` is undefined when the request has no body. */
export async function uploadPhoto(context, reportId, photoId, upload = Buffer.alloc(0)) {
  const uploadState = await findPhotoUploadState(context, reportId, photoId);
  if (!uploadState) throw new NotFoundError('report', reportId);
  assertCanEditReport(context.actor, uploadState);
  if (!uploadState.isListed) {
    throw new ApiError('photo_not_listed', `No version of report ${reportId} has ${photoId} in photoIds`);
  }

  const uploadHash = hash('sha256', upload, 'buffer');
  if (uploadState.uploadHash)
    return presentRepeatedUpload(context, reportId, photoId, uploadHash, uploadState);

  const image = await normalizePhotoImage(upload);
  const isStored = await storePhoto(context, reportId, photoId, { ...image, uploadHash });
  if (isStored) return presentPhoto(context, reportId, photoId, image);

  const concurrentUpload = await findPhotoUploadState(context, reportId, photoId);
  return presentRepeatedUpload(context, reportId, photoId, uploadHash, concurrentUpload);
}

export async function getPhotoFile(context, reportId, photoId, size) {
  const isThumbnailRequested = size === 'thumbnail';
  const photo = await findVisiblePhotoContent(context, reportId, photoId, isThumbnailRequested);
  if (!photo) throw new NotFoundError('photo', photoId);

  // A cached fallback would hide the thumbnail forever.
  const isFallback = isThumbnailRequested && !photo.isThumbnail;
  return {
    content: photo.content,
    headers: {
      'Content-Type': 'image/jpeg',
      'Cache-Control': isFallback ? 'no-store' : IMMUTABLE_CACHE_CONTROL,
      Vary: 'Authorization',
    },
  };
}

export async function createPhotoThumbnail({ db }, { reportId, photoId }) {
  const [photo] = await findPhotos(db, reportId, [photoId]);
  await insertPhotoThumbnail(db, { reportId, photoId, content: await createThumbnailImage(photo.content) });
}
