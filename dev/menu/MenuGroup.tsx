import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ReactNode } from 'react';

export function MenuGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column role="group" aria-label={title} gap="sm">
      <Text variant="overline" color="primaryText">
        {title}
      </Text>
      <Row wrap gap="sm">
        {children}
      </Row>
    </Column>
  );
}
