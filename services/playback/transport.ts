import type { PlaybackProgressStore } from '@/stores/playbackProgressStore';
import { getTimerMin, type PlaybackStore } from '@/stores/playbackStore';
import type { PlatformServices } from '@/types/platform';
import type { AudioSource, LockScreenMetadata } from '@/types/platform/audio';
import type { TimerSetting } from '@/types/playback';

import { createChannel, type Channel, type ChannelOptions } from './channel';
import { createFadeTimer } from './fadeTimer';

export interface TransportDependencies extends Pick<
  PlatformServices,
  'audioOutput' | 'clock' | 'logger'
> {
  playbackStore: PlaybackStore;
  progressStore: PlaybackProgressStore;
}

/**
 * Plays, pauses and fades any number of channels as one. The first channel leads: it has the
 * lock-screen controls, its events drive the timer, and the others follow when the system pauses
 * or resumes it.
 */
export interface Transport {
  /** Replaces a channel with the same id. A channel that does not loop becomes the leader. */
  addChannel(options: ChannelOptions): void;
  replaceSource(id: string, source: AudioSource): void;
  removeChannel(id: string): void;
  hasChannel(id: string): boolean;
  seekChannel(id: string, positionSec: number): void;
  /** Call when the result of a channel's `getGain` has changed. */
  applyGains(): void;
  showOnLockScreen(metadata: LockScreenMetadata): void;
  play(): void;
  pause(): void;
  /** Pauses, restarts the timer and removes every channel, so that the system can resume none. */
  releaseChannels(): void;
  setTimer(timer: TimerSetting): void;
  startFade(): void;
  isFading(): boolean;
  getPlayedMs(): number;
}

interface TransportCallbacks {
  onFadeEnd(): void;
  isResumeLocked(): boolean;
}

export function createTransport(
  dependencies: TransportDependencies,
  { onFadeEnd, isResumeLocked }: TransportCallbacks,
): Transport {
  const { clock, playbackStore, progressStore } = dependencies;
  const fadeTimer = createFadeTimer(clock, progressStore);
  let channels: Channel[] = [];
  let lockScreenMetadata: LockScreenMetadata | null = null;

  const isPlaying = (): boolean => playbackStore.getState().isPlaying;
  const findChannel = (id: string): Channel | undefined =>
    channels.find((channel) => channel.id === id);
  const applyGains = (): void =>
    channels.forEach((channel) => channel.applyGain(fadeTimer.getGain()));
  const restartTimer = (): void => fadeTimer.restart(getTimerMin(playbackStore.getState()));

  function setPlaying(shouldPlay: boolean, targets = channels): void {
    if (shouldPlay) applyGains();
    else fadeTimer.pause();
    playbackStore.setState({ isPlaying: shouldPlay });
    // The leader can refuse to start, which resets isPlaying before the others are reached.
    targets.forEach((channel) => channel.setPlaying(isPlaying()));
  }

  function handleTick(): void {
    fadeTimer.advance();
    applyGains();
    if (fadeTimer.getGain() > 0) return;
    setPlaying(false);
    restartTimer();
    onFadeEnd();
  }

  function setChannels(nextChannels: Channel[]): void {
    const previousChannels = channels;
    channels = nextChannels;
    if (lockScreenMetadata && channels[0] !== previousChannels[0]) {
      channels[0]?.showOnLockScreen(lockScreenMetadata);
    }
    for (const channel of previousChannels) if (!channels.includes(channel)) channel.release();
  }

  function startChannel(channel: Channel): void {
    channel.applyGain(fadeTimer.getGain());
    if (isPlaying()) channel.setPlaying(true);
  }

  function handlePlayingChange(channel: Channel, hasStarted: boolean): void {
    if (hasStarted === isPlaying()) return;
    // The lock screen starts a player natively, so the app can only pause it again.
    if (hasStarted && isResumeLocked()) return setPlaying(false);
    // Repeating the leader's own change to it could echo forever.
    if (channel === channels[0]) setPlaying(hasStarted, channels.slice(1));
  }

  function addChannel(options: ChannelOptions): void {
    const channel: Channel = createChannel(dependencies, options, {
      onPlayingChange: (hasStarted) => handlePlayingChange(channel, hasStarted),
      onTick() {
        if (channel === channels[0] && isPlaying()) handleTick();
      },
    });
    const others = channels.filter(({ id }) => id !== options.id);
    setChannels(options.isLooping ? [...others, channel] : [channel, ...others]);
    startChannel(channel);
  }

  return {
    addChannel,
    applyGains,
    replaceSource(id, source) {
      const channel = findChannel(id);
      if (!channel) return;
      channel.replaceSource(source);
      startChannel(channel);
    },
    removeChannel: (id) => setChannels(channels.filter((channel) => channel.id !== id)),
    hasChannel: (id) => findChannel(id) !== undefined,
    seekChannel: (id, positionSec) => void findChannel(id)?.seekTo(positionSec),
    showOnLockScreen(metadata) {
      lockScreenMetadata = metadata;
      channels[0]?.showOnLockScreen(metadata);
    },
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    releaseChannels() {
      setChannels([]);
      setPlaying(false);
      restartTimer();
    },
    setTimer(timer) {
      playbackStore.setState({ timer });
      restartTimer();
      applyGains();
    },
    startFade: fadeTimer.startFade,
    isFading: fadeTimer.isFading,
    getPlayedMs: fadeTimer.getPlayedMs,
  };
}
