import type { SnoreClassifier } from '@/domain/snoring/detector/snoreClassifier';
import { createSnoreDetector } from '@/domain/snoring/detector/snoreDetector';

interface Interval {
  startSec: number;
  durationSec: number;
}

interface Detections {
  snoreEvents: Interval[];
  breathingPauses: Interval[];
}

interface DetectionOptions {
  /** Defaults to the shipped classifier. */
  classifyCandidate?: SnoreClassifier;
  isAppAudible?: boolean;
}

export function detectSnoring(
  samples: Int16Array,
  { classifyCandidate, isAppAudible = false }: DetectionOptions = {},
): Detections {
  const snoreEvents: Interval[] = [];
  const breathingPauses: Interval[] = [];
  const detector = createSnoreDetector(
    {
      onSnoreEvent: ({ startSec, durationSec }) => snoreEvents.push({ startSec, durationSec }),
      onBreathingPause: (pause) => breathingPauses.push(pause),
    },
    classifyCandidate,
  );
  detector.processSamples(samples, { isAppAudible });
  detector.flush();
  return { snoreEvents, breathingPauses };
}
