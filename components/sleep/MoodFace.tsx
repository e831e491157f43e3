import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme';
import type { Mood } from '@/types/sleep';

const OPEN_EYES = 'M18 19v2 M30 19v2';
const FACE_PATHS: Record<Mood, string> = {
  1: 'M15 21l5 -2 M33 21l-5 -2 M17 33q7 -8 14 0',
  2: 'M15 20q3 3 6 0 M27 20q3 3 6 0 M18 32q6 -4 12 0',
  3: `${OPEN_EYES} M18 30h12`,
  4: `${OPEN_EYES} M17 28q7 7 14 0`,
  5: 'M15 21q3 -4 6 0 M27 21q3 -4 6 0 M16 27h16q-1 8 -8 8t-8 -8z',
};

interface MoodFaceProps {
  mood: Mood;
  size: number;
  isSelected: boolean;
}

export function MoodFace({ mood, size, isSelected }: MoodFaceProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={isSelected ? colors.primary : colors.control} />
      <Path
        d={FACE_PATHS[mood]}
        fill="none"
        stroke={isSelected ? colors.text : colors.primaryText}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
