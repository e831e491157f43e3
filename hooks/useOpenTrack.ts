import { useRouter } from 'expo-router';

import { isSound } from '@/domain/catalog/tracks';
import type { CatalogTrack } from '@/types/media';

import { useMediaAction } from './useMediaAction';
import { useServices } from './useServices';

interface TrackOpener {
  /** Plays the track in the Player, or a sound in the Mixer. */
  openTrack(track: CatalogTrack): void;
  openReader(track: CatalogTrack): void;
}

export function useOpenTrack(): TrackOpener {
  const router = useRouter();
  const runAction = useMediaAction();
  const { catalog, playback } = useServices();

  function openIfAvailable(track: CatalogTrack, href: string): void {
    runAction(async () => {
      const isActive = playback.store.getState().activeTrack?.track.id === track.id;
      const refusal = isActive ? null : catalog.findRefusal(track.id);
      if (refusal) return refusal;
      router.navigate(href);
      return isSound(track) ? playback.playTrack(track.id) : 'done';
    });
  }

  return {
    // The Player starts the track itself, so that sign-in returns to the screen that retries.
    openTrack: (track) =>
      openIfAvailable(track, isSound(track) ? '/mixer' : `/player/${track.id}?autoplay=true`),
    openReader: (track) => openIfAvailable(track, `/reader/${track.id}`),
  };
}
