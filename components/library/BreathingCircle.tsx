import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { BreathingCue } from '@/domain/library/breathing';
import { SECOND_MS } from '@/domain/time/units';
import { useCanAnimate } from '@/hooks/useCanAnimate';
import { colors, radii, spacing } from '@/theme';

import { Column } from '../ui/Stack';

const EXHALED_SCALE = 0.62;
const RESTING_SCALE = 0.85;

interface BreathingCircleProps {
  cue: BreathingCue | null;
  size: number;
  children: ReactNode;
}

/** Swells with each breath in. Under Reduce Motion it stands still and the count leads. */
export function BreathingCircle({ cue, size, children }: BreathingCircleProps): ReactNode {
  const canAnimate = useCanAnimate();
  const scale = useSharedValue(RESTING_SCALE);
  const cueScale = cue?.action === 'inhale' || cue?.action === 'holdFull' ? 1 : EXHALED_SCALE;
  const targetScale = cue && canAnimate ? cueScale : RESTING_SCALE;
  const duration = (cue?.durationSec ?? 1) * SECOND_MS;
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withTiming(targetScale, { duration, easing: Easing.inOut(Easing.sin) }));
  }, [duration, scale, targetScale]);

  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.halo, scaleStyle]}>
        <Column fill style={styles.halo}>
          <LinearGradient
            colors={[colors.primaryBright, colors.primary, colors.backgroundGlowTop]}
            style={styles.core}
          />
        </Column>
      </Animated.View>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: spacing.xl,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.primarySurface,
  },
  core: { flex: 1, borderRadius: radii.pill, boxShadow: `0 0 64px ${colors.primaryGlow}` },
});
