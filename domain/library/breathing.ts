interface BreathingStep {
  action: 'inhale' | 'holdFull' | 'exhale' | 'holdEmpty';
  durationSec: number;
}

export const BREATHING_PATTERN_IDS = ['longExhale', 'box', 'fourSevenEight'] as const;
export type BreathingPatternId = (typeof BREATHING_PATTERN_IDS)[number];

const PATTERNS: Record<BreathingPatternId, BreathingStep[]> = {
  longExhale: [
    { action: 'inhale', durationSec: 4 },
    { action: 'exhale', durationSec: 6 },
  ],
  box: [
    { action: 'inhale', durationSec: 4 },
    { action: 'holdFull', durationSec: 4 },
    { action: 'exhale', durationSec: 4 },
    { action: 'holdEmpty', durationSec: 4 },
  ],
  fourSevenEight: [
    { action: 'inhale', durationSec: 4 },
    { action: 'holdFull', durationSec: 7 },
    { action: 'exhale', durationSec: 8 },
  ],
};

export interface BreathingCue extends BreathingStep {
  remainingSec: number;
  /** Of the whole exercise, from 0 to 1. */
  completedFraction: number;
}

/** Null once the exercise is over. It ends with a whole breath, so it can outlast `durationMin`. */
export function getBreathingCue(
  patternId: BreathingPatternId,
  durationMin: number,
  elapsedSec: number,
): BreathingCue | null {
  const steps = PATTERNS[patternId];
  const cycleSec = steps.reduce((total, { durationSec }) => total + durationSec, 0);
  const totalSec = Math.ceil((durationMin * 60) / cycleSec) * cycleSec;
  if (elapsedSec >= totalSec) return null;

  let offsetSec = elapsedSec % cycleSec;
  let index = 0;
  while (offsetSec >= steps[index].durationSec) offsetSec -= steps[index++].durationSec;
  const remainingSec = steps[index].durationSec - offsetSec;
  return { ...steps[index], remainingSec, completedFraction: elapsedSec / totalSec };
}
