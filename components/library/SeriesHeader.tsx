import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getSeriesProgress } from '@/domain/library/collections';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenTrack } from '@/hooks/useOpenTrack';
import { useServices } from '@/hooks/useServices';
import { joinDetails, useTrackText } from '@/hooks/useTrackText';
import { radii, spacing } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { Cover } from './Cover';
import { SeriesProgress } from './SeriesProgress';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Introduces a course, a story in parts or a music collection. */
export function SeriesHeader({ tracks }: { tracks: CatalogTrack[] }): ReactNode {
  const { t } = useTranslation();
  const { catalog } = useServices();
  const { openTrack } = useOpenTrack();
  const { formatCategory, formatLength } = useTrackText();
  const progressByTrackId = useLibrary((state) => state.progressByTrackId);
  const { completedCount, nextTrack } = getSeriesProgress(tracks, progressByTrackId);
  const isMusic = nextTrack.kind === 'music';
  const isInProgress = completedCount > 0 && completedCount < tracks.length;
  const totalSec = tracks.reduce((total, { durationSec }) => total + (durationSec ?? 0), 0);

  function playSeries(): void {
    const firstPlayable = tracks.find((track) => catalog.getAvailability(track) === 'playable');
    openTrack(isMusic && firstPlayable ? firstPlayable : nextTrack);
  }

  return (
    <Column gap="lg" style={styles.header}>
      <Cover track={nextTrack} style={styles.cover} />
      <Row gap="xl">
        <Column fill gap="xs">
          <Text variant="titleSmall">
            {isMusic ? formatCategory(nextTrack.category) : nextTrack.title}
          </Text>
          {isMusic ? (
            <Text variant="caption" color="textSecondary">
              {joinDetails([
                t('library.pieceCount', { count: tracks.length }),
                formatLength(totalSec),
              ])}
            </Text>
          ) : (
            <SeriesProgress tracks={tracks} />
          )}
        </Column>
        <Button
          size="small"
          icon="play"
          label={t(isInProgress ? 'common.continue' : 'player.play')}
          onPress={playSeries}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  cover: { aspectRatio: 4 / 3, borderRadius: radii.card },
});
