import { useTranslation } from 'react-i18next';

import { useMediaAction } from './useMediaAction';
import { usePlayback } from './usePlayback';
import { useServices } from './useServices';

export interface PlaybackToggle {
  icon: 'play' | 'pause';
  label: string;
  onPress(): void;
}

/** The props of a button that pauses or resumes the active track or mix. */
export function usePlaybackToggle(): PlaybackToggle {
  const { t } = useTranslation();
  const { playback } = useServices();
  const runAction = useMediaAction();
  const isPlaying = usePlayback((state) => state.isPlaying);
  if (isPlaying) return { icon: 'pause', label: t('player.pause'), onPress: playback.pause };
  return { icon: 'play', label: t('player.play'), onPress: () => runAction(playback.resume) };
}
