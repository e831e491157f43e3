import { Children, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { layout, spacing } from '@/theme';

import { ShelfHeader, type ShelfHeaderProps } from './ShelfHeader';

/** A shelf is not virtualized; "See all" opens a list that is. */
export const MAX_TILE_COUNT = 8;
/** Part of a third tile shows that the shelf scrolls. */
const VISIBLE_TILE_COUNT = 2.25;

/** A titled row of tiles that scrolls to the edges of the screen. */
export function Shelf({
  children,
  ...titleProps
}: ShelfHeaderProps & { children: ReactNode[] }): ReactNode {
  const contentWidth = useSafeAreaFrame().width - 2 * layout.screenMargin;
  const width = (contentWidth - spacing.md) / (children.length > 2 ? VISIBLE_TILE_COUNT : 2);
  return (
    <View role="group" aria-label={titleProps.title} style={styles.shelf}>
      <View style={styles.content}>
        <ShelfHeader {...titleProps} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {Children.map(children, (tile) => (
          <View style={{ width }}>{tile}</View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: layout.screenMargin },
});
