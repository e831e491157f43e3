import { Chord, Note, Scale } from 'tonal';

/** Score time is counted in steps. One step is an eighth note. */
export interface Span {
  startStep: number;
  stepCount: number;
}

export interface MelodyNote extends Span {
  pitch: number;
}

/** A chroma is a pitch class: 0 for C to 11 for B. */
export interface ChordSpan extends Span {
  symbol: string;
  bassChroma: number;
  /** Root first, then third, fifth and extensions. */
  chromas: number[];
}

export interface Theme {
  chords: ChordSpan[];
  melody: MelodyNote[];
  stepCount: number;
}

const TOKEN_PATTERN = /^([_=^]?)([A-Ga-gz-])([,']?)(\d*)$/;
const ACCIDENTALS: Record<string, string> = { '^': '#', _: 'b', '=': '' };
const OCTAVE_SHIFTS: Record<string, number> = { ',': -1, '': 0, "'": 1 };
const REST = 'z';
const TIE = '-';

export function getEndStep(span: Span): number {
  return span.startStep + span.stepCount;
}

export function startsWithin(item: Span, span: Span): boolean {
  return item.startStep >= span.startStep && item.startStep < getEndStep(span);
}

export function countOverlapSteps(first: Span, second: Span): number {
  const endStep = Math.min(getEndStep(first), getEndStep(second));
  return Math.max(0, endStep - Math.max(first.startStep, second.startStep));
}

function listScaleNotes(key: string): string[] {
  const { notes } = Scale.get(key);
  if (notes.length !== 7) throw new Error(`key "${key}" is not a seven-note scale`);
  return notes;
}

export function listScaleChromas(key: string): number[] {
  return listScaleNotes(key).map((name) => Note.chroma(name));
}

function parsePitch(accidental: string, letter: string, octaveMark: string, key: string): number {
  const upperLetter = letter.toUpperCase();
  const name = accidental
    ? upperLetter + ACCIDENTALS[accidental]
    : listScaleNotes(key).find((scaleNote) => scaleNote.startsWith(upperLetter));
  const octave = (letter === upperLetter ? 4 : 5) + OCTAVE_SHIFTS[octaveMark];
  return Note.get(`${name}${octave}`).height;
}

function parseChords(text: string, bar: Span): ChordSpan[] {
  const symbols = text.trim().split(/\s+/);
  const stepCount = bar.stepCount / symbols.length;
  return symbols.map((symbol, index) => {
    const [name, bassName] = symbol.split('/');
    const { notes } = Chord.get(name);
    if (notes.length === 0) throw new Error(`chord "${symbol}" is unknown`);
    return {
      symbol,
      startStep: bar.startStep + index * stepCount,
      stepCount,
      bassChroma: Note.chroma(bassName ?? notes[0]),
      chromas: notes.map((noteName) => Note.chroma(noteName)),
    };
  });
}

function appendNotes(melody: MelodyNote[], text: string, bar: Span, key: string): void {
  let startStep = bar.startStep;
  for (const token of text.split(/\s+/)) {
    const match = TOKEN_PATTERN.exec(token);
    if (!match) throw new Error(`note "${token}" is invalid`);
    const [, accidental, letter, octaveMark, length] = match;
    const stepCount = Number(length || 1);
    if (letter === TIE) {
      const previous = melody.at(-1);
      if (!previous || getEndStep(previous) !== startStep) {
        throw new Error(`tie in bar "${text}" follows no note`);
      }
      previous.stepCount += stepCount;
    } else if (letter !== REST) {
      melody.push({ startStep, stepCount, pitch: parsePitch(accidental, letter, octaveMark, key) });
    }
    startStep += stepCount;
  }
  const actualCount = startStep - bar.startStep;
  if (actualCount !== bar.stepCount) {
    throw new Error(`bar "${text}" has ${actualCount} eighth notes, expected ${bar.stepCount}`);
  }
}

/** Parses lines of bars such as `F: A3 G F2 | C7: G6`. docs/music.md describes the notation. */
export function parseTheme(lines: string[], key: string, stepsPerBar: number): Theme {
  const theme: Theme = { chords: [], melody: [], stepCount: 0 };
  for (const barText of lines.flatMap((line) => line.split('|'))) {
    const [chordText, noteText] = barText.split(':');
    if (!noteText) throw new Error(`bar "${barText.trim()}" is not in the form "chords: notes"`);
    const bar = { startStep: theme.stepCount, stepCount: stepsPerBar };
    theme.chords.push(...parseChords(chordText, bar));
    appendNotes(theme.melody, noteText.trim(), bar, key);
    theme.stepCount += stepsPerBar;
  }
  return theme;
}
