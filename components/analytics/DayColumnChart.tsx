import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sum } from 'simple-statistics';

import type { DateEntry } from '@/domain/analytics/metrics';
import type { SleepDay } from '@/domain/analytics/sleepDays';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenSession } from '@/hooks/useOpenSession';
import { colors, phaseColors, spacing } from '@/theme';
import type { Phase } from '@/types/epoch';

import { DateAxis, ValueAxis, type AxisTick } from './ChartAxes';
import { Column, Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const MIN_BAR_HEIGHT = 3;
const BAR_GAP = 2;

/** A block of a column, between two values of the vertical axis. */
export interface ColumnBar {
  from: number;
  to: number;
  color: string;
}

interface DayColumnChartProps {
  entries: DateEntry[];
  /** The axis values at the chart's edges. */
  domain: { bottom: number; top: number };
  ticks: AxisTick[];
  height?: number;
  axisWidth?: number;
  /** An empty result draws the date as a gap. */
  getBars(day: SleepDay): ColumnBar[];
  describeDay(day: SleepDay): string;
}

export function stackPhaseBars(phases: Phase[], values: Record<Phase, number>): ColumnBar[] {
  return phases
    .map((phase, index) => {
      const from = sum(phases.slice(0, index).map((lowerPhase) => values[lowerPhase]));
      return { from, to: from + values[phase], color: phaseColors[phase] };
    })
    .filter(({ from, to }) => to > from);
}

/**
 * One button per night, opening Session Detail. The chart library's bar chart has no reference
 * lines, floating bars or accessible columns, and draws zero and missing values alike.
 */
export function DayColumnChart(props: DayColumnChartProps): ReactNode {
  const { entries, domain, ticks, height = 112, axisWidth = 48, getBars, describeDay } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const openSession = useOpenSession();
  const getY = (value: number): number =>
    (height * (domain.top - value)) / (domain.top - domain.bottom);

  function renderBar({ from, to, color }: ColumnBar): ReactNode {
    const barStyle = {
      bottom: height - Math.max(getY(from), getY(to)),
      height: Math.max(MIN_BAR_HEIGHT, Math.abs(getY(to) - getY(from)) - BAR_GAP),
      backgroundColor: color,
    };
    return <View key={color} style={[styles.bar, barStyle]} />;
  }

  function renderColumn({ date, day }: DateEntry): ReactNode {
    const bars = day ? getBars(day) : [];
    if (day === null || bars.length === 0) {
      return (
        <View key={date} style={styles.column}>
          <View style={[styles.bar, styles.missingBar]} />
        </View>
      );
    }
    return (
      <Touchable
        key={date}
        aria-label={t('analytics.reading', {
          date: formatDate(date, 'weekdayDayMonth'),
          value: describeDay(day),
        })}
        style={[styles.column, !day.isComplete && styles.incompleteColumn]}
        onPress={() => openSession(day.mainSession)}
      >
        {bars.map(renderBar)}
      </Touchable>
    );
  }

  return (
    <View style={styles.chart}>
      <ValueAxis ticks={ticks} labelWidth={axisWidth} getY={getY} />
      <Column gap="sm" style={{ marginLeft: axisWidth }}>
        <Row align="stretch" style={{ height }}>
          {entries.map(renderColumn)}
        </Row>
        <DateAxis entries={entries} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.sm },
  column: { flex: 1 },
  incompleteColumn: { opacity: 0.45 },
  missingBar: { bottom: 0, height: MIN_BAR_HEIGHT, backgroundColor: colors.track },
  bar: {
    position: 'absolute',
    left: '17%',
    right: '17%',
    marginBottom: BAR_GAP / 2,
    borderRadius: 6,
  },
});
