import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/theme';

const GLOWS = [
  { cx: 90, cy: 0, r: 105, color: colors.backgroundGlowTop },
  { cx: 0, cy: 200, r: 90, color: colors.backgroundGlowBottom },
];

export function GlowBackground(): ReactNode {
  const id = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 200"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        {GLOWS.map(({ color, ...circle }, index) => (
          <RadialGradient
            key={color}
            id={`${id}${index}`}
            gradientUnits="userSpaceOnUse"
            {...circle}
          >
            <Stop offset={0} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {GLOWS.map(({ color }, index) => (
        <Rect key={color} width={100} height={200} fill={`url(#${id}${index})`} />
      ))}
    </Svg>
  );
}
