import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useHaptics } from '@/hooks/useHaptics';
import { colors, layout, radii, spacing } from '@/theme';

import { Text } from './Text';

const HOLD_MS = 1200;
// The fill is the only sign of progress, so it also runs under Reduce Motion.
const FILL_TIMING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

interface HoldButtonProps {
  label: string;
  onComplete(): void;
}

/** A dim button that a stray touch cannot trigger. A screen reader activates it directly. */
export function HoldButton({ label, onComplete }: HoldButtonProps): ReactNode {
  const playHaptic = useHaptics();
  const progress = useSharedValue(0);
  const fillWidth = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  function handleComplete(): void {
    playHaptic('success');
    onComplete();
  }

  return (
    <Pressable
      role="button"
      accessibilityActions={[{ name: 'activate' }]}
      delayLongPress={HOLD_MS}
      style={styles.button}
      onAccessibilityAction={handleComplete}
      onAccessibilityTap={handleComplete}
      onLongPress={handleComplete}
      onPressIn={() => progress.set(withTiming(1, FILL_TIMING))}
      onPressOut={() => progress.set(withTiming(0))}
    >
      <Animated.View style={[styles.fill, fillWidth]} />
      <Text
        variant="titleSmall"
        color="dimText"
        align="center"
        selectable={false}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'center',
    justifyContent: 'center',
    minWidth: 220,
    minHeight: layout.buttonHeight,
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.dimBorder,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: colors.dimBorder },
  label: { paddingHorizontal: spacing.xl },
});
