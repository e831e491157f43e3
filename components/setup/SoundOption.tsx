import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { radii, spacing } from '@/theme';

import { RadioRow } from '../ui/RadioRow';

interface SoundOptionProps {
  /** Null stands for no sound. */
  id: string | null;
  title: string;
  subtitle?: string;
  artwork: ReactNode;
  onPress(): void;
}

export function SoundOption({ id, artwork, ...rowProps }: SoundOptionProps): ReactNode {
  const isSelected = useStore(
    useServices().sessionSetupStore,
    ({ sound }) => (sound?.id ?? null) === id,
  );
  return (
    <View style={styles.row}>
      <RadioRow
        {...rowProps}
        isSelected={isSelected}
        leading={<View style={styles.artwork}>{artwork}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  artwork: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.medium,
  },
});
