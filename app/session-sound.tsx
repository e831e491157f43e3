import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { TimerControl } from '@/components/mixer/TimerControl';
import { MixOption } from '@/components/setup/MixOption';
import { SoundOption } from '@/components/setup/SoundOption';
import { TrackOption } from '@/components/setup/TrackOption';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconBadge } from '@/components/ui/IconBadge';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { selectTracks } from '@/domain/library/collections';
import { useCatalog, useTrack } from '@/hooks/useCatalog';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useGoBack } from '@/hooks/useGoBack';
import { useLanguageFilter } from '@/hooks/useLibrary';
import { useServices } from '@/hooks/useServices';
import { useSessionSound } from '@/hooks/useSessionSound';
import { useStarterMixes } from '@/hooks/useStarterMixes';
import { joinDetails } from '@/hooks/useTrackText';
import type { CatalogTrack } from '@/types/media';
import type { PlayableMix } from '@/types/mix';

const SOUND_KINDS = ['mix', 'music', 'story', 'meditation'] as const;

export default function SessionSoundScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { mixes, sessionSetupStore } = useServices();
  const savedMixes = useStore(mixes.store, (state) => state.mixes);
  const starterMixes = useStarterMixes();
  const tracks = useCatalog((state) => state.tracks);
  const language = useLanguageFilter();
  const contentPadding = useContentPadding();
  const { sound, description, isUnavailable } = useSessionSound();
  const chosenTrack = useTrack(sound?.id ?? '');
  const chosenKind = SOUND_KINDS.find((value) => value === chosenTrack?.kind) ?? 'mix';
  const [kind, setKind] = useState(chosenKind);
  const hasTimer = kind === chosenKind && (kind === 'mix' || kind === 'music');

  const header = (
    <>
      <ScreenHeader title={t('mixer.session.title')} />
      <SegmentedControl
        label={t('mixer.session.title')}
        options={SOUND_KINDS.map((value) => ({
          value,
          label: t(value === 'mix' ? 'mixer.session.mixes' : `library.tabs.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
    </>
  );
  const footer = (
    <>
      {sound && hasTimer && (
        <TimerControl
          value={sound.timerMin}
          onChange={(timerMin) => sessionSetupStore.setState({ sound: { ...sound, timerMin } })}
        />
      )}
      {sound && (
        <Text variant="caption" color="textMuted" align="center">
          {isUnavailable || kind === chosenKind
            ? description
            : joinDetails([sound.title, description])}
        </Text>
      )}
      <Button label={t('common.done')} onPress={goBack} />
    </>
  );
  const noSoundOption = (
    <SoundOption
      id={null}
      title={t('mixer.session.none')}
      artwork={<IconBadge icon="volume-mute-outline" />}
      onPress={() => sessionSetupStore.setState({ sound: null })}
    />
  );

  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      <FlashList<PlayableMix | CatalogTrack>
        key={kind}
        data={
          kind === 'mix'
            ? [...savedMixes, ...starterMixes]
            : selectTracks(tracks, { kind }, language)
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) =>
          'layers' in item ? <MixOption mix={item} /> : <TrackOption track={item} />
        }
        ListHeaderComponent={noSoundOption}
        ListEmptyComponent={
          <Banner tone="info" icon="cloud-offline-outline" message={t('mixer.session.noTracks')} />
        }
        contentContainerStyle={contentPadding}
        showsVerticalScrollIndicator={false}
      />
    </Screen>
  );
}
