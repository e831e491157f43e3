import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '@/theme';

import type { ButtonAction } from './Button';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A small pill for the action of a banner or tip. Its touch target is taller than it looks. */
export function InlineButton({ label, onPress }: ButtonAction): ReactNode {
  return (
    <Touchable style={styles.target} onPress={onPress}>
      <View style={styles.pill}>
        <Text variant="captionStrong">{label}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'flex-end',
  },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
