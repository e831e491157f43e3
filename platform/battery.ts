import { BatteryState, getPowerStateAsync } from 'expo-battery';

import type { Battery } from '@/types/platform/system';

export function createBattery(): Battery {
  return {
    async getStatus() {
      const { batteryLevel, batteryState } = await getPowerStateAsync();
      return {
        percent: batteryLevel < 0 ? null : Math.round(batteryLevel * 100),
        isCharging: batteryState === BatteryState.CHARGING || batteryState === BatteryState.FULL,
      };
    },
  };
}
