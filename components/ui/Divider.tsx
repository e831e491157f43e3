import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme';

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
