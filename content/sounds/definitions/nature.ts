import type { SoundTable } from './types';
import { FOREST } from '../parts/common';

export const NATURE_SOUNDS: SoundTable = {
  crickets: {
    icon: 'moon',
    isFree: true,
    mix: { fieldCrickets: 0, treeCrickets: -9, insectChorus: -13, stillAir: -4 },
    durationSec: 40,
  },
  'morning-birds': {
    icon: 'sunny',
    isFree: true,
    mix: { robins: 0, finches: -4, leaves: -11, stillAir: -7 },
    durationSec: 48,
  },
  'frog-pond': {
    icon: 'water',
    isFree: true,
    mix: { pondFrogs: 0, insectChorus: -9, trickle: -12, stillAir: -8 },
  },
  owls: {
    icon: 'cloudy-night',
    isFree: true,
    mix: { owls: 0, pines: -4, stillAir: -6, insectChorus: -14 },
    durationSec: 60,
  },
  'tree-crickets': { icon: 'bug', mix: { treeCrickets: 0, stillAir: -6 } },
  meadow: {
    icon: 'flower',
    mix: { larks: -2, grasshoppers: -7, grass: -4, breeze: -4 },
    durationSec: 48,
  },
  blackbird: {
    icon: 'musical-note',
    mix: { blackbirds: 0, stillAir: -4, leaves: -12 },
    durationSec: 48,
  },
  nightingale: {
    icon: 'musical-notes',
    mix: { nightingales: 0, stillAir: -5, insectChorus: -12 },
    durationSec: 48,
  },
  doves: {
    icon: 'heart',
    mix: { doves: 0, breeze: -6, stillAir: -6, sparrows: -11 },
    durationSec: 48,
  },
  cuckoo: {
    icon: 'leaf',
    mix: { cuckoos: -1, leaves: -7, stillAir: -4, finches: -11 },
    durationSec: 48,
  },
  loons: { icon: 'water', mix: { loons: 0, lapping: -3, stillAir: -6 }, durationSec: 60 },
  peepers: { icon: 'flower', mix: { peepers: 0, stillAir: -6, toads: -13 } },
  bullfrogs: {
    icon: 'water',
    mix: { bullfrogs: 0, fieldCrickets: -9, stillAir: -6 },
    durationSec: 48,
  },
  toads: { icon: 'water', mix: { toads: 0, riverFlow: -5 }, durationSec: 44 },
  cicadas: { icon: 'sunny', mix: { cicadas: 0, breeze: -5 } },
  'evening-cicadas': {
    icon: 'partly-sunny',
    mix: { eveningCicadas: 0, stillAir: -5, brook: -11 },
    durationSec: 48,
  },
  'bell-crickets': { icon: 'notifications', mix: { bellCrickets: 0, stillAir: -5, grass: -14 } },
  katydids: { icon: 'bug', mix: { katydids: 0, insectChorus: -5, stillAir: -5 } },
  bees: { icon: 'flower', mix: { bees: 0, grass: -9, breeze: -8 } },
  rainforest: {
    icon: 'leaf',
    mix: { tropicalBirds: 0, cicadas: -6, broadLeafDrops: -4, distantRain: -4 },
    durationSec: 48,
  },
  'jungle-night': {
    icon: 'moon',
    mix: { insectChorus: 0, katydids: -6, pondFrogs: -5, peepers: -7, stillAir: -7 },
  },
  'dawn-chorus': {
    icon: 'sunny',
    mix: { robins: -2, blackbirds: -1, finches: -2, sparrows: -4, doves: -7, stillAir: -7 },
    durationSec: 48,
  },
  woodpecker: { icon: 'leaf', mix: { woodpecker: -3, pines: 0, chickadees: -12 }, durationSec: 48 },
  'winter-birds': { icon: 'snow', mix: { chickadees: -2, lowWind: 0, pines: -9 }, durationSec: 48 },
  sparrows: { icon: 'home', mix: { sparrows: 0, leaves: -8, cityHum: -3 } },
  'whip-poor-will': {
    icon: 'cloudy-night',
    mix: { whipPoorWills: -2, fieldCrickets: -7, stillAir: -4 },
  },
  skylarks: { icon: 'cloud', mix: { larks: 0, lowWind: -2 }, durationSec: 48 },
  'brook-birds': { icon: 'water', mix: { brook: 0, finches: -2, robins: -7 }, durationSec: 48 },
  marsh: {
    icon: 'partly-sunny',
    mix: { fronds: 0, bullfrogs: -5, peepers: -6, lapping: -6 },
    durationSec: 48,
  },
  grasshoppers: { icon: 'bug', mix: { grasshoppers: 0, breeze: -4, bees: -13 } },
  'old-forest': {
    icon: 'leaf',
    mix: { timberCreaks: -4, leaves: -7, lowWind: 0, owls: -10 },
    durationSec: 48,
    reverb: FOREST,
  },
  'river-night': { icon: 'moon', mix: { riverFlow: 0, bellCrickets: -5, treeCrickets: -7 } },
};
