import { createStore, type StoreApi } from 'zustand';

export interface HistoryState {
  /** Increases after every change to a stored night. The nights stay in the database. */
  revision: number;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(): HistoryStore {
  return createStore<HistoryState>(() => ({ revision: 0 }));
}
