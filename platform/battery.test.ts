import { BatteryState, getPowerStateAsync } from 'expo-battery';

import { createBattery } from './battery';

jest.mock('expo-battery', () => ({
  BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 },
  getPowerStateAsync: jest.fn(),
}));

test.each([
  [0.1999999, 'UNPLUGGED', { percent: 20, isCharging: false }],
  [0.1, 'NOT_CHARGING', { percent: 10, isCharging: false }],
  [1, 'FULL', { percent: 100, isCharging: true }],
  [-1, 'UNKNOWN', { percent: null, isCharging: false }],
])('reports level %d in state %s as %j', async (batteryLevel, stateName, expected) => {
  getPowerStateAsync.mockResolvedValue({ batteryLevel, batteryState: BatteryState[stateName] });
  expect(await createBattery().getStatus()).toEqual(expected);
});
