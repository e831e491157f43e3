import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { colors, fontFamilies, layout, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
}

export function SearchField({ label, value, autoFocus, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxLength={MAX_QUERY_LENGTH}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.primaryBright}
        value={value}
        style={styles.input}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="plain"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: layout.touchTarget,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 15,
  },
});
