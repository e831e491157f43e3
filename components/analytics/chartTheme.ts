import { colors, typography } from '@/theme';

export const CHART_THEME = {
  background: colors.transparent,
  plotBackground: colors.transparent,
  grid: colors.border,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.textMuted,
  typography: { fontFamily: typography.label.fontFamily, axisLabelSize: typography.label.fontSize },
};
