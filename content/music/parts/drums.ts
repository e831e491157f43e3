import { DRUM_PITCHES, type DrumLine, type Groove } from '../grooves';
import type { Section } from '../layout';
import { getEndStep, type Span } from '../notation';
import { type ScoreNote, STEPS_PER_QUARTER } from '../types';

const HITS_PER_STEP = 2;
const MAX_HIT_LEVEL = 9;

function repeatLine([drum, hits]: DrumLine, span: Span): ScoreNote[] {
  const notes: ScoreNote[] = [];
  for (let index = 0; index < span.stepCount * HITS_PER_STEP; index++) {
    const symbol = hits[index % hits.length];
    if (symbol === '.') continue;
    notes.push({
      pitch: DRUM_PITCHES[drum],
      startStep: span.startStep + index / HITS_PER_STEP,
      stepCount: STEPS_PER_QUARTER,
      accent: Number(symbol) / MAX_HIT_LEVEL,
    });
  }
  return notes;
}

export function arrangeDrums(section: Section, groove: Groove, stepsPerBar: number): ScoreNote[] {
  if (section.density === 'sparse') return [];
  const lines = section.density === 'full' ? [...groove.light, ...groove.full] : groove.light;
  const lastBar = { startStep: getEndStep(section) - stepsPerBar, stepCount: stepsPerBar };
  return [
    ...lines.flatMap((line) => repeatLine(line, section)),
    ...repeatLine(groove.fill, lastBar),
  ];
}
