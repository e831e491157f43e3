import {
  type ChordSpan,
  countOverlapSteps,
  type MelodyNote,
  type Span,
  startsWithin,
} from './notation';
import { STEPS_PER_QUARTER } from './types';

export const OCTAVE = 12;
const WHOLE_TONE = 2;
/** The minor second and the minor ninth. */
const CLASH_INTERVALS = [1, 13];

export type PitchRange = readonly [lowest: number, highest: number];

export function listPitches(chromas: number[], [lowest, highest]: PitchRange): number[] {
  const pitches = Array.from({ length: highest - lowest + 1 }, (_, index) => lowest + index);
  return pitches.filter((pitch) => chromas.includes(pitch % OCTAVE));
}

export function findNearestPitch(pitches: number[], targetPitch: number): number {
  return pitches.reduce((nearest, pitch) =>
    Math.abs(pitch - targetPitch) < Math.abs(nearest - targetPitch) ? pitch : nearest,
  );
}

export function findChord(chords: ChordSpan[], note: Span): ChordSpan {
  const chord = chords.find((candidate) => startsWithin(note, candidate));
  if (!chord) throw new Error(`no chord covers step ${note.startStep}`);
  return chord;
}

/** Returns the chord tones, and the scale notes that lie a whole tone above one as extensions. */
export function listConsonantChromas({ chromas }: ChordSpan, scaleChromas: number[]): number[] {
  const hasChordToneBelow = (chroma: number, interval: number): boolean =>
    chromas.includes((chroma + OCTAVE - interval) % OCTAVE);
  const isAltered = (chroma: number): boolean =>
    chromas.includes((chroma + 1) % OCTAVE) && !scaleChromas.includes((chroma + 1) % OCTAVE);
  const extensions = scaleChromas.filter(
    (chroma) =>
      hasChordToneBelow(chroma, WHOLE_TONE) && !hasChordToneBelow(chroma, 1) && !isAltered(chroma),
  );
  return [...new Set([...chromas, ...extensions])];
}

export function isClash(firstPitch: number, secondPitch: number): boolean {
  return CLASH_INTERVALS.includes(Math.abs(firstPitch - secondPitch));
}

/** Returns the pitches that sound during `span` for a beat or more. Shorter notes are passing. */
export function listHeldPitches(notes: MelodyNote[], span: Span): number[] {
  return notes
    .filter((note) => countOverlapSteps(note, span) >= STEPS_PER_QUARTER)
    .map((note) => note.pitch);
}

/** Returns the chord tones in `range` that clash with none of `heldPitches`. */
export function listSupportPitches(
  chord: ChordSpan,
  range: PitchRange,
  heldPitches: number[],
): number[] {
  return listPitches(chord.chromas, range).filter(
    (pitch) => !heldPitches.some((heldPitch) => isClash(pitch, heldPitch)),
  );
}
