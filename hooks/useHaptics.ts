import { useCallback } from 'react';

import type { HapticEffect } from '@/types/platform/system';

import { useEnvironment } from './useEnvironment';

export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics, logger } = useEnvironment().platform;
  return useCallback(
    (effect) => {
      haptics.play(effect).catch((error) => logger.logError(`Haptic "${effect}" failed.`, error));
    },
    [haptics, logger],
  );
}
