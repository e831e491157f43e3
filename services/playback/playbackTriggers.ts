import { isAlarmRinging, type AlarmStore } from '@/stores/alarmStore';
import type { DownloadStore } from '@/stores/downloadStore';
import type { TrackingStore } from '@/stores/trackingStore';
import type { AudioOutput } from '@/types/platform/audio';
import type { Unsubscribe } from '@/types/platform/system';

import type { PlaybackService } from './playbackService';

interface Dependencies {
  alarmStore: AlarmStore;
  audioOutput: AudioOutput;
  downloadStore: DownloadStore;
  playback: PlaybackService;
  trackingStore: TrackingStore;
}

/** Makes playback follow sleep, the alarm, the headphones and the removal of a download. */
export function startPlaybackTriggers(dependencies: Dependencies): Unsubscribe {
  const { alarmStore, audioOutput, downloadStore, playback, trackingStore } = dependencies;

  /** A player reopens its file when it loops or seeks, so it cannot outlive the download. */
  function stopUsingFile(trackId: string): void {
    if (playback.store.getState().activeTrack?.track.id === trackId) playback.suspend();
    else playback.removeLayer(trackId);
  }

  const subscriptions = [
    // The system pauses only what is audible, so audio that is loading would start on the speaker.
    audioOutput.subscribeToDisconnect(playback.pause),
    trackingStore.subscribe(({ asleepSince }, previous) => {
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
