import { expect, test } from 'vitest';

import { assembleSpeech } from './assembly';

const SAMPLE_RATE = 1000;
const SENTENCES = [
  { text: 'One.', paragraphIndex: 0, rate: 1, pauseAfterSec: 2 },
  { text: 'Two.', paragraphIndex: 1, rate: 1, pauseAfterSec: 3 },
];
/** One second of signal between two seconds of silence. */
const CLIP = new Int16Array(3000).fill(5000, 1000, 2000);

test('times each sentence without the silence around its clip', () => {
  expect(assembleSpeech(SENTENCES, [CLIP, CLIP], SAMPLE_RATE).transcript.sentences).toEqual([
    { text: 'One.', startSec: 0.6, endSec: 1.72, paragraphIndex: 0 },
    { text: 'Two.', startSec: 3.72, endSec: 4.84, paragraphIndex: 1 },
  ]);
});

test('writes each clip at its transcript position', () => {
  const { samples } = assembleSpeech(SENTENCES, [CLIP, CLIP], SAMPLE_RATE);
  expect([samples.indexOf(5000), samples.indexOf(5000, 1720)]).toEqual([660, 3780]);
});

test('names a sentence that produced no audio', () => {
  expect(() => assembleSpeech(SENTENCES, [CLIP, new Int16Array(500)], SAMPLE_RATE)).toThrow(
    'the voice produced no audio for "Two."',
  );
});
