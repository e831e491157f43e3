import { colors, layout, radii, spacing, typography } from '@/theme';
import type { PickerProps } from '@/types/platform/pickers';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

const CHARACTER_WIDTH = 0.56 * typography.titleSmall.fontSize;

interface PickerInputProps extends PickerProps<string> {
  size: 'large' | 'compact';
  /** Returns null for text that is not a complete value. */
  parseText(text: string): string | null;
}

/** A text field in place of a native picker, which the browser lacks. */
export function PickerInput({
  label,
  value,
  valueText,
  size,
  parseText,
  onChange,
}: PickerInputProps): ReactNode {
  const [draft, setDraft] = useState<string | null>(null);
  // Like the native pickers, the compact size is as wide as its text.
  const compactWidth = valueText.length * CHARACTER_WIDTH + 2 * spacing.md;

  function handleChangeText(text: string): void {
    setDraft(text);
    const parsedValue = parseText(text.trim());
    if (parsedValue !== null) onChange(parsedValue);
  }

  return (
    <TextInput
      aria-label={label}
      selectTextOnFocus
      placeholder={value}
      value={draft ?? valueText}
      style={[styles.input, styles[size], size === 'compact' && { width: compactWidth }]}
      onChangeText={handleChangeText}
      onBlur={() => setDraft(null)}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    color: colors.text,
    textAlign: 'center',
    backgroundColor: colors.control,
    borderRadius: radii.medium,
  },
  large: { ...typography.display, width: 240, height: 64 },
  compact: { ...typography.titleSmall, height: layout.touchTarget },
});
