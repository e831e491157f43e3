import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import type { SnoreClip } from '@/types/sleep';

import { useServices } from './useServices';

interface ClipPlayback {
  /** From 0 to 1, or null while the clip is not playing. */
  progress: number | null;
  togglePlayback(): void;
}

/** The clip stops when its row is removed or its screen is left. */
export function useClipPlayback(clip: SnoreClip): ClipPlayback {
  const { t } = useTranslation();
  const { clipPlayer, previewPlayer } = useServices();
  const { fileName } = clip;
  const progress = useStore(previewPlayer.store, (state) =>
    state.playingId === fileName ? state.progress : null,
  );
  const playback = useMutation({
    mutationFn: clipPlayer.playClip,
    onError: () => toast.error(t('snoring.clips.playFailed')),
  });

  useFocusEffect(
    useCallback(
      () => () => {
        if (previewPlayer.store.getState().playingId === fileName) previewPlayer.stop();
      },
      [fileName, previewPlayer],
    ),
  );

  return {
    progress,
    togglePlayback: () => (progress === null ? playback.mutate(clip) : previewPlayer.stop()),
  };
}
