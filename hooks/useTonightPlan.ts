import { computeSleepDebtMinutes, DEBT_DAY_COUNT } from '@/domain/scores/sleepDebt';
import { getTrailingRange } from '@/domain/time/localDate';
import { toMinuteOfDay } from '@/domain/time/timeOfDay';

import { useClock } from './useClock';
import { useHistoryQuery } from './useHistoryQuery';
import { useProfile } from './useProfile';
import { useServices } from './useServices';

const MAX_RECOVERY_MINUTES = 60;

export interface TonightPlan {
  bedtimeMinute: number;
  /** Null while the baseline is being built. */
  debtMinutes: number | null;
  recoveryMinutes: number;
}

export function useTonightPlan(): TonightPlan {
  const { history } = useServices();
  const { goalHours, targetBedtime } = useProfile();
  const { today } = useClock();
  const range = getTrailingRange(today, DEBT_DAY_COUNT);
  const { data: days = [] } = useHistoryQuery(['sleepDays', range], () =>
    history.listSleepDays(range),
  );
  const debtMinutes = computeSleepDebtMinutes(days, goalHours, today);
  const recoveryMinutes = Math.min(MAX_RECOVERY_MINUTES, debtMinutes ?? 0);
  return {
    bedtimeMinute: toMinuteOfDay(targetBedtime) - recoveryMinutes,
    debtMinutes,
    recoveryMinutes,
  };
}
