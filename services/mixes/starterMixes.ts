import { STARTER_MIXES } from '@/data/starterMixes';
import { i18n } from '@/i18n';
import { MAX_VOLUME, type PlayableMix } from '@/types/mix';

const STARTER_TIMER_MIN = 30;

/** Named in the current language. */
export function listStarterMixes(): PlayableMix[] {
  return STARTER_MIXES.map(({ id, volumes }) => ({
    id,
    name: i18n.t(`mixer.starters.${id}`),
    layers: Object.entries(volumes).map(([trackId, volume]) => ({ trackId, volume })),
    masterVolume: MAX_VOLUME,
    timerMin: STARTER_TIMER_MIN,
    isDriftOn: true,
  }));
}
