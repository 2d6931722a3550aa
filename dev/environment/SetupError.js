/** A fault of the machine or the command line, which its one-line message is enough to fix. */
export class SetupError extends Error {}

export function exitWithError(error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
