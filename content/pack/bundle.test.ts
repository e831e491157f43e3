import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { buildPack } from './buildPack';
import { writeBundle } from './bundle';
import { buildRecordingSource, buildSource, createTemporaryDirectory } from './testBuilders';
import { writeTrack } from './writeTrack';

async function createBundle() {
  const packDirectory = createTemporaryDirectory();
  const sources = [buildSource(), await buildRecordingSource()];
  const { tracks } = await buildPack({ sources, outputDirectory: packDirectory, writeTrack });
  const options = { tracks, packDirectory, projectDirectory: createTemporaryDirectory() };
  writeBundle(options);
  return options;
}

const listAssets = ({ projectDirectory }) =>
  readdirSync(path.join(projectDirectory, 'assets/tracks'));

test('copies audio, covers and transcripts under their track ids', async () => {
  expect(listAssets(await createBundle())).toEqual([
    'en-story.json',
    'en-story.m4a',
    'en-story.webp',
    'tone.flac',
  ]);
});

test('generates a module that imports the assets statically', async () => {
  const { projectDirectory } = await createBundle();
  const source = readFileSync(
    path.join(projectDirectory, 'data/bundledTracks.generated.ts'),
    'utf8',
  );
  expect(source).toContain("import transcript1 from '../assets/tracks/en-story.json';");
  expect(source).toMatch(/audioAssetId: audio0,\s+coverAssetId: null,\s+transcript: null/);
});

test('keeps the previous bundle when the new one is too large', async () => {
  const options = await createBundle();
  expect(() => writeBundle({ ...options, maxBytes: 100 })).toThrow('the limit is 100');
  expect(listAssets(options)).toHaveLength(4);
});
