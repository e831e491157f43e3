import { Chip } from '@/components/ui/Chip';
import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { MenuGroup } from './MenuGroup';

interface MenuChoiceProps<State, Field extends keyof State> {
  title: string;
  store: StoreApi<State>;
  field: Field;
  /** Values by label. */
  options: Record<string, State[Field]>;
}

/** Sets one field of a fake's state. */
export function MenuChoice<State, Field extends keyof State>({
  title,
  store,
  field,
  options,
}: MenuChoiceProps<State, Field>): ReactNode {
  const selectedValue = useStore(store, (state) => state[field]);
  return (
    <MenuGroup title={title}>
      {Object.entries(options).map(([label, value]) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === selectedValue}
          onPress={() => store.setState((state) => ({ ...state, [field]: value }))}
        />
      ))}
    </MenuGroup>
  );
}
