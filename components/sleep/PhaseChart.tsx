import { Fragment, type ReactNode } from 'react';
import { Line, Rect } from 'react-native-svg';

import { colors, phaseColors } from '@/theme';
import { PHASES, type Phase } from '@/types/epoch';
import type { PhaseSegment } from '@/types/sleep';
import type { TimeInterval } from '@/types/time';

import { TimelineSvg } from './TimelineSvg';

const BAR_HEIGHT_FRACTION = 0.66;

interface PhaseChartProps {
  interval: TimeInterval;
  segments: PhaseSegment[];
  height: number;
}

/** A hypnogram with one row per phase. A gap in the data stays empty and unconnected. */
export function PhaseChart({ interval, segments, height }: PhaseChartProps): ReactNode {
  const rowHeight = height / PHASES.length;
  const barHeight = rowHeight * BAR_HEIGHT_FRACTION;
  const getRowCenter = (phase: Phase): number => (PHASES.indexOf(phase) + 0.5) * rowHeight;
  return (
    <TimelineSvg interval={interval} height={height}>
      {(measureSpan) =>
        segments.map((segment, index) => {
          const { x, width } = measureSpan(segment);
          const centerY = getRowCenter(segment.phase);
          const nextSegment = segments.at(index + 1);
          const radius = Math.min(width / 2, barHeight / 4);
          return (
            <Fragment key={segment.start}>
              {nextSegment?.start === segment.end && (
                <Line
                  x1={x + width}
                  x2={x + width}
                  y1={centerY}
                  y2={getRowCenter(nextSegment.phase)}
                  stroke={colors.track}
                />
              )}
              <Rect
                x={x}
                y={centerY - barHeight / 2}
                width={width}
                height={barHeight}
                rx={radius}
                fill={phaseColors[segment.phase]}
              />
            </Fragment>
          );
        })
      }
    </TimelineSvg>
  );
}
