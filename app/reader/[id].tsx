import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KeepAwake } from '@/components/library/KeepAwake';
import { MissingTrackScreen } from '@/components/library/MissingTrackScreen';
import { StoryText } from '@/components/library/StoryText';
import { DimBackground } from '@/components/ui/DimBackground';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useTrack } from '@/hooks/useCatalog';

export default function ReaderScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const track = useTrack(id);
  if (!track) return <MissingTrackScreen />;
  return (
    <Screen
      background={<DimBackground />}
      header={
        <View style={{ opacity: 0.6 }}>
          <ScreenHeader />
        </View>
      }
    >
      <KeepAwake />
      <Text role="heading" variant="titleLarge" color="dimText">
        {track.title}
      </Text>
      <StoryText track={track} />
    </Screen>
  );
}
