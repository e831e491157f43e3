import { classifyNight } from '@/domain/phases/finalClassifier';
import { PHASES } from '@/types/epoch';

import { runDatasetCommand } from './datasetCommand';
import { splitBySubject } from './folds';
import { computeMetrics, computePhaseShares, type ScoredNight } from './metrics';
import { createRandomSource } from './random';
import { replayLivePhases } from './replayLive';
import { addSensorNoise, type SensorNoise } from './sensorNoise';
import { prepareNights, trainModels } from './trainModels';

const FOLD_COUNT = 10;
const TEST_NOISE: SensorNoise = { sigmaMg: 10, samplesPerEpoch: 300 };
const TEST_NOISE_SEED = 3;
const CONDITIONS = ['final', 'live', 'final, 10 mg', 'live, 10 mg', 'labels'] as const;

function formatRow(nights: readonly ScoredNight[]): Record<string, number | string> {
  const metrics = computeMetrics(nights);
  const shares = computePhaseShares(nights.flatMap(({ predicted }) => predicted));
  return {
    kappa: Number(metrics.kappa.toFixed(3)),
    'sleep/wake kappa': Number(metrics.sleepWakeKappa.toFixed(3)),
    'sleep time error (min)': Number(metrics.sleepTimeErrorMin.toFixed(1)),
    transitions: Number(metrics.transitionsPerNight.toFixed(1)),
    [`% ${PHASES.join('/')}`]: shares.map((share) => Math.round(share * 100)).join('/'),
  };
}

void runDatasetCommand('evaluate:phases', (nights) => {
  const random = createRandomSource(TEST_NOISE_SEED);
  const folds = splitBySubject(prepareNights(nights), FOLD_COUNT);
  const results = folds.flatMap(({ training, test }) => {
    const models = trainModels(training);
    return test.map(({ epochs, labels }) => {
      const noisyEpochs = addSensorNoise(epochs, TEST_NOISE, random);
      return {
        labels,
        final: classifyNight(epochs, models.final),
        live: replayLivePhases(epochs, models.live),
        'final, 10 mg': classifyNight(noisyEpochs, models.final),
        'live, 10 mg': replayLivePhases(noisyEpochs, models.live),
      };
    });
  });

  const rows = CONDITIONS.map((condition) => [
    condition,
    formatRow(results.map((result) => ({ expected: result.labels, predicted: result[condition] }))),
  ]);
  console.log(`${nights.length} nights, ${folds.length} folds split by subject`);
  console.table(Object.fromEntries(rows));
});
