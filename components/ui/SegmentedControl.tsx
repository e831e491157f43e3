import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '@/theme';

import type { ChoiceProps } from './OptionList';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.description ?? option.label}
            aria-selected={isSelected}
            hasHaptics
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: layout.touchTarget,
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: layout.touchTarget - 2 * spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: colors.primary },
});
