import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSeriesProgress } from '@/domain/library/collections';
import { useLibrary } from '@/hooks/useLibrary';
import { colors } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function SeriesProgress({ tracks }: { tracks: CatalogTrack[] }): ReactNode {
  const { t } = useTranslation();
  const progressByTrackId = useLibrary((state) => state.progressByTrackId);
  const { completedCount } = getSeriesProgress(tracks, progressByTrackId);
  return (
    <Column gap="sm">
      <Text variant="caption" color="textSecondary">
        {t('library.seriesProgress', { completed: completedCount, total: tracks.length })}
      </Text>
      <Row gap="xs">
        {tracks.map(({ id }) => (
          <Column key={id} fill>
            <ProgressBar
              height={4}
              color={colors.success}
              fraction={progressByTrackId.get(id)?.isCompleted ? 1 : 0}
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}
