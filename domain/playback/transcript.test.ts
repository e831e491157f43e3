import { TRANSCRIPT } from '@/dev/testing/mediaServer';

import { findResumeSec, findSentenceIndex, listParagraphs } from './transcript';

test.each([
  [0, 0],
  [45, 0],
  [49.95, 1],
  [5000, 23],
])('the sentence at %d s has index %d', (positionSec, expectedIndex) => {
  expect(findSentenceIndex(TRANSCRIPT, positionSec)).toBe(expectedIndex);
});

test('a recording without a transcript resumes up to 10 s earlier', () => {
  expect(findResumeSec(127, null, null)).toBe(120);
});

test.each([
  ['en', 'Sentence 2. Sentence 3.'],
  ['ja', 'Sentence 2.Sentence 3.'],
])('joins the sentences of a paragraph in %s', (language, expectedText) => {
  expect(listParagraphs(TRANSCRIPT, language)[1]).toBe(expectedText);
});
