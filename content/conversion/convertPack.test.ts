import { existsSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { convertPack } from './convertPack';
import { createTemporaryDirectory } from '../pack/testBuilders';

function buildOptions(fields = {}) {
  const directory = createTemporaryDirectory();
  const sourceDirectory = path.join(directory, 'source');
  const track = { file: 'rain.ogg', title: 'Rain', kind: 'sound', category: 'rain', ...fields };
  mkdirSync(sourceDirectory);
  writeFileSync(path.join(sourceDirectory, 'manifest.json'), JSON.stringify({ tracks: [track] }));
  writeFileSync(path.join(sourceDirectory, 'rain.ogg'), 'audio');
  writeFileSync(path.join(directory, 'outside.ogg'), 'audio');
  symlinkSync('../outside.ogg', path.join(sourceDirectory, 'link.ogg'));
  return { sourceDirectory, packDirectory: path.join(directory, 'pack'), library: [] };
}

test.each([
  [{ file: 'wind.ogg' }, 'field "file" is "wind.ogg": no such file'],
  [{ cover: 'rain.png' }, 'field "cover" is "rain.png": no such file'],
  [{ file: '../outside.ogg' }, 'the path leaves the source directory'],
  [{ file: 'link.ogg' }, 'the path leaves the source directory'],
  [{ sha256: '0'.repeat(64) }, 'track 1 (rain.ogg): field "sha256"'],
])('writes no pack for %j', async (fields, message) => {
  const options = buildOptions(fields);
  await expect(convertPack(options)).rejects.toThrow(message);
  expect(existsSync(options.packDirectory)).toBe(false);
});

test('refuses to overwrite the source directory', async () => {
  const options = buildOptions();
  const conversion = convertPack({ ...options, packDirectory: options.sourceDirectory });
  await expect(conversion).rejects.toThrow('is not empty');
});

test('names a manifest that is not JSON', async () => {
  const options = buildOptions();
  writeFileSync(path.join(options.sourceDirectory, 'manifest.json'), '{"tracks": [');
  await expect(convertPack(options)).rejects.toThrow('manifest.json: Unexpected end of JSON');
});

test('rejects a manifest that is not UTF-8', async () => {
  const options = buildOptions();
  writeFileSync(path.join(options.sourceDirectory, 'manifest.json'), '{"title": "Été"}', 'latin1');
  await expect(convertPack(options)).rejects.toThrow('not valid for encoding utf-8');
});
