import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { colors } from '@/theme';
import type { IntensityBar } from '@/types/sleep';
import type { TimeInterval } from '@/types/time';

import { TimelineSvg } from './TimelineSvg';

const VERTICAL_PADDING = 6;

interface IntensityLaneProps {
  interval: TimeInterval;
  bars: IntensityBar[];
  color: string;
  height: number;
}

export function IntensityLane({ interval, bars, color, height }: IntensityLaneProps): ReactNode {
  const baselineY = height - VERTICAL_PADDING;
  return (
    <TimelineSvg interval={interval} height={height}>
      {(measureSpan) => (
        <>
          <Rect {...measureSpan(interval)} y={baselineY} height={1} fill={colors.border} />
          {bars.map((bar) => {
            const barHeight = bar.intensity * (baselineY - VERTICAL_PADDING);
            return (
              <Rect
                key={bar.start}
                {...measureSpan(bar)}
                y={baselineY - barHeight}
                height={barHeight}
                rx={1}
                fill={color}
              />
            );
          })}
        </>
      )}
    </TimelineSvg>
  );
}
