import type { SoundTable } from './types';
import { CAVE, FOREST, TILED_ROOM, VALLEY } from '../parts/common';

export const TRAVEL_SOUNDS: SoundTable = {
  'night-train': { icon: 'train', isFree: true, mix: { railJoints: 0, carriageRumble: 0 } },
  airplane: { icon: 'airplane', isFree: true, mix: { jetCabin: 0 } },
  highway: { icon: 'car', isFree: true, mix: { roadNoise: 0, tireHum: -7, dieselEngine: -12 } },
  sailboat: {
    icon: 'boat',
    isFree: true,
    mix: { rapids: -7, hullSlaps: 0, flappingCloth: -9, breeze: -3, timberCreaks: -11 },
    durationSec: 48,
  },
  'sleeper-car': {
    icon: 'bed',
    mix: { slowRailJoints: 0, carriageRumble: -1 },
    durationSec: 36,
    lowpassHz: 650,
  },
  'steam-train': { icon: 'train', mix: { steamExhaust: 0, carriageRumble: -2, railJoints: -7 } },
  express: { icon: 'train', mix: { warmPinkNoise: 0, railResonance: -6, rumble: -4 } },
  freight: {
    icon: 'train',
    mix: { freightJoints: 0, rumble: -4, railResonance: -12, carriageRumble: -5 },
  },
  'rainy-train': {
    icon: 'rainy',
    mix: { railJoints: -3, carriageRumble: 0, windowPane: -6, lightDrops: -5 },
  },
  'distant-train': {
    icon: 'moon',
    mix: { freightJoints: -3, stillAir: 0, trainHorn: -3 },
    durationSec: 48,
    lowpassHz: 1300,
    reverb: VALLEY,
  },
  subway: {
    icon: 'subway',
    mix: { tunnelResonance: 0, railJoints: -5, rumble: -5 },
    reverb: TILED_ROOM,
  },
  tram: { icon: 'subway', mix: { tramJoints: 0, railResonance: -6, cityHum: -1 } },
  'rainy-drive': { icon: 'car', mix: { roadNoise: 0, wipers: -2, carRoof: -3, rainWash: -8 } },
  'gravel-road': { icon: 'car', mix: { gravelUnderTires: -1, roadNoise: 0 } },
  'long-bridge': { icon: 'car-sport', mix: { roadJoints: 0, tireHum: -2, roadNoise: -3 } },
  tunnel: {
    icon: 'car-sport',
    mix: { tunnelResonance: 0, speechBandNoise: -5, roadNoise: -3 },
    reverb: CAVE,
  },
  'night-bus': { icon: 'bus', mix: { dieselEngine: 0, roadNoise: -2, airPurifier: -13 } },
  'passing-cars': { icon: 'car', mix: { passingCars: 0, stillAir: -7 }, durationSec: 48 },
  'propeller-plane': { icon: 'airplane', mix: { propellers: 0, warmPinkNoise: -2 } },
  helicopter: {
    icon: 'airplane',
    mix: { rotorBlades: 0, breeze: -5 },
    lowpassHz: 900,
    reverb: FOREST,
  },
  airship: { icon: 'cloud', mix: { airshipEngines: 0, pines: -7 } },
  balloon: {
    icon: 'balloon',
    mix: { balloonBurner: 0, stillAir: -1, timberCreaks: -16 },
    durationSec: 48,
  },
  ferry: { icon: 'boat', mix: { shipEngine: 0, ductAir: -6, farSurf: -7 } },
  'canal-boat': { icon: 'boat', mix: { canalBoatEngine: 0, lapping: -5, riverFlow: -9 } },
  rowboat: {
    icon: 'boat',
    mix: { paddleStrokes: 0, timberCreaks: -6, hullSlaps: -4, stillAir: -6 },
    durationSec: 48,
  },
  carriage: { icon: 'trail-sign', mix: { hooves: 0, gravelUnderTires: -7, carriageRumble: -5 } },
};
