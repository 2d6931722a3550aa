import { LIMITS } from '@redlane/common/api/generated/constants';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

const JPEG_QUALITY = 0.8;
// The manipulator applies the EXIF orientation, downsamples to these bounds while decoding, and never enlarges.
const LOAD_OPTIONS = { maxWidth: LIMITS.photoLongEdgePixels, maxHeight: LIMITS.photoLongEdgePixels };
// The picker's own compression would be a second lossy pass.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

async function convertToJpeg(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri, LOAD_OPTIONS);
  let image = null;
  try {
    image = await context.renderAsync();
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image?.release();
    context.release();
  }
}

/** One at a time, because each decoded photo takes megabytes. A cancelled or failed result has no assets. */
async function convertAssets(result, maxCount = LIMITS.maxPhotosPerReport) {
  const uris = [];
  for (const { uri } of (result?.assets ?? []).slice(0, maxCount)) uris.push(await convertToJpeg(uri));
  return uris;
}

/** Each function resolves to the URIs of upright, resized JPEG files in the cache directory; none on Cancel. */
export const photoPicker = {
  /** Rejects with the code `camera_denied` without the permission. */
  async takePhoto() {
    const { granted, status } = await requestCameraPermissionsAsync();
    if (!granted) {
      throw Object.assign(new Error(`The camera permission is ${status}`), { code: 'camera_denied' });
    }
    return convertAssets(await launchCameraAsync(PICKER_OPTIONS));
  },

  /** The system's picker needs no permission. Before Android 13 it may ignore `selectionLimit`. */
  async choosePhotos(maxCount) {
    const options = { ...PICKER_OPTIONS, allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
    return convertAssets(await launchImageLibraryAsync(options), maxCount);
  },

  /** The result of the picker that was open when Android ended the app. */
  getPendingPhotos: async () => convertAssets(await getPendingResultAsync()),
};
