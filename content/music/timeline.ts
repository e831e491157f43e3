import { GROOVES } from './grooves';
import { type PieceDefinition, STEPS_PER_BAR, STEPS_PER_QUARTER } from './types';

export const BARS_PER_PHRASE = 4;
/** Time after the last bar in which the final chord fades out. */
export const TAIL_SEC = 5;
const RITARDANDO_BARS = 3;
const MAX_RITARDANDO = 0.4;

export interface Timeline {
  durationSec: number;
  /** `step` may be fractional. */
  getTimeSec(step: number): number;
}

/** Maps steps to seconds, with swing, rubato in each phrase and a closing ritardando. */
export function createTimeline(piece: PieceDefinition, barCount: number, rubato: number): Timeline {
  const stepsPerBar = STEPS_PER_BAR[piece.meter];
  const stepCount = barCount * stepsPerBar;
  const quarterSec = 60 / piece.tempoBpm;
  const swing = piece.groove ? GROOVES[piece.groove].swing : 0.5;
  const timesSec = [0];
  for (let step = 0; step < stepCount; step++) {
    const beatShare = step % STEPS_PER_QUARTER === 0 ? swing : 1 - swing;
    const phraseAngle = (2 * Math.PI * step) / (BARS_PER_PHRASE * stepsPerBar);
    const endProgress = Math.max(0, 1 - (stepCount - step) / (RITARDANDO_BARS * stepsPerBar));
    const stretch = 1 + rubato * Math.cos(phraseAngle) + MAX_RITARDANDO * endProgress ** 2;
    timesSec.push(timesSec[step] + quarterSec * beatShare * stretch);
  }
  return {
    durationSec: timesSec[stepCount] + TAIL_SEC,
    getTimeSec(step) {
      const index = Math.min(Math.floor(step), stepCount - 1);
      return timesSec[index] + (step - index) * (timesSec[index + 1] - timesSec[index]);
    },
  };
}
