import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { realpath } from 'node:fs/promises';
import path from 'node:path';

import pMap from 'p-map';

import { manifestSchema, type ManifestTrack, manifestTrackSchema } from './manifestSchema.ts';
import { type PackFile, resolvePackFile, validateFileContent } from './packFiles.ts';
import { parsePackData } from './parsePackData.ts';
import { getErrorMessage } from '../errors.ts';
import { readJsonFile } from '../jsonFile.ts';
import { MEDIA_ROLES, type MediaRole } from '../media/mediaFiles.ts';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const FILE_CONCURRENCY = 4;

interface ManifestEntry {
  track: ManifestTrack;
  /** Names the manifest and the track in error messages. */
  location: string;
}

export interface PackEntry extends ManifestEntry {
  files: Partial<Record<MediaRole, PackFile>> & { audio: PackFile };
  /** Changes when the track's manifest entry or one of its files does. */
  fingerprint: string;
}

function assertConvertedTrack(data: object, location: string): void {
  if ('file' in data && !('files' in data)) {
    throw new Error(
      `${location}: has "file" instead of "files", so this is a source manifest. ` +
        'Convert it first: npm run content:convert -- <source_directory> <pack_directory>',
    );
  }
}

async function readManifest(manifestPath: string): Promise<ManifestEntry[]> {
  const { tracks } = parsePackData(manifestSchema, await readJsonFile(manifestPath), manifestPath);
  const seenIds = new Set<string>();
  return tracks.map((data, index) => {
    const label = typeof data.id === 'string' ? `track "${data.id}"` : `tracks[${index}]`;
    const location = `${manifestPath}: ${label}`;
    assertConvertedTrack(data, location);
    const track = parsePackData(manifestTrackSchema, data, location);
    if (seenIds.has(track.id)) throw new Error(`${location}: id is not unique`);
    seenIds.add(track.id);
    return { track, location };
  });
}

function throwFileError(
  { track, location }: ManifestEntry,
  role: MediaRole,
  cause: unknown,
): never {
  const field = `files.${role} = ${JSON.stringify(track.files[role])}`;
  throw new Error(`${location}: ${field}: ${getErrorMessage(cause)}`);
}

async function resolveEntry(packDirectory: string, entry: ManifestEntry): Promise<PackEntry> {
  const resolveFile = (role: MediaRole, relativePath: string): Promise<PackFile> =>
    resolvePackFile(packDirectory, role, relativePath).catch((error: unknown) =>
      throwFileError(entry, role, error),
    );
  const { audio, preview, cover, transcript } = entry.track.files;
  const files = {
    audio: await resolveFile('audio', audio),
    preview: preview ? await resolveFile('preview', preview) : undefined,
    cover: cover ? await resolveFile('cover', cover) : undefined,
    transcript: transcript ? await resolveFile('transcript', transcript) : undefined,
  };
  const source = JSON.stringify([entry.track, files]);
  return { ...entry, files, fingerprint: createHash('sha256').update(source).digest('hex') };
}

/** Validates the manifest and the path and size of each file. */
export async function readPack(packDirectory: string): Promise<PackEntry[]> {
  const manifestPath = path.join(packDirectory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath)) {
    throw new Error(`${packDirectory}: expected a directory that contains ${MANIFEST_FILE_NAME}`);
  }
  const entries = await readManifest(manifestPath);
  const realDirectory = await realpath(packDirectory);
  return pMap(entries, (entry) => resolveEntry(realDirectory, entry), {
    concurrency: FILE_CONCURRENCY,
  });
}

export async function validateEntryContent(entry: PackEntry): Promise<void> {
  for (const role of MEDIA_ROLES) {
    const file = entry.files[role];
    if (!file) continue;
    await validateFileContent(role, file).catch((error: unknown) =>
      throwFileError(entry, role, error),
    );
  }
}
