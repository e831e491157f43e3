import type { ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';

interface StatProps {
  label: string;
  value: string;
  size?: 'title' | 'titleSmall';
  align?: 'left' | 'right';
}

export function Stat({ label, value, size = 'title', align }: StatProps): ReactNode {
  return (
    <Column accessible role="group" aria-label={`${label}: ${value}`} style={{ flexShrink: 1 }}>
      <Text variant="caption" color="textMuted" align={align}>
        {label}
      </Text>
      <Text variant={size} align={align}>
        {value}
      </Text>
    </Column>
  );
}
