import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/theme';

import { Row } from './Stack';
import { Text } from './Text';

export function LegendItem({ color, label }: { color: string; label: string }): ReactNode {
  return (
    <Row gap="xs">
      <View style={{ width: 8, height: 8, borderRadius: radii.pill, backgroundColor: color }} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}
