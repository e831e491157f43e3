import type { SoundTable } from './types';
import { CAVE } from '../parts/common';

export const FIRE_SOUNDS: SoundTable = {
  campfire: {
    icon: 'bonfire',
    isFree: true,
    mix: { flames: 0, crackle: -1, logPops: -7, sapHiss: -13 },
    durationSec: 40,
  },
  fireplace: {
    icon: 'flame',
    isFree: true,
    mix: { lowFlames: 0, crackle: -8, logPops: -11, sapHiss: -20 },
    durationSec: 40,
  },
  embers: { icon: 'sparkles', isFree: true, mix: { emberTicks: 0, roomTone: -5, sapHiss: -13 } },
  'wood-stove': {
    icon: 'home',
    isFree: true,
    mix: { flueDraft: 0, logPops: -7, denseCrackle: -11, metalTicks: -14 },
    lowpassHz: 3800,
  },
  bonfire: { icon: 'bonfire', mix: { tallFlames: 0, denseCrackle: -4, logPops: -9 } },
  kindling: { icon: 'flame', mix: { denseCrackle: 0, flames: -5 } },
  candle: { icon: 'flame', mix: { wickCrackle: -1, torchFlame: -6, roomTone: -2 } },
  'damp-logs': { icon: 'flame', mix: { sapHiss: -1, flames: 0, logPops: -6 } },
  torch: { icon: 'flame', mix: { torchFlame: 0, wickCrackle: -14 } },
  'gas-fire': { icon: 'flame', mix: { gasJet: 0, lowFlames: -2 } },
  crickets: { icon: 'moon', mix: { flames: 0, crackle: -5, fieldCrickets: -4 } },
  beach: { icon: 'water', mix: { flames: -2, crackle: -4, slowSurf: 0 }, durationSec: 48 },
  'rainy-hearth': {
    icon: 'rainy',
    mix: { lowFlames: 0, crackle: -6, distantRain: -1, windowPane: -9 },
  },
  'winter-cabin': {
    icon: 'snow',
    mix: { lowFlames: 0, logPops: -7, crackle: -9, howl: -4 },
    durationSec: 48,
  },
  riverside: { icon: 'water', mix: { flames: 0, logPops: -6, crackle: -6, brook: -3 } },
  cave: {
    icon: 'moon',
    mix: { flames: 0, logPops: -4, crackle: -6, slowDrips: -12 },
    reverb: CAVE,
  },
  sauna: { icon: 'thermometer', mix: { flueDraft: -2, steam: 0, metalTicks: -9 } },
  'camp-pot': { icon: 'restaurant', mix: { simmer: 0, flames: -1, crackle: -7 } },
  cat: { icon: 'paw', mix: { catPurr: 0, lowFlames: -4, crackle: -6 } },
  'forest-camp': {
    icon: 'leaf',
    mix: { flames: 0, denseCrackle: -8, pines: -3, owls: -6 },
    durationSec: 48,
  },
};
