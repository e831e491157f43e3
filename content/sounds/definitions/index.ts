import { ASMR_SOUNDS } from './asmr';
import { BRAINWAVE_SOUNDS } from './brainwave';
import { FIRE_SOUNDS } from './fire';
import { HOME_SOUNDS } from './home';
import { NATURE_SOUNDS } from './nature';
import { OCEAN_SOUNDS } from './ocean';
import { RAIN_SOUNDS } from './rain';
import { SCI_FI_SOUNDS } from './sciFi';
import { TRAVEL_SOUNDS } from './travel';
import type { SoundTable } from './types';
import { WATER_SOUNDS } from './water';
import { WHITE_NOISE_SOUNDS } from './whiteNoise';
import { WIND_SOUNDS } from './wind';

export const SOUNDS_BY_CATEGORY: Record<string, SoundTable> = {
  rain: RAIN_SOUNDS,
  ocean: OCEAN_SOUNDS,
  nature: NATURE_SOUNDS,
  'white-noise': WHITE_NOISE_SOUNDS,
  'sci-fi': SCI_FI_SOUNDS,
  asmr: ASMR_SOUNDS,
  wind: WIND_SOUNDS,
  water: WATER_SOUNDS,
  fire: FIRE_SOUNDS,
  home: HOME_SOUNDS,
  travel: TRAVEL_SOUNDS,
  brainwave: BRAINWAVE_SOUNDS,
};
