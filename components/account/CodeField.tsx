import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '@/services/account/signInCode';
import { colors, radii, typography } from '@/theme';

import { FieldError } from '../ui/FieldError';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** iOS delivers no touches to a view whose opacity is 0.01 or less. */
const INPUT_OPACITY = 0.02;

interface CodeFieldProps {
  code: string;
  errorText?: string;
  onChangeText(text: string): void;
}

/** One invisible input covers the digit cells, so paste, autofill and screen readers see one field. */
export function CodeField({ code, errorText, onChangeText }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const hasError = errorText !== undefined;
  return (
    <Column gap="sm">
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === code.length && styles.activeCell,
                hasError && styles.invalidCell,
              ]}
            >
              <Text variant="titleLarge" isTabular>
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('account.code.label')}
          value={code}
          autoFocus
          autoComplete="one-time-code"
          caretHidden
          inputMode="numeric"
          keyboardAppearance="dark"
          style={[StyleSheet.absoluteFill, styles.input]}
          onChangeText={onChangeText}
        />
      </View>
      {hasError && <FieldError text={errorText} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.control,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primaryText },
  invalidCell: { borderColor: colors.error },
  input: { ...typography.titleSmall, color: colors.sheet, opacity: INPUT_OPACITY },
});
