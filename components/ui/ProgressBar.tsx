import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
  height?: number;
}

/** Decorative: state the value in the text beside it. */
export function ProgressBar({
  fraction,
  color = colors.primaryBright,
  height = 6,
}: ProgressBarProps): ReactNode {
  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, height, backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { borderRadius: radii.pill },
});
