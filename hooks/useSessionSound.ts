import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { SessionSound } from '@/types/sessionSetup';

import { useFormatter } from './useFormatter';
import { useServices } from './useServices';

/** The sound chosen for tonight, with a line that says when it ends. */
export function useSessionSound(): { sound: SessionSound | null; description: string } {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const sound = useStore(useServices().sessionSetupStore, (setup) => setup.sound);

  function describeSound(): string {
    if (sound === null) return t('mixer.session.none');
    if (sound.type === 'track') return t('mixer.session.stopsWhenAsleep');
    if (sound.timerMin === null) return t('mixer.session.playsAllNight');
    return t('mixer.session.fadesAfter', { duration: formatDuration(sound.timerMin) });
  }

  return { sound, description: describeSound() };
}
