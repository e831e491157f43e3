import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, MAX_FONT_SCALES, typography, type ColorName, type TextVariant } from '@/theme';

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
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        isTabular && { fontVariant: ['tabular-nums'] },
        // With a fixed line height, iOS shrinks such text far more than it must.
        props.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
      {...props}
    />
  );
}
