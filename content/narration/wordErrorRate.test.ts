import { expect, test } from 'vitest';

import { countWordErrors } from './wordErrorRate';

test('ignores case and punctuation', () => {
  expect(countWordErrors('The owl’s asleep.', "the owl's asleep")).toEqual({
    errorCount: 0,
    wordCount: 3,
  });
});

test('counts a deletion, a substitution and an insertion', () => {
  expect(countWordErrors('the moon is on the lake', 'moon is in the lake now').errorCount).toBe(3);
});
