import { isNarrated, isSound } from '@/domain/catalog/tracks';
import { isTrackLocked } from '@/domain/entitlement/limits';
import type { PlaybackProgressStore } from '@/stores/playbackProgressStore';
import type { PlaybackStore } from '@/stores/playbackStore';
import type { TrackingStore } from '@/stores/trackingStore';
import type { CatalogTrack, MediaOutcome } from '@/types/media';
import type { SkipDirection, TimerSetting, VoiceChoice } from '@/types/playback';
import type { Timestamp } from '@/types/time';

import { createBackgroundSound } from './backgroundSound';
import {
  createMixPlayback,
  createSingleSoundMix,
  type MixControls,
  type MixDependencies,
} from './mixPlayback';
import { createTrackPlayback, type TrackDependencies } from './trackPlayback';
import { createTransport, type TransportDependencies } from './transport';
import type { EntitlementService } from '../account/entitlementService';

interface Dependencies extends MixDependencies, TrackDependencies, TransportDependencies {
  entitlement: EntitlementService;
  trackingStore: TrackingStore;
}

/** Plays one thing at a time: a track with an optional background sound, or a mix. */
export interface PlaybackService extends MixControls {
  store: PlaybackStore;
  progressStore: PlaybackProgressStore;
  /** Starts at the resume position. `timer` defaults to the one last chosen for such a track. */
  playTrack(trackId: string, timer?: TimerSetting): Promise<MediaOutcome>;
  pause(): void;
  /** Pauses and gives up the lock screen, so that the end of an interruption resumes nothing. */
  suspend(): void;
  /** Also retries what failed, and restarts a finished track. */
  resume(): Promise<MediaOutcome>;
  /** Ends playback and closes the mini player. */
  stop(): void;
  seekTo(positionSec: number): void;
  skipBy(offsetSec: number): void;
  /** Moves to the nearest playable piece of the collection. The timer keeps running. */
  skipPiece(direction: SkipDirection): Promise<MediaOutcome>;
  /** Restarts the countdown at full volume. */
  setTimer(timer: TimerSetting): void;
  setBackgroundSound(trackId: string | null): void;
  setBackgroundVolume(volume: number): void;
  /** The active track continues from its current sentence. */
  setVoice(voice: VoiceChoice): Promise<MediaOutcome>;
  /** Fades a narrated track, which then resumes from the sentence heard at `time`. */
  handleSleepOnset(time: Timestamp): void;
}

function getTimerPreferenceName(track: CatalogTrack): 'narrationTimer' | 'musicTimer' {
  return isNarrated(track) ? 'narrationTimer' : 'musicTimer';
}

export function createPlaybackService(dependencies: Dependencies): PlaybackService {
  const { catalog, entitlement, limitsStore, mediaPreferencesStore, trackingStore } = dependencies;
  const { playbackStore: store, progressStore } = dependencies;
  const transport = createTransport(dependencies, {
    onFadeEnd: () => trackPlayback.handleFadeEnd(),
    isResumeLocked,
  });
  const backgroundSound = createBackgroundSound(dependencies, transport);
  const trackPlayback = createTrackPlayback(dependencies, transport, backgroundSound);
  const mixPlayback = createMixPlayback(dependencies, transport, stop);

  function stop(): void {
    transport.releaseChannels();
    transport.setTimer(null);
    trackPlayback.unload();
    store.setState(store.getInitialState());
    progressStore.setState(progressStore.getInitialState());
  }

  /** Expiry never stops playback, and a night or a child's story may also be resumed after it. */
  function isResumeLocked(): boolean {
    if (trackingStore.getState().session) return false;
    entitlement.updateLimits();
    const { activeTrack, activeMix } = store.getState();
    const { limits } = limitsStore.getState();
    if (activeTrack) {
      const { track, status } = activeTrack;
      return isTrackLocked(track, limits) && (track.kind !== 'kidsStory' || status === 'finished');
    }
    const layers = activeMix?.layers.filter(({ status }) => status === 'ready') ?? [];
    const hasLockedLayer = layers.some(({ trackId }) => catalog.findRefusal(trackId) === 'locked');
    return hasLockedLayer || layers.length > limits.maxMixLayerCount;
  }

  async function resume(): Promise<MediaOutcome> {
    const { activeTrack, activeMix } = store.getState();
    if (isResumeLocked()) return 'locked';
    if (activeTrack) return trackPlayback.resume(activeTrack);
    return activeMix ? mixPlayback.resume() : 'cancelled';
  }

  /** Adding a layer resumes a paused mix, so it is locked whenever resuming is. */
  async function addLayer(trackId: string): Promise<MediaOutcome> {
    const { activeMix, isPlaying } = store.getState();
    if (activeMix && !isPlaying && isResumeLocked()) return 'locked';
    return mixPlayback.controls.addLayer(trackId);
  }

  async function playTrack(trackId: string, timer?: TimerSetting): Promise<MediaOutcome> {
    if (store.getState().activeTrack?.track.id === trackId) {
      if (timer !== undefined) transport.setTimer(timer);
      return resume();
    }
    const track = catalog.findTrack(trackId);
    const refusal = catalog.findRefusal(trackId);
    if (refusal || !track) return refusal ?? 'failed';
    if (isSound(track)) {
      const timerMin = typeof timer === 'number' ? timer : null;
      return mixPlayback.controls.playMix({ ...createSingleSoundMix(trackId), timerMin });
    }
    stop();
    const preferredTimer = mediaPreferencesStore.getState()[getTimerPreferenceName(track)];
    transport.setTimer(timer === undefined ? preferredTimer : timer);
    transport.play();
    return trackPlayback.load(track);
  }

  function setTimer(timer: TimerSetting): void {
    const track = store.getState().activeTrack?.track;
    if (track) mediaPreferencesStore.setState({ [getTimerPreferenceName(track)]: timer });
    transport.setTimer(timer);
    backgroundSound.releaseIfFinished();
  }

  async function setVoice(voice: VoiceChoice): Promise<MediaOutcome> {
    const hasChanged = voice !== (mediaPreferencesStore.getState().voice ?? 'recorded');
    mediaPreferencesStore.setState({ voice });
    const track = store.getState().activeTrack?.track;
    return hasChanged && track && isNarrated(track) ? trackPlayback.load(track) : 'done';
  }

  return {
    ...mixPlayback.controls,
    store,
    progressStore,
    addLayer,
    playTrack,
    resume,
    stop,
    setTimer,
    setVoice,
    pause: transport.pause,
    suspend: transport.releaseChannels,
    seekTo: trackPlayback.seekTo,
    skipPiece: trackPlayback.skipPiece,
    skipBy: (offsetSec) => trackPlayback.seekTo(progressStore.getState().positionSec + offsetSec),
    setBackgroundSound: backgroundSound.select,
    setBackgroundVolume: backgroundSound.setVolume,
    handleSleepOnset: trackPlayback.handleSleepOnset,
  };
}
