import type { StoreApi } from 'zustand';

import type { LanguageFilter } from '@/types/library';
import type { TimerSetting, VoiceChoice } from '@/types/playback';

import { createPersistedStore, type PersistenceDependencies } from './createPersistedStore';

export interface MediaPreferences {
  /** Null follows the app's language. */
  libraryLanguage: LanguageFilter | null;
  backgroundSoundId: string | null;
  backgroundVolume: number;
  /** Null until the user has been offered the choice. */
  voice: VoiceChoice | null;
  narrationTimer: TimerSetting;
  musicTimer: TimerSetting;
}

export type MediaPreferencesStore = StoreApi<MediaPreferences>;

const DEFAULT_PREFERENCES: MediaPreferences = {
  libraryLanguage: null,
  backgroundSoundId: null,
  backgroundVolume: 30,
  voice: null,
  narrationTimer: 'endOfTrack',
  musicTimer: null,
};

export function createMediaPreferencesStore(
  dependencies: PersistenceDependencies,
): Promise<MediaPreferencesStore> {
  return createPersistedStore('mediaPreferences', DEFAULT_PREFERENCES, dependencies);
}
