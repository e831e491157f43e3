import { useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/domain/time/units';
import type { Timestamp } from '@/types/time';

import { useEnvironment } from './useEnvironment';

/** Renders again every second until it reaches zero. */
export function useSecondsUntil(time: Timestamp): number {
  const { clock } = useEnvironment().platform;
  return useSyncExternalStore(clock.subscribeToTicks, () =>
    Math.max(0, Math.ceil((time - clock.getTime()) / SECOND_MS)),
  );
}
