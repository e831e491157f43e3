import { createStore, type StoreApi } from 'zustand';

export interface ConnectivityState {
  /** Whether the phone has a network. The server may still be unreachable. */
  isOnline: boolean;
}

export type ConnectivityStore = StoreApi<ConnectivityState>;

export function createConnectivityStore(): ConnectivityStore {
  return createStore<ConnectivityState>(() => ({ isOnline: true }));
}
