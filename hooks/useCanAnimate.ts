import { useSyncExternalStore } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useEnvironment } from './useEnvironment';

/** False in the background and under Reduce Motion. */
export function useCanAnimate(): boolean {
  const { appLifecycle } = useEnvironment().platform;
  const isInForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);
  const isMotionReduced = useReducedMotion();
  return isInForeground && !isMotionReduced;
}
