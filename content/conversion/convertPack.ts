import { existsSync, readdirSync } from 'node:fs';
import { copyFile, cp, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { convertAudio } from './convertAudio';
import { runWithTemporaryDirectory } from './programs';
import { readRecordings } from './sourceFiles';
import type { Recording } from './sourceManifest';
import { wrapError } from './validation';
import { renderCover } from '../pack/cover';
import { createPackDirectories, writeManifest } from '../pack/packFiles';
import type { ManifestTrack, TrackSource } from '../pack/types';

interface ConversionOptions {
  sourceDirectory: string;
  packDirectory: string;
  /** The titles whose audio a recording may replace. */
  library: TrackSource[];
  onProgress?(completedCount: number, totalCount: number): void;
}

async function convertRecording(
  recording: Recording,
  sourceDirectory: string,
  packDirectory: string,
): Promise<ManifestTrack> {
  const { location, metadata, file, cover, transcript } = recording;
  const audioPath = path.resolve(sourceDirectory, file);
  const track = await convertAudio(audioPath, metadata, packDirectory).catch((error: unknown) => {
    throw wrapError(`${location}: field "file"`, error);
  });
  const coverPath = cover ? path.resolve(sourceDirectory, cover) : recording.libraryCoverPath;
  if (coverPath) {
    const image = await renderCover(coverPath).catch((error: unknown) => {
      throw wrapError(`${location}: field "cover"`, error);
    });
    track.files.cover = `covers/${metadata.id}.webp`;
    await writeFile(path.join(packDirectory, track.files.cover), image);
  }
  if (transcript) {
    track.files.transcript = `transcripts/${metadata.id}.json`;
    const transcriptPath = path.resolve(sourceDirectory, transcript);
    await copyFile(transcriptPath, path.join(packDirectory, track.files.transcript));
  }
  return { ...metadata, ...track };
}

/** Writes to `packDirectory` only after every track has been converted. */
export async function convertPack(options: ConversionOptions): Promise<ManifestTrack[]> {
  const { sourceDirectory, packDirectory, library, onProgress } = options;
  if (existsSync(packDirectory) && readdirSync(packDirectory).length > 0) {
    throw new Error(`pack_directory ${packDirectory} is not empty`);
  }
  const recordings = readRecordings(sourceDirectory, library);
  return runWithTemporaryDirectory(async (stagingDirectory) => {
    createPackDirectories(stagingDirectory);
    const tracks: ManifestTrack[] = [];
    onProgress?.(0, recordings.length);
    for (const recording of recordings) {
      tracks.push(await convertRecording(recording, sourceDirectory, stagingDirectory));
      onProgress?.(tracks.length, recordings.length);
    }
    createPackDirectories(packDirectory);
    await cp(stagingDirectory, packDirectory, { recursive: true });
    writeManifest(packDirectory, tracks);
    return tracks;
  });
}
