import { LIMITS } from '@redlane/common/api/generated/constants';
import { useLocale } from '@redlane/common/locales/LocaleProvider';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

export const PHOTO_CONTENT_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const REFUSAL_LIMITS = {
  maxCount: LIMITS.maxPhotosPerReport,
  maxMegabytes: LIMITS.maxPhotoBytes / 1e6,
  maxMegapixels: LIMITS.maxPhotoPixels / 1e6,
};

/**
 * The key in `photoRefusals` of the reason for which the server would refuse `file`, or null.
 * A report lists a photo before its upload, so a refusal at that point would leave the report incomplete.
 */
async function findPhotoRefusal(file) {
  if (!PHOTO_CONTENT_TYPES.includes(file.type)) return 'format';
  if (file.size > LIMITS.maxPhotoBytes) return 'byteCount';

  const bitmap = await createImageBitmap(file).catch(() => null);
  if (!bitmap) return 'corrupt';
  const pixelCount = bitmap.width * bitmap.height;
  bitmap.close();
  return pixelCount > LIMITS.maxPhotoPixels ? 'pixelCount' : null;
}

/** Changes the form's `photoIds`. `uploads` comes from usePhotoUploads. */
export function usePhotoSelection({ getValues, setValue }, uploads) {
  const { t } = useLocale();
  const [refusalMessages, setRefusalMessages] = useState([]);
  const [pendingBatchCount, setPendingBatchCount] = useState(0);
  const setPhotoIds = (photoIds) => setValue('photoIds', photoIds, { shouldDirty: true });
  const isFull = () => getValues('photoIds').length >= LIMITS.maxPhotosPerReport;

  /** Returns the refusal's key, or null once the file is added. */
  async function addFile(file) {
    const refusal = isFull() ? 'count' : await findPhotoRefusal(file);
    if (refusal) return refusal;
    // Another batch may have filled the report while this file was decoded.
    if (isFull()) return 'count';
    const photoId = createUuid();
    uploads.addFile(photoId, file);
    setPhotoIds([...getValues('photoIds'), photoId]);
    return null;
  }

  async function addFiles(files) {
    const messages = [];
    setPendingBatchCount((count) => count + 1);
    for (const file of files) {
      const refusal = await addFile(file);
      if (refusal) messages.push(t(`photoRefusals.${refusal}`, { name: file.name, ...REFUSAL_LIMITS }));
    }
    setPendingBatchCount((count) => count - 1);
    setRefusalMessages(messages);
  }

  const removePhoto = (photoId) => setPhotoIds(getValues('photoIds').filter((id) => id !== photoId));

  return { addFiles, removePhoto, refusalMessages, isAdding: pendingBatchCount > 0 };
}
