import { sum } from 'simple-statistics';

import type { SleepSession } from '@/types/sleep';
import { clamp } from '@/utils/clamp';

const FULL_SCORE_DEEP_AND_REM_PERCENT = 45;
const PENALTY_PER_AWAKENING = 10;
const ZERO_SCORE_SNORE_MINUTES = 120;

export interface QualityComponent {
  name: 'efficiency' | 'deepAndRem' | 'awakenings' | 'snoring';
  /** A percentage, a count of awakenings or minutes of snoring. */
  measurement: number;
  score: number;
  weight: number;
}

export type QualityInputs = Pick<
  SleepSession,
  'efficiency' | 'phaseMinutes' | 'awakeningCount' | 'snoreMinutes'
>;

/** Empty when the night has no estimated phases or no sleep. */
export function listQualityComponents(inputs: QualityInputs): QualityComponent[] {
  const { efficiency, phaseMinutes, awakeningCount, snoreMinutes } = inputs;
  if (efficiency === null || phaseMinutes === null || awakeningCount === null) return [];
  const { deep, rem, light } = phaseMinutes;
  if (deep + rem + light === 0) return [];

  const deepAndRemPercent = (100 * (deep + rem)) / (deep + rem + light);
  const deepAndRemScore = (100 * deepAndRemPercent) / FULL_SCORE_DEEP_AND_REM_PERCENT;
  const awakeningScore = 100 - PENALTY_PER_AWAKENING * awakeningCount;
  const components: QualityComponent[] = [
    { name: 'efficiency', weight: 40, measurement: efficiency, score: efficiency },
    { name: 'deepAndRem', weight: 30, measurement: deepAndRemPercent, score: deepAndRemScore },
    { name: 'awakenings', weight: 15, measurement: awakeningCount, score: awakeningScore },
  ];
  if (snoreMinutes !== null) {
    const score = 100 - (100 * snoreMinutes) / ZERO_SCORE_SNORE_MINUTES;
    components.push({ name: 'snoring', weight: 15, measurement: snoreMinutes, score });
  }
  return components.map((component) => ({ ...component, score: clamp(component.score, 0, 100) }));
}

export function computeQualityScore(inputs: QualityInputs): number | null {
  const components = listQualityComponents(inputs);
  if (components.length === 0) return null;
  const weightedSum = sum(components.map(({ score, weight }) => score * weight));
  return Math.round(weightedSum / sum(components.map(({ weight }) => weight)));
}
