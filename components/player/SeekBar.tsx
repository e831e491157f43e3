import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLibrary } from '@/hooks/useLibrary';
import { usePlaybackProgress } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { layout, spacing } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { ProgressBar } from '../ui/ProgressBar';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

function formatPosition(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

/** For a track that is not active, it only shows where the track will resume. */
export function SeekBar({
  track,
  isActive,
}: {
  track: CatalogTrack;
  isActive: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const resumeSec = useLibrary((state) => state.progressByTrackId.get(track.id)?.positionSec ?? 0);
  const positionSec = usePlaybackProgress((progress) =>
    Math.floor(isActive ? progress.positionSec : resumeSec),
  );
  const durationSec = usePlaybackProgress((progress) =>
    Math.floor(isActive ? progress.durationSec : (track.durationSec ?? 0)),
  );
  const shownSec = Math.min(draggedSec ?? positionSec, durationSec);

  function commitSeek(targetSec: number): void {
    playback.seekTo(targetSec);
    setDraggedSec(null);
  }

  return (
    <Column>
      {isActive ? (
        <Slider
          label={t('player.position')}
          value={positionSec}
          maximum={durationSec}
          valueText={t('player.positionValue', {
            position: formatPosition(shownSec),
            duration: formatPosition(durationSec),
          })}
          onChange={setDraggedSec}
          onCommit={commitSeek}
        />
      ) : (
        <Column justify="center" style={{ height: layout.touchTarget }}>
          <ProgressBar fraction={shownSec / Math.max(1, durationSec)} />
        </Column>
      )}
      <Row
        aria-hidden
        justify="space-between"
        style={{ marginTop: -spacing.sm, pointerEvents: 'none' }}
      >
        <Text variant="caption" color="textMuted" isTabular>
          {formatPosition(shownSec)}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          {t('player.remaining', { time: formatPosition(durationSec - shownSec) })}
        </Text>
      </Row>
    </Column>
  );
}
