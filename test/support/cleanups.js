const cleanups = [];

/** Runs `cleanup` when the current test ends. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  while (cleanups.length > 0) await cleanups.pop()();
}
