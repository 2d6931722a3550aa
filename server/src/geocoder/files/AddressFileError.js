/** A file that cannot be imported. The message tells the operator where and why. */
export class AddressFileError extends Error {
  constructor(lineNumber, message) {
    super(`Line ${lineNumber}: ${message}`);
    this.name = 'AddressFileError';
  }
}
