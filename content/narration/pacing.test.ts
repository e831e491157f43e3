import { expect, test } from 'vitest';

import { paceSentences } from './pacing';

function paceStory(...paragraphs) {
  return paceSentences({ kind: 'story', paragraphs });
}

test('lengthens the pauses through a title', () => {
  const sentences = paceStory({ sentences: ['A.', 'B.', 'C.', 'D.', 'E.'] });
  expect(sentences.map(({ pauseAfterSec }) => pauseAfterSec)).toEqual([1.8, 2.15, 2.5, 2.85, 5]);
});

test('lowers the speaking rate through a title', () => {
  expect(paceStory({ sentences: ['A.', 'B.'] }).map(({ rate }) => rate)).toEqual([0.87, 0.82]);
});

test('uses the longer pause after a paragraph', () => {
  const [first] = paceStory({ sentences: ['A.'] }, { sentences: ['B.'] });
  expect(first.pauseAfterSec).toBe(3);
});

test('replaces the paragraph pause with a pause mark', () => {
  const [first] = paceStory({ sentences: ['A.'], pauseAfterSec: 12 }, { sentences: ['B.'] });
  expect(first.pauseAfterSec).toBe(12);
});
