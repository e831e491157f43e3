import { sum } from 'simple-statistics';

import { PHASES, type Phase } from '@/types/epoch';
import type { PhaseMinutes } from '@/types/sleep';

/** Rounds by largest remainder, so that the percentages of a non-empty night sum to 100. */
export function computePhasePercentages(minutes: PhaseMinutes): Record<Phase, number> {
  const percentages = { awake: 0, rem: 0, light: 0, deep: 0 };
  const totalMinutes = sum(Object.values(minutes));
  if (totalMinutes === 0) return percentages;

  const getShare = (phase: Phase): number => (minutes[phase] * 100) / totalMinutes;
  for (const phase of PHASES) percentages[phase] = Math.floor(getShare(phase));

  const missingPoints = 100 - sum(Object.values(percentages));
  const phasesByRemainder = [...PHASES].sort((a, b) => (getShare(b) % 1) - (getShare(a) % 1));
  for (const phase of phasesByRemainder.slice(0, missingPoints)) percentages[phase] += 1;
  return percentages;
}
