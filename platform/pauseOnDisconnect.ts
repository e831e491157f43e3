import { audioRouteModule } from '@/modules/audio-route';
import type { AudioOutput } from '@/types/platform/audio';

/** Pauses every player when headphones disconnect on Android. expo-audio does so only on iOS. */
export function addPauseOnDisconnect(output: AudioOutput): AudioOutput {
  return {
    ...output,
    createPlayer(source, options) {
      const player = output.createPlayer(source, options);
      const subscription = audioRouteModule?.addListener('onAudioBecomingNoisy', () =>
        player.pause(),
      );
      return {
        ...player,
        release() {
          subscription?.remove();
          player.release();
        },
      };
    },
  };
}
