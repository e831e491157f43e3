import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { PixelRatio, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { chunk } from 'simple-statistics';

import { getCategoryArt } from '@/data/soundCategories';
import { colors, layout, radii, spacing } from '@/theme';

import { CoverCaption } from '../library/CoverCaption';
import type { ChoiceProps } from '../ui/OptionList';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ROW_COUNT = 2;
/** The part of a column at the edge shows that the grid scrolls. */
const VISIBLE_COLUMN_COUNT = 3.3;
/** Leaves room for sounds below the grid on a short phone. */
const MAX_TILE_HEIGHT_FRACTION = 0.13;
const OUTLINE_WIDTH = 2;

export function CategoryGrid({ label, options, value, onChange }: ChoiceProps<string>): ReactNode {
  const frame = useSafeAreaFrame();
  const tileSize = (frame.width - layout.screenMargin) / VISIBLE_COLUMN_COUNT;
  const width = Math.round(tileSize * Math.max(1, PixelRatio.getFontScale()));
  const height = Math.round(Math.min(tileSize, frame.height * MAX_TILE_HEIGHT_FRACTION));
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.grid}
      contentContainerStyle={styles.content}
    >
      {chunk([...options], ROW_COUNT).map((column) => (
        <View key={column[0].value}>
          {column.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              hasHaptics
              style={[
                styles.tile,
                { width, minHeight: height },
                option.value === value && styles.selectedTile,
              ]}
              onPress={() => onChange(option.value)}
            >
              <View style={styles.artwork}>
                <Image
                  aria-hidden
                  source={getCategoryArt(option.value)}
                  style={StyleSheet.absoluteFill}
                />
                <CoverCaption fadeHeight={spacing.lg} style={styles.caption}>
                  <Text variant="captionStrong" numberOfLines={2}>
                    {option.label}
                  </Text>
                </CoverCaption>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -layout.screenMargin },
  content: { paddingHorizontal: layout.screenMargin - 2 * OUTLINE_WIDTH },
  tile: {
    padding: OUTLINE_WIDTH,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: radii.medium + 2 * OUTLINE_WIDTH,
    borderColor: colors.transparent,
  },
  selectedTile: { borderColor: colors.primaryText },
  artwork: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.medium,
  },
  caption: { padding: spacing.sm, paddingTop: 0 },
});
