import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasTranscript } from '@/domain/catalog/tracks';
import { useLibrary } from '@/hooks/useLibrary';
import { useOpenTrack } from '@/hooks/useOpenTrack';
import { usePlayback } from '@/hooks/usePlayback';
import { layout, radii, spacing } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { DownloadControl } from './DownloadControl';
import { TrackArtwork } from './TrackArtwork';
import { TrackCaption } from './TrackCaption';
import { TrackNumber } from './TrackNumber';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface TrackRowProps {
  track: CatalogTrack;
  caption?: string;
  /** Shown in place of the cover. */
  number?: number;
  hasTrashIcon?: boolean;
}

export function TrackRow({ track, caption, number, hasTrashIcon }: TrackRowProps): ReactNode {
  const { t } = useTranslation();
  const { openTrack, openReader } = useOpenTrack();
  const { id, kind, title } = track;
  const isActive = usePlayback(({ activeTrack }) => activeTrack?.track.id === id);
  const isCompleted = useLibrary(({ progressByTrackId }) => progressByTrackId.get(id)?.isCompleted);
  return (
    <Row>
      <Touchable style={styles.summary} onPress={() => openTrack(track)}>
        {number === undefined ? (
          <TrackArtwork track={track} badgeInset={spacing.xs} style={styles.artwork} />
        ) : (
          <TrackNumber track={track} number={number} />
        )}
        <Column fill>
          <Text variant="bodyStrong" color={isActive ? 'primaryText' : 'text'} numberOfLines={3}>
            {title}
          </Text>
          <Row gap="xs">
            {isCompleted && (
              <View role="img" aria-label={t('library.completed')}>
                <Icon name="checkmark-circle" size={16} color="success" />
              </View>
            )}
            <TrackCaption track={track} text={caption} />
          </Row>
        </Column>
      </Touchable>
      {kind === 'kidsStory' && hasTranscript(track) && (
        <Touchable
          aria-label={t('library.reader.openTitle', { title })}
          style={styles.button}
          onPress={() => openReader(track)}
        >
          <Icon name="reader-outline" size={22} color="primaryText" />
        </Touchable>
      )}
      <DownloadControl track={track} hasTrashIcon={hasTrashIcon}>
        {({ icon, label, onPress }) => (
          <Touchable aria-label={label} style={styles.button} onPress={onPress}>
            {icon}
          </Touchable>
        )}
      </DownloadControl>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  artwork: { width: 68, height: 68, borderRadius: radii.medium },
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
