import { Image, type ImageProps } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors } from '@/theme';

interface HeroImageProps {
  source: ImageProps['source'];
  height: DimensionValue;
  /** The fraction of `height` at which the image begins to fade into the background. */
  fadeStart?: number;
}

/** A full-width illustration behind the top of a screen. */
export function HeroImage({ source, height, fadeStart = 0.65 }: HeroImageProps): ReactNode {
  return (
    <View aria-hidden style={[styles.hero, { height }]}>
      <Image source={source} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[colors.backgroundClear, colors.background]}
        locations={[fadeStart, 0.99]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
