import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import type { TimeInterval } from '@/types/time';

const MIN_BAR_WIDTH = 2;

export type MeasureSpan = (span: TimeInterval) => { x: number; width: number };

interface TimelineSvgProps {
  interval: TimeInterval;
  height: number;
  /** `measureSpan` gives the horizontal extent of a part of `interval`. */
  children(measureSpan: MeasureSpan): ReactNode;
}

/** A drawing whose full width stands for `interval`, so that stacked timelines line up. */
export function TimelineSvg({ interval, height, children }: TimelineSvgProps): ReactNode {
  const { width, onLayout } = useLayoutWidth();
  const pixelsPerMs = width / (interval.end - interval.start);
  const measureSpan: MeasureSpan = ({ start, end }) => ({
    x: Math.min((start - interval.start) * pixelsPerMs, width - MIN_BAR_WIDTH),
    width: Math.max(MIN_BAR_WIDTH, (end - start) * pixelsPerMs),
  });
  return (
    <View aria-hidden style={{ height }} onLayout={onLayout}>
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(measureSpan)}
        </Svg>
      )}
    </View>
  );
}
