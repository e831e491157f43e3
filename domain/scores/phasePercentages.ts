import { sum } from 'simple-statistics';

import { PHASES, type Phase } from '@/types/epoch';
import type { PhaseMinutes } from '@/types/sleep';
import { roundParts } from '@/utils/roundParts';

/** The percentages of a non-empty night sum to 100. */
export function computePhasePercentages(minutes: PhaseMinutes): Record<Phase, number> {
  const totalMinutes = sum(Object.values(minutes)) || 1;
  const [awake, rem, light, deep] = roundParts(
    PHASES.map((phase) => (minutes[phase] * 100) / totalMinutes),
  );
  return { awake, rem, light, deep };
}

/** The sleep phases sum to the rounded time asleep, and all four to the rounded time in bed. */
export function roundPhaseMinutes(minutes: PhaseMinutes): PhaseMinutes {
  const [rem, light, deep] = roundParts([minutes.rem, minutes.light, minutes.deep]);
  const awake = Math.round(sum(Object.values(minutes))) - (rem + light + deep);
  return { awake, rem, light, deep };
}
