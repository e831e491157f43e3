import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import { colors } from '@/theme';

/** Darkens the top of an illustration, so that white text and the status bar keep their contrast. */
export function TopScrim({ height }: { height: DimensionValue }): ReactNode {
  return (
    <LinearGradient
      colors={[colors.controlOnImage, colors.backgroundClear]}
      locations={[0.4, 1]}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
