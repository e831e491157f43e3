import type { LocaleStore } from '@/stores/localeStore';
import type { SessionSetupStore } from '@/stores/sessionSetupStore';
import type { TrackingStore } from '@/stores/trackingStore';
import type { Logger, Unsubscribe } from '@/types/platform/system';

import type { MixService } from './mixService';
import type { SessionSoundService } from './sessionSoundService';
import type { PlaybackService } from '../playback/playbackService';

interface Dependencies {
  localeStore: LocaleStore;
  logger: Logger;
  mixes: MixService;
  playback: PlaybackService;
  sessionSetupStore: SessionSetupStore;
  sessionSound: SessionSoundService;
  trackingStore: TrackingStore;
}

/** Plays the chosen sound when a night starts, and passes renames and deletions of mixes on. */
export function startMixTriggers(dependencies: Dependencies): Unsubscribe {
  const { localeStore, logger, playback, sessionSetupStore, sessionSound, trackingStore } =
    dependencies;
  const { store: mixStore, findMix } = dependencies.mixes;

  /** The Tracking screen reports a refusal, as no paywall or sign-in can open during a night. */
  function playSessionSound(): void {
    const { sound } = sessionSetupStore.getState();
    if (!sound || sessionSound.findRefusal(sound) === 'locked') return;
    sessionSound
      .playSound(sound)
      .catch((error) => logger.logError(`Playing session sound "${sound.id}" failed.`, error));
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
    // The names of the starter mixes follow the language.
    localeStore.subscribe(updateSessionSound),
    localeStore.subscribe(updatePlayingLabel),
    trackingStore.subscribe(({ session }, previous) => {
      if (session && !previous.session) playSessionSound();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
