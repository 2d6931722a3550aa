const FILE_EXTENSION = '.jpg';

/** One user's photo files. A path is derived from the id and is relative, since the document directory moves. */
export function createPhotoFiles(files, userId) {
  const directory = `report-photos/${userId}`;
  const getPath = (photoId) => `${directory}/${photoId}${FILE_EXTENSION}`;

  /** Never rejects: removeAllExcept deletes a leftover file at the next launch. */
  async function removePhotos(photoIds) {
    await Promise.allSettled(photoIds.map((photoId) => files.removeFile(getPath(photoId))));
  }

  async function removeAllExcept(photoIds) {
    const fileNames = await files.listFileNames(directory);
    const storedPhotoIds = fileNames.map((fileName) => fileName.slice(0, -FILE_EXTENSION.length));
    await removePhotos(storedPhotoIds.filter((photoId) => !photoIds.has(photoId)));
  }

  return {
    getPath,
    storePhoto: (photoId, sourceUri) => files.moveFile(sourceUri, getPath(photoId)),
    /** Resolves to null when the file is missing. */
    readPhoto: (photoId) => files.readFile(getPath(photoId)),
    removePhotos,
    removeAllExcept,
  };
}
