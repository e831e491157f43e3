import type { ReactNode } from 'react';

import { typography, type ColorName } from '@/theme';

import { Text } from './Text';

const NUMBER_PATTERN = /(\d+(?:[:.,]\d+)*)/;

interface FigureProps {
  /** Formatted text, such as "8 h 15 min" or "6:45 AM". */
  text: string;
  variant?: 'display' | 'clock';
  color?: ColorName;
  unitColor?: ColorName;
}

/** Sets the numbers in `text` large and its units small. */
export function Figure({
  text,
  variant = 'display',
  color = 'text',
  unitColor = 'textMuted',
}: FigureProps): ReactNode {
  const unitStyle = { lineHeight: typography[variant].lineHeight };
  return (
    <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
      {text.split(NUMBER_PATTERN).map((part, index) =>
        NUMBER_PATTERN.test(part) ? (
          part
        ) : (
          <Text
            key={index}
            variant="titleSmall"
            color={unitColor}
            maxFontSizeMultiplier={1}
            style={unitStyle}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
