import type { ScoreNote } from '../types';
import type { VoicedChord } from '../voicing';

const VOICE_INDICES: Record<string, number[]> = {
  1: [0],
  2: [1],
  3: [2],
  4: [3],
  L: [0, 1],
  U: [2, 3],
  C: [0, 1, 2, 3],
  R: [0, 1, 2, 3],
  '-': [],
  '.': [],
};
const RELEASE_SYMBOL = '.';
const ROLL_SYMBOL = 'R';
const ROLL_INTERVAL_SEC = 0.035;
/** Softens each note of a chord, so that chords and single notes are similarly loud. */
const ACCENT_LOSS_PER_VOICE = 0.04;

/** Plays `chord` in the figure that `pattern` has for its bar. See `PATTERNS` for the symbols. */
export function arrangeChord(
  chord: VoicedChord,
  pattern: string[],
  stepsPerBar: number,
): ScoreNote[] {
  const barIndex = Math.floor(chord.startStep / stepsPerBar);
  const symbols = [...pattern[barIndex % pattern.length].slice(0, chord.stepCount)];
  return symbols.flatMap((symbol, offset) => {
    const releaseOffset = symbols.indexOf(RELEASE_SYMBOL, offset);
    const voiceIndices = VOICE_INDICES[symbol];
    return voiceIndices.map((voiceIndex) => ({
      pitch: chord.pitches[voiceIndex],
      startStep: chord.startStep + offset,
      stepCount: (releaseOffset === -1 ? chord.stepCount : releaseOffset) - offset,
      accent: 1 - ACCENT_LOSS_PER_VOICE * (voiceIndices.length - 1),
      delaySec: symbol === ROLL_SYMBOL ? voiceIndex * ROLL_INTERVAL_SEC : 0,
    }));
  });
}
