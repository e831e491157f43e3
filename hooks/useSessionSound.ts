import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { SessionSound } from '@/types/sessionSetup';

import { useCatalog } from './useCatalog';
import { useFormatter } from './useFormatter';
import { useLimits } from './useLimits';
import { useMediaAction } from './useMediaAction';
import { useServices } from './useServices';

interface SessionSoundSummary {
  sound: SessionSound | null;
  /** True for a sound that has locked or gone offline since it was chosen. */
  isUnavailable: boolean;
  /** Says when the sound ends, or that it is unavailable. */
  description: string;
}

/** The sound chosen for tonight. */
export function useSessionSound(): SessionSoundSummary {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { sessionSetupStore, sessionSound } = useServices();
  const sound = useStore(sessionSetupStore, (setup) => setup.sound);
  // A refusal depends on the limits and the catalog, so a change in either renders again.
  useLimits();
  const isUnavailable = useCatalog(
    () => sound !== null && sessionSound.findRefusal(sound) !== null,
  );

  function describeSound(): string {
    if (sound === null) return t('mixer.session.none');
    if (isUnavailable) return t('player.sessionSoundFailed', { title: sound.title });
    if (sound.type === 'track') return t('mixer.session.stopsWhenAsleep');
    if (sound.timerMin === null) return t('mixer.session.playsAllNight');
    return t('mixer.session.fadesAfter', { duration: formatDuration(sound.timerMin) });
  }

  return { sound, isUnavailable, description: describeSound() };
}

/** Returns a function that chooses tonight's sound, or answers its refusal. */
export function useSelectSessionSound(): (sound: SessionSound) => void {
  const { sessionSetupStore, sessionSound } = useServices();
  const runAction = useMediaAction();
  return (sound) =>
    runAction(async () => {
      const refusal = sessionSound.findRefusal(sound);
      if (refusal) return refusal;
      sessionSetupStore.setState({ sound });
      return 'done';
    });
}
