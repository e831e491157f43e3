import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { isLibraryTrack } from '@/domain/library/collections';
import type { LibraryTrack } from '@/types/library';

import { useTrack } from './useCatalog';
import { useMediaAction } from './useMediaAction';
import { useServices } from './useServices';

/** The track that the Player shows, if the catalog has it. It follows music through its collection. */
export function usePlayerRoute(): LibraryTrack | null {
  const { id, autoplay } = useLocalSearchParams<{ id: string; autoplay?: string }>();
  const router = useRouter();
  const runAction = useMediaAction();
  const { playback } = useServices();
  const track = useTrack(id);
  const isKnown = track !== undefined && isLibraryTrack(track);

  useEffect(() => {
    if (autoplay !== 'true' || !isKnown) return;
    router.setParams({ autoplay: undefined });
    runAction(() => playback.playTrack(id));
  }, [autoplay, id, isKnown, playback, router, runAction]);

  useFocusEffect(
    useCallback(
      () =>
        playback.store.subscribe(({ activeTrack }, previous) => {
          const nextId = activeTrack?.track.id ?? id;
          if (previous.activeTrack?.track.id === id && nextId !== id)
            router.setParams({ id: nextId });
        }),
      [id, playback, router],
    ),
  );

  return isKnown ? track : null;
}
