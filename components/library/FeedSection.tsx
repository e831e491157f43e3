import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LibrarySection } from '@/domain/library/sections';
import { useFavoriteTracks, useStartedTracks } from '@/hooks/useLibrary';
import { useTrackText } from '@/hooks/useTrackText';
import { layout, spacing } from '@/theme';
import type { LibraryKind } from '@/types/library';

import { ContinueCard } from './ContinueCard';
import { FeaturedCard } from './FeaturedCard';
import { KidsStoryCard } from './KidsStoryCard';
import { MusicShelf } from './MusicShelf';
import { SeriesCard } from './SeriesCard';
import { ShelfHeader } from './ShelfHeader';
import { TrackShelf } from './TrackShelf';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { ListRow } from '../ui/ListRow';
import { Column } from '../ui/Stack';

const MAX_CONTINUE_COUNT = 2;

function Inset({ children }: { children: ReactNode }): ReactNode {
  return <Column style={styles.inset}>{children}</Column>;
}

function ContinueSection({ kind }: { kind: LibraryKind }): ReactNode {
  const { t } = useTranslation();
  const startedTracks = useStartedTracks().others.filter(({ track }) => track.kind === kind);
  if (startedTracks.length === 0) return null;
  return (
    <Inset>
      <ShelfHeader title={t('library.continueListening')} />
      <Column role="group" aria-label={t('library.continueListening')} gap="sm">
        {startedTracks.slice(0, MAX_CONTINUE_COUNT).map((entry) => (
          <ContinueCard key={entry.track.id} {...entry} />
        ))}
      </Column>
    </Inset>
  );
}

function FavoritesSection({ kind }: { kind: LibraryKind }): ReactNode {
  const { t } = useTranslation();
  const tracks = useFavoriteTracks(kind);
  return (
    <TrackShelf
      title={t('library.favorites.title')}
      tracks={tracks}
      filter={{ kind, favorites: 'true' }}
    />
  );
}

function BreathingSection(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Inset>
      <Card>
        <ListRow
          leading={<IconBadge icon="leaf" tone="success" />}
          title={t('library.breathing.title')}
          subtitle={t('library.breathing.subtitle')}
          onPress={() => router.navigate('/breathing')}
        />
      </Card>
    </Inset>
  );
}

export function FeedSection({
  kind,
  section,
}: {
  kind: LibraryKind;
  section: LibrarySection;
}): ReactNode {
  const { t } = useTranslation();
  const { formatCategory } = useTrackText();
  switch (section.type) {
    case 'featured':
      return (
        <Inset>
          <FeaturedCard kind={kind} track={section.track} />
        </Inset>
      );
    case 'kidsStory':
      return (
        <Inset>
          <KidsStoryCard track={section.track} />
        </Inset>
      );
    case 'series':
      return (
        <Inset>
          <SeriesCard series={section.series} />
        </Inset>
      );
    case 'continue':
      return <ContinueSection kind={kind} />;
    case 'favorites':
      return <FavoritesSection kind={kind} />;
    case 'breathing':
      return <BreathingSection />;
    case 'musicCollections':
      return <MusicShelf category={section.category} collections={section.collections} />;
    case 'category': {
      const { category, tracks } = section;
      return (
        <TrackShelf title={formatCategory(category)} tracks={tracks} filter={{ kind, category }} />
      );
    }
    case 'others':
      return <TrackShelf title={t('library.explore')} tracks={section.tracks} filter={{ kind }} />;
  }
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: layout.screenMargin, paddingBottom: spacing.md },
});
