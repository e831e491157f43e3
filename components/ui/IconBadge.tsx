import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';

const TONES = {
  neutral: { background: 'control', border: 'border', icon: 'text' },
  onImage: { background: 'controlOnImage', border: 'border', icon: 'text' },
  plain: { background: 'transparent', border: 'transparent', icon: 'textMuted' },
  primary: { background: 'primary', border: 'primary', icon: 'text' },
  accent: { background: 'accentSurface', border: 'transparent', icon: 'accent' },
  success: { background: 'successSurface', border: 'transparent', icon: 'success' },
  error: { background: 'errorSurface', border: 'transparent', icon: 'error' },
} satisfies Record<string, Record<'background' | 'border' | 'icon', ColorName>>;

export interface IconBadgeProps {
  icon: IconName;
  tone?: keyof typeof TONES;
  size?: number;
}

export function IconBadge({
  icon,
  tone = 'neutral',
  size = layout.touchTarget,
}: IconBadgeProps): ReactNode {
  const palette = TONES[tone];
  const colorStyle = {
    backgroundColor: colors[palette.background],
    borderColor: colors[palette.border],
  };
  return (
    <View style={[styles.badge, colorStyle, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} color={palette.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
