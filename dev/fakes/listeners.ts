import type { Unsubscribe } from '@/types/platform/system';

type Listener<Event> = (event: Event) => void | Promise<void>;

export interface Listeners<Event> {
  subscribe(listener: Listener<Event>): Unsubscribe;
  /** Resolves when every listener has finished. */
  emit(event: Event): Promise<void>;
}

export function createListeners<Event = void>(): Listeners<Event> {
  const listeners = new Set<Listener<Event>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(event) {
      for (const listener of listeners) await listener(event);
    },
  };
}
