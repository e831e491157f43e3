import { useStore } from 'zustand';

import { requireProfile } from '@/stores/profileStore';
import type { Profile } from '@/types/profile';

import { useServices } from './useServices';

/** For screens after Onboarding. */
export function useProfile(): Profile {
  return useStore(useServices().profile.store, requireProfile);
}
