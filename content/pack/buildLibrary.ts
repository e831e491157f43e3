import { availableParallelism } from 'node:os';

import { Piscina } from 'piscina';

import { type BuildOptions, buildPack, type BuildResult } from './buildPack';
import { listTrackSources } from './sources';
import type { RenderTask } from './worker';

export interface LibraryOptions extends Omit<BuildOptions, 'sources' | 'writeTrack'> {
  /** Defaults to the number of cores. */
  workerCount?: number;
}

/** Builds the pack from all of the project's sources on a pool of worker threads. */
export async function buildLibrary({
  workerCount = availableParallelism(),
  ...options
}: LibraryOptions): Promise<BuildResult> {
  const pool = new Piscina<RenderTask, void>({
    filename: new URL('workerEntry.mjs', import.meta.url).href,
    name: 'runTask',
    minThreads: 0,
    maxThreads: workerCount,
    // The encoders run in nested threads, which need the worker's event loop to shut down.
    atomics: 'disabled',
  });
  try {
    return await buildPack({
      ...options,
      sources: listTrackSources(),
      writeTrack: ({ source, files }, outputDirectory) =>
        pool.run({ id: source.metadata.id, files, outputDirectory }),
    });
  } finally {
    await pool.destroy();
  }
}
