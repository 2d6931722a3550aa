import PQueue from 'p-queue';
import { Piscina } from 'piscina';
import { ApiError } from '../errors/ApiError.js';

const THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 60_000;
const TASK_TIMEOUT_MS = 60_000;
const MAX_HEAP_MEGABYTES = 768;

// Reading a file takes up to seconds of CPU time, during which the main thread would answer no request.
const workerPool = new Piscina({
  filename: new URL('./importFile.js', import.meta.url).href,
  name: 'runFileTask',
  minThreads: 0,
  maxThreads: THREAD_COUNT,
  idleTimeout: IDLE_TIMEOUT_MS,
  resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
});

// Tasks wait here and not in the pool, so that the timeout counts only their own work.
const taskQueue = new PQueue({ concurrency: THREAD_COUNT });

function rejectTask(error) {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY' && error.name !== 'AbortError') throw error;
  throw new ApiError(
    'import_too_large',
    `Reading the file needs more than ${MAX_HEAP_MEGABYTES} MB or ${TASK_TIMEOUT_MS} ms`,
  );
}

/** @param {'inspectFile' | 'parseFile'} taskName */
export async function runFileTaskInWorker(taskName, resource, bytes = Buffer.alloc(0), options = {}) {
  const task = { taskName, resource, bytes, options };
  const { result, refusal } = await taskQueue
    .add(() => workerPool.run(task, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) }))
    .catch(rejectTask);
  if (refusal) throw new ApiError(refusal.code, refusal.message, refusal.details);
  return result;
}
