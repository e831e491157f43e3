import type { SoundTable } from './types';
import type { BeatSpec } from '../synthesis/types';

type Frequencies = Pick<BeatSpec, 'beatHz' | 'carrierHz'>;

function createBinaural(frequencies: Frequencies): BeatSpec {
  return { type: 'beat', mode: 'binaural', ...frequencies };
}

function createIsochronic(frequencies: Frequencies): BeatSpec {
  return { type: 'beat', mode: 'isochronic', ...frequencies };
}

export const BRAINWAVE_SOUNDS: SoundTable = {
  'delta-2hz': {
    icon: 'headset',
    isFree: true,
    beat: createBinaural({ beatHz: 2, carrierHz: 140 }),
    mix: {},
  },
  'theta-6hz': {
    icon: 'headset',
    isFree: true,
    beat: createBinaural({ beatHz: 6, carrierHz: 180 }),
    mix: {},
  },
  'alpha-10hz': {
    icon: 'headset',
    isFree: true,
    beat: createBinaural({ beatHz: 10, carrierHz: 220 }),
    mix: {},
  },
  'delta-pulse-3hz': {
    icon: 'pulse',
    isFree: true,
    beat: createIsochronic({ beatHz: 3, carrierHz: 165 }),
    mix: {},
  },
  'delta-rain': {
    icon: 'headset',
    isFree: true,
    beat: createBinaural({ beatHz: 2.5, carrierHz: 130 }),
    mix: { lightDrops: -7, rainWash: -6 },
  },
  'delta-1hz': { icon: 'headset', beat: createBinaural({ beatHz: 1, carrierHz: 110 }), mix: {} },
  'delta-3hz': { icon: 'headset', beat: createBinaural({ beatHz: 3, carrierHz: 160 }), mix: {} },
  'delta-waves': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 1.5, carrierHz: 120 }),
    mix: { slowSurf: -4 },
    durationSec: 48,
  },
  'delta-noise': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 1, carrierHz: 150 }),
    mix: { pinkNoise: -4 },
  },
  'delta-brook': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 2, carrierHz: 125 }),
    mix: { brook: -6 },
  },
  'delta-wind': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 3, carrierHz: 145 }),
    mix: { pines: -5 },
  },
  'delta-fire': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 3.5, carrierHz: 170 }),
    mix: { flames: -7, crackle: -9 },
  },
  'delta-crickets': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 2, carrierHz: 155 }),
    mix: { fieldCrickets: -9, stillAir: -10 },
  },
  'delta-chimes': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 2, carrierHz: 131 }),
    mix: { starChimes: -7, stillAir: -13 },
  },
  'delta-air': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 3, carrierHz: 115 }),
    mix: { airPurifier: -4 },
  },
  'delta-pulse-1hz': {
    icon: 'pulse',
    beat: createIsochronic({ beatHz: 1, carrierHz: 147 }),
    mix: {},
  },
  'delta-pulse-rain': {
    icon: 'pulse',
    beat: createIsochronic({ beatHz: 2, carrierHz: 196 }),
    mix: { lightDrops: -7, rainWash: -6 },
  },
  'delta-pulse-waves': {
    icon: 'pulse',
    beat: createIsochronic({ beatHz: 3, carrierHz: 175 }),
    mix: { slowSurf: -4 },
    durationSec: 48,
  },
  'delta-pulse-wind': {
    icon: 'pulse',
    beat: createIsochronic({ beatHz: 2, carrierHz: 185 }),
    mix: { pines: -5 },
  },
  'theta-4-5hz': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 4.5, carrierHz: 200 }),
    mix: {},
  },
  'theta-7hz': { icon: 'headset', beat: createBinaural({ beatHz: 7, carrierHz: 240 }), mix: {} },
  'theta-rain': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 5, carrierHz: 190 }),
    mix: { lightDrops: -7, rainWash: -6 },
  },
  'theta-waves': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 6, carrierHz: 165 }),
    mix: { slowSurf: -4 },
    durationSec: 48,
  },
  'theta-falls': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 4, carrierHz: 175 }),
    mix: { waterfall: -4 },
  },
  'theta-brook': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 7, carrierHz: 205 }),
    mix: { brook: -6 },
  },
  'theta-leaves': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 7, carrierHz: 150 }),
    mix: { leaves: -6 },
  },
  'theta-fire': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 6, carrierHz: 215 }),
    mix: { flames: -7, crackle: -9 },
  },
  'theta-chimes': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 5, carrierHz: 196 }),
    mix: { starChimes: -7, stillAir: -13 },
  },
  'theta-pulse-4hz': {
    icon: 'pulse',
    beat: createIsochronic({ beatHz: 4, carrierHz: 208 }),
    mix: {},
  },
  'theta-pulse-6hz': {
    icon: 'pulse',
    beat: createIsochronic({ beatHz: 6, carrierHz: 247 }),
    mix: {},
  },
  'theta-pulse-fire': {
    icon: 'pulse',
    beat: createIsochronic({ beatHz: 5, carrierHz: 220 }),
    mix: { flames: -7, crackle: -9 },
  },
  'theta-pulse-rain': {
    icon: 'pulse',
    beat: createIsochronic({ beatHz: 7, carrierHz: 165 }),
    mix: { lightDrops: -7, rainWash: -6 },
  },
  'alpha-8hz': { icon: 'headset', beat: createBinaural({ beatHz: 8, carrierHz: 270 }), mix: {} },
  'alpha-rain': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 9, carrierHz: 230 }),
    mix: { lightDrops: -7, rainWash: -6 },
  },
  'alpha-waves': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 8.5, carrierHz: 210 }),
    mix: { slowSurf: -4 },
    durationSec: 48,
  },
  'alpha-birds': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 10, carrierHz: 250 }),
    mix: { robins: -8, leaves: -10 },
    durationSec: 48,
  },
  'alpha-wind': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 11, carrierHz: 195 }),
    mix: { pines: -5 },
  },
  'alpha-brook': {
    icon: 'headset',
    beat: createBinaural({ beatHz: 12, carrierHz: 260 }),
    mix: { brook: -6 },
  },
  'alpha-pulse-10hz': {
    icon: 'pulse',
    beat: createIsochronic({ beatHz: 10, carrierHz: 294 }),
    mix: {},
  },
  'alpha-pulse-waves': {
    icon: 'pulse',
    beat: createIsochronic({ beatHz: 8, carrierHz: 233 }),
    mix: { slowSurf: -4 },
    durationSec: 48,
  },
};
