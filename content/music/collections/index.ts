import { AFTER_HOURS } from './afterHours';
import { CELLO_BY_CANDLELIGHT } from './celloByCandlelight';
import { CLOCKWORK_MINIATURES } from './clockworkMiniatures';
import { CLOUD_LULLABIES } from './cloudLullabies';
import { DESERT_STILLNESS } from './desertStillness';
import { LAST_TRAM_HOME } from './lastTramHome';
import { MOONLIT_PIANO } from './moonlitPiano';
import { PAPER_AND_RAIN } from './paperAndRain';
import { RIVERSIDE_BALLADS } from './riversideBallads';
import { ROOFTOP_TAPES } from './rooftopTapes';
import { TEMPLE_GARDEN } from './templeGarden';
import { WINTER_STRINGS } from './winterStrings';
import type { Collection } from '../types';

export const COLLECTIONS: Collection[] = [
  MOONLIT_PIANO,
  CLOUD_LULLABIES,
  ROOFTOP_TAPES,
  LAST_TRAM_HOME,
  CELLO_BY_CANDLELIGHT,
  WINTER_STRINGS,
  AFTER_HOURS,
  RIVERSIDE_BALLADS,
  TEMPLE_GARDEN,
  DESERT_STILLNESS,
  CLOCKWORK_MINIATURES,
  PAPER_AND_RAIN,
];
