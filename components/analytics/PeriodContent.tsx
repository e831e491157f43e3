import type { ReactNode } from 'react';

import type { Period } from '@/services/analytics/analyticsService';
import type { LocalDate } from '@/types/time';

import { DayReport } from './DayReport';
import { EmptyPeriod } from './EmptyPeriod';
import { PeriodPager } from './PeriodPager';
import { TrendReport } from './TrendReport';
import { UpgradeCard } from './UpgradeCard';
import { WeekStrip } from './WeekStrip';

interface PeriodContentProps {
  period: Period;
  onSelectDate(lastDate: LocalDate | null): void;
}

export function PeriodContent({ period, onSelectDate }: PeriodContentProps): ReactNode {
  const { unit, range, report } = period;

  function renderReport(): ReactNode {
    if (report === null) return <UpgradeCard feature="history" />;
    if (report.sessions.length === 0) return <EmptyPeriod period={period} />;
    if (unit === 'day') return <DayReport report={report} />;
    return <TrendReport unit={unit} report={report} hasLockedNights={period.hasLockedNights} />;
  }

  return (
    <>
      <PeriodPager period={period} onSelectDate={onSelectDate} />
      {unit === 'day' && (
        <WeekStrip
          selectedDate={range.lastDate}
          maximumDate={period.maximumDate}
          onSelectDate={onSelectDate}
        />
      )}
      {renderReport()}
    </>
  );
}
