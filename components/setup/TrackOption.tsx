import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMediaAction } from '@/hooks/useMediaAction';
import { useServices } from '@/hooks/useServices';
import { useTrackText } from '@/hooks/useTrackText';
import type { CatalogTrack, MediaOutcome } from '@/types/media';

import { SoundOption } from './SoundOption';
import { TrackArtwork } from '../library/TrackArtwork';

export function TrackOption({ track }: { track: CatalogTrack }): ReactNode {
  const { catalog, sessionSetupStore } = useServices();
  const { describeTrack } = useTrackText();
  const runAction = useMediaAction();
  const { id, title } = track;

  async function selectTrack(): Promise<MediaOutcome> {
    const refusal = catalog.findRefusal(id);
    if (refusal) return refusal;
    sessionSetupStore.setState({ sound: { type: 'track', id, title, timerMin: null } });
    return 'done';
  }

  return (
    <SoundOption
      id={id}
      title={title}
      subtitle={describeTrack(track)}
      artwork={<TrackArtwork track={track} badgeInset={2} style={StyleSheet.absoluteFill} />}
      onPress={() => runAction(selectTrack)}
    />
  );
}
