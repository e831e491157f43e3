import { createStore, type StoreApi } from 'zustand';

import type { Formatter } from '@/i18n/formatter';
import type { Language } from '@/types/profile';

export interface LocaleState {
  language: Language;
  formatter: Formatter;
}

export type LocaleStore = StoreApi<LocaleState>;

export function createLocaleStore(initialState: LocaleState): LocaleStore {
  return createStore(() => initialState);
}
