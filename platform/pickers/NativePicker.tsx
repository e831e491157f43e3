import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';

import { colors, layout, radii, spacing, typography } from '@/theme';
import type { PickerProps } from '@/types/platform/pickers';

interface NativePickerProps extends PickerProps<Date> {
  mode: 'date' | 'time';
  size: 'large' | 'compact';
  maximumDate?: Date;
  uses24HourClock?: boolean;
}

/** Inline on iOS; a button that opens a dialog on Android. Dates hold wall-clock values in UTC. */
export function NativePicker(props: NativePickerProps): ReactNode {
  const { label, value, valueText, locale, mode, size, maximumDate, uses24HourClock, onChange } =
    props;
  const options = {
    value,
    mode,
    maximumDate,
    timeZoneName: 'UTC',
    onValueChange: (_: unknown, date: Date): void => onChange(date),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        accessibilityLabel={label}
        accentColor={colors.primaryText}
        display={size === 'large' ? 'spinner' : 'compact'}
        // An explicit locale would override the phone's 12/24-hour setting.
        locale={mode === 'date' ? locale : undefined}
        themeVariant="dark"
        style={styles.inlinePicker}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
      onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour: uses24HourClock })}
    >
      <Text maxFontSizeMultiplier={1.2} style={styles[size]}>
        {valueText}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
  button: {
    minHeight: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.medium,
    backgroundColor: colors.control,
  },
  pressedButton: { backgroundColor: colors.track },
  large: { ...typography.display, color: colors.text, paddingVertical: spacing.lg },
  compact: { ...typography.titleSmall, color: colors.text },
});
