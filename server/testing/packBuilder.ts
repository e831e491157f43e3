import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import wavefile from 'wavefile';

const SAMPLE_RATE_HZ = 8_000;
const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  'base64',
);
const TRANSCRIPT = {
  sentences: [{ text: 'Good night.', startSec: 0, endSec: 1.5, paragraphIndex: 0 }],
};

export const ALL_FILES = {
  audio: 'audio.wav',
  preview: 'preview.wav',
  cover: 'cover.png',
  transcript: 'transcript.json',
};

export type PackFiles = Record<string, string | Uint8Array>;

/** Returns a silent file of 44 + 2 × `sampleCount` bytes. */
export function buildWav(sampleCount: number): Uint8Array {
  const wav = new wavefile.WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, '16', new Int16Array(sampleCount));
  return wav.toBuffer();
}

export function buildTrack(overrides: object = {}): object {
  return {
    id: 'rain',
    title: 'Rain',
    kind: 'sound',
    category: 'nature',
    language: 'zxx',
    durationSec: null,
    premium: false,
    files: { audio: ALL_FILES.audio },
    ...overrides,
  };
}

/** Writes a manifest, the files of ALL_FILES, and `extraFiles`. */
export async function writePack(
  directory: string,
  tracks: object[],
  extraFiles: PackFiles = {},
): Promise<void> {
  const files = {
    [ALL_FILES.audio]: buildWav(478),
    [ALL_FILES.preview]: buildWav(28),
    [ALL_FILES.cover]: ONE_PIXEL_PNG,
    [ALL_FILES.transcript]: JSON.stringify(TRANSCRIPT),
    'manifest.json': JSON.stringify({ tracks }),
    ...extraFiles,
  };
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}
