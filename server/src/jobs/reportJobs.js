import { createPhotoThumbnail } from '../services/photos.js';

export const reportJobs = [{ name: 'createPhotoThumbnail', handler: createPhotoThumbnail }];
