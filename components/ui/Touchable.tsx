import { useId, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';

import { acceptTap } from './doubleTap';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** For controls that select or toggle something. */
  hasHaptics?: boolean;
  onPress(): void;
}

/** The base of every control: a button role, with pressed and disabled states. */
export function Touchable({ style, hasHaptics, onPress, ...props }: TouchableProps): ReactNode {
  const playHaptic = useHaptics();
  const controlId = useId();

  function handlePress({ nativeEvent, timeStamp }: GestureResponderEvent): void {
    // A key press has no position.
    const tap = { controlId, timeMs: timeStamp, x: nativeEvent?.pageX, y: nativeEvent?.pageY };
    if (!acceptTap(tap)) return;
    if (hasHaptics) playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.7 },
        props.disabled && { opacity: 0.45 },
      ]}
      onPress={handlePress}
      {...props}
    />
  );
}
