import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, layout, radii, spacing } from '@/theme';

import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends ButtonAction {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  icon?: IconName;
}

export function Chip({ label, role, isSelected, icon, onPress }: ChipProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hasHaptics
      style={[styles.chip, icon && styles.chipWithIcon, isSelected && styles.selectedChip]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={16} color={isSelected ? 'text' : 'primaryText'} />}
      <Text variant="captionStrong">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: layout.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
  },
  chipWithIcon: { gap: 6, paddingHorizontal: spacing.md },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
});
