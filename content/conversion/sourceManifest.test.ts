import { expect, test } from 'vitest';

import { parseSourceManifest } from './sourceManifest';

const RAIN = { file: 'rain.ogg', title: 'Rain', kind: 'sound', category: 'rain' };
const LIBRARY_TITLE = {
  metadata: {
    id: 'en-lake',
    title: 'The Lake',
    kind: 'story',
    category: 'nature',
    language: 'en',
    premium: true,
    credits: { isSyntheticVoice: true },
  },
  coverPath: '/covers/en-lake.svg',
};

function parseTracks(...tracks) {
  return parseSourceManifest('manifest.json', { id: 'field', tracks }, [LIBRARY_TITLE]);
}

test('derives an id from the pack id and the file name', () => {
  const [{ metadata }] = parseTracks({ ...RAIN, file: 'takes/Pluie d’été.WAV' });
  expect(metadata.id).toBe('field-pluie-d-ete');
});

test('makes a sound with a null language free and language-neutral', () => {
  const [{ metadata }] = parseTracks({ ...RAIN, language: null });
  expect(metadata).toMatchObject({ language: 'zxx', premium: false });
});

test('keeps the narrator, authors, license and source', () => {
  const [{ metadata }] = parseTracks({
    ...RAIN,
    narrator: 'Narrator',
    author: 'Author',
    translator: 'Translator',
    license: 'CC BY 4.0',
    licenseUrl: 'https://example.com/license',
    source: 'https://example.com/rain',
  });
  expect(metadata.credits).toEqual({
    narrator: 'Narrator',
    author: 'Author, translated by Translator',
    license: 'CC BY 4.0, https://example.com/license',
    sourceUrl: 'https://example.com/rain',
  });
});

test('adds the changes note and the conversion to the license text', () => {
  const [{ metadata }] = parseTracks({ ...RAIN, license: 'CC BY 4.0', changes: 'Cut to a loop.' });
  expect(metadata.credits.license).toBe(
    'CC BY 4.0\nCut to a loop.\nLoudness adjusted and re-encoded for Moonwake.',
  );
});

test.each(['localizedTitles', 'localizedSummaries', 'localizedSeries'])('keeps %s', (field) => {
  const [{ metadata }] = parseTracks({ ...RAIN, [field]: { de: 'Regen' } });
  expect(metadata[field]).toEqual({ de: 'Regen' });
});

test('accepts a Windows path', () => {
  expect(parseTracks({ ...RAIN, file: 'takes\\rain.ogg' })[0]).toMatchObject({
    file: 'takes/rain.ogg',
    metadata: { id: 'field-rain' },
  });
});

test('gives a replacement the metadata and cover of its library title', () => {
  expect(parseTracks({ id: 'en-lake', file: 'lake.wav' })[0]).toMatchObject({
    metadata: { id: 'en-lake', title: 'The Lake', kind: 'story', premium: true },
    libraryCoverPath: '/covers/en-lake.svg',
  });
});

test('removes the synthetic voice label from a replacement', () => {
  const [{ metadata }] = parseTracks({ id: 'en-lake', file: 'lake.wav', narrator: 'Narrator' });
  expect(metadata.credits).toEqual({ narrator: 'Narrator' });
});

test.each([
  [{ title: '' }, 'field "title" is missing'],
  [{ title: 'Rain\0' }, 'field "title" is "Rain\\u0000": must not contain control characters'],
  [{ kind: 'song' }, 'field "kind" is "song"'],
  [{ kind: 'story' }, 'field "language" is required for kind story'],
  [{ id: '../rain' }, 'field "id" is "../rain"'],
  [{ source: 'the radio' }, 'field "source" is "the radio"'],
])('names the track and field for %j', (fields, message) => {
  expect(() => parseTracks({ ...RAIN, ...fields })).toThrow(
    `manifest.json: track 1 (rain.ogg): ${message}`,
  );
});

test('rejects two files that derive the same id', () => {
  expect(() => parseTracks(RAIN, { ...RAIN, file: 'rain.wav' })).toThrow(
    'track 2 (rain.wav): field "id" is "field-rain": duplicate id',
  );
});
