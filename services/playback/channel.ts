import type { PlatformServices } from '@/types/platform';
import type { AudioPlayer, AudioSource, PlayerStatus } from '@/types/platform/audio';

export interface ChannelOptions {
  id: string;
  source: AudioSource;
  isLooping: boolean;
  startSec?: number;
  /** Before the timer's fade. */
  getGain(): number;
  onStatus(status: PlayerStatus): void;
}

interface ChannelListener {
  /** The player started or stopped, whether the app or the system asked it to. */
  onPlayingChange(isPlaying: boolean): void;
  /** Precedes `onStatus` for every event of a playing player. */
  onTick(): void;
}

/** One player, without the positions that it reports before a seek has taken effect. */
export interface Channel extends Pick<
  AudioPlayer,
  'replaceSource' | 'showOnLockScreen' | 'release'
> {
  id: string;
  setPlaying(shouldPlay: boolean): void;
  seekTo(positionSec: number): Promise<void>;
  applyGain(fadeGain: number): void;
}

export function createChannel(
  { audioOutput, logger }: Pick<PlatformServices, 'audioOutput' | 'logger'>,
  { id, source, isLooping, startSec = 0, getGain, onStatus }: ChannelOptions,
  listener: ChannelListener,
): Channel {
  const player = audioOutput.createPlayer(source, { isLooping });
  let isAtStartPosition = startSec === 0;
  let pendingSeekCount = 0;
  let shouldPlay = false;
  let wasPlaying = false;
  let hasFinished = false;
  let appliedGain: number | null = null;

  function startPlayer(): void {
    try {
      player.play();
    } catch (error) {
      // iOS refuses to activate the audio session during a call.
      logger.logError(`Starting channel "${id}" failed.`, error);
      listener.onPlayingChange(false);
    }
  }

  async function seekTo(positionSec: number): Promise<void> {
    pendingSeekCount++;
    await player
      .seekTo(positionSec)
      .catch((error) => logger.logError(`Seeking "${id}" to ${positionSec} s failed.`, error));
    pendingSeekCount--;
    if (isAtStartPosition) return;
    isAtStartPosition = true;
    if (shouldPlay) startPlayer();
  }

  function handleStatus(status: PlayerStatus): void {
    const { state } = status;
    if (state === 'failed') return onStatus(status);
    if (hasFinished && state !== 'playing') return;
    hasFinished = state === 'finished';
    if (hasFinished) {
      wasPlaying = false;
      return onStatus(status);
    }
    if (!isAtStartPosition) {
      // A player can seek only once it has loaded.
      if (state !== 'loading' && pendingSeekCount === 0) void seekTo(startSec);
      return;
    }
    if (state === (wasPlaying ? 'paused' : 'playing')) {
      wasPlaying = !wasPlaying;
      listener.onPlayingChange(wasPlaying);
    }
    if (state === 'playing') listener.onTick();
    if (pendingSeekCount === 0) onStatus(status);
  }

  const unsubscribe = player.subscribe(handleStatus);

  return {
    id,
    seekTo,
    showOnLockScreen: player.showOnLockScreen,
    replaceSource(nextSource) {
      // Replacing pauses a playing player, which must not count as a pause by the user.
      wasPlaying = false;
      isAtStartPosition = true;
      player.replaceSource(nextSource);
      appliedGain = null;
    },
    setPlaying(nextValue) {
      shouldPlay = nextValue;
      if (!shouldPlay) player.pause();
      else if (isAtStartPosition) startPlayer();
    },
    applyGain(fadeGain) {
      const gain = getGain() * fadeGain;
      if (gain !== appliedGain) player.setGain(gain);
      appliedGain = gain;
    },
    release() {
      shouldPlay = false;
      unsubscribe();
      player.release();
    },
  };
}
