import { computePhasePercentages, roundPhaseMinutes } from './phasePercentages';

it('splits three equal phases as 34, 33 and 33', () => {
  const percentages = computePhasePercentages({ awake: 0, rem: 100, light: 100, deep: 100 });

  expect(percentages).toEqual({ awake: 0, rem: 34, light: 33, deep: 33 });
});

it('gives the missing points to the largest remainders', () => {
  const percentages = computePhasePercentages({ awake: 56, rem: 217, light: 534, deep: 193 });

  expect(percentages).toEqual({ awake: 6, rem: 22, light: 53, deep: 19 });
});

it('returns zeros for a night with no minutes', () => {
  const percentages = computePhasePercentages({ awake: 0, rem: 0, light: 0, deep: 0 });

  expect(percentages).toEqual({ awake: 0, rem: 0, light: 0, deep: 0 });
});

it('rounds half minutes so that the phases add up to the night', () => {
  expect(roundPhaseMinutes({ awake: 24.5, rem: 138.5, light: 256.5, deep: 59.5 })).toEqual({
    awake: 24,
    rem: 139,
    light: 257,
    deep: 59,
  });
});
