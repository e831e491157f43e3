import { buildEpochs, buildFixedModel, buildGaps } from '@/dev/testing/phaseBuilders';

import liveModel from './live.weights.json';
import { createLivePhaseClassifier } from './liveClassifier';

const ALWAYS_LIGHT = buildFixedModel(liveModel, { awake: -9, rem: -9, light: 9, deep: -9 });

function classifyEpochs(epochs, model = liveModel) {
  const classifier = createLivePhaseClassifier(model);
  return epochs.map((epoch) => classifier.classifyEpoch(epoch));
}

it('starts a night awake', () => {
  expect(classifyEpochs(buildEpochs(2))).toEqual(['awake', 'awake']);
});

it('returns null for a gap', () => {
  expect(classifyEpochs([...buildGaps(1), ...buildEpochs(1)])).toEqual([null, 'awake']);
});

it('reports sleep after half an hour of zero-valued statistics', () => {
  expect(classifyEpochs(buildEpochs(120, 0)).slice(60)).not.toContain('awake');
});

it('overrides the model from the second epoch of sustained movement', () => {
  const phases = classifyEpochs(
    [...buildEpochs(20), ...buildEpochs(3, 20), ...buildEpochs(1)],
    ALWAYS_LIGHT,
  );

  expect(phases.slice(20)).toEqual(['light', 'awake', 'awake', 'light']);
});

it('moves an uncertain epoch to awake on noise and back on snoring', () => {
  const model = buildFixedModel(liveModel, { awake: -0.6, rem: -9, light: 0, deep: -9 });
  const snoring = buildEpochs(1, 1, { snoreSec: 30 });
  const noise = buildEpochs(1, 1, { noiseSec: 30 });

  expect(classifyEpochs([...snoring, ...noise, ...snoring], model)).toEqual([
    'light',
    'awake',
    'light',
  ]);
});

it('does not let noise override a confident model', () => {
  expect(classifyEpochs(buildEpochs(1, 1, { noiseSec: 30 }), ALWAYS_LIGHT)).toEqual(['light']);
});
