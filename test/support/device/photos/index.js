import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import { createMemoryFiles } from './memoryFiles';

// A red JPEG of 16 by 12 pixels.
export const TEST_JPEG = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAMABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAABQf/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCWAAqu/9k=',
  'base64',
);

function PhotoImage(imageProps) {
  return <View testID="photo-image" {...imageProps} />;
}

/** The camera takes TEST_JPEG, and the library returns as many as it may. */
export function createPhotoAdapters() {
  const files = createMemoryFiles();
  const createPhoto = () => files.writeCacheFile(`${randomUUID()}.jpg`, TEST_JPEG);

  return {
    files,
    photoPicker: {
      takePhoto: jest.fn(async () => [createPhoto()]),
      choosePhotos: jest.fn(async (maxCount) => Array.from({ length: maxCount }, createPhoto)),
      getPendingPhotos: jest.fn(async () => []),
    },
    PhotoImage,
    sharePdf: jest.fn(async () => {}),
    clearDownloads: jest.fn(async () => {}),
  };
}
