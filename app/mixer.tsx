import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MixControls } from '@/components/mixer/MixControls';
import { SaveMixButton } from '@/components/mixer/SaveMixButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroImage } from '@/components/ui/HeroImage';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getCategoryArt } from '@/data/soundCategories';
import { useNowPlaying } from '@/hooks/useNowPlaying';
import { usePlayback } from '@/hooks/usePlayback';
import { usePlaybackToggle } from '@/hooks/usePlaybackToggle';
import { layout } from '@/theme';

export default function MixerScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const activeMix = usePlayback((state) => state.activeMix);
  const nowPlaying = useNowPlaying();
  const toggle = usePlaybackToggle();
  const openSounds = (): void => router.dismissTo('/sounds');
  const header = (
    <ScreenHeader
      exit="collapse"
      isOnImage
      title={t('mixer.title')}
      trailing={
        <IconButton
          icon="albums-outline"
          tone="onImage"
          label={t('mixer.myMixes')}
          onPress={() => router.navigate('/mixes')}
        />
      }
    />
  );

  if (!activeMix || !nowPlaying) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="options"
          illustration="rain"
          title={t('mixer.empty.title')}
          message={t('mixer.empty.message')}
          action={{ label: t('mixer.empty.action'), onPress: openSounds }}
        />
      </Screen>
    );
  }

  const footer = (
    <Row gap="md">
      <Column fill>
        <SaveMixButton activeMix={activeMix} />
      </Column>
      <IconButton tone="primary" size={layout.buttonHeight} {...toggle} />
    </Row>
  );
  const artwork = getCategoryArt(nowPlaying.coverTrack?.category);
  return (
    <Screen
      header={header}
      footer={footer}
      background={<HeroImage source={artwork} height="38%" fadeStart={0.15} />}
    >
      <Column justify="flex-end" style={styles.heading}>
        <Text role="heading" variant="titleLarge">
          {nowPlaying.title}
        </Text>
        <Text color="textSecondary">{nowPlaying.subtitle}</Text>
      </Column>
      <MixControls activeMix={activeMix} onAddSound={openSounds} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, minHeight: 128 },
});
