import type { ReactNode } from 'react';

import { layout } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowContent {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon, for example with a cover. */
  leading?: ReactNode;
}

interface ListRowProps extends ListRowContent {
  /** Must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const row = (
    <Row gap="md" style={{ minHeight: layout.touchTarget }}>
      {icon ? <IconBadge icon={icon} /> : leading}
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}
