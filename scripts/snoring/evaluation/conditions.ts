import type { Signal } from '@/dev/signals/audio/signal';
import type { SnoreClassifier } from '@/domain/snoring/detector/snoreClassifier';

import { type Recording, selectBackgrounds } from '../dataset';
import { detectSnoring } from '../detectSnoring';
import { formatMetrics } from './metrics';
import { renderBackground, renderScene } from './scenes';

const STANDARD_PEAK_DBFS = -25;
const QUIET_PEAK_DBFS = -40;
const INTERFERENCES = [
  { name: 'Under rain', category: 'rain', rmsDbfs: -45, isAppAudible: false },
  { name: 'Under rain played by the app', category: 'rain', rmsDbfs: -45, isAppAudible: true },
  { name: 'Under narration', category: 'speech', rmsDbfs: -35, isAppAudible: false },
];

interface Condition {
  name: string;
  background: Signal;
  peakDbfs: number;
  isAppAudible: boolean;
}

function listConditions(recordings: Recording[]): Condition[] {
  const room = { background: renderBackground(), isAppAudible: false };
  return [
    { ...room, name: 'Standard', peakDbfs: STANDARD_PEAK_DBFS },
    { ...room, name: 'Quiet', peakDbfs: QUIET_PEAK_DBFS },
    ...INTERFERENCES.flatMap(({ name, category, rmsDbfs, isAppAudible }) =>
      selectBackgrounds(recordings, category).map((signal) => ({
        name,
        background: renderBackground({ signal, rmsDbfs }),
        peakDbfs: STANDARD_PEAK_DBFS,
        isAppAudible,
      })),
    ),
  ];
}

/** Runs the detector on one scene per recording and condition, and prints a line per condition. */
export function printSceneMetrics(
  recordings: Recording[],
  getClassifier?: (recording: Recording) => SnoreClassifier,
): void {
  const foregrounds = recordings.filter(({ kind }) => kind !== 'background');
  for (const { name, background, peakDbfs, isAppAudible } of listConditions(recordings)) {
    const outcomes = foregrounds.map((recording) => {
      const { snoreEvents } = detectSnoring(renderScene(recording, background, peakDbfs), {
        classifyCandidate: getClassifier?.(recording),
        isAppAudible,
      });
      return {
        category: recording.category,
        isSnore: recording.label === 'snore',
        isDetected: snoreEvents.length > 0,
      };
    });
    console.log(`${name}: ${formatMetrics(outcomes)}`);
  }
}
