import type { ReactNode } from 'react';

import { IconBadge, type IconBadgeProps } from '../ui/IconBadge';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface AdviceRowProps {
  badge: IconBadgeProps;
  title: string;
  message: string;
}

export function AdviceRow({ badge, title, message }: AdviceRowProps): ReactNode {
  return (
    <Row accessible gap="md" align="flex-start">
      <IconBadge {...badge} />
      <Column fill gap="xs">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
