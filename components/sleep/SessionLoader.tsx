import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isDateLocked } from '@/domain/entitlement/limits';
import { useClock } from '@/hooks/useClock';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { useLimits } from '@/hooks/useLimits';
import { useServices } from '@/hooks/useServices';
import type { SessionDetail } from '@/services/history/historyService';

import { UnavailableSession } from './UnavailableSession';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

interface SessionLoaderProps {
  children(detail: SessionDetail): ReactNode;
}

/** Loads the session named by the route. Its children never receive a locked or aborted one. */
export function SessionLoader({ children }: SessionLoaderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { history } = useServices();
  const { today } = useClock();
  const limits = useLimits();
  const query = useHistoryQuery(['session', id], () => history.findSessionDetail(id));

  const detail = query.data;
  if (
    detail?.session.state === 'finished' &&
    !isDateLocked(detail.session.sleepDate, today, limits)
  ) {
    return children(detail);
  }
  return (
    <Screen header={<ScreenHeader />}>
      <QueryContent query={query} skeletonHeights={[112, 300, 160]}>
        {() => <UnavailableSession state={detail?.session.state} />}
      </QueryContent>
    </Screen>
  );
}
