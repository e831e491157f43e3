import asmr from '@/assets/illustrations/category-asmr.webp';
import brainwave from '@/assets/illustrations/category-brainwave.webp';
import fire from '@/assets/illustrations/category-fire.webp';
import home from '@/assets/illustrations/category-home.webp';
import ocean from '@/assets/illustrations/category-ocean.webp';
import sciFi from '@/assets/illustrations/category-sci-fi.webp';
import travel from '@/assets/illustrations/category-travel.webp';
import water from '@/assets/illustrations/category-water.webp';
import whiteNoise from '@/assets/illustrations/category-white-noise.webp';
import wind from '@/assets/illustrations/category-wind.webp';

import { ILLUSTRATIONS } from './illustrations';

/** In display order. */
export const SOUND_CATEGORY_ART = {
  rain: ILLUSTRATIONS.rain,
  ocean,
  nature: ILLUSTRATIONS.forest,
  'white-noise': whiteNoise,
  brainwave,
  'sci-fi': sciFi,
  asmr,
  wind,
  water,
  fire,
  home,
  travel,
};

export type SoundCategory = keyof typeof SOUND_CATEGORY_ART;

/** The bundled loops that can play under a track. */
export const BACKGROUND_SOUND_IDS = ['rain-light', 'ocean-slow-waves', 'sci-fi-soft-drone'];

/** An imported pack can have categories that the app does not know. */
export function isSoundCategory(category: string): category is SoundCategory {
  return Object.hasOwn(SOUND_CATEGORY_ART, category);
}

export function getCategoryArt(category = ''): number {
  return isSoundCategory(category) ? SOUND_CATEGORY_ART[category] : ILLUSTRATIONS.lake;
}
