import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName, type TextVariant } from '@/theme';

/** Text that is already large grows less with the system font scale, so that it keeps fitting. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  clock: 1,
  display: 1.1,
  titleLarge: 1.2,
  title: 1.3,
  label: 1.2,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for times and counters. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
