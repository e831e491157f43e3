import { extent } from 'simple-statistics';

import { drawItem, type Random } from '../../sounds/synthesis/random';
import {
  findChord,
  findNearestPitch,
  listConsonantChromas,
  listPitches,
  OCTAVE,
  type PitchRange,
} from '../harmony';
import type { Section } from '../layout';
import {
  countOverlapSteps,
  getEndStep,
  type MelodyNote,
  type Span,
  startsWithin,
} from '../notation';
import { STEPS_PER_QUARTER } from '../types';

const MIN_EMBELLISHED_STEPS = 2;
const EMBELLISHMENT_PROBABILITY = 0.6;
const OCTAVE_SHIFTS = [0, -OCTAVE, OCTAVE];
/** Note lengths of improvised runs, in steps. Each run ends at a bar line. */
const RUN_RHYTHMS = [
  [1, 1, 1, 1, 1],
  [2, 1, 1, 2],
  [1, 2, 1, 1],
  [3, 1, 1, 1],
  [2, 1, 1, 2, 1, 1],
  [1, 1, 1, 3, 1],
  [3, 1, 2, 2],
];

export interface MelodyContext {
  scaleChromas: number[];
  stepsPerBar: number;
  random: Random;
}

function getPitchRange(notes: MelodyNote[]): PitchRange {
  return extent(notes.map((note) => note.pitch));
}

/** Fills leaps with passing notes, and ends long notes with a neighbor note. */
function embellishMelody({ melody, chords }: Section, context: MelodyContext): MelodyNote[] {
  const range = getPitchRange(melody);
  return melody.flatMap((note, index) => {
    const next = melody.at(index + 1);
    if (next?.startStep !== getEndStep(note) || note.stepCount < MIN_EMBELLISHED_STEPS) return note;
    const chromas = listConsonantChromas(findChord(chords, note), context.scaleChromas);
    const candidates = listPitches(chromas, range).filter(
      (pitch) => pitch !== note.pitch && pitch !== next.pitch,
    );
    const pitch = findNearestPitch(candidates, (note.pitch + 2 * next.pitch) / 3);
    const isPassing = (pitch - note.pitch) * (next.pitch - pitch) > 0;
    const hasRoom = isPassing || note.stepCount > MIN_EMBELLISHED_STEPS;
    if (!hasRoom || context.random() > EMBELLISHMENT_PROBABILITY) return note;
    return [
      { ...note, stepCount: note.stepCount - 1 },
      { pitch, startStep: next.startStep - 1, stepCount: 1 },
    ];
  });
}

/** Reduces the melody to one chord tone per chord: the one nearest to its longest note. */
function outlineMelody({ melody, chords }: Section): MelodyNote[] {
  const [lowest, highest] = getPitchRange(melody);
  return chords.map((chord) => {
    const longest = melody.reduce((best, note) =>
      countOverlapSteps(note, chord) > countOverlapSteps(best, chord) ? note : best,
    );
    const chordPitches = listPitches(chord.chromas, [lowest, highest + OCTAVE]);
    const pitch = findNearestPitch(chordPitches, longest.pitch);
    return { pitch, startStep: chord.startStep, stepCount: chord.stepCount };
  });
}

/** Builds a run backward from `targetPitch`, with chord tones on its long notes. */
function createRun(
  section: Section,
  bar: Span,
  targetPitch: number,
  context: MelodyContext,
): MelodyNote[] {
  const range = getPitchRange(section.melody);
  const run: MelodyNote[] = [];
  let direction = drawItem(context.random, [-1, 1]);
  let pitch = targetPitch;
  let startStep = getEndStep(bar);
  for (const stepCount of drawItem(context.random, RUN_RHYTHMS).toReversed()) {
    startStep -= stepCount;
    if (startStep < bar.startStep) break;
    const chord = findChord(section.chords, { startStep, stepCount });
    const chromas =
      stepCount >= STEPS_PER_QUARTER
        ? chord.chromas
        : listConsonantChromas(chord, context.scaleChromas);
    const pitches = listPitches(chromas, range);
    const isAhead = (candidate: number): boolean => (candidate - pitch) * direction > 0;
    if (!pitches.some(isAhead)) direction = -direction;
    pitch = findNearestPitch(pitches.filter(isAhead), pitch);
    run.unshift({
      pitch,
      startStep,
      stepCount: Math.min(stepCount, getEndStep(chord) - startStep),
    });
  }
  return run;
}

/** Replaces the first bar of each pair with a new run that leads into the written second bar. */
function improviseMelody(section: Section, context: MelodyContext): MelodyNote[] {
  const { stepsPerBar } = context;
  const notes: MelodyNote[] = [];
  for (let step = section.startStep; step < getEndStep(section); step += 2 * stepsPerBar) {
    const firstBar = { startStep: step, stepCount: stepsPerBar };
    const secondBar = { startStep: step + stepsPerBar, stepCount: stepsPerBar };
    const written = section.melody
      .filter((note) => startsWithin(note, secondBar))
      .map((note) => ({ ...note, stepCount: countOverlapSteps(note, secondBar) }));
    const target = written.at(0) ?? section.melody[0];
    notes.push(...createRun(section, firstBar, target.pitch, context), ...written);
  }
  return notes;
}

export function arrangeMelody(section: Section, context: MelodyContext): MelodyNote[] {
  switch (section.treatment) {
    case 'silent':
      return [];
    case 'plain':
      return section.melody;
    case 'embellished':
      return embellishMelody(section, context);
    case 'outline':
      return outlineMelody(section);
    case 'improvised':
      return improviseMelody(section, context);
  }
}

/** Moves all of `notes` by one octave if that fits more of them into `range`. */
export function fitOctave(notes: MelodyNote[], [lowest, highest]: PitchRange): MelodyNote[] {
  const outlierCounts = OCTAVE_SHIFTS.map(
    (shift) =>
      notes.filter(({ pitch }) => pitch + shift < lowest || pitch + shift > highest).length,
  );
  const shift = OCTAVE_SHIFTS[outlierCounts.indexOf(Math.min(...outlierCounts))];
  return notes.map((note) => ({ ...note, pitch: note.pitch + shift }));
}
