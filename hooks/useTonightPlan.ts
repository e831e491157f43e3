import { planTonight, type TonightPlan } from '@/domain/coaching/tonightPlan';

import { useClock } from './useClock';
import { useHistoryQuery } from './useHistoryQuery';
import { useProfile } from './useProfile';
import { useServices } from './useServices';

/** Follows the profile alone until the history has loaded. */
export function useTonightPlan(): TonightPlan {
  const { coach } = useServices();
  const profile = useProfile();
  const { today } = useClock();
  const query = useHistoryQuery(['tonightPlan', today], () => coach.loadTonightPlan(today));
  return query.data ?? planTonight([], profile, today);
}
