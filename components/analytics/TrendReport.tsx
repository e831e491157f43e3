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
import { SnoreMinutesCard } from './SnoreMinutesCard';
import { SnoringByHourCard } from './SnoringByHourCard';
import { UpgradeCard } from './UpgradeCard';
import { WeekSplitCard } from './WeekSplitCard';
import { SectionTitle } from '../ui/SectionTitle';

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
      {dashboard && unit === 'month' && <HeatmapCard entries={entries} />}
      <ScoresCard {...trend} />
      {hasLockedNights && <UpgradeCard feature="history" />}
      {dashboard && (
        <PhaseTrendCard entries={entries} averageMinutes={dashboard.averagePhaseMinutes} />
      )}

      <SectionTitle title={t('analytics.sections.rhythm')} />
      <DebtCard {...trend} />
      {dashboard && <RegularityCard entries={entries} summary={dashboard.summary} />}
      {dashboard && <WeekSplitCard {...dashboard.weekSplit} />}

      <SectionTitle title={t('analytics.sections.breathing')} />
      <SnoreMinutesCard {...trend} />
      {dashboard && <SnoringByHourCard hours={dashboard.snoringByHour} />}
      <LoudestClipsCard clips={report.loudestClips} unit={unit} />
      {dashboard && <ApneaHistoryCard entries={entries} />}

      <SectionTitle title={t('analytics.journal.title')} />
      <JournalCard sessions={report.sessions} />
      {!canViewDashboard && <UpgradeCard feature="dashboard" />}
    </>
  );
}
