import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

export const HISTORY_QUERY_KEY = 'history';

/** A query over stored nights, which loads again whenever a night or the profile changes. */
export function useHistoryQuery<Data>(
  key: unknown[],
  load: () => Promise<Data>,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [HISTORY_QUERY_KEY, ...key],
    queryFn: load,
    placeholderData: keepPreviousData,
  });
}
