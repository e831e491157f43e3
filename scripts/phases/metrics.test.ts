import { computeMetrics } from './metrics';

it('scores the epochs that have both a label and a prediction', () => {
  const metrics = computeMetrics([
    {
      expected: ['awake', 'awake', 'light', 'deep', null, 'rem'],
      predicted: ['awake', 'rem', 'light', 'deep', 'deep', null],
    },
  ]);

  expect(metrics).toEqual({
    kappa: 2 / 3,
    sleepWakeKappa: 0.5,
    sleepTimeErrorMin: 0.5,
    transitionsPerNight: 3,
  });
});

it('gives a constant prediction a kappa of zero', () => {
  const night = {
    expected: ['light', 'light', 'light', 'deep'],
    predicted: Array(4).fill('light'),
  };

  expect(computeMetrics([night]).kappa).toBe(0);
});
