import { combinations, mean, sum } from 'simple-statistics';

import { isClash, listHeldPitches, listSupportPitches, OCTAVE, type PitchRange } from './harmony';
import type { ChordSpan, MelodyNote } from './notation';

const VOICE_COUNT = 4;
const LOWEST_PITCH = 50;
const RANGE_SEMITONES = 26;
const CENTER_OFFSET_SEMITONES = 9;
/** Seconds whose lower note is below G3 sound muddy. */
const LOWEST_SECOND_PITCH = 55;
const MAX_GAP_SEMITONES = 6;
/** The cost of omitting the root, third, fifth and seventh, then each extension. */
const OMISSION_COSTS = [8, 24, 6, 14, 8, 8, 8];
const COSTS = {
  omittedBassNote: 2,
  clash: 16,
  muddySecond: 10,
  wideGap: 3,
  aboveMelody: 6,
  offCenter: 2,
};

export interface VoicedChord extends ChordSpan {
  /** `VOICE_COUNT` pitches in ascending order. */
  pitches: number[];
}

function computeOmissionCost(pitches: number[], chord: ChordSpan): number {
  const costs = chord.chromas.map((chroma, index) => {
    if (pitches.some((pitch) => pitch % OCTAVE === chroma)) return 0;
    return chroma === chord.bassChroma ? COSTS.omittedBassNote : OMISSION_COSTS[index];
  });
  return sum(costs);
}

function computeSpacingCost(pitches: number[]): number {
  const costs = pitches.slice(0, -1).map((pitch, index) => {
    const gap = pitches[index + 1] - pitch;
    if (pitches.some((other) => other > pitch && isClash(pitch, other))) return COSTS.clash;
    if (gap <= 2 && pitch < LOWEST_SECOND_PITCH) return COSTS.muddySecond;
    return COSTS.wideGap * Math.max(0, gap - MAX_GAP_SEMITONES);
  });
  return sum(costs);
}

/** Voices each chord with little motion from the last, below `melody` and without clashing with it. */
export function voiceChords(
  chords: ChordSpan[],
  melody: MelodyNote[],
  instrumentRange: PitchRange,
): VoicedChord[] {
  const lowestPitch = Math.max(LOWEST_PITCH, instrumentRange[0]);
  const range = [lowestPitch, Math.min(lowestPitch + RANGE_SEMITONES, instrumentRange[1])] as const;
  let previousPitches: number[] = [];
  return chords.map((chord) => {
    const heldPitches = listHeldPitches(melody, chord);
    const ceilingPitch = Math.min(...heldPitches);
    const computeCost = (pitches: number[]): number =>
      computeOmissionCost(pitches, chord) +
      computeSpacingCost(pitches) +
      COSTS.aboveMelody * pitches.filter((pitch) => pitch >= ceilingPitch).length +
      COSTS.offCenter * Math.abs(mean(pitches) - lowestPitch - CENTER_OFFSET_SEMITONES) +
      sum(previousPitches.map((pitch, index) => Math.abs(pitch - pitches[index])));
    const candidates = combinations(listSupportPitches(chord, range, heldPitches), VOICE_COUNT);
    if (candidates.length === 0) {
      throw new Error(`chord "${chord.symbol}" has no voicing under pitches ${heldPitches}`);
    }
    const costs = candidates.map(computeCost);
    previousPitches = candidates[costs.indexOf(Math.min(...costs))];
    return { ...chord, pitches: previousPitches };
  });
}
