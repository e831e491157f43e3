import { createRandom } from '@/dev/signals/audio/random';
import type { Signal } from '@/dev/signals/audio/signal';
import type { SnoreClassifier } from '@/domain/snoring/detector/snoreClassifier';

import { type Recording, selectBackgrounds } from '../dataset';
import { detectSnoring } from '../detectSnoring';
import { formatMetrics, type Outcome } from './metrics';
import { perturbRecording } from './perturbations';
import { renderBackground, renderScene } from './scenes';

const STANDARD_PEAK_DBFS = -25;
const QUIET_PEAK_DBFS = -40;
const RAIN_DBFS = -45;
const INTERFERENCES = [
  { name: 'Under rain', category: 'rain', rmsDbfs: RAIN_DBFS, isAppAudible: false },
  {
    name: 'Under rain played by the app',
    category: 'rain',
    rmsDbfs: RAIN_DBFS,
    isAppAudible: true,
  },
  { name: 'Under narration', category: 'speech', rmsDbfs: -35, isAppAudible: false },
];
const PERTURBATION_SEED = 3;
/** Snore recordings are few, so each needs more scenes for a stable recall. */
const PERTURBED_SCENE_COUNTS = { snore: 12, non_snore: 2 };
const PERTURBED_RAIN_PROBABILITY = 1 / 3;
const MIN_RAIN_PEAK_DBFS = -30;
const MAX_PEAK_DBFS = -20;

type ClassifierLookup = (recording: Recording) => SnoreClassifier;

interface Condition {
  background: Signal;
  peakDbfs: number;
  isAppAudible: boolean;
}

function listConditions(recordings: Recording[]): (Condition & { name: string })[] {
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

function selectForegrounds(recordings: Recording[]): Recording[] {
  return recordings.filter(({ kind }) => kind !== 'background');
}

function scoreScene(
  recording: Recording,
  { background, peakDbfs, isAppAudible }: Condition,
  getClassifier?: ClassifierLookup,
): Outcome {
  const { snoreEvents } = detectSnoring(renderScene(recording, background, peakDbfs), {
    classifyCandidate: getClassifier?.(recording),
    isAppAudible,
  });
  return {
    category: recording.category,
    isSnore: recording.label === 'snore',
    isDetected: snoreEvents.length > 0,
  };
}

/** Runs the detector on one scene per recording and condition, and prints a line per condition. */
export function printSceneMetrics(recordings: Recording[], getClassifier?: ClassifierLookup): void {
  for (const condition of listConditions(recordings)) {
    const outcomes = selectForegrounds(recordings).map((recording) =>
      scoreScene(recording, condition, getClassifier),
    );
    console.log(`${condition.name}: ${formatMetrics(outcomes)}`);
  }
}

/** Prints one line for scenes with a random room, microphone, level and background. */
export function printPerturbedMetrics(
  recordings: Recording[],
  getClassifier: ClassifierLookup,
): void {
  const random = createRandom(PERTURBATION_SEED);
  const room = renderBackground();
  const rainBackgrounds = selectBackgrounds(recordings, 'rain').map((signal) =>
    renderBackground({ signal, rmsDbfs: RAIN_DBFS }),
  );
  function drawCondition(): Condition {
    const hasRain = rainBackgrounds.length > 0 && random.drawBoolean(PERTURBED_RAIN_PROBABILITY);
    return {
      background: hasRain ? random.drawItem(rainBackgrounds) : room,
      peakDbfs: random.drawUniform(hasRain ? MIN_RAIN_PEAK_DBFS : QUIET_PEAK_DBFS, MAX_PEAK_DBFS),
      isAppAudible: false,
    };
  }
  const outcomes = selectForegrounds(recordings).flatMap((recording) =>
    Array.from({ length: PERTURBED_SCENE_COUNTS[recording.label] }, () =>
      scoreScene(perturbRecording(recording, random), drawCondition(), getClassifier),
    ),
  );
  console.log(`Perturbed: ${formatMetrics(outcomes)}`);
}
