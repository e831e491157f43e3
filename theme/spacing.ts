export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { small: 12, medium: 16, card: 24, sheet: 32, pill: 999 } as const;

export const layout = {
  screenMargin: spacing.xl,
  touchTarget: 44,
  buttonHeight: 56,
  /** Padding at the end of a tab's content, which keeps it clear of the mini player. */
  miniPlayerClearance: 88,
} as const;
