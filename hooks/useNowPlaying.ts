import { useTranslation } from 'react-i18next';

import { getTimerRemainingMin } from '@/stores/playbackProgressStore';
import type { CatalogTrack } from '@/types/media';
import type { ActiveMix, ActiveTrack } from '@/types/playback';

import { useTrack } from './useCatalog';
import { useFormatter } from './useFormatter';
import { usePlayback, usePlaybackProgress } from './usePlayback';

interface NowPlaying {
  title: string;
  subtitle: string;
  /** For a mix, its first sound. */
  coverTrack: CatalogTrack | undefined;
  href: '/mixer' | `/player/${string}`;
}

/** A summary of the active track or mix; null when there is none. */
export function useNowPlaying(): NowPlaying | null {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const activeTrack = usePlayback((state) => state.activeTrack);
  const activeMix = usePlayback((state) => state.activeMix);
  const firstSound = useTrack(activeMix?.layers[0].trackId ?? '');
  const timerRemainingMin = usePlaybackProgress(getTimerRemainingMin);
  const trackRemainingMin = usePlaybackProgress(({ positionSec, durationSec }) =>
    Math.max(1, Math.round((durationSec - positionSec) / 60)),
  );

  function describeTrack({ status }: ActiveTrack): string {
    if (status !== 'ready' && status !== 'buffering') return t(`player.statuses.${status}`);
    const remainingMin = Math.min(trackRemainingMin, timerRemainingMin ?? Infinity);
    return t('player.timeLeft', { duration: formatDuration(remainingMin) });
  }

  function describeMix({ layers }: ActiveMix): string {
    if (layers.some(({ status }) => status === 'loading')) return t('player.statuses.loading');
    const count = layers.filter(({ status }) => status === 'ready').length;
    if (count === 0) return t('player.statuses.failed');
    if (timerRemainingMin === null) return t('player.soundCount', { count });
    return t('player.soundCountTimeLeft', { count, duration: formatDuration(timerRemainingMin) });
  }

  if (activeTrack) {
    const { track } = activeTrack;
    const subtitle = describeTrack(activeTrack);
    return { title: track.title, subtitle, coverTrack: track, href: `/player/${track.id}` };
  }
  if (!activeMix) return null;
  const title = activeMix.title ?? t('player.untitledMix');
  return { title, subtitle: describeMix(activeMix), coverTrack: firstSound, href: '/mixer' };
}
