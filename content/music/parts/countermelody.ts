import { mean } from 'simple-statistics';

import {
  findChord,
  findNearestPitch,
  listHeldPitches,
  listPitches,
  listSupportPitches,
  type PitchRange,
} from '../harmony';
import type { Instrument } from '../instruments';
import type { Section } from '../layout';
import {
  type ChordSpan,
  countOverlapSteps,
  getEndStep,
  type MelodyNote,
  startsWithin,
} from '../notation';
import { STEPS_PER_QUARTER } from '../types';

/** Thirds, sixths and tenths. */
const PARALLEL_INTERVALS = [3, 4, 8, 9, 15, 16];
/** The countermelody lies above a melody that centers below E4, and otherwise below it. */
const LOW_MELODY_PITCH = 64;
const OFFSET_SEMITONES = { above: 9, below: -6 };
const ANSWER_NOTE_COUNT = 3;

interface CountermelodyInput {
  chords: ChordSpan[];
  melody: MelodyNote[];
  range: PitchRange;
  offsetSemitones: number;
}

function createParallelLine({
  chords,
  melody,
  range,
  offsetSemitones,
}: CountermelodyInput): MelodyNote[] {
  return melody.flatMap((note) => {
    const chord = findChord(chords, note);
    const candidates = listPitches(chord.chromas, range).filter((pitch) =>
      PARALLEL_INTERVALS.includes(Math.abs(pitch - note.pitch)),
    );
    if (note.stepCount < STEPS_PER_QUARTER || candidates.length === 0) return [];
    const pitch = findNearestPitch(candidates, note.pitch + offsetSemitones);
    return { pitch, startStep: note.startStep, stepCount: countOverlapSteps(note, chord) };
  });
}

/** Moves to a nearby tone at every chord, and avoids unisons with the melody. */
function createHeldLine({
  chords,
  melody,
  range,
  offsetSemitones,
}: CountermelodyInput): MelodyNote[] {
  const centerPitch = mean(melody.map((note) => note.pitch)) + offsetSemitones;
  let pitch = centerPitch;
  return chords.map((chord) => {
    const heldPitches = listHeldPitches(melody, chord);
    const candidates = listSupportPitches(chord, range, heldPitches).filter(
      (candidate) => candidate !== pitch && !heldPitches.includes(candidate),
    );
    pitch = findNearestPitch(candidates, (pitch + centerPitch) / 2);
    return { pitch, startStep: chord.startStep, stepCount: chord.stepCount };
  });
}

/** Plays a short falling arpeggio at the end of each chord in which the melody has paused. */
function createAnswers({ chords, melody, range }: CountermelodyInput): MelodyNote[] {
  return chords.flatMap((chord) => {
    const startStep = getEndStep(chord) - ANSWER_NOTE_COUNT;
    const lastNote = melody.findLast((note) => note.startStep < getEndStep(chord));
    if (!lastNote || lastNote.startStep > startStep - STEPS_PER_QUARTER) return [];
    const getDistance = (pitch: number): number =>
      Math.abs(pitch - lastNote.pitch - OFFSET_SEMITONES.above);
    return listSupportPitches(chord, range, [lastNote.pitch])
      .sort((first, second) => getDistance(first) - getDistance(second))
      .slice(0, ANSWER_NOTE_COUNT)
      .sort((first, second) => second - first)
      .map((pitch, index) => ({ pitch, startStep: startStep + index, stepCount: 1 }));
  });
}

export function arrangeCountermelody(
  section: Section,
  leadNotes: MelodyNote[],
  { range, envelope }: Instrument,
): MelodyNote[] {
  if (!section.countermelody) return [];
  const melody = leadNotes.filter((note) => startsWithin(note, section));
  const isLowMelody = mean(melody.map((note) => note.pitch)) < LOW_MELODY_PITCH;
  const offsetSemitones = isLowMelody ? OFFSET_SEMITONES.above : OFFSET_SEMITONES.below;
  const input = { chords: section.chords, melody, range, offsetSemitones };
  if (section.countermelody === 'parallel') return createParallelLine(input);
  return envelope === 'sustained' ? createHeldLine(input) : createAnswers(input);
}
