import type { SoundTable } from './types';
import { CAVE } from '../parts/common';

export const SCI_FI_SOUNDS: SoundTable = {
  'soft-drone': {
    icon: 'planet',
    isFree: true,
    mix: { softDrone: 0, stillAir: -13, lowWind: -15 },
    durationSec: 48,
  },
  starship: {
    icon: 'rocket',
    isFree: true,
    mix: { deepBrownNoise: 0, engineHum: -5, ductAir: -4 },
  },
  'deep-space': {
    icon: 'telescope',
    isFree: true,
    mix: { deepDrone: 0, sweepingResonance: -11 },
    durationSec: 48,
  },
  nebula: { icon: 'sparkles', isFree: true, mix: { majorPad: 0, pines: -17 }, durationSec: 48 },
  'warp-core': { icon: 'nuclear', mix: { warpPulse: 0, rumble: -6 } },
  bridge: {
    icon: 'desktop',
    mix: { ductAir: 0, engineHum: -4, consoleBeeps: -10 },
    durationSec: 48,
  },
  station: { icon: 'earth', mix: { airPurifier: 0, reactorHum: -4, dataBlips: -16 } },
  starlight: { icon: 'star', mix: { starChimes: 0, softDrone: -2 }, durationSec: 48 },
  'cryo-pod': { icon: 'snow', mix: { sleepingBreaths: -2, glassPad: -9, compressorHum: 0 } },
  'solar-wind': {
    icon: 'sunny',
    mix: { sweepingResonance: 0, grass: -11, rumble: -8 },
    durationSec: 48,
  },
  rings: { icon: 'planet', mix: { ringResonance: 0, deepDrone: -7 }, durationSec: 48 },
  reactor: { icon: 'nuclear', mix: { reactorHum: 0, bassNoise: -7 } },
  'ion-drive': { icon: 'rocket', mix: { ionStream: -4, brownNoise: 0 } },
  choir: { icon: 'people', mix: { choirPad: 0, deepDrone: -11 }, durationSec: 48 },
  crystal: { icon: 'diamond', mix: { glassPad: 0, slowDrips: -12, roomTone: -5 }, reverb: CAVE },
  'dark-moon': { icon: 'moon', mix: { minorPad: 0, lowWind: -9 }, durationSec: 48 },
  'force-field': { icon: 'shield', mix: { fieldBuzz: 0, deepBrownNoise: -3 } },
  'gravity-ring': { icon: 'sync', mix: { rotorSweep: 0, engineHum: -7 } },
  pulsar: { icon: 'radio-button-on', mix: { pulsar: 0, deepDrone: -3, airNoise: -20 } },
  beacon: { icon: 'wifi', mix: { beacon: -1, deepBrownNoise: 0, radioStatic: -14 } },
  aurora: {
    icon: 'color-wand',
    mix: { radioWhistlers: -3, wickCrackle: -12, minorPad: 0 },
    durationSec: 48,
  },
  computer: { icon: 'hardware-chip', mix: { dataBlips: -2, computerFans: -4, compressorHum: 0 } },
  'alien-garden': {
    icon: 'flower',
    mix: { alienCalls: 0, insectChorus: -9, softDrone: -3, largeBubbles: -9 },
    durationSec: 48,
  },
  mars: {
    icon: 'planet',
    mix: { canyonResonance: 0, blownGrains: -7, deepDrone: -4 },
    durationSec: 48,
  },
  sonar: { icon: 'locate', mix: { sonarPing: -6, underwaterSwell: 0, engineHum: -5 } },
  gongs: { icon: 'disc', mix: { lowGongs: 0, roomTone: -7 }, durationSec: 48 },
};
