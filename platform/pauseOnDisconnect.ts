import type { AudioOutput } from '@/types/platform/audio';

/** Pauses every player when headphones disconnect on Android. expo-audio does so only on iOS. */
export function addPauseOnDisconnect(output: AudioOutput): AudioOutput {
  return {
    ...output,
    createPlayer(source, options) {
      const player = output.createPlayer(source, options);
      const unsubscribe = output.subscribeToDisconnect(() => player.pause());
      return {
        ...player,
        release() {
          unsubscribe();
          player.release();
        },
      };
    },
  };
}
