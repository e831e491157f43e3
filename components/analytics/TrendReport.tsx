import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PeriodUnit } from '@/domain/analytics/periods';
import { useLimits } from '@/hooks/useLimits';
import type { PeriodReport } from '@/services/analytics/analyticsService';

import { ApneaHistoryCard } from './ApneaHistoryCard';
import { DebtCard } from './DebtCard';
import { DurationCard } from './DurationCard';
import { HeatmapCard } from './HeatmapCard';
import { JournalCard } from './JournalCard';
import { LoudestClipsCard } from './LoudestClipsCard';
import { PhaseTrendCard } from './PhaseTrendCard';
import { RegularityCard } from './RegularityCard';
import { ScoresCard } from './ScoresCard';
import { SectionTitle } from './SectionTitle';
import { SnoreMinutesCard } from './SnoreMinutesCard';
import { SnoringByHourCard } from './SnoringByHourCard';
import { UpgradeCard } from './UpgradeCard';
import { WeekSplitCard } from './WeekSplitCard';

interface TrendReportProps {
  unit: PeriodUnit;
  report: PeriodReport;
  hasLockedNights: boolean;
}

export function TrendReport({ unit, report, hasLockedNights }: TrendReportProps): ReactNode {
  const { t } = useTranslation();
  const { canViewDashboard } = useLimits();
  const { entries, metrics, dashboard } = report;
  const trend = { unit, entries, metrics };
  return (
    <>
      <DurationCard {...trend} />
      <ScoresCard {...trend} />
      {hasLockedNights && <UpgradeCard feature="history" />}
      <DebtCard {...trend} />
      <SnoreMinutesCard {...trend} />
      <LoudestClipsCard clips={report.loudestClips} unit={unit} />
      <JournalCard sessions={report.sessions} />
      {!canViewDashboard && <UpgradeCard feature="dashboard" />}
      {dashboard && (
        <>
          <SectionTitle title={t('analytics.dashboard')} />
          {unit === 'month' && <HeatmapCard entries={entries} />}
          <PhaseTrendCard entries={entries} averageMinutes={dashboard.averagePhaseMinutes} />
          <RegularityCard entries={entries} summary={dashboard.summary} />
          <WeekSplitCard {...dashboard.weekSplit} />
          <SnoringByHourCard hours={dashboard.snoringByHour} />
          <ApneaHistoryCard entries={entries} />
        </>
      )}
    </>
  );
}
