import type { ReactNode } from 'react';

import { MissingTrackScreen } from '@/components/library/MissingTrackScreen';
import { Player } from '@/components/player/Player';
import { isLibraryTrack } from '@/domain/library/collections';
import { useTrack } from '@/hooks/useCatalog';
import { usePlayerRoute } from '@/hooks/usePlayerRoute';

export default function PlayerScreen(): ReactNode {
  const track = useTrack(usePlayerRoute());
  return track && isLibraryTrack(track) ? <Player track={track} /> : <MissingTrackScreen />;
}
