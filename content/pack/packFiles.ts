import { randomUUID } from 'node:crypto';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
  existsSync,
} from 'node:fs';
import path from 'node:path';

import { HASH_LENGTH, MEDIA_DIRECTORIES, type PlannedTrack } from './plan';
import type { ManifestTrack } from './types';

export const DEFAULT_PACK_DIRECTORY = path.join(import.meta.dirname, '../build');

const MANIFEST_NAME = 'manifest.json';
const HASHED_NAME_PATTERN = new RegExp(`\\.[0-9a-f]{${HASH_LENGTH}}\\.`);
const TEMPORARY_SUFFIX = '.tmp';
/** A younger temporary file may belong to a concurrent build. */
const TEMPORARY_MAX_AGE_MS = 60_000;

/** A reader sees the previous file or the complete new one, even if the process is killed. */
export function writeFileAtomically(filePath: string, data: Uint8Array | string): void {
  const temporaryPath = `${filePath}.${randomUUID()}${TEMPORARY_SUFFIX}`;
  writeFileSync(temporaryPath, data);
  renameSync(temporaryPath, filePath);
}

export function createPackDirectories(packDirectory: string): void {
  for (const directory of MEDIA_DIRECTORIES) {
    mkdirSync(path.join(packDirectory, directory), { recursive: true });
  }
}

export function readManifest(packDirectory: string): ManifestTrack[] {
  const manifestPath = path.join(packDirectory, MANIFEST_NAME);
  if (!existsSync(manifestPath)) {
    throw new Error(`${manifestPath} does not exist; run "npm run content:build" first`);
  }
  return JSON.parse(readFileSync(manifestPath, 'utf8')).tracks;
}

/** Leaves an identical manifest untouched, so that a file watcher does not import it again. */
export function writeManifest(packDirectory: string, tracks: ManifestTrack[]): void {
  const manifestPath = path.join(packDirectory, MANIFEST_NAME);
  const json = `${JSON.stringify({ tracks }, null, 2)}\n`;
  if (existsSync(manifestPath) && readFileSync(manifestPath, 'utf8') === json) return;
  writeFileAtomically(manifestPath, json);
}

function isWriteInProgress(filePath: string): boolean {
  if (!filePath.endsWith(TEMPORARY_SUFFIX)) return false;
  const stats = statSync(filePath, { throwIfNoEntry: false });
  return stats !== undefined && Date.now() - stats.mtimeMs < TEMPORARY_MAX_AGE_MS;
}

/** Removes the builder's own files that no planned track refers to. */
export function removeStaleFiles(packDirectory: string, plan: PlannedTrack[]): void {
  const plannedFiles = new Set(plan.flatMap((track) => Object.values(track.files)));
  for (const directory of MEDIA_DIRECTORIES) {
    for (const name of readdirSync(path.join(packDirectory, directory))) {
      const filePath = path.join(packDirectory, directory, name);
      const isStale = HASHED_NAME_PATTERN.test(name) && !plannedFiles.has(`${directory}/${name}`);
      if (isStale && !isWriteInProgress(filePath)) rmSync(filePath, { force: true });
    }
  }
}
