import { existsSync } from 'node:fs';
import path from 'node:path';

import pLimit from 'p-limit';

import { createPackDirectories, removeStaleFiles, writeManifest } from './packFiles';
import { type PlannedTrack, planTracks } from './plan';
import { sortForRendering } from './renderOrder';
import { selectByIds } from './selection';
import type { ManifestTrack, TrackSource } from './types';
import { readDurationSec } from '../audio/m4aInput';

export interface BuildOptions {
  sources: TrackSource[];
  outputDirectory: string;
  /** Renders only these tracks. Other finished tracks stay in the pack. */
  onlyIds?: string[];
  /** How many tracks are written at a time; one by default. */
  concurrency?: number;
  writeTrack(track: PlannedTrack, outputDirectory: string): Promise<void>;
  onProgress?(completedCount: number, totalCount: number): void;
}

export interface BuildResult {
  tracks: ManifestTrack[];
  renderedCount: number;
}

const MANIFEST_INTERVAL_MS = 10_000;

function isFinished({ files }: PlannedTrack, outputDirectory: string): boolean {
  return Object.values(files).every((file) => existsSync(path.join(outputDirectory, file)));
}

async function createEntry(
  { source, files }: PlannedTrack,
  outputDirectory: string,
): Promise<ManifestTrack> {
  if (source.audio.type === 'loop') return { ...source.metadata, durationSec: null, files };
  const durationSec = await readDurationSec(path.join(outputDirectory, files.audio));
  return { ...source.metadata, durationSec: Math.round(durationSec), files };
}

/** Renders the missing tracks. A failing track does not stop the others; it is thrown at the end. */
export async function buildPack(options: BuildOptions): Promise<BuildResult> {
  const { sources, outputDirectory, onlyIds, concurrency = 1, writeTrack, onProgress } = options;
  const plan = planTracks(sources);
  const selected = selectByIds(plan, onlyIds, (track) => track.source.metadata.id);
  const entries = new Map<PlannedTrack, ManifestTrack>();
  const listEntries = (): ManifestTrack[] => plan.flatMap((track) => entries.get(track) ?? []);
  const publishManifest = (): void => writeManifest(outputDirectory, listEntries());

  createPackDirectories(outputDirectory);
  for (const track of plan.filter((planned) => isFinished(planned, outputDirectory))) {
    entries.set(track, await createEntry(track, outputDirectory));
  }
  // The manifest stops listing stale files before they are removed.
  publishManifest();
  removeStaleFiles(outputDirectory, plan);

  const pending = sortForRendering(selected).filter((track) => !entries.has(track));
  const failures: string[] = [];
  let completedCount = 0;
  const renderTrack = async (track: PlannedTrack): Promise<void> => {
    try {
      await writeTrack(track, outputDirectory);
      entries.set(track, await createEntry(track, outputDirectory));
    } catch (error) {
      failures.push(`Track "${track.source.metadata.id}" failed: ${String(error)}`);
    }
    onProgress?.(++completedCount, pending.length);
  };

  if (pending.length > 0) onProgress?.(0, pending.length);
  const timer = setInterval(publishManifest, MANIFEST_INTERVAL_MS);
  // A worker pool's own queue does not keep the render order.
  const enqueue = pLimit(concurrency);
  const renders = pending.map((track) => enqueue(renderTrack, track));
  await Promise.all(renders).finally(() => clearInterval(timer));
  publishManifest();
  if (failures.length > 0) throw new Error(failures.join('\n'));
  return { tracks: listEntries(), renderedCount: pending.length };
}
