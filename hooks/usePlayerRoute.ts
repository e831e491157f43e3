import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { useMediaAction } from './useMediaAction';
import { useServices } from './useServices';

/** The id of the track that the Player shows. It follows music through its collection. */
export function usePlayerRoute(): string {
  const { id, autoplay } = useLocalSearchParams<{ id: string; autoplay?: string }>();
  const router = useRouter();
  const runAction = useMediaAction();
  const { playback } = useServices();

  useEffect(() => {
    if (autoplay !== 'true') return;
    router.setParams({ autoplay: undefined });
    runAction(() => playback.playTrack(id));
  }, [autoplay, id, playback, router, runAction]);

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

  return id;
}
