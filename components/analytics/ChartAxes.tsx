import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { DateEntry } from '@/domain/analytics/metrics';
import { DAYS_PER_WEEK } from '@/domain/time/calendar';
import { useDateAxisFormatter } from '@/hooks/useDateAxisFormatter';
import { colors } from '@/theme';

import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const LABEL_WIDTH = 64;
const LABEL_HEIGHT = 18;
const MAX_DATE_LABEL_COUNT = 4;

export interface AxisTick {
  value: number;
  label: string;
  /** Draws a dashed accent line, for a goal or an average. */
  isReference?: boolean;
}

interface ValueAxisProps {
  ticks: AxisTick[];
  labelWidth: number;
  getY(value: number): number;
}

/** Grid lines with their labels, positioned over the parent view. */
export function ValueAxis({ ticks, labelWidth, getY }: ValueAxisProps): ReactNode {
  return ticks.map(({ value, label, isReference }, index) => (
    <Row key={index} aria-hidden style={[styles.tick, { top: getY(value) - LABEL_HEIGHT / 2 }]}>
      <Text
        variant="label"
        color={isReference ? 'accent' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ width: labelWidth }}
      >
        {label}
      </Text>
      <Column fill>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            x2="100%"
            y1={1}
            y2={1}
            stroke={isReference ? colors.accent : colors.border}
            strokeDasharray={isReference ? '3 4' : undefined}
          />
        </Svg>
      </Column>
    </Row>
  ));
}

/** Labels every date of a week, and evenly spaced dates of a longer period. */
export function DateAxis({ entries }: { entries: DateEntry[] }): ReactNode {
  const formatLabel = useDateAxisFormatter(entries.length);
  const step =
    entries.length <= DAYS_PER_WEEK ? 1 : Math.ceil(entries.length / MAX_DATE_LABEL_COUNT);
  const firstIndex = Math.floor(((entries.length - 1) % step) / 2);
  return (
    <View aria-hidden style={styles.dateAxis}>
      {entries.map(
        ({ date }, index) =>
          index % step === firstIndex && (
            <Text
              key={date}
              variant="label"
              color="textMuted"
              align="center"
              style={[styles.dateLabel, { left: `${(100 * (index + 0.5)) / entries.length}%` }]}
            >
              {formatLabel(date)}
            </Text>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { position: 'absolute', left: 0, right: 0, height: LABEL_HEIGHT },
  dateAxis: { height: LABEL_HEIGHT },
  dateLabel: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
});
