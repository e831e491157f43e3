import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '@/theme';

import { Column } from '../ui/Stack';

const HEIGHT = 28;
const MIN_WIDTH = 40;
const BAR_PITCH = 4;
const BAR_WIDTH = 2.5;

interface ClipWaveformProps {
  waveform: number[];
  /** Dims the bars that have not been played yet. Null while the clip is not playing. */
  progress: number | null;
}

export function ClipWaveform({ waveform, progress }: ClipWaveformProps): ReactNode {
  const playedBarCount = (progress ?? 1) * waveform.length;
  return (
    <Column fill aria-hidden style={{ minWidth: MIN_WIDTH }}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${waveform.length * BAR_PITCH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {waveform.map((level, index) => {
          const barHeight = Math.max(BAR_WIDTH, level * HEIGHT);
          return (
            <Rect
              key={index}
              x={index * BAR_PITCH}
              y={(HEIGHT - barHeight) / 2}
              width={BAR_WIDTH}
              height={barHeight}
              rx={BAR_WIDTH / 2}
              fill={index < playedBarCount ? colors.accent : colors.track}
            />
          );
        })}
      </Svg>
    </Column>
  );
}
