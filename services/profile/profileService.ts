import pLimit from 'p-limit';

import type { ProfileRepository } from '@/database/profileRepository';
import { createProfileStore, requireProfile, type ProfileStore } from '@/stores/profileStore';
import type { SessionSetupStore } from '@/stores/sessionSetupStore';
import type { PlatformServices } from '@/types/platform';
import type { Profile } from '@/types/profile';

import type { LocaleService } from './localeService';

export type ProfileSettings = Omit<Profile, 'id' | 'createdAt'>;

interface Dependencies extends Pick<PlatformServices, 'clock' | 'createUuid'> {
  profileRepository: ProfileRepository;
  sessionSetupStore: SessionSetupStore;
  locale: LocaleService;
}

export interface ProfileService {
  store: ProfileStore;
  /** Throws before Onboarding is complete. */
  getProfile(): Profile;
  createProfile(settings: ProfileSettings): Promise<void>;
  updateProfile(changes: Partial<ProfileSettings>): Promise<void>;
}

export async function createProfileService(dependencies: Dependencies): Promise<ProfileService> {
  const { clock, createUuid, profileRepository, sessionSetupStore, locale } = dependencies;
  const enqueue = pLimit(1);
  const storedProfile = await profileRepository.find();
  if (storedProfile) await locale.applyLanguage(storedProfile.language);
  const store = createProfileStore(storedProfile);
  const getProfile = (): Profile => requireProfile(store.getState());

  async function saveProfile(settings: ProfileSettings): Promise<void> {
    const previousProfile = store.getState().profile;
    const { id, createdAt } = previousProfile ?? { id: createUuid(), createdAt: clock.getTime() };
    const profile = { ...settings, id, createdAt };
    await profileRepository.save(profile);
    await locale.applyLanguage(profile.language);
    if (profile.targetWake !== previousProfile?.targetWake) {
      sessionSetupStore.setState({ wakeTime: profile.targetWake, nightAlarm: null });
    }
    store.setState({ profile });
  }

  return {
    store,
    getProfile,
    createProfile: (settings) => enqueue(saveProfile, settings),
    updateProfile: (changes) => enqueue(() => saveProfile({ ...getProfile(), ...changes })),
  };
}
