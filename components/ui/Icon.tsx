import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { colors, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
