import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { colors, layout, radii, spacing, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: {
    color: 'text',
    style: { backgroundColor: colors.primary, boxShadow: `0 6px 24px ${colors.primaryGlow}` },
  },
  secondary: {
    color: 'text',
    style: { backgroundColor: colors.control, borderColor: colors.border, borderWidth: 1 },
  },
  light: { color: 'textOnLight', style: { backgroundColor: colors.text } },
  outline: { color: 'text', style: { borderColor: colors.borderStrong, borderWidth: 1 } },
  onImage: { color: 'text', style: { backgroundColor: colors.cardOnImage } },
  plain: { color: 'primaryText', style: {} },
  danger: { color: 'error', style: { backgroundColor: colors.errorSurface } },
} satisfies Record<string, { color: ColorName; style: ViewStyle }>;

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled,
  isBusy,
}: ButtonProps): ReactNode {
  const { color, style } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[size], style]}
      onPress={onPress}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text variant={size === 'large' ? 'titleSmall' : 'bodyStrong'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { minHeight: layout.buttonHeight, paddingHorizontal: spacing.xl },
  small: { minHeight: layout.touchTarget, paddingHorizontal: spacing.lg },
});
