import { useState, type ReactNode } from 'react';

import { AnalyticsHeader } from '@/components/analytics/AnalyticsHeader';
import { PeriodContent } from '@/components/analytics/PeriodContent';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';
import { useUnlockedHistoryQuery } from '@/hooks/useUnlockedHistoryQuery';
import type { PeriodSelection } from '@/services/analytics/analyticsService';

export default function AnalyticsScreen(): ReactNode {
  const { analytics } = useServices();
  const [selection, setSelection] = useState<PeriodSelection>({ unit: 'week', lastDate: null });
  const query = useUnlockedHistoryQuery(['period', selection], (access) =>
    analytics.loadPeriod(selection, access),
  );
  const header = (
    <AnalyticsHeader
      unit={selection.unit}
      onChangeUnit={(unit) => setSelection({ unit, lastDate: null })}
    />
  );
  return (
    <Screen header={header}>
      <QueryContent query={query} skeletonHeights={[44, 320, 280]}>
        {(period) => (
          <PeriodContent
            period={period}
            onSelectDate={(lastDate) => setSelection({ unit: period.unit, lastDate })}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
