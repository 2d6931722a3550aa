import { z } from 'zod';
import { StorageWriteError } from './StorageWriteError';

const PICKER_KEY = 'photoPickerReportId';

/** Brings photos from the camera or the library into the document directory. */
export function createPhotoImporter({ device, entryStorage, photoFiles }) {
  const importedPhotoIds = new Set();

  async function storePhotos(sourceUris) {
    const photoIds = [];
    for (const sourceUri of sourceUris) {
      const photoId = device.createId();
      await photoFiles.storePhoto(photoId, sourceUri).catch((error) => {
        throw new StorageWriteError(`photo ${photoId}`, error);
      });
      importedPhotoIds.add(photoId);
      photoIds.push(photoId);
    }
    return photoIds;
  }

  /**
   * Resolves to the new photos' ids, which become part of the report with the next draft or save that lists them.
   *
   * @param {'camera' | 'library'} source
   */
  async function importPhotos(reportId, source, maxCount) {
    const { takePhoto, choosePhotos } = device.photoPicker;
    // Android may end the app while the picker is open. A failed write only prevents that recovery.
    await Promise.allSettled([entryStorage.writeEntry(PICKER_KEY, reportId)]);
    try {
      return await storePhotos(await (source === 'camera' ? takePhoto() : choosePhotos(maxCount)));
    } finally {
      await Promise.allSettled([entryStorage.removeEntry(PICKER_KEY)]);
    }
  }

  /** The `{ reportId, photoIds }` of the picker that was open when the app ended, or null. */
  async function recoverPhotos() {
    const reportId = await entryStorage.readEntry(PICKER_KEY, z.string());
    if (reportId === null) return null;
    const photoIds = await storePhotos(await device.photoPicker.getPendingPhotos());
    await entryStorage.removeEntry(PICKER_KEY);
    return { reportId, photoIds };
  }

  return { importedPhotoIds, importPhotos, recoverPhotos };
}
