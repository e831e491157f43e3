import { useStore } from 'zustand';

import type { Formatter } from '@/i18n/formatter';

import { useServices } from './useServices';

export function useFormatter(): Formatter {
  return useStore(useServices().locale.store, (state) => state.formatter);
}
