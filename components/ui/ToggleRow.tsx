import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radii } from '@/theme';

import { ListRow, type ListRowContent } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface ToggleRowProps extends ListRowContent {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, which makes a large target for a sleepy thumb. */
export function ToggleRow({ isOn, onChange, ...content }: ToggleRowProps): ReactNode {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  const toggle = (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.track }]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={isOn}
      accessibilityHint={content.subtitle}
      hasHaptics
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...content} trailing={toggle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
