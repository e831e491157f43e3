import { CODA, FORMS, INTRO, REPRISE, type SectionPlan } from './forms';
import { type ChordSpan, type MelodyNote, parseTheme, type Span, startsWithin } from './notation';
import { createTimeline, type Timeline } from './timeline';
import { type PieceDefinition, STEPS_PER_BAR } from './types';

const MIN_DURATION_SEC = 181;
const THEME_BARS = 8;
/** Ordered by total length. */
const INTRO_AND_CODA_BARS = [
  [2, 2],
  [2, 4],
  [4, 4],
];

/** Steps count from the start of the piece. */
export interface Section extends SectionPlan, Span {
  chords: ChordSpan[];
  melody: MelodyNote[];
}

export interface Layout {
  sections: Section[];
  stepCount: number;
  timeline: Timeline;
}

interface Excerpt {
  plan: SectionPlan;
  firstBar: number;
  barCount: number;
}

/** Lists the possible section sequences from the shortest to the longest. */
function listCandidates(form: SectionPlan[]): Excerpt[][] {
  return form.flatMap((_, lastIndex) => {
    const body = [...form.slice(0, lastIndex + 1), ...REPRISE];
    return INTRO_AND_CODA_BARS.map(([introBars, codaBars]) => [
      { plan: INTRO, firstBar: 0, barCount: introBars },
      ...body.map((plan) => ({ plan, firstBar: 0, barCount: THEME_BARS })),
      { plan: CODA, firstBar: THEME_BARS - codaBars, barCount: codaBars },
    ]);
  });
}

function copySpans<Item extends Span>(items: Item[], source: Span, targetStep: number): Item[] {
  return items
    .filter((item) => startsWithin(item, source))
    .map((item) => ({ ...item, startStep: item.startStep - source.startStep + targetStep }));
}

function createSections(piece: PieceDefinition, excerpts: Excerpt[]): Section[] {
  const stepsPerBar = STEPS_PER_BAR[piece.meter];
  const sections: Section[] = [];
  let startStep = 0;
  for (const { plan, firstBar, barCount } of excerpts) {
    const theme = parseTheme(piece[plan.theme], piece.key, stepsPerBar);
    const themeBars = theme.stepCount / stepsPerBar;
    if (themeBars !== THEME_BARS) {
      throw new Error(`${plan.theme} has ${themeBars} bars, expected ${THEME_BARS}`);
    }
    const stepCount = barCount * stepsPerBar;
    const source = { startStep: firstBar * stepsPerBar, stepCount };
    const chords = copySpans(theme.chords, source, startStep);
    const melody = copySpans(theme.melody, source, startStep);
    sections.push({ ...plan, startStep, stepCount, chords, melody });
    startStep += stepCount;
  }
  return sections;
}

/** Returns the shortest layout of `piece` that lasts at least `MIN_DURATION_SEC`. */
export function createLayout(piece: PieceDefinition, rubato: number): Layout {
  for (const excerpts of listCandidates(FORMS[piece.form])) {
    const barCount = excerpts.reduce((sum, excerpt) => sum + excerpt.barCount, 0);
    const timeline = createTimeline(piece, barCount, rubato);
    if (timeline.durationSec >= MIN_DURATION_SEC) {
      const stepCount = barCount * STEPS_PER_BAR[piece.meter];
      return { sections: createSections(piece, excerpts), stepCount, timeline };
    }
  }
  throw new Error(`tempoBpm ${piece.tempoBpm} is too fast to fill ${MIN_DURATION_SEC} s`);
}
