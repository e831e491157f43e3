import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer as NativePlayer,
  type AudioSource as NativeSource,
  type AudioStatus,
} from 'expo-audio';

import { audioRouteModule } from '@/modules/audio-route';
import type { AudioOutput, AudioPlayer, AudioSource, PlayerStatus } from '@/types/platform/audio';
import type { Logger } from '@/types/platform/system';

import { createLockScreenControls, type LockScreenControls } from './lockScreenControls';

// Without keepAudioSessionActive, pausing the last player on iOS would also end microphone capture.
const PLAYER_OPTIONS = { updateInterval: 500, keepAudioSessionActive: true };
const END_TOLERANCE_SEC = 0.1;

/** expo-audio resolves an imported asset on every platform only when it is passed as it is. */
function toNativeSource(source: AudioSource): NativeSource {
  return 'assetId' in source ? source.assetId : source;
}

function getPlayerState(status: AudioStatus, player: NativePlayer): PlayerStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish && !status.loop) return 'finished';
  // Android reports `playing` while it buffers, but not `isLoaded`.
  if (!status.isLoaded) return 'loading';
  if (status.playing) return 'playing';
  // iOS can report the stop at the end of a file before it reports `didJustFinish`.
  const isAtEnd = status.duration > 0 && status.duration - status.currentTime < END_TOLERANCE_SEC;
  if (isAtEnd && !status.loop) return 'finished';
  // `isBuffering` cannot tell a stall from a pause: iOS also sets it for a paused, empty buffer.
  return player.paused ? 'paused' : 'loading';
}

function adaptPlayer(
  player: NativePlayer,
  controls: LockScreenControls,
  onRelease: () => void,
): AudioPlayer {
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    // The default tolerance on iOS is infinite, which could miss the start of a sentence.
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    replaceSource: (source) => player.replace(toNativeSource(source)),
    setGain(gain) {
      player.volume = gain;
    },
    showOnLockScreen: (metadata) => controls.showPlayer(player, metadata),
    subscribe(listener) {
      const subscription = player.addListener('playbackStatusUpdate', (status) =>
        listener({
          state: getPlayerState(status, player),
          positionSec: status.currentTime,
          durationSec: status.duration,
        }),
      );
      return () => subscription.remove();
    },
    release() {
      controls.detachPlayer(player);
      onRelease();
      player.pause();
      // remove() only unregisters the player; release() frees the native object.
      player.remove();
      player.release();
    },
  };
}

export function createAudioOutput(logger: Logger): AudioOutput {
  const players = new Set<NativePlayer>();
  const controls = createLockScreenControls(logger);

  // Set once: on iOS, changing the mode during tracking would replace the recording category.
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  }).catch((error) => logger.logError('Setting the audio mode failed.', error));

  return {
    createPlayer(source, { isLooping }) {
      const player = createAudioPlayer(toNativeSource(source), PLAYER_OPTIONS);
      player.loop = isLooping;
      players.add(player);
      return adaptPlayer(player, controls, () => players.delete(player));
    },
    isAnyPlayerPlaying: () => [...players].some((player) => player.playing),
    subscribeToDisconnect(listener) {
      const subscription = audioRouteModule?.addListener('onAudioBecomingNoisy', listener);
      return () => subscription?.remove();
    },
  };
}
