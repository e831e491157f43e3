import type { MixStore } from '@/stores/mixStore';
import type { SessionSetupStore } from '@/stores/sessionSetupStore';
import type { TrackingStore } from '@/stores/trackingStore';
import type { PlayableMix } from '@/types/mix';
import type { Logger, Unsubscribe } from '@/types/platform/system';

import { listStarterMixes } from './starterMixes';
import type { PlaybackService } from '../playback/playbackService';

interface Dependencies {
  logger: Logger;
  mixStore: MixStore;
  playback: PlaybackService;
  sessionSetupStore: SessionSetupStore;
  trackingStore: TrackingStore;
}

/** Plays the chosen mix when a night starts, and passes renames and deletions on. */
export function startMixTriggers(dependencies: Dependencies): Unsubscribe {
  const { logger, mixStore, playback, sessionSetupStore, trackingStore } = dependencies;

  function findMix(id: string): PlayableMix | undefined {
    return [...mixStore.getState().mixes, ...listStarterMixes()].find((mix) => mix.id === id);
  }

  function playSessionMix(): void {
    const { sound } = sessionSetupStore.getState();
    const mix = sound?.type === 'mix' && findMix(sound.id);
    if (!mix) return;
    playback
      .playMix({ ...mix, title: mix.name, timerMin: sound.timerMin })
      .catch((error) => logger.logError(`Playing session mix "${mix.id}" failed.`, error));
  }

  function updateSessionSound(): void {
    const { sound } = sessionSetupStore.getState();
    if (sound?.type !== 'mix') return;
    const mix = findMix(sound.id);
    sessionSetupStore.setState({ sound: mix ? { ...sound, title: mix.name } : null });
  }

  function updatePlayingLabel(): void {
    const playingId = playback.store.getState().activeMix?.id;
    if (!playingId) return;
    const mix = findMix(playingId);
    playback.setMixLabel({ id: mix?.id ?? null, title: mix?.name ?? null });
  }

  const subscriptions = [
    mixStore.subscribe(updateSessionSound),
    mixStore.subscribe(updatePlayingLabel),
    trackingStore.subscribe(({ session }, previous) => {
      if (session && !previous.session) playSessionMix();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
