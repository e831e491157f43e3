import { createPreviewStore, type PreviewStore } from '@/stores/previewStore';
import type { AudioOutput, AudioSource } from '@/types/platform/audio';

/** Plays one short sound at a time: a snore clip, an alarm tone, a locked track or a voice. */
export interface PreviewPlayer {
  store: PreviewStore;
  /** Resolves when the sound ends, is stopped or is replaced. Rejects if it cannot be played. */
  play(id: string, source: AudioSource): Promise<void>;
  stop(): void;
}

export function createPreviewPlayer(audioOutput: AudioOutput): PreviewPlayer {
  const store = createPreviewStore();
  let stopCurrentPreview: (() => void) | null = null;

  function play(id: string, source: AudioSource): Promise<void> {
    stopCurrentPreview?.();
    return new Promise((resolve, reject) => {
      const player = audioOutput.createPlayer(source, { isLooping: false });
      const unsubscribe = player.subscribe(({ state, positionSec, durationSec }) => {
        if (state === 'failed') reject(new Error(`Preview "${id}" failed to play.`));
        if (state === 'failed' || state === 'finished') stopCurrentPreview?.();
        else if (durationSec > 0) store.setState({ progress: positionSec / durationSec });
      });
      stopCurrentPreview = () => {
        stopCurrentPreview = null;
        unsubscribe();
        player.release();
        store.setState(store.getInitialState());
        resolve();
      };
      store.setState({ playingId: id, progress: 0 });
      try {
        player.play();
      } catch (error) {
        reject(error);
        stopCurrentPreview();
      }
    });
  }

  return { store, play, stop: () => stopCurrentPreview?.() };
}
