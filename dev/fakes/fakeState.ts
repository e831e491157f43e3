import type { StoreApi } from 'zustand';

/** Creates state of the simulated phone, which outlives the app's process. */
export type CreateFakeState = <State>(name: string, initialState: State) => StoreApi<State>;
