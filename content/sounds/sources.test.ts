import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { expect, test } from 'vitest';

import { SOUNDS_BY_CATEGORY } from './definitions';
import { PARTS } from './parts';
import { listSoundSources } from './sources';

const sources = listSoundSources();
const tracks = sources.map((source) => source.metadata);
const definitions = Object.values(SOUNDS_BY_CATEGORY).flatMap(Object.values);
const listTitles = (language) =>
  tracks.map((track) => ({ en: track.title, ...track.localizedTitles })[language]);
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

test('defines at least 290 sounds and 40 brainwave tones', () => {
  expect(tracks.filter((track) => track.kind === 'sound').length).toBeGreaterThanOrEqual(290);
  expect(tracks.filter((track) => track.kind === 'brainwave').length).toBeGreaterThanOrEqual(40);
});

test.each(Object.keys(SOUNDS_BY_CATEGORY))(
  'lists four or more free %s tracks first',
  (category) => {
    const tiers = tracks
      .filter((track) => track.category === category)
      .map((track) => (track.premium ? 'P' : 'F'));
    expect(tiers.join('')).toMatch(/^F{4,}P+$/);
  },
);

test.each(['en', 'es', 'fr', 'de', 'it', 'ja'])(
  'gives every sound a short, unique %s title',
  (language) => {
    const titles = listTitles(language);
    expect(titles.filter((title) => !title || title.length > 22)).toEqual([]);
    expect(findDuplicates(titles)).toEqual([]);
  },
);

test('uses only filled Ionicons glyphs', () => {
  expect(tracks.filter(({ icon }) => !(`${icon}-outline` in glyphs))).toEqual([]);
});

test('gives every loop a whole number of seconds, 30 or more', () => {
  const durations = sources.map((source) => source.definition.durationSec);
  expect(durations.filter((seconds) => !Number.isInteger(seconds) || seconds < 30)).toEqual([]);
});

test('has no two definitions that differ only by level or carrier pitch', () => {
  const signatures = definitions.map(({ mix, beat, reverb, lowpassHz }) =>
    JSON.stringify([Object.keys(mix).sort(), beat?.mode, beat?.beatHz, reverb, lowpassHz]),
  );
  expect(findDuplicates(signatures)).toEqual([]);
});

test('uses every part', () => {
  const usedNames = definitions.flatMap(({ mix }) => Object.keys(mix));
  expect(Object.keys(PARTS).filter((name) => !usedNames.includes(name))).toEqual([]);
});
