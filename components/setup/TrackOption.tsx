import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSelectSessionSound } from '@/hooks/useSessionSound';
import { useTrackText } from '@/hooks/useTrackText';
import type { CatalogTrack } from '@/types/media';

import { SoundOption } from './SoundOption';
import { TrackArtwork } from '../library/TrackArtwork';

const DEFAULT_MUSIC_TIMER_MIN = 30;

export function TrackOption({ track }: { track: CatalogTrack }): ReactNode {
  const selectSound = useSelectSessionSound();
  const { describeTrack } = useTrackText();
  const { id, title } = track;
  const timerMin = track.kind === 'music' ? DEFAULT_MUSIC_TIMER_MIN : null;
  return (
    <SoundOption
      id={id}
      title={title}
      subtitle={describeTrack(track)}
      artwork={<TrackArtwork track={track} badgeInset={2} style={StyleSheet.absoluteFill} />}
      onPress={() => selectSound({ type: 'track', id, title, timerMin })}
    />
  );
}
