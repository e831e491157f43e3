import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import { PERMISSION_NAMES, type PermissionName } from '@/types/platform/system';
import type { Language, SleepSchedule } from '@/types/profile';

import { useHardwareBack } from './useHardwareBack';
import { useServices } from './useServices';

export const ONBOARDING_STEPS = ['goal', 'schedule', 'language', ...PERMISSION_NAMES] as const;

const DEFAULT_SCHEDULE: SleepSchedule = {
  goalHours: 8,
  // A quarter of an hour more in bed than the goal, for falling asleep.
  targetBedtime: '22:45',
  targetWake: '07:00',
};

interface Onboarding {
  stepIndex: number;
  /** The permission that the current step asks for. */
  permission: PermissionName | undefined;
  schedule: SleepSchedule;
  language: Language;
  isRequesting: boolean;
  changeSchedule(changes: Partial<SleepSchedule>): void;
  changeLanguage(language: Language): void;
  requestPermission(name: PermissionName): void;
  /** After the last step, creates the profile, which ends Onboarding. */
  goToNextStep(): void;
  goToPreviousStep(): void;
}

export function useOnboarding(): Onboarding {
  const { locale, platform, profile } = useServices();
  const language = useStore(locale.store, (state) => state.language);
  const [stepIndex, setStepIndex] = useState(0);
  const [schedule, setSchedule] = useState(DEFAULT_SCHEDULE);
  const completion = useMutation({
    mutationFn: () => profile.createProfile({ ...schedule, language }),
  });
  const languageChange = useMutation({ mutationFn: locale.applyLanguage });
  const permissionRequest = useMutation({
    mutationFn: platform.permissions.request,
    onSuccess: goToNextStep,
  });

  function goToNextStep(): void {
    if (stepIndex === ONBOARDING_STEPS.length - 1) completion.mutate();
    else setStepIndex(stepIndex + 1);
  }

  function goToPreviousStep(): boolean {
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    return stepIndex > 0;
  }

  useHardwareBack(goToPreviousStep);

  return {
    stepIndex,
    permission: PERMISSION_NAMES.find((name) => name === ONBOARDING_STEPS[stepIndex]),
    schedule,
    language,
    isRequesting: permissionRequest.isPending,
    changeSchedule: (changes) => setSchedule({ ...schedule, ...changes }),
    changeLanguage: languageChange.mutate,
    requestPermission: permissionRequest.mutate,
    goToNextStep,
    goToPreviousStep,
  };
}
