import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssociationSection } from '@/components/coach/AssociationSection';
import { BodyClockCard } from '@/components/coach/BodyClockCard';
import { EnvironmentSection } from '@/components/coach/EnvironmentSection';
import { RecoveryCard } from '@/components/coach/RecoveryCard';
import { TipList } from '@/components/coach/TipList';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useServices } from '@/hooks/useServices';
import { useUnlockedHistoryQuery } from '@/hooks/useUnlockedHistoryQuery';

export default function CoachScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useUnlockedHistoryQuery(['coach'], useServices().coach.loadReport);
  return (
    <Screen header={<TabHeader title={t('common.tabs.coach')} />}>
      <QueryContent query={query} skeletonHeights={[220, 320, 100]}>
        {({ plan, tips, hasDismissedTips, environment, associations }) => (
          <>
            <RecoveryCard plan={plan} />
            <BodyClockCard plan={plan} />
            <TipList
              tips={tips}
              hasDismissedTips={hasDismissedTips}
              onChange={() => query.refetch()}
            />
            <EnvironmentSection {...environment} />
            <AssociationSection associations={associations} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
