import type { ReactNode } from 'react';

import type { ButtonAction } from './Button';
import { IconBadge, type IconBadgeProps } from './IconBadge';
import { Touchable } from './Touchable';

interface IconButtonProps extends IconBadgeProps, ButtonAction {
  isDisabled?: boolean;
}

export function IconButton({
  label,
  isDisabled,
  onPress,
  ...badgeProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress}>
      <IconBadge {...badgeProps} />
    </Touchable>
  );
}
