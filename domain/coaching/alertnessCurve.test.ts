import { estimateAlertness } from './alertnessCurve';

it('is lowest in the middle of the sleep period', () => {
  expect(estimateAlertness(0.75, 0.5)).toBe(0);
});

it.each([0, 0.001, 0.999])('is finite all day for a bedtime fraction of %f', (bedtimeFraction) => {
  const values = [0, 0.5, 1].map((fraction) => estimateAlertness(fraction, bedtimeFraction));

  expect(values.map(Number.isFinite)).toEqual([true, true, true]);
});
