import type { BassLineName } from '../grooves';
import { findNearestPitch, listConsonantChromas, listPitches, type PitchRange } from '../harmony';
import type { ChordSpan } from '../notation';
import { type ScoreNote, STEPS_PER_QUARTER } from '../types';

/** G1 to D3. */
const BASS_RANGE: PitchRange = [31, 50];
const CENTER_PITCH = 42;
const WEAK_NOTE_ACCENT = 0.88;
const MAX_BEATS_PER_BAR = 5;

export interface BassChord extends ChordSpan {
  line: BassLineName;
}

type Onset = [offsetSteps: number, pitch: number];

interface BassPitches {
  root: number;
  third: number;
  fifth: number;
  /** Leads by step into the next chord. */
  approach: number;
}

/** Takes each bass note in the octave nearest to the last, with a pull toward `CENTER_PITCH`. */
function listRootPitches(chords: ChordSpan[], range: PitchRange): number[] {
  let pitch = CENTER_PITCH;
  return chords.map(({ bassChroma }) => {
    pitch = findNearestPitch(listPitches([bassChroma], range), (pitch + CENTER_PITCH) / 2);
    return pitch;
  });
}

function choosePitches(
  chord: ChordSpan,
  [root, nextRoot = root]: number[],
  range: PitchRange,
  scaleChromas: number[],
): BassPitches {
  const [, thirdChroma, fifthChroma] = chord.chromas;
  const third = findNearestPitch(listPitches([thirdChroma], range), root);
  const fifth = findNearestPitch(listPitches([fifthChroma], range), (third + nextRoot) / 2);
  const approaches = listPitches(listConsonantChromas(chord, scaleChromas), range).filter(
    (pitch) => pitch !== nextRoot && pitch !== fifth,
  );
  return { root, third, fifth, approach: findNearestPitch(approaches, nextRoot) };
}

function listOnsets(line: BassLineName, stepCount: number, pitches: BassPitches): Onset[] {
  const { root, third, fifth, approach } = pitches;
  const beatCount = Math.floor(stepCount / STEPS_PER_QUARTER);
  switch (line) {
    case 'sustained':
      return [[0, root]];
    case 'twoFeel':
      return [
        [0, root],
        [Math.max(2, beatCount - 2) * STEPS_PER_QUARTER, fifth],
      ];
    case 'syncopated':
      return [
        [0, root],
        [5, root],
        [7, approach],
      ];
    case 'bossa':
      return [
        [0, root],
        [3, root],
        [4, fifth],
        [7, fifth],
      ];
    case 'walking': {
      const middlePitches = [root, third, fifth].slice(MAX_BEATS_PER_BAR - beatCount);
      return [root, ...middlePitches, approach].map((pitch, beat) => [
        beat * STEPS_PER_QUARTER,
        pitch,
      ]);
    }
  }
}

export function arrangeBass(
  chords: BassChord[],
  instrumentRange: PitchRange,
  scaleChromas: number[],
): ScoreNote[] {
  const range = [Math.max(BASS_RANGE[0], instrumentRange[0]), BASS_RANGE[1]] as const;
  const rootPitches = listRootPitches(chords, range);
  return chords.flatMap((chord, chordIndex) => {
    const pitches = choosePitches(chord, rootPitches.slice(chordIndex), range, scaleChromas);
    const onsets = listOnsets(chord.line, chord.stepCount, pitches).filter(
      ([offset]) => offset < chord.stepCount,
    );
    return onsets.map(([offset, pitch], index) => ({
      pitch,
      startStep: chord.startStep + offset,
      stepCount: (onsets.at(index + 1)?.[0] ?? chord.stepCount) - offset,
      accent: index === 0 ? 1 : WEAK_NOTE_ACCENT,
    }));
  });
}
