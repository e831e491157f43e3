import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii } from '@/theme';

import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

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
