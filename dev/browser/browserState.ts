import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { CreateFakeState } from '../fakes/fakeState';

/** Kept in localStorage, so that reloading the page acts like relaunching the app. */
export const createBrowserState: CreateFakeState = (name, initialState) =>
  createStore(persist(() => initialState, { name: `phone.${name}` }));
