import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ILLUSTRATIONS, type IllustrationName } from '@/data/illustrations';
import { layout, spacing } from '@/theme';

import { HeroImage } from './HeroImage';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Column } from './Stack';
import { Text } from './Text';

const HEADER_HEIGHT = layout.touchTarget + 2 * spacing.md;
/** Extends the illustration's faded edge behind the heading. */
const IMAGE_HEIGHT_FACTOR = 1.14;

interface HeroScreenProps {
  illustration: IllustrationName;
  overline?: string;
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A modal screen whose illustration takes only the height that the content and keyboard leave. */
export function HeroScreen({
  illustration,
  overline,
  title,
  footer,
  children,
}: HeroScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [spacerHeight, setSpacerHeight] = useState(0);
  const imageHeight = Math.round((insets.top + HEADER_HEIGHT + spacerHeight) * IMAGE_HEIGHT_FACTOR);
  return (
    <Screen
      background={<HeroImage source={ILLUSTRATIONS[illustration]} height={imageHeight} />}
      header={<ScreenHeader exit="close" isOnImage />}
      footer={footer}
    >
      <View
        style={{ flexGrow: 1 }}
        onLayout={(event) => setSpacerHeight(event.nativeEvent.layout.height)}
      />
      <Column gap="xs">
        {overline !== undefined && (
          <Text variant="overline" color="accent">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
      </Column>
      {children}
    </Screen>
  );
}
