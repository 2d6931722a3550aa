import { Directory, File, Paths } from 'expo-file-system';

/** The document directory's location changes with an update of the app, so it is resolved on every use. */
export function getDocumentFile(path) {
  return new File(Paths.document, path);
}

/** Files that the system never purges. Every path is relative to the document directory. */
export const files = {
  async moveFile(sourceUri, path) {
    const file = getDocumentFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(file);
  },

  /** Resolves to the bytes, or to null when the file is missing. */
  async readFile(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.bytes() : null;
  },

  async removeFile(path) {
    const file = getDocumentFile(path);
    if (file.exists) file.delete();
  },

  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
};
