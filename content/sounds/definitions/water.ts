import type { SoundTable } from './types';
import { CAVE, FOREST, TILED_ROOM, VALLEY } from '../parts/common';

export const WATER_SOUNDS: SoundTable = {
  brook: { icon: 'water', isFree: true, mix: { brook: 0, riverFlow: -11 } },
  river: { icon: 'water', isFree: true, mix: { riverFlow: 0, gurgle: -12 } },
  waterfall: { icon: 'water', isFree: true, mix: { waterfall: 0, creek: -12 } },
  fountain: {
    icon: 'flower',
    isFree: true,
    mix: { splashes: -1, puddle: -2, creek: 0, distantRain: -9 },
  },
  'mountain-creek': { icon: 'triangle', mix: { creek: 0, rapids: -9 } },
  trickle: { icon: 'eyedrop', mix: { trickle: 0, stillAir: -10 } },
  rapids: { icon: 'boat', mix: { rapids: 0 } },
  lake: { icon: 'water', mix: { lapping: 0, stillAir: -11 } },
  'cave-drips': { icon: 'moon', mix: { slowDrips: 0, roomTone: -7, thawDrips: -12 }, reverb: CAVE },
  underground: {
    icon: 'moon',
    mix: { gurgle: 0, brook: -4, rumble: -9 },
    lowpassHz: 2200,
    reverb: CAVE,
  },
  'distant-falls': {
    icon: 'trail-sign',
    mix: { waterfall: 0, trickle: -14 },
    lowpassHz: 1100,
    reverb: VALLEY,
  },
  cascade: { icon: 'layers', mix: { splashes: 0, gurgle: -3, waterfall: -4 } },
  snowmelt: { icon: 'snow', mix: { thawDrips: 0, trickle: -5, stillAir: -5 }, reverb: FOREST },
  eddy: { icon: 'sync', mix: { gurgle: 0, creek: -10, underwaterSwell: -11 } },
  aquarium: { icon: 'fish', mix: { airStone: 0, compressorHum: -9 } },
  'hot-spring': {
    icon: 'thermometer',
    mix: { largeBubbles: -2, trickle: -3, steam: -3, riverFlow: -6 },
  },
  'hot-tub': { icon: 'sparkles', mix: { jets: 0, fizz: -11, engineHum: -12 } },
  'water-wheel': { icon: 'cog', mix: { wheelBuckets: 0, riverFlow: -6, timberCreaks: -13 } },
  canoe: { icon: 'boat', mix: { paddleStrokes: 0, thawDrips: -12, riverFlow: -8 } },
  scuba: { icon: 'fish', mix: { diverBreaths: 0, underwaterSwell: -2 } },
  'mud-pots': { icon: 'ellipse', mix: { largeBubbles: 0, steam: -16, roomTone: -8 } },
  courtyard: {
    icon: 'business',
    mix: { trickle: 0, splashes: -5, doves: -11 },
    durationSec: 40,
    reverb: TILED_ROOM,
  },
  'water-harp': {
    icon: 'musical-note',
    mix: { bucket: 0, slowDrips: -4, trickle: -9, stillAir: -6 },
    reverb: VALLEY,
  },
  weir: { icon: 'reorder-three', mix: { creek: -2, greenNoise: 0, showerSpray: -4 } },
  bath: { icon: 'water', mix: { jets: -2, splashes: -4, airStone: 0 }, reverb: TILED_ROOM },
  pool: { icon: 'water', mix: { hullSlaps: 0, trickle: -7, ductAir: -8 }, reverb: CAVE },
};
