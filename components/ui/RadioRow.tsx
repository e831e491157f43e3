import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowContent } from './ListRow';
import { Touchable } from './Touchable';

interface RadioRowProps extends ListRowContent {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps): ReactNode {
  const mark = isSelected ? (
    <Icon name="checkmark-circle" size={24} color="primaryText" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="borderStrong" />
  );
  return (
    <Touchable role="radio" aria-checked={isSelected} hasHaptics onPress={onPress}>
      <ListRow {...content} trailing={mark} />
    </Touchable>
  );
}
