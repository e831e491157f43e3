import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { clamp } from '@/utils/clamp';

/** A drag starts after this much horizontal movement, which leaves vertical swipes to scrolling. */
const ACTIVATION_DISTANCE = 4;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DragAreaProps {
  label: string;
  /** The current position, from 0 to 1. */
  fraction: number;
  valueText: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onDrag(fraction: number): void;
  /** Follows a drag or a tap. */
  onRelease(fraction: number): void;
  /** A screen reader's swipe up or down. */
  onStep(direction: 1 | -1): void;
}

/** An adjustable control that reports the horizontal position of a finger as a fraction. */
export function DragArea({
  label,
  fraction,
  valueText,
  style,
  children,
  onDrag,
  onRelease,
  onStep,
}: DragAreaProps): ReactNode {
  const { width, onLayout } = useLayoutWidth();
  const toFraction = (x: number): number => clamp(x / width, 0, 1);
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => onDrag(toFraction(x)))
    .onEnd(({ x }) => onRelease(toFraction(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(2 * ACTIVATION_DISTANCE)
    .onStart(({ x }) => onRelease(toFraction(x)));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={style}
        onLayout={onLayout}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
