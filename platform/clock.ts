import { getCalendars } from 'expo-localization';

import { SECOND_MS } from '@/domain/time/units';
import type { Clock } from '@/types/platform/system';

export function createClock(): Clock {
  return {
    getTime: () => Date.now(),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    subscribeToTicks(listener) {
      const interval = setInterval(listener, SECOND_MS);
      return () => clearInterval(interval);
    },
  };
}
