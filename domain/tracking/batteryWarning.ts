import type { BatteryStatus } from '@/types/platform/system';

const LOW_BATTERY_PERCENT = 20;

/** The level to warn about, or null when the battery needs no warning. */
export function getLowBatteryPercent({ percent, isCharging }: BatteryStatus): number | null {
  return percent !== null && percent < LOW_BATTERY_PERCENT && !isCharging ? percent : null;
}
