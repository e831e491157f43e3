import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Stop } from 'react-native-svg';

import { getMinutesUntil } from '@/domain/time/timeOfDay';
import { MINUTES_PER_DAY } from '@/domain/time/units';
import { colors, phaseColors } from '@/theme';

import { Icon, type IconName } from '../ui/Icon';
import { Column } from '../ui/Stack';

const SIZE = 260;
const TRACK_WIDTH = 28;
const CENTER = SIZE / 2;
const RADIUS = CENTER - TRACK_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const TICK_INSET = 5;
const TICK_LENGTH = 4;
const TICK_MINUTES = Array.from({ length: 24 }, (_, hour) => hour * 60);

interface NightDialProps {
  bedtimeMinute: number;
  wakeMinute: number;
  children: ReactNode;
}

/** A 24-hour clock face, midnight at the top, with an arc from bedtime to waking. */
export function NightDial({ bedtimeMinute, wakeMinute, children }: NightDialProps): ReactNode {
  const gradientId = useId();
  const track = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: TRACK_WIDTH, fill: 'none' };
  const nightFraction = getMinutesUntil(bedtimeMinute, wakeMinute) / MINUTES_PER_DAY;

  function getPoint(minute: number, distance: number): { x: number; y: number } {
    const angle = (2 * Math.PI * minute) / MINUTES_PER_DAY;
    return { x: CENTER + distance * Math.sin(angle), y: CENTER - distance * Math.cos(angle) };
  }

  function renderTick(minute: number): ReactNode {
    const outerDistance = CENTER - TRACK_WIDTH - TICK_INSET;
    const start = getPoint(minute, outerDistance);
    const end = getPoint(minute, outerDistance - TICK_LENGTH);
    return (
      <Line
        key={minute}
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
        stroke={colors.borderStrong}
      />
    );
  }

  function renderMarker(minute: number, icon: IconName): ReactNode {
    const { x, y } = getPoint(minute, RADIUS);
    return (
      <View style={[styles.marker, { left: x - TRACK_WIDTH / 2, top: y - TRACK_WIDTH / 2 }]}>
        <Icon name={icon} size={16} color="textOnLight" />
      </View>
    );
  }

  return (
    <Column align="center" justify="center" style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.success} />
            <Stop offset={0.6} stopColor={colors.primaryBright} />
            <Stop offset={1} stopColor={phaseColors.deep} />
          </LinearGradient>
        </Defs>
        <Circle {...track} stroke={colors.control} />
        {TICK_MINUTES.map(renderTick)}
        <Circle
          {...track}
          stroke={`url(#${gradientId})`}
          strokeDasharray={[nightFraction * CIRCUMFERENCE, CIRCUMFERENCE]}
          transform={`rotate(${(360 * bedtimeMinute) / MINUTES_PER_DAY - 90} ${CENTER} ${CENTER})`}
        />
      </Svg>
      {renderMarker(bedtimeMinute, 'moon')}
      {renderMarker(wakeMinute, 'sunny')}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: TRACK_WIDTH,
    height: TRACK_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TRACK_WIDTH / 2,
    backgroundColor: colors.text,
  },
});
