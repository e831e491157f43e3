import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

/** For screens that stay on in a dark bedroom. */
export function DimBackground(): ReactNode {
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.dimBackground }]} />;
}
