import { useMutation, useQuery } from '@tanstack/react-query';

import type { AlarmProblem } from '@/types/alarm';

import { useServices } from './useServices';

/** The volume buttons send no event, so the check repeats while it is on screen. */
const POLL_INTERVAL_MS = 2000;

interface AlarmProblems {
  problems: AlarmProblem[];
  fixProblem(problem: AlarmProblem): void;
}

export function useAlarmProblems(): AlarmProblems {
  const { alarmClock } = useServices().platform;
  const query = useQuery({
    queryKey: ['alarmProblems'],
    queryFn: alarmClock.getProblems,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const fix = useMutation({ mutationFn: alarmClock.fixProblem, onSettled: () => query.refetch() });
  return { problems: query.data ?? [], fixProblem: fix.mutate };
}
