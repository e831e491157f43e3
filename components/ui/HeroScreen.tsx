import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { ILLUSTRATIONS, type IllustrationName } from '@/data/illustrations';
import { layout, spacing } from '@/theme';

import { HeroImage } from './HeroImage';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Column } from './Stack';
import { Text } from './Text';
import { TopScrim } from './TopScrim';

const HEADER_HEIGHT = layout.touchTarget + 2 * spacing.md;
/** Extends the illustration's faded edge behind the heading. */
const IMAGE_HEIGHT_FACTOR = 1.14;
/** The illustrations are square, and their subjects lie below the center. */
const TOP_CROP_FRACTION = 0.6;
const FADE_FRACTION = 0.35;
/** A taller illustration would lose subjects near its sides. */
const MAX_HEIGHT_TO_WIDTH_RATIO = 1.5;

interface HeroScreenProps {
  illustration: IllustrationName;
  overline?: string;
  title: string;
  /** Replaces the close button, at the same height. */
  header?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

function CroppedIllustration({
  name,
  availableHeight,
}: {
  name: IllustrationName;
  availableHeight: number;
}): ReactNode {
  const { width } = useSafeAreaFrame();
  const height = Math.min(availableHeight, width * MAX_HEIGHT_TO_WIDTH_RATIO);
  const topCrop = Math.round(Math.max(0, width - height) * TOP_CROP_FRACTION);
  const imageHeight = height + topCrop;
  const fadeStart = 1 - (FADE_FRACTION * height) / imageHeight;
  return (
    <View style={{ position: 'absolute', top: -topCrop, left: 0, right: 0, height: imageHeight }}>
      <HeroImage source={ILLUSTRATIONS[name]} height={imageHeight} fadeStart={fadeStart} />
    </View>
  );
}

/** A screen whose illustration takes only the height that the content and keyboard leave. */
export function HeroScreen({
  illustration,
  overline,
  title,
  header = <ScreenHeader exit="close" isOnImage />,
  footer,
  children,
}: HeroScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [spacerHeight, setSpacerHeight] = useState(0);
  const imageHeight = Math.round((insets.top + HEADER_HEIGHT + spacerHeight) * IMAGE_HEIGHT_FACTOR);
  return (
    <Screen
      background={
        <>
          <CroppedIllustration name={illustration} availableHeight={imageHeight} />
          <TopScrim height={insets.top + HEADER_HEIGHT} />
        </>
      }
      header={header}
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
