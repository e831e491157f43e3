import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateEntry } from '@/domain/analytics/metrics';
import { getPhaseMinutes } from '@/domain/analytics/nightStatistics';
import type { SleepDay } from '@/domain/analytics/sleepDays';
import { computePhasePercentages } from '@/domain/scores/phasePercentages';
import { useFormatter } from '@/hooks/useFormatter';
import { PHASES, type Phase } from '@/types/epoch';
import type { PhaseMinutes } from '@/types/sleep';

import { DayColumnChart, stackPhaseBars, type ColumnBar } from './DayColumnChart';
import { PhaseShares } from '../sleep/PhaseShares';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';

const STACK_ORDER = [...PHASES].reverse();

interface PhaseTrendCardProps {
  entries: DateEntry[];
  averageMinutes: PhaseMinutes | null;
}

function getPhasePercentages(day: SleepDay): Record<Phase, number> | null {
  const phaseMinutes = getPhaseMinutes(day);
  return phaseMinutes && computePhasePercentages(phaseMinutes);
}

function getPhaseBars(day: SleepDay): ColumnBar[] {
  const percentages = getPhasePercentages(day);
  return percentages ? stackPhaseBars(STACK_ORDER, percentages) : [];
}

export function PhaseTrendCard({ entries, averageMinutes }: PhaseTrendCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  if (averageMinutes === null) return null;
  return (
    <Card title={t('analytics.phases.title')}>
      <DayColumnChart
        entries={entries}
        height={140}
        domain={{ bottom: 0, top: 100 }}
        ticks={[0, 50, 100].map((value) => ({ value, label: formatPercent(value) }))}
        getBars={getPhaseBars}
        describeDay={(day) => t('analytics.phases.shares', { ...getPhasePercentages(day) })}
      />
      <Divider />
      <PhaseShares phaseMinutes={averageMinutes} />
    </Card>
  );
}
