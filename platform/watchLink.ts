import { watchLinkModule } from '@/modules/watch-link';
import type { WatchLink } from '@/types/platform/watch';

/** Does nothing on Android, where the alarm notification and its actions bridge to Wear OS. */
export function createWatchLink(): WatchLink {
  return {
    sendState: async (state) => watchLinkModule?.sendState(JSON.stringify(state)),
    subscribeToMessages(listener) {
      const subscription = watchLinkModule?.addListener('onWatchMessage', ({ message }) =>
        listener(message),
      );
      return () => subscription?.remove();
    },
  };
}
