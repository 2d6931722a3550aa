import { rm } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../environment/chromium.js';
import { SetupError } from '../environment/SetupError.js';
import { startScreenshotBackend } from './backend.js';
import { captureScene } from './capture.js';
import { CONSOLE_APP } from './console/app.js';
import { addLongNames } from './longNames.js';
import { PHONE_APP } from './phone/app.js';
import { selectCaptures } from './selection.js';

/**
 * An app has:
 * - `name`, on the command line and as the directory of its files;
 * - `scenes`, which capture.js describes;
 * - `start(backend)`, which resolves to `{ baseUrl, stop? }`;
 * - `prepareContext(context, { token, variant })`, which signs a browser context in. `token` may be null;
 * - or, in its place, a `captureScene` of its own, which then describes the scenes.
 */
const APPS = [CONSOLE_APP, PHONE_APP];

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const WORKER_COUNT = 2;

/** Resolves to the number of captures that failed. */
async function runCaptures(environment, captures) {
  const captureAppScene = environment.app.captureScene ?? captureScene;
  const captureIterator = captures.values();
  let failureCount = 0;

  async function runWorker() {
    for (const { scene, variant } of captureIterator) {
      if (environment.signal.aborted) return;
      const fileName = `${environment.app.name}/${scene.name}.${variant.name}.png`;
      const problems = await captureAppScene(
        environment,
        scene,
        variant,
        path.join(OUTPUT_DIRECTORY, fileName),
      );
      if (problems.length === 0) {
        console.log(fileName);
      } else {
        failureCount += 1;
        console.error([`FAILED ${fileName}`, ...new Set(problems)].join('\n  '));
      }
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  return failureCount;
}

async function captureApp({ settings, browser, signal }, app, captures) {
  await using cleanup = new AsyncDisposableStack();
  const backend = await startScreenshotBackend(settings, cleanup);
  const { baseUrl, stop } = await app.start(backend);
  if (stop) cleanup.defer(stop);
  const environment = { app, backend, baseUrl, browser, signal };

  // The long names replace the demo's own, so their captures come last.
  const { demo = [], longNames = [] } = Object.groupBy(captures, ({ variant }) =>
    variant.hasLongNames ? 'longNames' : 'demo',
  );
  const failureCount = await runCaptures(environment, demo);
  if (longNames.length === 0) return failureCount;
  await addLongNames(backend.sessions);
  return failureCount + (await runCaptures(environment, longNames));
}

/** Captures what `args` select, and resolves to the number of captures that failed. */
export async function captureScreenshots(settings, args) {
  const selections = selectCaptures(APPS, args);
  if (args.length === 0) await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

  // An interruption lets the running captures end, so that the temporary database is dropped.
  const abortController = new AbortController();
  const { signal } = abortController;
  for (const signalName of ['SIGINT', 'SIGTERM'])
    process.on(signalName, () => abortController.abort(new SetupError('Interrupted.')));
  await using browser = await chromium.launch({
    ...getChromiumLaunchOptions(),
    handleSIGINT: false,
    handleSIGTERM: false,
  });

  let failureCount = 0;
  for (const { app, captures } of selections) {
    failureCount += await captureApp({ settings, browser, signal }, app, captures);
    signal.throwIfAborted();
  }
  const captureCount = selections.flatMap(({ captures }) => captures).length;
  console.log(`${captureCount - failureCount} of ${captureCount} captures succeeded, in ${OUTPUT_DIRECTORY}`);
  return failureCount;
}
