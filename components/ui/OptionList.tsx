import type { ReactNode } from 'react';

import { RadioRow } from './RadioRow';
import { Column } from './Stack';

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
    <Column role="radiogroup" aria-label={label} gap="sm">
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}
