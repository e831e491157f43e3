import type { ReactNode } from 'react';

import { MissingTrackScreen } from '@/components/library/MissingTrackScreen';
import { Player } from '@/components/player/Player';
import { usePlayerRoute } from '@/hooks/usePlayerRoute';

export default function PlayerScreen(): ReactNode {
  const track = usePlayerRoute();
  return track ? <Player track={track} /> : <MissingTrackScreen />;
}
