/** The files adapter in memory. The functions after `listFileNames` are for the test. */
export function createMemoryFiles() {
  const cacheFiles = new Map();
  const documentFiles = new Map();

  return {
    async moveFile(sourceUri, path) {
      documentFiles.set(path, cacheFiles.get(sourceUri));
      cacheFiles.delete(sourceUri);
    },
    readFile: async (path) => documentFiles.get(path) ?? null,
    async removeFile(path) {
      documentFiles.delete(path);
    },
    listFileNames: async (directory) =>
      [...documentFiles.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),

    /** Returns the file's URI. */
    writeCacheFile(fileName, bytes) {
      const uri = `file:///cache/${fileName}`;
      cacheFiles.set(uri, bytes);
      return uri;
    },
    clearCache: () => cacheFiles.clear(),
    listPaths: () => [...documentFiles.keys()],
  };
}
