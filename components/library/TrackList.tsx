import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme';
import type { CatalogTrack } from '@/types/media';

import { TrackRow } from './TrackRow';
import { MiniPlayer } from '../player/MiniPlayer';

interface TrackListProps {
  tracks: CatalogTrack[];
  /** Shown only with tracks. */
  header?: ReactElement;
  emptyState: ReactElement;
  isNumbered?: boolean;
  hasTrashIcons?: boolean;
  getCaption?(track: CatalogTrack): string;
}

/** The body of a pushed screen that lists tracks, with its own mini player. */
export function TrackList({
  tracks,
  header,
  emptyState,
  isNumbered,
  hasTrashIcons,
  getCaption,
}: TrackListProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <FlashList
        data={tracks}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <TrackRow
            track={item}
            number={isNumbered ? index + 1 : undefined}
            hasTrashIcon={hasTrashIcons}
            caption={getCaption?.(item)}
          />
        )}
        ListHeaderComponent={tracks.length > 0 ? header : null}
        ListEmptyComponent={emptyState}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{
          paddingHorizontal: layout.screenMargin,
          paddingBottom: insets.bottom + layout.miniPlayerClearance,
        }}
      />
      <MiniPlayer bottomOffset={insets.bottom} />
    </>
  );
}
