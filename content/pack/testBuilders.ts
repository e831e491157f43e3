import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import type { TrackMetadata, TrackSource } from './types';
import { encodeM4a } from '../audio/encoding';
import { buildTone } from '../audio/testSignals';

/** Creates a directory that is removed when the current test ends. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'moonwake-content-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}

export function buildSource(
  metadata: Partial<TrackMetadata> = {},
  overrides: Partial<TrackSource> = {},
): TrackSource {
  return {
    metadata: {
      id: 'tone',
      title: 'Tone',
      kind: 'sound',
      category: 'rain',
      language: 'zxx',
      premium: false,
      ...metadata,
    },
    audio: { type: 'loop', render: () => buildTone({ durationSec: 1 }) },
    ...overrides,
  };
}

/** A 12 s story with a cover and a transcript. */
export async function buildRecordingSource(): Promise<TrackSource> {
  const directory = createTemporaryDirectory();
  const audioPath = path.join(directory, 'story.m4a');
  const transcriptPath = path.join(directory, 'story.json');
  const coverPath = path.join(directory, 'moon.svg');
  writeFileSync(audioPath, await encodeM4a(buildTone({ durationSec: 12, sampleRate: 16_000 })));
  writeFileSync(transcriptPath, '{"sentences":[]}');
  writeFileSync(
    coverPath,
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 20"><circle r="9"/></svg>',
  );
  return buildSource(
    { id: 'en-story', title: 'Story', kind: 'story', language: 'en' },
    { audio: { type: 'recording', audioPath, transcriptPath }, coverPath },
  );
}
