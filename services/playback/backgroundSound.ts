import { isSilentAfter } from '@/domain/playback/continuation';
import { getFadeGain, toGain } from '@/domain/playback/gain';
import { SECOND_MS } from '@/domain/time/units';
import type { MediaPreferencesStore } from '@/stores/mediaPreferencesStore';
import type { PlaybackProgressStore } from '@/stores/playbackProgressStore';
import type { PlaybackStore } from '@/stores/playbackStore';
import type { Logger } from '@/types/platform/system';

import type { Transport } from './transport';
import type { CatalogService } from '../catalog/catalogService';

const CHANNEL_ID = 'background';

export interface BackgroundSoundDependencies {
  catalog: CatalogService;
  logger: Logger;
  mediaPreferencesStore: MediaPreferencesStore;
  playbackStore: PlaybackStore;
  progressStore: PlaybackProgressStore;
}

/** The bundled loop that plays under a track, and after it until the timer ends. */
export interface BackgroundSound {
  /** Starts the chosen loop, unless one is already playing. */
  start(): void;
  select(trackId: string | null): void;
  setVolume(volume: number): void;
  /** Ends playback if the track has finished and no loop is to follow it. */
  releaseIfFinished(): void;
}

export function createBackgroundSound(
  dependencies: BackgroundSoundDependencies,
  transport: Transport,
): BackgroundSound {
  const { catalog, logger, mediaPreferencesStore, playbackStore, progressStore } = dependencies;

  /** A loop that ends with the track fades under its last minute rather than cutting off. */
  function getGain(): number {
    const gain = toGain(mediaPreferencesStore.getState().backgroundVolume);
    const { activeTrack, timer } = playbackStore.getState();
    if (!activeTrack || !isSilentAfter(activeTrack.track, timer)) return gain;
    const { positionSec, durationSec } = progressStore.getState();
    return gain * getFadeGain((durationSec - positionSec) * SECOND_MS);
  }

  function releaseIfFinished(): void {
    const { activeTrack, timer } = playbackStore.getState();
    if (activeTrack?.status !== 'finished') return;
    const shouldContinue =
      transport.hasChannel(CHANNEL_ID) && !isSilentAfter(activeTrack.track, timer);
    if (!shouldContinue) transport.releaseChannels();
  }

  function start(): void {
    const { backgroundSoundId } = mediaPreferencesStore.getState();
    if (backgroundSoundId === null || transport.hasChannel(CHANNEL_ID)) return;
    const origin = catalog.findTrack(backgroundSoundId)?.origin;
    if (!origin || !('audioAssetId' in origin)) return;
    transport.addChannel({
      id: CHANNEL_ID,
      source: { assetId: origin.audioAssetId },
      isLooping: true,
      getGain,
      onStatus(status) {
        if (status.state !== 'failed') return;
        logger.logError(`Background sound "${backgroundSoundId}" failed to play.`, status);
        transport.removeChannel(CHANNEL_ID);
        releaseIfFinished();
      },
    });
  }

  return {
    start,
    releaseIfFinished,
    select(backgroundSoundId) {
      mediaPreferencesStore.setState({ backgroundSoundId });
      transport.removeChannel(CHANNEL_ID);
      if (playbackStore.getState().activeTrack) start();
      releaseIfFinished();
    },
    setVolume(backgroundVolume) {
      mediaPreferencesStore.setState({ backgroundVolume });
      transport.applyGains();
    },
  };
}
