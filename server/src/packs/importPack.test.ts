import { readdir, rm, symlink } from 'node:fs/promises';
import path from 'node:path';

import { expect } from 'vitest';

import { formatImportResult, importPack } from './importPack.ts';
import { test } from '../../testing/fixtures.ts';
import { ALL_FILES, buildTrack, buildWav, writePack } from '../../testing/packBuilder.ts';

const INVALID_FILES = {
  '../outside.wav': buildWav(10),
  'empty.wav': '',
  'renamed.mp3': buildWav(10),
  'invalid.json': '{"sentences":[{"text":"Hello"}]}',
};
const SYNTHETIC_TRACK = buildTrack({ credits: { isSyntheticVoice: true } });
const RECORDED_TRACK = buildTrack({
  credits: { narrator: 'Narrator' },
  files: { audio: 'recording.wav' },
});
const RECORDED_FILES = { 'recording.wav': buildWav(10) };
const listTracks = async (server) => (await server.api.get('/tracks')).body.tracks;

test('changes nothing when repeated', async ({ server, importTracks, packDirectory }) => {
  expect(await importTracks([buildTrack({ files: ALL_FILES })])).toMatchObject({
    trackCount: 1,
    changedCount: 1,
  });
  expect(await importPack(server, packDirectory)).toMatchObject({ trackCount: 1, changedCount: 0 });
  expect(await readdir(server.mediaDirectory)).toHaveLength(4);
});

test('changes nothing when files are rewritten with equal content', async ({ importTracks }) => {
  await importTracks([buildTrack()]);
  expect(await importTracks([buildTrack()])).toMatchObject({ trackCount: 1, changedCount: 0 });
});

test('replaces the URL and the stored file when the content changes', async ({
  server,
  importTracks,
}) => {
  await importTracks([buildTrack()]);
  const [{ url }] = await listTracks(server);
  await importTracks([buildTrack()], { 'audio.wav': buildWav(10) });
  expect((await listTracks(server))[0].url).not.toBe(url);
  expect(await readdir(server.mediaDirectory)).toHaveLength(1);
});

test('keeps the tracks and shared files of other packs', async ({ server, importTracks }) => {
  await importTracks([buildTrack(), buildTrack({ id: 'wind' })]);
  await importTracks([buildTrack()], { 'audio.wav': buildWav(10) });
  await server.api.get('/tracks/wind/file').expect('Content-Length', '1000');
});

test("replaces a synthetic voice with a person's recording", async ({ server, importTracks }) => {
  await importTracks([SYNTHETIC_TRACK]);
  await importTracks([RECORDED_TRACK], RECORDED_FILES);
  expect((await listTracks(server))[0].credits).toEqual({ narrator: 'Narrator' });
});

test("keeps a person's recording when the synthetic voice is imported later", async ({
  server,
  importTracks,
}) => {
  await importTracks([RECORDED_TRACK], RECORDED_FILES);
  expect(formatImportResult(await importTracks([SYNTHETIC_TRACK]))).toBe(
    "Tracks: 0 added or updated, 0 unchanged, 1 skipped to keep a person's recording.",
  );
  await server.api.get('/tracks/rain/file').expect('Content-Length', '64');
});

test('updates a track that has a synthetic voice', async ({ importTracks }) => {
  await importTracks([SYNTHETIC_TRACK]);
  expect((await importTracks([{ ...SYNTHETIC_TRACK, title: 'Drizzle' }])).changedCount).toBe(1);
});

test('keeps a long license text and its line breaks', async ({ server, importTracks }) => {
  const license = `CC BY 4.0\n${'Trimmed. '.repeat(40)}Joined.`;
  await importTracks([buildTrack({ credits: { license } })]);
  expect((await listTracks(server))[0].credits).toEqual({ license });
});

test('restores files missing from the media directory', async ({
  server,
  importTracks,
  packDirectory,
}) => {
  await importTracks([buildTrack()]);
  await rm(server.mediaDirectory, { recursive: true });
  await importPack(server, packDirectory);
  await server.api.get('/tracks/rain/file').expect(200);
});

test.for([
  ['empty optional fields', { summary: '', series: null, credits: { narrator: null } }],
  ['an untranslated summary and series', { summary: 'Harp.', series: 'Desert', position: 1 }],
  ['a fractional duration', { durationSec: 129.8 }],
  ['a Windows path', { files: { audio: '.\\audio.wav' } }],
])('accepts %s', async ([, overrides], { importTracks }) => {
  expect((await importTracks([buildTrack(overrides)])).changedCount).toBe(1);
});

test('adds translations to a track that was imported without them', async ({
  server,
  importTracks,
}) => {
  const track = buildTrack({ summary: 'Harp.', series: 'Desert' });
  await importTracks([track]);
  await importTracks([{ ...track, localizedSeries: { de: 'Wüste' } }]);
  expect((await listTracks(server))[0].localizedSeries).toEqual({ de: 'Wüste' });
});

test('accepts a manifest with a byte order mark', async ({ importTracks }) => {
  const manifest = `\uFEFF${JSON.stringify({ tracks: [buildTrack()] })}`;
  expect((await importTracks([], { 'manifest.json': manifest })).changedCount).toBe(1);
});

test.for([
  ['title is required', { title: undefined }],
  ['kind = "podcast": Invalid option', { kind: 'podcast' }],
  ['durationSec = null: a narrated track cannot be a loop', { kind: 'story' }],
  ['title = "\\u001b": must not contain control characters', { title: '\u001b' }],
  ['durationSec = -1: Too small', { durationSec: -1 }],
  ['Unrecognized key: "narrator"', { narrator: 'Narrator' }],
  ['files.audio = "missing.wav": ENOENT', { files: { audio: 'missing.wav' } }],
  ['files.audio = "empty.wav": size is 0 bytes', { files: { audio: 'empty.wav' } }],
  ['files.audio = "audio.ogg": expected one of the extensions', { files: { audio: 'audio.ogg' } }],
  ['files.audio = "renamed.mp3": the content format is wav', { files: { audio: 'renamed.mp3' } }],
  ['files.audio = "../outside.wav": the path leaves', { files: { audio: '../outside.wav' } }],
  [
    'files.transcript = "invalid.json": invalid transcript: sentences[0].startSec is required',
    { files: { ...ALL_FILES, transcript: 'invalid.json' } },
  ],
])('imports nothing and reports: %s', async ([message, overrides], { server, importTracks }) => {
  const tracks = [buildTrack(), buildTrack({ id: 'wind', ...overrides })];
  await expect(importTracks(tracks, INVALID_FILES)).rejects.toThrow(
    `manifest.json: track "wind": ${message}`,
  );
  expect(await listTracks(server)).toEqual([]);
  expect(await readdir(server.mediaDirectory)).toEqual([]);
});

test('joins the lines of a title', async ({ server, importTracks }) => {
  await importTracks([buildTrack({ title: 'Soft\n  rain' })]);
  expect((await listTracks(server))[0].title).toBe('Soft rain');
});

test('imports nothing when aborted', async ({ server, packDirectory }) => {
  await writePack(packDirectory, [buildTrack()]);
  await expect(importPack(server, packDirectory, AbortSignal.abort())).rejects.toThrow('aborted');
  expect(await listTracks(server)).toEqual([]);
});

test('rejects a directory without a manifest', async ({ server, packDirectory }) => {
  await expect(importPack(server, packDirectory)).rejects.toThrow(
    'pack: expected a directory that contains manifest.json',
  );
});

test('refers an unconverted source manifest to content:convert', async ({ importTracks }) => {
  await expect(importTracks([{ file: 'rain.ogg', title: 'Rain' }])).rejects.toThrow(
    'tracks[0]: has "file" instead of "files", so this is a source manifest. Convert it first: npm run content:convert',
  );
});

test('rejects an absolute path', async ({ importTracks, packDirectory }) => {
  const track = buildTrack({ files: { audio: path.join(packDirectory, 'audio.wav') } });
  await expect(importTracks([track])).rejects.toThrow('expected a path relative to the pack');
});

test('rejects a symbolic link that leaves the pack', async ({ server, packDirectory }) => {
  await writePack(packDirectory, [buildTrack({ files: { audio: 'link.wav' } })], INVALID_FILES);
  await symlink('../outside.wav', path.join(packDirectory, 'link.wav'));
  await expect(importPack(server, packDirectory)).rejects.toThrow('the path leaves the pack');
});

test('rejects a duplicate id', async ({ importTracks }) => {
  await expect(importTracks([buildTrack(), buildTrack()])).rejects.toThrow(
    'track "rain": id is not unique',
  );
});

test('names a manifest that is not JSON', async ({ importTracks }) => {
  await expect(importTracks([], { 'manifest.json': '{' })).rejects.toThrow(
    'manifest.json: cannot be read as UTF-8 JSON',
  );
});
