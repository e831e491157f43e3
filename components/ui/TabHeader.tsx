import type { ReactNode } from 'react';

import { layout } from '@/theme';

import { Column, Row } from './Stack';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={{ minHeight: layout.touchTarget }}>
      <Column fill>
        <Text role="heading" variant="titleLarge" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
