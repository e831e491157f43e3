import { createHash } from 'node:crypto';
import { readFileSync, realpathSync, statSync } from 'node:fs';
import path from 'node:path';

import { parseSourceManifest, type Recording } from './sourceManifest';
import { wrapError } from './validation';
import type { TrackSource } from '../pack/types';

const FILE_FIELDS = ['file', 'cover', 'transcript'] as const;

function readJsonFile(filePath: string): unknown {
  try {
    // TextDecoder removes the byte order mark that Windows editors write.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath)));
  } catch (error) {
    throw wrapError(filePath, error);
  }
}

function validatePaths(recording: Recording, sourceDirectory: string): void {
  const rootPath = path.join(realpathSync(sourceDirectory), path.sep);
  for (const field of FILE_FIELDS) {
    const file = recording[field];
    if (!file) continue;
    const location = `${recording.location}: field "${field}" is "${file}"`;
    const filePath = path.resolve(sourceDirectory, file);
    if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
      throw new Error(`${location}: no such file`);
    }
    if (!realpathSync(filePath).startsWith(rootPath)) {
      throw new Error(`${location}: the path leaves the source directory`);
    }
  }
}

function validateChecksum({ location, file, sha256 }: Recording, sourceDirectory: string): void {
  if (!sha256) return;
  const bytes = readFileSync(path.resolve(sourceDirectory, file));
  const actualSha256 = createHash('sha256').update(bytes).digest('hex');
  if (actualSha256 !== sha256) {
    throw new Error(`${location}: field "sha256" is "${sha256}": the file has ${actualSha256}`);
  }
}

/** Reads `manifest.json` and validates every track's fields, paths and checksum. */
export function readRecordings(sourceDirectory: string, library: TrackSource[]): Recording[] {
  const manifestPath = path.join(sourceDirectory, 'manifest.json');
  const recordings = parseSourceManifest(manifestPath, readJsonFile(manifestPath), library);
  for (const recording of recordings) {
    validatePaths(recording, sourceDirectory);
    validateChecksum(recording, sourceDirectory);
  }
  return recordings;
}
