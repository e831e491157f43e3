import path from 'node:path';

import type { AudioReport } from './checkAudio';
import { findNearDuplicates } from './duplicates';
import type { CheckTask } from './worker';
import { readManifest } from '../pack/packFiles';
import { selectByIds } from '../pack/selection';
import type { AudioSource, ManifestTrack, TrackKind } from '../pack/types';
import { createWorkerPool } from '../pack/workerPool';
import { listSoundSources, type SoundSource } from '../sounds/sources';

export interface CheckOptions {
  outputDirectory: string;
  onlyIds?: string[];
  onProgress(completedCount: number, totalCount: number): void;
}

const AUDIO_TYPES: Record<TrackKind, AudioSource['type']> = {
  sound: 'loop',
  brainwave: 'loop',
  music: 'piece',
  story: 'recording',
  kidsStory: 'recording',
  meditation: 'recording',
};

function createTask(
  { id, kind, files }: ManifestTrack,
  packDirectory: string,
  sounds: SoundSource[],
): CheckTask {
  const layers = sounds.find(({ metadata }) => metadata.id === id)?.definition.layers;
  return {
    type: AUDIO_TYPES[kind],
    beat: layers?.find((layer) => layer.type === 'beat'),
    audioPath: path.join(packDirectory, files.audio),
    previewPath: files.preview && path.join(packDirectory, files.preview),
  };
}

/** Decodes and measures the tracks of a built pack. Each problem starts with its track id. */
export async function checkPack({
  outputDirectory,
  onlyIds,
  onProgress,
}: CheckOptions): Promise<{ trackCount: number; problems: string[] }> {
  const tracks = selectByIds(readManifest(outputDirectory), onlyIds, (track) => track.id);
  const sounds = listSoundSources();
  const pool = createWorkerPool<CheckTask, AudioReport>(new URL('worker.ts', import.meta.url));
  let completedCount = 0;
  const reports = await Promise.all(
    tracks.map(async (track) => {
      const report = await pool.run(createTask(track, outputDirectory, sounds));
      onProgress(++completedCount, tracks.length);
      return { id: track.id, ...report };
    }),
  ).finally(() => pool.destroy());
  const trackProblems = reports.flatMap(({ id, problems }) =>
    problems.map((problem) => `${id}: ${problem}`),
  );
  return {
    trackCount: tracks.length,
    problems: [...trackProblems, ...findNearDuplicates(reports)],
  };
}
