import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { ManifestTrack, TrackSource } from './types';

/** A source and its output paths. Each path carries the hash of everything that the file depends on. */
export interface PlannedTrack {
  source: TrackSource;
  files: ManifestTrack['files'] & { preview: string };
}

type HashPath = (sourcePath: string) => string;

export const HASH_LENGTH = 10;
export const MEDIA_DIRECTORIES = ['audio', 'previews', 'covers', 'transcripts'];

const AUDIO_CODE_PATH = path.join(import.meta.dirname, '../audio');
const COVER_CODE_PATH = path.join(import.meta.dirname, 'cover.ts');

function hashData(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex').slice(0, HASH_LENGTH);
}

/** Hashes contents only, so the cache survives a move of the repository. */
function createPathHasher(): HashPath {
  const hashes = new Map<string, string>();
  const readContents = (sourcePath: string): string | Buffer => {
    if (!statSync(sourcePath).isDirectory()) return readFileSync(sourcePath);
    return readdirSync(sourcePath)
      .filter((name) => !name.endsWith('.test.ts') && !name.startsWith('.'))
      .sort()
      .map((name) => hashPath(path.join(sourcePath, name)))
      .join();
  };
  const hashPath: HashPath = (sourcePath) => {
    const hash = hashes.get(sourcePath) ?? hashData(readContents(sourcePath));
    hashes.set(sourcePath, hash);
    return hash;
  };
  return hashPath;
}

function hashAudio(
  { audio, definition, rendererPaths = [] }: TrackSource,
  hashPath: HashPath,
): string {
  if (audio.type === 'recording') return hashPath(audio.audioPath);
  return hashData(JSON.stringify([definition, [AUDIO_CODE_PATH, ...rendererPaths].map(hashPath)]));
}

function planFiles(source: TrackSource, hashPath: HashPath): PlannedTrack['files'] {
  const { metadata, audio, coverPath } = source;
  const baseName = `${metadata.id}.${hashAudio(source, hashPath)}`;
  const files: PlannedTrack['files'] = {
    audio: `audio/${baseName}.${audio.type === 'loop' ? 'flac' : 'm4a'}`,
    // AAC's joint stereo coding corrupts a binaural beat.
    preview: `previews/${baseName}.${metadata.kind === 'brainwave' ? 'flac' : 'm4a'}`,
  };
  if (coverPath) {
    const hash = hashData(hashPath(coverPath) + hashPath(COVER_CODE_PATH));
    files.cover = `covers/${path.parse(coverPath).name}.${hash}.webp`;
  }
  if (audio.type === 'recording' && audio.transcriptPath) {
    files.transcript = `transcripts/${metadata.id}.${hashPath(audio.transcriptPath)}.json`;
  }
  return files;
}

export function planTracks(sources: TrackSource[]): PlannedTrack[] {
  const ids = sources.map((source) => source.metadata.id);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (duplicateId) throw new Error(`Duplicate track id "${duplicateId}"`);
  const hashPath = createPathHasher();
  return sources.map((source) => ({ source, files: planFiles(source, hashPath) }));
}
