import type { WatchLink, WatchState } from '@/types/platform/watch';

export interface FakeWatchLink extends WatchLink {
  /** Oldest first. */
  sentStates: WatchState[];
  /** Delivers `message` as if from the watch, and resolves once it has been handled. */
  emitMessage(message: unknown): Promise<void>;
}

export function createFakeWatchLink(): FakeWatchLink {
  const sentStates: WatchState[] = [];
  const listeners = new Set<(message: unknown) => Promise<void>>();
  return {
    sentStates,
    async sendState(state) {
      sentStates.push(state);
    },
    subscribeToMessages(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emitMessage(message) {
      await Promise.all([...listeners].map((listener) => listener(message)));
    },
  };
}
