import { hash } from 'node:crypto';
import { createThumbnailImage, normalizePhotoImage } from '../documents/photoImages.js';
import { ApiError, NotFoundError } from '../errors/ApiError.js';
import {
  findPhotoUploadState,
  findVisiblePhotoContent,
  insertPhoto,
  insertPhotoThumbnail,
} from '../models/photos.js';
import { assertCanEditReport } from '../rules/reports.js';
import { presentPhoto } from './reportPresentation.js';

const IMMUTABLE_CACHE_CONTROL = 'private, max-age=31536000, immutable';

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
  const isStored = await insertPhoto(context.db, {
    ...image,
    reportId,
    id: photoId,
    uploadHash,
    createdAt: context.now,
  });
  if (isStored) return presentPhoto(context, reportId, photoId, image);

  const concurrentUpload = await findPhotoUploadState(context, reportId, photoId);
  return presentRepeatedUpload(context, reportId, photoId, uploadHash, concurrentUpload);
}

/** A thumbnail is made when it is first asked for, so that an upload decodes its image only once. */
async function createPhotoThumbnail({ db }, reportId, photoId, fullImage) {
  const content = await createThumbnailImage(fullImage);
  await insertPhotoThumbnail(db, { reportId, photoId, content });
  return content;
}

export async function getPhotoFile(context, reportId, photoId, size) {
  const isThumbnailRequested = size === 'thumbnail';
  const photo = await findVisiblePhotoContent(context, reportId, photoId, isThumbnailRequested);
  if (!photo) throw new NotFoundError('photo', photoId);

  const isThumbnailMissing = isThumbnailRequested && !photo.isThumbnail;
  return {
    content: isThumbnailMissing
      ? await createPhotoThumbnail(context, reportId, photoId, photo.content)
      : photo.content,
    headers: {
      'Content-Type': 'image/jpeg',
      'Cache-Control': IMMUTABLE_CACHE_CONTROL,
      Vary: 'Authorization',
    },
  };
}
