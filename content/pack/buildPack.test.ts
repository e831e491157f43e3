import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { buildPack } from './buildPack';
import { readManifest } from './packFiles';
import { buildRecordingSource, buildSource, createTemporaryDirectory } from './testBuilders';
import { writeTrack } from './writeTrack';
import { readDurationSec } from '../audio/m4aInput';
import { buildTone } from '../audio/testSignals';

function createPack() {
  const outputDirectory = createTemporaryDirectory();
  return {
    build: (sources, onlyIds?) => buildPack({ sources, onlyIds, outputDirectory, writeTrack }),
    getPath: (file) => path.join(outputDirectory, file),
    listIds: () => readManifest(outputDirectory).map((track) => track.id),
  };
}

test('writes a loop as FLAC with no duration', async () => {
  const pack = createPack();
  const { tracks } = await pack.build([buildSource()]);
  expect(tracks[0].durationSec).toBeNull();
  expect(readFileSync(pack.getPath(tracks[0].files.audio), 'latin1').slice(0, 4)).toBe('fLaC');
});

test('writes a piece as fast-start M4A with its duration', async () => {
  const pack = createPack();
  const audio = { type: 'piece', render: async () => buildTone({ durationSec: 2 }) } as const;
  const { tracks } = await pack.build([buildSource({}, { audio })]);
  expect(tracks[0].durationSec).toBe(2);
  expect(readFileSync(pack.getPath(tracks[0].files.audio), 'latin1').match(/moov|mdat/g)).toEqual([
    'moov',
    'mdat',
  ]);
});

test('packs a recording with a 10 s preview, a 900 px cover and its transcript', async () => {
  const pack = createPack();
  const { tracks } = await pack.build([await buildRecordingSource()]);
  const { preview, cover, transcript } = tracks[0].files;
  expect(tracks[0].durationSec).toBe(12);
  expect(await readDurationSec(pack.getPath(preview))).toBeCloseTo(10, 0);
  expect(await sharp(pack.getPath(cover)).metadata()).toMatchObject({
    format: 'webp',
    width: 900,
    height: 600,
  });
  expect(readFileSync(pack.getPath(transcript), 'utf8')).toBe('{"sentences":[]}');
});

test('finishes a free track before it starts a premium one', async () => {
  const events = [];
  await buildPack({
    sources: [
      buildSource({ id: 'premium', premium: true }),
      buildSource({ id: 'free', premium: false }),
    ],
    outputDirectory: createTemporaryDirectory(),
    async writeTrack(track, outputDirectory) {
      events.push(`start ${track.source.metadata.id}`);
      await writeTrack(track, outputDirectory);
      events.push(`end ${track.source.metadata.id}`);
    },
  });
  expect(events).toEqual(['start free', 'end free', 'start premium', 'end premium']);
});

test('renders nothing on a second run', async () => {
  const pack = createPack();
  await pack.build([buildSource()]);
  expect((await pack.build([buildSource()])).renderedCount).toBe(0);
});

test('updates metadata without rendering', async () => {
  const pack = createPack();
  await pack.build([buildSource()]);
  expect(await pack.build([buildSource({ title: 'Renamed' })])).toMatchObject({
    renderedCount: 0,
    tracks: [{ title: 'Renamed' }],
  });
});

test('replaces the files of a changed definition', async () => {
  const pack = createPack();
  await pack.build([buildSource({}, { definition: { rateHz: 1 } })]);
  const { renderedCount } = await pack.build([buildSource({}, { definition: { rateHz: 2 } })]);
  expect(renderedCount).toBe(1);
  expect(readdirSync(pack.getPath('audio'))).toHaveLength(1);
});

test('renders again when the renderer code changes', async () => {
  const pack = createPack();
  const rendererDirectory = createTemporaryDirectory();
  const sources = [buildSource({}, { rendererPaths: [rendererDirectory] })];
  await pack.build(sources);
  writeFileSync(path.join(rendererDirectory, 'render.ts'), 'export {};');
  expect((await pack.build(sources)).renderedCount).toBe(1);
});

test('completes a track that an interrupted run left without its audio', async () => {
  const pack = createPack();
  const { tracks } = await pack.build([buildSource()]);
  rmSync(pack.getPath(tracks[0].files.audio));
  expect((await pack.build([buildSource()])).renderedCount).toBe(1);
});

test('keeps files that it did not write', async () => {
  const pack = createPack();
  await pack.build([]);
  writeFileSync(pack.getPath('audio/interview.flac'), '');
  await pack.build([]);
  expect(existsSync(pack.getPath('audio/interview.flac'))).toBe(true);
});

test('lists the other tracks when one fails', async () => {
  const pack = createPack();
  const audio = { type: 'loop', render: () => buildTone({ amplitude: 0 }) } as const;
  await expect(
    pack.build([buildSource({ id: 'silent' }, { audio }), buildSource()]),
  ).rejects.toThrow('Track "silent" failed: Error: audio is silent');
  expect(pack.listIds()).toEqual(['tone']);
});

test('renders only the selected tracks and keeps finished ones', async () => {
  const pack = createPack();
  const sources = ['a', 'b', 'c'].map((id) => buildSource({ id }));
  await pack.build(sources, ['c']);
  await pack.build(sources, ['a']);
  expect(pack.listIds()).toEqual(['a', 'c']);
});

test('rejects an unknown selected id', async () => {
  await expect(createPack().build([buildSource()], ['tnoe'])).rejects.toThrow(
    'Unknown track id "tnoe"',
  );
});

test('rejects a duplicate id', async () => {
  await expect(createPack().build([buildSource(), buildSource()])).rejects.toThrow(
    'Duplicate track id "tone"',
  );
});
