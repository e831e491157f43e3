import { buildEpochs, buildFixedModel, buildGaps, buildSleep } from '@/dev/testing/phaseBuilders';

import finalModel from './final.weights.json';
import { classifyNight } from './finalClassifier';

const ALWAYS_LIGHT = buildFixedModel(finalModel, { awake: -9, rem: -9, light: 9, deep: -9 });

it('returns no phases for no epochs', () => {
  expect(classifyNight([])).toEqual([]);
});

it('classifies a single epoch as awake', () => {
  expect(classifyNight(buildEpochs(1))).toEqual(['awake']);
});

it('returns only nulls for a night of gaps', () => {
  expect(classifyNight(buildGaps(3))).toEqual([null, null, null]);
});

it('returns null for exactly the epochs of a two-hour gap', () => {
  const phases = classifyNight([...buildSleep(2, 20), ...buildGaps(240), ...buildSleep(4, 20)]);

  expect([phases.indexOf(null), phases.lastIndexOf(null)]).toEqual([240, 479]);
  expect(phases.filter((phase) => phase === null)).toHaveLength(240);
});

it('falls back on the sleep cycle when every statistic is zero', () => {
  expect(new Set(classifyNight(buildEpochs(960, 0)))).toEqual(
    new Set(['awake', 'rem', 'light', 'deep']),
  );
});

it('overrides the model for both epochs of sustained movement', () => {
  const phases = classifyNight(
    [...buildEpochs(20), ...buildEpochs(2, 20), ...buildEpochs(1)],
    ALWAYS_LIGHT,
  );

  expect(phases.slice(19)).toEqual(['light', 'awake', 'awake', 'light']);
});

it('does not join movements across a gap', () => {
  const epochs = [
    ...buildEpochs(20),
    ...buildEpochs(1, 20),
    ...buildGaps(1),
    ...buildEpochs(1, 20),
  ];

  expect(classifyNight(epochs, ALWAYS_LIGHT).slice(20)).toEqual(['light', null, 'light']);
});

it('classifies strong movement that never stops as awake', () => {
  expect(new Set(classifyNight(buildEpochs(480, 100)))).toEqual(new Set(['awake']));
});

it.each([
  { awakeLogit: -1, sound: undefined, expected: 'light' },
  { awakeLogit: -1, sound: { noiseSec: 30 }, expected: 'awake' },
  { awakeLogit: 0, sound: undefined, expected: 'awake' },
  { awakeLogit: 0, sound: { snoreSec: 30 }, expected: 'light' },
])(
  'gives $expected for an Awake logit of $awakeLogit with sound $sound',
  ({ awakeLogit, sound, expected }) => {
    const model = buildFixedModel(finalModel, { awake: awakeLogit, rem: -9, light: 0, deep: -9 });

    expect(classifyNight(buildEpochs(1, 1, sound), model)).toEqual([expected]);
  },
);
