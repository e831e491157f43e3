import { buildEpochs, buildGaps, buildSleep } from '@/dev/testing/phaseBuilders';

import { assessSignalQuality } from './signalQuality';

const SENSOR_NOISE = Array.from({ length: 960 }, (_, index) =>
  buildEpochs(1, 1 + (index % 9) / 10),
).flat();

it.each([
  ['no epochs', []],
  ['one epoch', buildEpochs(1)],
  ['only gaps', buildGaps(960)],
  ['zero-valued statistics', buildEpochs(960, 0)],
  ['eight hours of sensor noise', SENSOR_NOISE],
  [
    'handling at the start and end',
    [...buildEpochs(6, 200), ...SENSOR_NOISE, ...buildEpochs(4, 200)],
  ],
  ['an hour of phone use before sensor noise', [...buildEpochs(120, 50), ...SENSOR_NOISE]],
  [
    'one use of the phone in the night',
    [...buildEpochs(480), ...buildEpochs(4, 200), ...buildEpochs(480)],
  ],
])('is none for %s', (_, epochs) => {
  expect(assessSignalQuality(epochs)).toBe('none');
});

it('is weak when movements barely exceed the noise', () => {
  expect(assessSignalQuality(buildSleep(8, 4))).toBe('weak');
});

it('is good when movements are clear', () => {
  expect(assessSignalQuality(buildSleep(8, 20))).toBe('good');
});

it('does not count gaps as time without movement', () => {
  expect(assessSignalQuality([...buildSleep(1, 20), ...buildGaps(720), ...buildSleep(1, 20)])).toBe(
    'good',
  );
});
