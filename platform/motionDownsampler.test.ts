import { createMotionDownsampler } from './motionDownsampler';

function createFilledDownsampler(samples) {
  const downsampler = createMotionDownsampler();
  for (const sample of samples) downsampler.addSample({ x: 0, y: 0, z: 1, ...sample });
  return downsampler;
}

test('averages the magnitudes within a 100 ms bin', () => {
  const downsampler = createFilledDownsampler([
    { timestamp: 5.01 },
    { timestamp: 5.05, x: 3, y: -4, z: 0 },
    { timestamp: 5.11 },
  ]);
  expect(downsampler.takeMagnitudesMg()).toEqual([3000]);
});

test.each([25, 50, 200])('yields 10 values per second from a %i Hz sensor', (rateHz) => {
  const samples = Array.from({ length: rateHz + 1 }, (_, index) => ({ timestamp: index / rateHz }));
  expect(createFilledDownsampler(samples).takeMagnitudesMg()).toHaveLength(10);
});

test('yields no value for bins without samples', () => {
  const downsampler = createFilledDownsampler([{ timestamp: 1 }, { timestamp: 60 }]);
  expect(downsampler.takeMagnitudesMg()).toEqual([1000]);
});

test('carries an incomplete bin over to the next call', () => {
  const downsampler = createFilledDownsampler([{ timestamp: 0.95 }, { timestamp: 1.01 }]);
  downsampler.takeMagnitudesMg();
  downsampler.addSample({ x: 0, y: 0, z: 2, timestamp: 1.05 });
  downsampler.addSample({ x: 0, y: 0, z: 1, timestamp: 1.11 });
  expect(downsampler.takeMagnitudesMg()).toEqual([1500]);
});
