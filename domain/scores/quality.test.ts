import { computeQualityScore } from './quality';

const NIGHT = {
  efficiency: 90,
  phaseMinutes: { awake: 44, deep: 64, rem: 80, light: 256 },
  awakeningCount: 3,
  snoreMinutes: 30,
};

it('scores 90% efficiency, 36% deep and REM, 3 awakenings and 30 snore minutes as 82', () => {
  expect(computeQualityScore(NIGHT)).toBe(82);
});

it('rescales the other weights when snore detection was off', () => {
  expect(computeQualityScore({ ...NIGHT, snoreMinutes: null })).toBe(83);
});

it('floors each component at 0', () => {
  expect(computeQualityScore({ ...NIGHT, awakeningCount: 25, snoreMinutes: 400 })).toBe(60);
});

it('gives no score to a night without phases', () => {
  expect(computeQualityScore({ ...NIGHT, phaseMinutes: null })).toBeNull();
});
