import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '@/theme';

interface CoverCaptionProps {
  fadeHeight: number;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Text at the foot of a cover, on a scrim that grows with the text. */
export function CoverCaption({ fadeHeight, style, children }: CoverCaptionProps): ReactNode {
  return (
    <View>
      <LinearGradient
        colors={[colors.backgroundClear, colors.scrim]}
        style={{ height: fadeHeight }}
      />
      <View style={[styles.scrim, style]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ scrim: { backgroundColor: colors.scrim } });
