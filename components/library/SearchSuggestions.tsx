import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectTracks } from '@/domain/library/collections';
import { groupByCategory } from '@/domain/library/sections';
import { useLanguageFilter } from '@/hooks/useLibrary';
import { useTrackText } from '@/hooks/useTrackText';
import { spacing } from '@/theme';
import { LIBRARY_KINDS } from '@/types/library';
import type { CatalogTrack } from '@/types/media';

import { ShelfHeader } from './ShelfHeader';
import { ThemeTile } from './ThemeTile';
import { Column, Row } from '../ui/Stack';

/** The themes of `tracks`, for a user who has not typed anything yet. */
export function SearchSuggestions({ tracks }: { tracks: CatalogTrack[] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguageFilter();
  const { formatCategory } = useTrackText();
  return (
    <Column gap="md">
      {LIBRARY_KINDS.map((kind) => {
        const groups = groupByCategory(selectTracks(tracks, { kind }, language));
        if (groups.length === 0) return null;
        return (
          <Column key={kind}>
            <ShelfHeader title={t(`library.tabs.${kind}`)} />
            <Row wrap style={styles.grid}>
              {groups.map(([category, [coverTrack]]) => (
                <View key={category} style={styles.cell}>
                  <ThemeTile
                    coverTrack={coverTrack}
                    label={formatCategory(category)}
                    onPress={() =>
                      router.navigate({ pathname: '/collection', params: { kind, category } })
                    }
                  />
                </View>
              ))}
            </Row>
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
});
