import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { isNarrated } from '@/domain/catalog/tracks';
import type { SessionSound } from '@/types/sessionSetup';

import { useCatalog, useTrack } from './useCatalog';
import { useFormatter } from './useFormatter';
import { useLimits } from './useLimits';
import { useMediaAction } from './useMediaAction';
import { useServices } from './useServices';

interface SessionSoundSummary {
  sound: SessionSound | null;
  isNarration: boolean;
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
  const storedSound = useStore(sessionSetupStore, (setup) => setup.sound);
  const track = useTrack(storedSound?.id ?? '');
  // The catalog has a track's title in the current language.
  const sound = storedSound && { ...storedSound, title: track?.title ?? storedSound.title };
  // A refusal depends on the limits and the catalog, so a change in either renders again.
  useLimits();
  const isUnavailable = useCatalog(
    () => sound !== null && sessionSound.findRefusal(sound) !== null,
  );

  const isNarration = track !== undefined && isNarrated(track);

  function describeSound(): string {
    if (sound === null) return t('mixer.session.none');
    if (isUnavailable) return t('player.sessionSoundFailed', { title: sound.title });
    if (isNarration) return t('mixer.session.stopsWhenAsleep');
    if (sound.timerMin === null) {
      return t(
        sound.type === 'mix' ? 'mixer.session.playsAllNight' : 'mixer.session.playsCollection',
      );
    }
    return t('mixer.session.fadesAfter', { duration: formatDuration(sound.timerMin) });
  }

  return { sound, isNarration, isUnavailable, description: describeSound() };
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
