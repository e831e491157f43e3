import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails, useTrackText } from '@/hooks/useTrackText';
import { radii, spacing } from '@/theme';
import type { Series } from '@/types/library';

import { SeriesProgress } from './SeriesProgress';
import { TrackArtwork } from './TrackArtwork';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** A course or a story in parts. */
export function SeriesCard({ series: { name, tracks } }: { series: Series }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatAgeRange } = useTrackText();
  const { kind, ageRange } = tracks[0];
  const overline = joinDetails([
    t(kind === 'meditation' ? 'library.course' : 'library.series'),
    ageRange && t('library.ages', { range: formatAgeRange(ageRange) }),
  ]);
  return (
    <Card
      style={styles.card}
      onPress={() => router.navigate({ pathname: '/collection', params: { kind, series: name } })}
    >
      <Row gap="md">
        <TrackArtwork track={tracks[0]} style={styles.artwork} />
        <Column fill gap="xs">
          <Text variant="overline" color="accent">
            {overline}
          </Text>
          <Text variant="titleSmall">{name}</Text>
          <SeriesProgress tracks={tracks} />
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  artwork: { width: 96, minHeight: 104, alignSelf: 'stretch', borderRadius: radii.medium },
});
