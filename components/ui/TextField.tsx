import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, fontFamilies, layout, radii, spacing } from '@/theme';

import { FieldError } from './FieldError';
import { Column } from './Stack';
import { Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorText?: string;
}

export function TextField({ label, errorText, style, ...props }: TextFieldProps): ReactNode {
  const hasError = errorText !== undefined;
  return (
    <Column gap="sm">
      <Text aria-hidden variant="captionStrong" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primaryBright}
        style={[styles.input, hasError && styles.invalidInput, style]}
        {...props}
      />
      {hasError && <FieldError text={errorText} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: layout.buttonHeight,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.control,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 17,
  },
  invalidInput: { borderColor: colors.error },
});
