import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import {
  getManualNightInterval,
  type ManualNightError,
  type ManualNightInput,
} from '@/domain/analytics/manualNight';
import { getDurationMinutes } from '@/domain/time/interval';
import { addDays } from '@/domain/time/localDate';
import { toTimestamp } from '@/domain/time/zonedTime';

import { useClock } from './useClock';
import { useExclusiveMutation } from './useExclusiveMutation';
import { useProfile } from './useProfile';
import { useServices } from './useServices';

interface ManualNightForm {
  input: ManualNightInput;
  durationMinutes: number;
  /** Why the last save was refused; cleared by the next edit. */
  error: ManualNightError | null;
  isSaving: boolean;
  updateInput(changes: Partial<ManualNightInput>): void;
  saveNight(): void;
}

/** Starts from the usual times, on the route's `date` parameter or the last usual waking. */
export function useManualNightForm(): ManualNightForm {
  const router = useRouter();
  const { date } = useLocalSearchParams();
  const { manualNights } = useServices();
  const { targetBedtime, targetWake } = useProfile();
  const { now, today, timeZone } = useClock();
  const [input, setInput] = useState<ManualNightInput>(() => {
    const hasWoken = toTimestamp(today, targetWake, timeZone) <= now;
    const wakeDate = z.iso.date().safeParse(date).data ?? (hasWoken ? today : addDays(today, -1));
    return { wakeDate, bedtime: targetBedtime, wakeTime: targetWake };
  });
  const saving = useExclusiveMutation({
    mutationFn: manualNights.addNight,
    onSuccess(result) {
      if (result.isOk) router.replace(`/session/${result.sessionId}`);
    },
  });

  return {
    input,
    durationMinutes: Math.max(0, getDurationMinutes(getManualNightInterval(input, timeZone))),
    error: saving.data?.isOk === false ? saving.data.error : null,
    isSaving: saving.isPending,
    updateInput(changes) {
      saving.reset();
      setInput({ ...input, ...changes });
    },
    saveNight: () => saving.mutate(input),
  };
}
