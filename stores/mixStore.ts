import { createStore, type StoreApi } from 'zustand';

import type { Mix } from '@/types/mix';

export interface MixState {
  /** The saved mixes, in the order of My Mixes. */
  mixes: Mix[];
}

export type MixStore = StoreApi<MixState>;

export function createMixStore(mixes: Mix[]): MixStore {
  return createStore<MixState>(() => ({ mixes }));
}
