import { isNarrated } from '@/domain/catalog/tracks';
import { isAlarmRinging, type AlarmStore } from '@/stores/alarmStore';
import type { DownloadStore } from '@/stores/downloadStore';
import type { SessionSetupStore } from '@/stores/sessionSetupStore';
import type { TrackingStore } from '@/stores/trackingStore';
import type { Logger, Unsubscribe } from '@/types/platform/system';

import type { PlaybackService } from './playbackService';
import type { CatalogService } from '../catalog/catalogService';

interface Dependencies {
  alarmStore: AlarmStore;
  catalog: CatalogService;
  downloadStore: DownloadStore;
  logger: Logger;
  playback: PlaybackService;
  sessionSetupStore: SessionSetupStore;
  trackingStore: TrackingStore;
}

/** Makes playback follow the start of a night, sleep, the alarm and the removal of a download. */
export function startPlaybackTriggers(dependencies: Dependencies): Unsubscribe {
  const { catalog, logger, playback } = dependencies;
  const { alarmStore, downloadStore, sessionSetupStore, trackingStore } = dependencies;

  /** The Tracking screen reports a refusal, as no paywall or sign-in can open during a night. */
  function playSessionTrack(): void {
    const { sound } = sessionSetupStore.getState();
    if (sound?.type !== 'track') return;
    const track = catalog.findTrack(sound.id);
    if (!track || catalog.getAvailability(track) === 'locked') return;
    playback
      .playTrack(track.id, sound.timerMin ?? (isNarrated(track) ? 'endOfTrack' : null))
      .catch((error) => logger.logError(`Playing session track "${track.id}" failed.`, error));
  }

  /** A player reopens its file when it loops or seeks, so it cannot outlive the download. */
  function stopUsingFile(trackId: string): void {
    if (playback.store.getState().activeTrack?.track.id === trackId) playback.suspend();
    else playback.removeLayer(trackId);
  }

  const subscriptions = [
    trackingStore.subscribe(({ session, asleepSince }, previous) => {
      if (session && !previous.session) playSessionTrack();
      if (asleepSince !== null && previous.asleepSince === null)
        playback.handleSleepOnset(asleepSince);
    }),
    alarmStore.subscribe((state, previous) => {
      if (isAlarmRinging(state) && !isAlarmRinging(previous)) playback.suspend();
    }),
    downloadStore.subscribe(({ completed }, previous) => {
      if (completed === previous.completed) return;
      [...previous.completed.keys()].filter((id) => !completed.has(id)).forEach(stopUsingFile);
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
