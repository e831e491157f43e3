import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { isHighQuality } from '@/domain/playback/voices';
import type { CatalogTrack } from '@/types/media';
import type { DeviceVoice } from '@/types/platform/audio';

import { useMediaPreferences } from './useLibrary';
import { useServices } from './useServices';

/** iOS cannot present a sheet while the Player is still sliding in. */
const OFFER_DELAY_MS = 800;

/** Null when no voice of the phone can read `track`. Loads again on return from Settings. */
export function useDeviceVoice(track: CatalogTrack): DeviceVoice | null {
  const { speech } = useServices();
  const query = useQuery({
    queryKey: ['deviceVoice', track.id],
    queryFn: () => speech.findBestVoice(track),
  });
  return query.data ?? null;
}

/** True while the user has never chosen a voice and `deviceVoice` is worth offering. */
export function useShouldOfferVoice(deviceVoice: DeviceVoice | null): boolean {
  const { voice } = useMediaPreferences();
  const [hasDelayPassed, setHasDelayPassed] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setHasDelayPassed(true), OFFER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return hasDelayPassed && voice === null && isHighQuality(deviceVoice);
}

/** Reads `text` aloud while playback waits. Unmounting ends the preview. */
export function useVoicePreview(text: string): {
  isPreviewing: boolean;
  previewVoice(voiceId: string): void;
} {
  const { playback, speech } = useServices();
  const controller = useRef<AbortController | null>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const preview = useMutation({
    async mutationFn(voiceId: string) {
      const wasPlaying = playback.store.getState().isPlaying;
      controller.current = new AbortController();
      playback.pause();
      try {
        await speech.previewVoice(voiceId, text, controller.current.signal);
      } finally {
        if (wasPlaying) await playback.resume();
      }
    },
  });
  return { isPreviewing: preview.isPending, previewVoice: preview.mutate };
}
