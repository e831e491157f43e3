import { useEffect, useState } from 'react';

import {
  getBreathingCue,
  type BreathingCue,
  type BreathingPatternId,
} from '@/domain/library/breathing';
import { SECOND_MS } from '@/domain/time/units';

import { useEnvironment } from './useEnvironment';
import { useHaptics } from './useHaptics';

interface BreathingExercise {
  /** Null before the start and after the end. */
  cue: BreathingCue | null;
  isComplete: boolean;
  start(): void;
  stop(): void;
}

/** Marks each step with a haptic, for closed eyes. Leaving the app stops the exercise. */
export function useBreathingExercise(
  patternId: BreathingPatternId,
  durationMin: number,
): BreathingExercise {
  const { appLifecycle, clock } = useEnvironment().platform;
  const playHaptic = useHaptics();
  const [elapsedSec, setElapsedSec] = useState<number | null>(null);
  const cue = elapsedSec === null ? null : getBreathingCue(patternId, durationMin, elapsedSec);
  const action = cue?.action;
  const isRunning = cue !== null;
  const isComplete = elapsedSec !== null && !isRunning;

  useEffect(() => {
    if (!isRunning) return;
    const startTime = clock.getTime();
    const subscriptions = [
      clock.subscribeToTicks(() =>
        setElapsedSec(Math.round((clock.getTime() - startTime) / SECOND_MS)),
      ),
      appLifecycle.subscribe(() => setElapsedSec(null)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [appLifecycle, clock, isRunning]);

  useEffect(() => {
    if (isComplete) playHaptic('success');
    else if (action) playHaptic(action === 'inhale' || action === 'exhale' ? 'soft' : 'selection');
  }, [action, isComplete, playHaptic]);

  return { cue, isComplete, start: () => setElapsedSec(0), stop: () => setElapsedSec(null) };
}
