import { describe, expect, test } from 'vitest';

import { listScripts } from './script';

const SCRIPTS = listScripts();

function selectScripts(language, kind) {
  return SCRIPTS.filter((script) => script.language === language && script.kind === kind);
}

function countTitles(language, kind) {
  const scripts = selectScripts(language, kind);
  return { total: scripts.length, free: scripts.filter(({ premium }) => !premium).length };
}

function listPositions(kind) {
  return selectScripts('en', kind).flatMap(({ position }) => position ?? []);
}

test.each(['story', 'kidsStory', 'meditation'])('has 12 English %s titles, 4 free', (kind) => {
  expect(countTitles('en', kind)).toEqual({ total: 12, free: 4 });
});

describe.each(['es', 'fr', 'de', 'it', 'ja'])('in %s', (language) => {
  test.each([
    [2, 'story'],
    [3, 'kidsStory'],
    [3, 'meditation'],
  ])('has %i %s titles, 1 free', (total, kind) => {
    expect(countTitles(language, kind)).toEqual({ total, free: 1 });
  });
});

test.each(['en', 'es', 'fr', 'de', 'it', 'ja'])('covers every age range in %s', (language) => {
  const ageRanges = selectScripts(language, 'kidsStory').map(({ ageRange }) => ageRange);
  expect(new Set(ageRanges)).toEqual(new Set(['2-4', '5-7', '8-10']));
});

test('has a four-part series for children', () => {
  expect(listPositions('kidsStory')).toEqual([1, 2, 3, 4]);
});

test('has a seven-night course', () => {
  expect(listPositions('meditation')).toEqual([1, 2, 3, 4, 5, 6, 7]);
});

test.each(selectScripts('en', 'story'))('$id has at least 2,000 words', ({ paragraphs }) => {
  const words = paragraphs.flatMap(({ sentences }) => sentences.join(' ').split(' '));
  expect(words.length).toBeGreaterThanOrEqual(2000);
});

test('repeats no paragraph between titles', () => {
  // A refrain may repeat within one title.
  const texts = SCRIPTS.flatMap(({ paragraphs }) => [
    ...new Set(paragraphs.map(({ sentences }) => sentences.join(' '))),
  ]);
  expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
});
