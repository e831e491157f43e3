import type { SoundTable } from './types';
import { ROOM, TILED_ROOM } from '../parts/common';

export const HOME_SOUNDS: SoundTable = {
  'box-fan': { icon: 'aperture', isFree: true, mix: { boxFan: 0 } },
  'air-conditioner': { icon: 'snow', isFree: true, mix: { airConditioner: 0, airNoise: -13 } },
  dryer: { icon: 'shirt', isFree: true, mix: { tumblingLaundry: 0, ductAir: -1, metalTicks: -15 } },
  clock: { icon: 'time', isFree: true, mix: { wallClock: 0, roomTone: -4 } },
  'ceiling-fan': { icon: 'aperture', mix: { ceilingFan: 0 } },
  'oscillating-fan': { icon: 'sync', mix: { oscillatingFan: 0 } },
  'air-purifier': { icon: 'leaf', mix: { airPurifier: 0 } },
  'washing-machine': { icon: 'shirt', mix: { washerDrum: 0, compressorHum: -5 } },
  dishwasher: { icon: 'restaurant', mix: { sprayArm: 0, engineHum: -8, gurgle: -13 } },
  refrigerator: { icon: 'snow', mix: { compressorHum: 0, roomTone: -5, airStone: -21 } },
  'hair-dryer': { icon: 'flash', mix: { hairDryer: 0, bassNoise: -8 } },
  vacuum: { icon: 'home', mix: { vacuumCleaner: 0 }, lowpassHz: 2400, reverb: ROOM },
  shower: { icon: 'water', mix: { showerSpray: 0, splashes: -7, downspout: -11 } },
  'grandfather-clock': { icon: 'time', mix: { pendulumClock: 0, roomTone: -9 } },
  'pocket-watch': { icon: 'stopwatch', mix: { pocketWatch: 0, roomTone: -7 } },
  'clock-shop': {
    icon: 'alarm',
    mix: { wallClock: -1, pendulumClock: 0, pocketWatch: -3, roomTone: -3 },
    reverb: TILED_ROOM,
  },
  radiator: { icon: 'thermometer', mix: { steam: -3, metalTicks: -7, roomTone: 0, gurgle: -13 } },
  'heating-vent': { icon: 'reorder-four', mix: { ductAir: 0, rumble: -6 } },
  'kitchen-hood': { icon: 'restaurant', mix: { extractorFan: 0 } },
  kettle: { icon: 'cafe', mix: { kettleCavitation: 0, simmer: -11, bassNoise: -9 } },
  'simmering-pot': { icon: 'restaurant', mix: { simmer: 0, gasJet: -8 } },
  'frying-pan': { icon: 'egg', mix: { sizzle: 0, extractorFan: -9 } },
  computer: { icon: 'desktop', mix: { computerFans: 0, compressorHum: -12 } },
  'sewing-machine': { icon: 'cut', mix: { sewingNeedle: 0, roomTone: -6 } },
  'rocking-chair': { icon: 'bed', mix: { rockingCreaks: 0, roomTone: -6 } },
  'coffee-maker': {
    icon: 'cafe',
    mix: { bottleSloshes: -2, sapHiss: -6, thawDrips: -7, roomTone: -2 },
  },
  'open-window': {
    icon: 'business',
    mix: { cityHum: 0, passingCars: -7, treeCrickets: -13 },
    durationSec: 48,
  },
  'summer-fan': { icon: 'moon', mix: { boxFan: 0, bellCrickets: -6 } },
};
