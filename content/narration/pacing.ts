import type { Script } from './script';

export interface PacedSentence {
  text: string;
  paragraphIndex: number;
  /** Relative to the voice's normal speaking rate. */
  rate: number;
  pauseAfterSec: number;
}

/** Values at the first and at the last sentence of a title. */
type Ramp = readonly [start: number, end: number];

interface Pace {
  rate: Ramp;
  sentencePauseSec: Ramp;
  paragraphPauseSec: Ramp;
}

/** Much lower rates blur these voices, so the pauses do most of the slowing. */
const PACE_BY_KIND: Record<Script['kind'], Pace> = {
  story: { rate: [0.87, 0.82], sentencePauseSec: [1.8, 3.2], paragraphPauseSec: [3, 5] },
  kidsStory: { rate: [0.89, 0.84], sentencePauseSec: [1.1, 2], paragraphPauseSec: [1.8, 3] },
  meditation: { rate: [0.86, 0.82], sentencePauseSec: [2, 3], paragraphPauseSec: [3.2, 4.8] },
};

function interpolateRamp([start, end]: Ramp, progress: number): number {
  return Number((start + (end - start) * progress).toFixed(2));
}

export function paceSentences({
  kind,
  paragraphs,
}: Pick<Script, 'kind' | 'paragraphs'>): PacedSentence[] {
  const pace = PACE_BY_KIND[kind];
  const entries = paragraphs.flatMap(({ sentences }, paragraphIndex) =>
    sentences.map((text, index) => ({
      text,
      paragraphIndex,
      endsParagraph: index === sentences.length - 1,
    })),
  );
  return entries.map(({ text, paragraphIndex, endsParagraph }, index) => {
    const progress = index / Math.max(1, entries.length - 1);
    const paragraphPauseSec =
      paragraphs[paragraphIndex].pauseAfterSec ?? interpolateRamp(pace.paragraphPauseSec, progress);
    const sentencePauseSec = interpolateRamp(pace.sentencePauseSec, progress);
    return {
      text,
      paragraphIndex,
      rate: interpolateRamp(pace.rate, progress),
      pauseAfterSec: endsParagraph ? paragraphPauseSec : sentencePauseSec,
    };
  });
}
