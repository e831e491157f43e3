import type { WatchLink, WatchState } from '@/types/platform/watch';

import { createListeners } from './listeners';

export interface FakeWatchLink extends WatchLink {
  /** Oldest first. */
  sentStates: WatchState[];
  /** Delivers `message` as if from the watch, and resolves once it has been handled. */
  emitMessage(message: unknown): Promise<void>;
}

export function createFakeWatchLink(): FakeWatchLink {
  const sentStates: WatchState[] = [];
  const messages = createListeners<unknown>();
  return {
    sentStates,
    async sendState(state) {
      sentStates.push(state);
    },
    subscribeToMessages: messages.subscribe,
    emitMessage: messages.emit,
  };
}
