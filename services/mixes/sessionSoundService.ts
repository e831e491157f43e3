import { isNarrated } from '@/domain/catalog/tracks';
import type { MediaOutcome } from '@/types/media';
import type { SessionSound } from '@/types/sessionSetup';

import type { MixService } from './mixService';
import type { CatalogService } from '../catalog/catalogService';
import type { PlaybackService } from '../playback/playbackService';

interface Dependencies {
  catalog: CatalogService;
  mixes: MixService;
  playback: PlaybackService;
}

/** The mix or track that is chosen in Session Setup. */
export interface SessionSoundService {
  /** Null for a sound that can play now. */
  findRefusal(sound: SessionSound): MediaOutcome | null;
  playSound(sound: SessionSound): Promise<MediaOutcome>;
}

export function createSessionSoundService(dependencies: Dependencies): SessionSoundService {
  const { catalog, mixes, playback } = dependencies;

  async function playMix({ id, timerMin }: SessionSound): Promise<MediaOutcome> {
    const mix = mixes.findMix(id);
    return mix ? playback.playMix({ ...mix, title: mix.name, timerMin }) : 'failed';
  }

  function playTrack({ id, timerMin }: SessionSound): Promise<MediaOutcome> {
    const track = catalog.findTrack(id);
    return playback.playTrack(id, timerMin ?? (track && isNarrated(track) ? 'endOfTrack' : null));
  }

  return {
    findRefusal({ type, id }) {
      if (type === 'track') return catalog.findRefusal(id);
      const mix = mixes.findMix(id);
      return mix ? playback.findMixRefusal(mix.layers) : 'failed';
    },
    playSound: (sound) => (sound.type === 'mix' ? playMix(sound) : playTrack(sound)),
  };
}
