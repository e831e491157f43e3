import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { HistoryAccess } from '@/services/analytics/analyticsService';

import { useClock } from './useClock';
import { HISTORY_QUERY_KEY } from './useHistoryQuery';
import { useLimits } from './useLimits';

/** Like `useHistoryQuery`, but drops the previous data at the moment the membership changes. */
export function useUnlockedHistoryQuery<Data>(
  key: unknown[],
  load: (access: HistoryAccess) => Promise<Data>,
): UseQueryResult<Data> {
  const { today } = useClock();
  const limits = useLimits();
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, ...key, today, limits.isPremium],
    queryFn: () => load({ today, limits }),
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey.at(-1) === limits.isPremium ? previousData : undefined,
  });
}
