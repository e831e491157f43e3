import type { SleepTag } from '@/types/sleep';

export const TAG_ICONS = {
  caffeine: 'cafe-outline',
  alcohol: 'wine-outline',
  noise: 'volume-high-outline',
  lateMeal: 'restaurant-outline',
  exercise: 'bicycle-outline',
  stress: 'flash-outline',
  screenTime: 'phone-portrait-outline',
  warmRoom: 'thermometer-outline',
  brightRoom: 'bulb-outline',
  unwell: 'medkit-outline',
} as const satisfies Record<SleepTag, string>;
