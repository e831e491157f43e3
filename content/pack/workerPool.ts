import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

/** A worker that renders music holds over 1 GB. */
const MAX_DEFAULT_WORKER_COUNT = 4;

/** Runs the `runTask` export of a TypeScript module on worker threads that start on demand. */
export function createWorkerPool<Task, Result>(
  moduleUrl: URL,
  workerCount = Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT),
): Piscina<Task, Result> {
  return new Piscina({
    filename: new URL('workerEntry.mjs', import.meta.url).href,
    name: 'runTask',
    workerData: { moduleUrl: moduleUrl.href },
    minThreads: 0,
    // A worker outlasts the gap between two tasks, so it loads its modules and soundfont once.
    idleTimeout: 10_000,
    maxThreads: workerCount,
    // The encoders run in nested threads, which need the worker's event loop to shut down.
    atomics: 'disabled',
  });
}
