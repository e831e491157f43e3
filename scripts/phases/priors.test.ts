import { fitRemLatency, fitSharePrior } from './priors';

const NIGHT = {
  labels: [
    ...Array(20).fill('awake'),
    ...Array(30).fill('light'),
    ...Array(30).fill('deep'),
    ...Array(21).fill('rem'),
  ],
};

it('fits the phase shares of each half hour asleep', () => {
  expect(fitSharePrior([NIGHT])).toEqual([
    [0, 0, 0.5, 0.5],
    [0, 1, 0, 0],
  ]);
});

it('measures REM latency from sleep onset', () => {
  expect(fitRemLatency([NIGHT])).toBe(60);
});
