import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { colors } from '@/theme';

import { Column } from './Stack';

interface ProgressRingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  children?: ReactNode;
}

export function ProgressRing({ fraction, size, children }: ProgressRingProps): ReactNode {
  const gradientId = useId();
  const strokeWidth = size / 12;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.success} />
            <Stop offset={1} stopColor={colors.primary} />
          </LinearGradient>
        </Defs>
        <Circle {...circle} stroke={colors.border} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={`url(#${gradientId})`}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </Column>
  );
}
