const MAX_RECOVERY_MINUTES = 60;
const MAX_RECOVERY_NIGHT_COUNT = 7;
const STEP_MINUTES = 5;

/** Extra minutes of sleep for each night from tonight, spread evenly over at most a week. */
export function planRecovery(debtMinutes: number): number[] {
  if (debtMinutes === 0) return [];
  const nightCount = Math.ceil(debtMinutes / MAX_RECOVERY_MINUTES);
  const nightlyMinutes = Math.ceil(debtMinutes / nightCount / STEP_MINUTES) * STEP_MINUTES;
  return Array.from({ length: Math.min(nightCount, MAX_RECOVERY_NIGHT_COUNT) }, (_, index) =>
    Math.min(nightlyMinutes, debtMinutes - index * nightlyMinutes),
  );
}
