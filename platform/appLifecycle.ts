import { AppState } from 'react-native';

import type { AppLifecycle } from '@/types/platform/system';

export function createAppLifecycle(): AppLifecycle {
  return {
    isInForeground: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
