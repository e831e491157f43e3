import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/types/platform/system';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  soft: () => impactAsync(ImpactFeedbackStyle.Soft),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export function createHaptics(): Haptics {
  return { play: (effect) => EFFECTS[effect]() };
}
