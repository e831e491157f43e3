import type { ReactNode } from 'react';

import { spacing } from '@/theme';

import { Text } from './Text';

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant="titleSmall" style={{ paddingTop: spacing.md }}>
      {title}
    </Text>
  );
}
