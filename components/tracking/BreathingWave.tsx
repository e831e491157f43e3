import { useEffect, type ReactNode } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Polyline } from 'react-native-svg';

import { useCanAnimate } from '@/hooks/useCanAnimate';
import { colors } from '@/theme';

const WIDTH = 200;
const HEIGHT = 72;
const HALF_BREATH_MS = 5000;
/** Two minutes of motion. Animating all night would drain a phone whose screen stays on. */
const HALF_BREATH_COUNT = 24;

function buildWavePoints(amplitude: number, phaseShift: number): string {
  return Array.from({ length: WIDTH + 1 }, (_, x) => {
    const envelope = Math.sin((Math.PI * x) / WIDTH) ** 3;
    const y = HEIGHT / 2 + amplitude * envelope * Math.sin(x / 14 + phaseShift);
    return `${x},${y.toFixed(2)}`;
  }).join(' ');
}

const WAVES = [
  { points: buildWavePoints(32, -0.6), opacity: 0.8 },
  { points: buildWavePoints(22, 0.6), opacity: 0.5 },
  { points: buildWavePoints(14, 1.8), opacity: 0.3 },
];

export function BreathingWave(): ReactNode {
  const canAnimate = useCanAnimate();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    if (!canAnimate) return;
    const exhale = withTiming(0.35, { duration: HALF_BREATH_MS, easing: Easing.inOut(Easing.sin) });
    scale.set(1);
    scale.set(withRepeat(exhale, HALF_BREATH_COUNT, true));
    return () => cancelAnimation(scale);
  }, [canAnimate, scale]);

  return (
    <Animated.View aria-hidden style={animatedStyle}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {WAVES.map((wave) => (
          <Polyline
            key={wave.opacity}
            {...wave}
            fill="none"
            stroke={colors.dimText}
            strokeWidth={1}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
