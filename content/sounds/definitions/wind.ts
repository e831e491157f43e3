import type { SoundTable } from './types';
import { VAST } from '../parts/common';

export const WIND_SOUNDS: SoundTable = {
  'soft-breeze': { icon: 'cloud', isFree: true, mix: { breeze: 0, fronds: -19 }, durationSec: 48 },
  pines: { icon: 'leaf', isFree: true, mix: { pines: 0, lowWind: -8 }, durationSec: 48 },
  leaves: { icon: 'leaf', isFree: true, mix: { leaves: 0, breeze: -5 }, durationSec: 48 },
  chimes: {
    icon: 'musical-notes',
    isFree: true,
    mix: { metalChimes: 0, breeze: -4 },
    durationSec: 48,
  },
  winter: { icon: 'snow', mix: { gusts: 0, howl: -2 }, durationSec: 48 },
  night: { icon: 'cloudy-night', mix: { lowWind: 0 }, durationSec: 48 },
  'tall-grass': { icon: 'flower', mix: { grass: 0, breeze: -4 }, durationSec: 48 },
  blizzard: {
    icon: 'snow',
    mix: { gusts: 0, blownGrains: -4, gapWhistle: -8, buffeting: -3, pinkNoise: -8 },
    durationSec: 48,
  },
  desert: { icon: 'sunny', mix: { blownGrains: 0, lowWind: -1 }, durationSec: 48 },
  canyon: { icon: 'trail-sign', mix: { canyonResonance: 0, breeze: -5 }, durationSec: 48 },
  autumn: { icon: 'leaf', mix: { dryLeaves: 0, gusts: -1, stillAir: -7 }, durationSec: 48 },
  'bamboo-chimes': {
    icon: 'musical-note',
    mix: { bambooChimes: 0, leaves: -7, breeze: -4 },
    durationSec: 48,
  },
  'glass-chimes': { icon: 'notifications', mix: { glassChimes: -1, breeze: 0 }, durationSec: 48 },
  window: { icon: 'grid', mix: { gapWhistle: -2, roomTone: 0, buffeting: -4 }, durationSec: 48 },
  chimney: { icon: 'home', mix: { chimneyResonance: 0, roomTone: -7 }, durationSec: 48 },
  wires: { icon: 'git-commit', mix: { wires: 0, breeze: -1 }, durationSec: 48 },
  harp: { icon: 'musical-notes', mix: { windHarp: 0, pines: -10 }, durationSec: 48 },
  flags: { icon: 'flag', mix: { flappingCloth: 0, gusts: -2, stillAir: -6 }, durationSec: 48 },
  summit: { icon: 'triangle', mix: { buffeting: 0, pines: -4, airNoise: -16 }, durationSec: 48 },
  reeds: { icon: 'leaf', mix: { fronds: 0, grass: -6, stillAir: -6 }, durationSec: 48 },
  barn: {
    icon: 'home',
    mix: { timberCreaks: -4, gusts: 0, roomTone: -4 },
    durationSec: 48,
    lowpassHz: 1600,
  },
  windmill: { icon: 'sync', mix: { rotorSweep: 0, breeze: -3, rockingCreaks: -13 } },
  'gathering-storm': {
    icon: 'thunderstorm',
    mix: { leaves: -2, gusts: -1, farThunder: 1, stillAir: -4 },
    durationSec: 60,
  },
  'far-howl': {
    icon: 'moon',
    mix: { howl: 0, lowWind: -3 },
    durationSec: 48,
    lowpassHz: 700,
    reverb: VAST,
  },
};
