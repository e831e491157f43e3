import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { colors, fontFamilies, type ColorName } from '@/theme';

import { Text } from './Text';

const NUMBER_PATTERN = /(\d+(?:[:.,]\d+)*)/;
const UNIT_STYLE = { fontFamily: fontFamilies.medium, fontSize: 20, letterSpacing: 0 };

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
  return (
    <Text variant={variant} color={color} numberOfLines={1} adjustsFontSizeToFit>
      {text.split(NUMBER_PATTERN).map((part, index) =>
        NUMBER_PATTERN.test(part) ? (
          part
        ) : (
          <NativeText key={index} style={[UNIT_STYLE, { color: colors[unitColor] }]}>
            {part}
          </NativeText>
        ),
      )}
    </Text>
  );
}
