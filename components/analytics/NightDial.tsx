import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Stop, Text as SvgText } from 'react-native-svg';

import type { ManualNightInput } from '@/domain/analytics/manualNight';
import { getMinutesUntil, toMinuteOfDay } from '@/domain/time/timeOfDay';
import { MINUTES_PER_DAY } from '@/domain/time/units';
import { useFormatter } from '@/hooks/useFormatter';
import { colors, phaseColors, typography } from '@/theme';

import { DIAL_CENTER, DIAL_SIZE, getDialPoint, TRACK_RADIUS, TRACK_WIDTH } from './dialGeometry';
import { DialHandle } from './DialHandle';
import { Column } from '../ui/Stack';

const CIRCUMFERENCE = 2 * Math.PI * TRACK_RADIUS;
const SCALE_RADIUS = DIAL_CENTER - TRACK_WIDTH - 12;
const TICK_LENGTH = 4;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const HOURS_PER_LABEL = 3;
/** Centers a label's digits on its point. */
const LABEL_BASELINE_OFFSET = 4;

type NightTimes = Pick<ManualNightInput, 'bedtime' | 'wakeTime'>;

interface NightDialProps extends NightTimes {
  children: ReactNode;
  onChange(changes: Partial<NightTimes>): void;
}

function HourMark({ hour }: { hour: number }): ReactNode {
  const { uses24HourClock } = useFormatter();
  if (hour % HOURS_PER_LABEL !== 0) {
    const start = getDialPoint(hour * 60, SCALE_RADIUS);
    const end = getDialPoint(hour * 60, SCALE_RADIUS + TICK_LENGTH);
    return <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} stroke={colors.borderStrong} />;
  }
  const { x, y } = getDialPoint(hour * 60, SCALE_RADIUS);
  return (
    <SvgText
      x={x}
      y={y + LABEL_BASELINE_OFFSET}
      textAnchor="middle"
      fontFamily={typography.label.fontFamily}
      fontSize={typography.label.fontSize}
      fill={colors.textMuted}
    >
      {uses24HourClock ? hour : hour % 12 || 12}
    </SvgText>
  );
}

/** A 24-hour clock face with an arc from bedtime to waking, whose ends can be dragged. */
export function NightDial({ bedtime, wakeTime, children, onChange }: NightDialProps): ReactNode {
  const gradientId = useId();
  const bedtimeMinute = toMinuteOfDay(bedtime);
  const nightFraction = getMinutesUntil(bedtimeMinute, toMinuteOfDay(wakeTime)) / MINUTES_PER_DAY;
  const startDegrees = (360 * bedtimeMinute) / MINUTES_PER_DAY - 90;
  const track = {
    cx: DIAL_CENTER,
    cy: DIAL_CENTER,
    r: TRACK_RADIUS,
    strokeWidth: TRACK_WIDTH,
    fill: 'none',
  };

  return (
    <Column align="center" justify="center" style={{ width: DIAL_SIZE, height: DIAL_SIZE }}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={DIAL_SIZE} height={DIAL_SIZE}>
          <Defs>
            <LinearGradient id={gradientId}>
              <Stop offset={0} stopColor={colors.success} />
              <Stop offset={0.6} stopColor={colors.primaryBright} />
              <Stop offset={1} stopColor={phaseColors.deep} />
            </LinearGradient>
          </Defs>
          <Circle {...track} stroke={colors.control} />
          {HOURS.map((hour) => (
            <HourMark key={hour} hour={hour} />
          ))}
          <Circle
            {...track}
            stroke={`url(#${gradientId})`}
            strokeLinecap="round"
            strokeDasharray={[nightFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(${startDegrees} ${DIAL_CENTER} ${DIAL_CENTER})`}
          />
        </Svg>
      </View>
      {children}
      <DialHandle time={bedtime} icon="moon" onChange={(time) => onChange({ bedtime: time })} />
      <DialHandle time={wakeTime} icon="sunny" onChange={(time) => onChange({ wakeTime: time })} />
    </Column>
  );
}
