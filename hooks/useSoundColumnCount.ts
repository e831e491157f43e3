import { PixelRatio } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Language } from '@/types/profile';
import { clamp } from '@/utils/clamp';

import { useServices } from './useServices';

const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;
/** Fits the longest word of the sound titles, such as "Grasshoppers" or "Propellerflugzeug". */
const MIN_TILE_WIDTHS: Record<Language, number> = {
  en: 79,
  es: 84,
  fr: 84,
  it: 84,
  de: 102,
  ja: 104,
};

/** As many columns of sounds as fit between the margins without breaking a word. */
export function useSoundColumnCount(margin: number): number {
  const language = useStore(useServices().locale.store, (state) => state.language);
  const gridWidth = useSafeAreaFrame().width - 2 * margin;
  const tileWidth = MIN_TILE_WIDTHS[language] * PixelRatio.getFontScale();
  return clamp(Math.floor(gridWidth / tileWidth), MIN_COLUMN_COUNT, MAX_COLUMN_COUNT);
}
