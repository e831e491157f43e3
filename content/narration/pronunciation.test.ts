import { expect, test } from 'vitest';

import { createRespeller } from './pronunciation';

test('respells whole words only', () => {
  const respellSentence = createRespeller('de', [{ written: 'Ole', spoken: 'Ohle' }]);
  expect(respellSentence('Ole, hole die Decke.')).toBe('Ohle, hole die Decke.');
});

test('respells Japanese without word boundaries', () => {
  const respellSentence = createRespeller('ja', [{ written: 'きのうえ', spoken: '木の上' }]);
  expect(respellSentence('きのうえでは')).toBe('木の上では');
});

test('removes typographic punctuation that the engines do not know', () => {
  expect(createRespeller('fr', [])('«\u00a0C’est toi\u00a0?\u00a0»')).toBe("C'est toi ?");
});
