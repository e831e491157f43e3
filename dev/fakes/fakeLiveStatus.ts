import type { LiveStatus, LiveStatusContent } from '@/types/platform/tracking';
import { createStore, type StoreApi } from 'zustand';

export interface FakeLiveStatus extends LiveStatus {
  state: StoreApi<{ content: LiveStatusContent | null }>;
}

export function createFakeLiveStatus(): FakeLiveStatus {
  const state = createStore<{ content: LiveStatusContent | null }>(() => ({ content: null }));
  return {
    state,
    show: async (content) => state.setState({ content }),
    hide: async () => state.setState({ content: null }),
  };
}
