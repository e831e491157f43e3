import type { UseQueryResult } from '@tanstack/react-query';

import type { LastNight } from '@/services/history/historyService';

import { useClock } from './useClock';
import { useHistoryQuery } from './useHistoryQuery';
import { useLimits } from './useLimits';
import { useServices } from './useServices';

export function useLastNight(): UseQueryResult<LastNight | null> {
  const { history } = useServices();
  const { today } = useClock();
  const limits = useLimits();
  return useHistoryQuery(['lastNight', today, limits.historyDayCount], () =>
    history.findLastNight(today, limits),
  );
}
