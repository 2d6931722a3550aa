import { LIMITS } from '@redlane/common/api/generated/constants';

function selectFiles(isMultiple) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: isMultiple,
  });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function convertToJpeg(file) {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, LIMITS.photoLongEdgePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }));
}

async function choosePhotos(maxCount) {
  const selectedFiles = await selectFiles(maxCount > 1);
  return Promise.all(selectedFiles.slice(0, maxCount).map(convertToJpeg));
}

/** The browser's file dialog stands in for both the camera and the library. */
export const photoPicker = {
  takePhoto: () => choosePhotos(1),
  choosePhotos,
  getPendingPhotos: async () => [],
};
