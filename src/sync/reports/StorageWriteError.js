/** The phone could not store an entry or a file. `code` selects the text that the user sees. */
export class StorageWriteError extends Error {
  constructor(target, cause) {
    super(`Cannot write ${target}: ${cause.message}`, { cause });
    this.name = 'StorageWriteError';
    this.code = 'storage_write_failed';
  }
}
