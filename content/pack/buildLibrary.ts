import { type BuildOptions, buildPack, type BuildResult } from './buildPack';
import { listTrackSources } from './sources';
import type { RenderTask } from './worker';
import { createWorkerPool } from './workerPool';

export interface LibraryOptions extends Omit<
  BuildOptions,
  'sources' | 'concurrency' | 'writeTrack'
> {
  /** Defaults to the number of cores, up to four. */
  workerCount?: number;
}

/** Builds the pack from all of the project's sources on a pool of worker threads. */
export async function buildLibrary({
  workerCount,
  ...options
}: LibraryOptions): Promise<BuildResult> {
  const pool = createWorkerPool<RenderTask, void>(
    new URL('worker.ts', import.meta.url),
    workerCount,
  );
  try {
    return await buildPack({
      ...options,
      sources: listTrackSources(),
      concurrency: pool.maxThreads,
      writeTrack: ({ source, files }, outputDirectory) =>
        pool.run({ id: source.metadata.id, files, outputDirectory }),
    });
  } finally {
    await pool.destroy();
  }
}
