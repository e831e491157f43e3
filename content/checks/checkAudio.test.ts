import { expect, test } from 'vitest';

import { checkAudio } from './checkAudio';
import { buildTone } from '../audio/testSignals';
import { renderPatch } from '../sounds/synthesis/renderPatch';

/** A 30 s tone at -24 LUFS, scaled by `getGain` at each time in seconds. */
function buildLoop(getGain = (timeSec) => 1, frequencyHz = 1000) {
  const { left, sampleRate } = buildTone({ amplitude: 0.063, durationSec: 30, frequencyHz });
  const samples = left.map((sample, index) => sample * getGain(index / sampleRate));
  return { sampleRate, left: samples, right: samples.slice() };
}

const listProblems = (audio, beat?) => checkAudio(audio, { type: 'loop', beat }).problems;

test('accepts a steady, periodic loop', () => {
  expect(listProblems(buildLoop())).toEqual([]);
});

test('reports a short loop', () => {
  expect(listProblems(buildTone({ durationSec: 2 }))).toEqual([
    'duration is 2.0 s; the minimum is 30',
  ]);
});

test('reports a loop that is too loud', () => {
  expect(listProblems(buildLoop(() => 2))).toEqual(['loudness is -18.0 LUFS; expected -24 ± 1.5']);
});

test('reports a full-scale sample', () => {
  const audio = buildLoop();
  audio.right[5000] = 1;
  expect(listProblems(audio)).toEqual(['sample peak is 0.0 dBFS; the limit is -1']);
});

test('reports a startling burst', () => {
  expect(listProblems(buildLoop((timeSec) => (timeSec > 10 && timeSec < 10.5 ? 5 : 1)))).toEqual([
    expect.stringContaining('loudest moment is 12.5 LU above average'),
    'loudness rises 12.5 LU in 0.4 s; the limit is 7',
  ]);
});

test('reports a tone that ends in the middle of a cycle', () => {
  expect(listProblems(buildLoop(() => 1, 1000.01))).toEqual(['loop seam has a click']);
});

test('reports a loop that ends quieter than it starts', () => {
  expect(listProblems(buildLoop((timeSec) => 1.4 - timeSec / 35))).toContain(
    'loop seam has a level step',
  );
});

test.each(['binaural', 'isochronic'])('measures the frequency of a %s beat', (mode) => {
  const beat = { type: 'beat', mode, carrierHz: 200, beatHz: 6 };
  const audio = renderPatch({ seed: 'test', durationSec: 30, layers: [beat] });
  expect(listProblems(audio, beat)).toEqual([]);
  expect(listProblems(audio, { ...beat, beatHz: 5 })).toEqual([
    `${mode} beat is 6.0 Hz; expected 5`,
  ]);
});
