import type { ReactNode } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Column } from './Stack';
import { Touchable } from './Touchable';

/** One choice among `options`. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Column role="radiogroup" aria-label={label} gap="xs">
      {options.map((option) => {
        const isSelected = option.value === value;
        const mark = isSelected ? (
          <Icon name="checkmark-circle" size={24} color="primaryText" />
        ) : (
          <Icon name="ellipse-outline" size={24} color="borderStrong" />
        );
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hasHaptics
            onPress={() => onChange(option.value)}
          >
            <ListRow title={option.label} subtitle={option.description} trailing={mark} />
          </Touchable>
        );
      })}
    </Column>
  );
}
