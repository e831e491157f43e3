import { createStore, type StoreApi } from 'zustand';

import type { Profile } from '@/types/profile';

export interface ProfileState {
  /** Null until Onboarding is complete. */
  profile: Profile | null;
}

export type ProfileStore = StoreApi<ProfileState>;

export function createProfileStore(profile: Profile | null): ProfileStore {
  return createStore<ProfileState>(() => ({ profile }));
}

export function requireProfile({ profile }: ProfileState): Profile {
  if (profile === null) throw new Error('The profile is null because Onboarding is incomplete.');
  return profile;
}
