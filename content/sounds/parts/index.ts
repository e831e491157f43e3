import { ANIMAL_PARTS } from './animals';
import { ASMR_PARTS } from './asmr';
import { BIRD_PARTS } from './birds';
import { FIRE_PARTS } from './fire';
import { HOME_PARTS } from './home';
import { NOISE_PARTS } from './noise';
import { OCEAN_PARTS } from './ocean';
import { RAIN_PARTS } from './rain';
import { SCI_FI_PARTS } from './sciFi';
import { TRAVEL_PARTS } from './travel';
import { WATER_PARTS } from './water';
import { WIND_PARTS } from './wind';

export const PARTS = {
  ...ANIMAL_PARTS,
  ...ASMR_PARTS,
  ...BIRD_PARTS,
  ...FIRE_PARTS,
  ...HOME_PARTS,
  ...NOISE_PARTS,
  ...OCEAN_PARTS,
  ...RAIN_PARTS,
  ...SCI_FI_PARTS,
  ...TRAVEL_PARTS,
  ...WATER_PARTS,
  ...WIND_PARTS,
};

export type PartName = keyof typeof PARTS;
