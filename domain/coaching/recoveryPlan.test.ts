import { planRecovery } from './recoveryPlan';

it.each([
  [0, []],
  [7, [7]],
  [60, [60]],
  [61, [35, 26]],
  [130, [45, 45, 40]],
  [900, [60, 60, 60, 60, 60, 60, 60]],
])('spreads %i minutes of debt as %j', (debtMinutes, expected) => {
  expect(planRecovery(debtMinutes)).toEqual(expected);
});
