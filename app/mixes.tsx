import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ShelfHeader } from '@/components/library/ShelfHeader';
import { MixCard } from '@/components/mixer/MixCard';
import { SavedMixCard } from '@/components/mixer/SavedMixCard';
import { MiniPlayer } from '@/components/player/MiniPlayer';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useServices } from '@/hooks/useServices';
import { useStarterMixes } from '@/hooks/useStarterMixes';
import { layout } from '@/theme';
import { clamp } from '@/utils/clamp';

export default function MyMixesScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const openPaywall = useOpenPaywall();
  const { store, moveMix } = useServices().mixes;
  const mixes = useStore(store, (state) => state.mixes);
  const starterMixes = useStarterMixes();
  const reordering = useMutation({
    async mutationFn({ from, to }: ReorderableListReorderEvent) {
      const movedMix = await moveMix(from, clamp(to, 0, mixes.length - 1));
      if (movedMix === null) openPaywall('savedMixes');
    },
  });

  const emptyCard = (
    <Card>
      <ListRow
        icon="add"
        title={t('mixer.list.emptyTitle')}
        subtitle={t('mixer.list.emptyMessage')}
        onPress={() => router.dismissTo('/sounds')}
      />
    </Card>
  );
  const starterSection = (
    <>
      <ShelfHeader title={t('mixer.list.starters')} />
      {starterMixes.map((mix) => (
        <MixCard key={mix.id} mix={mix} />
      ))}
    </>
  );
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t('mixer.myMixes')} />}>
      <ReorderableList
        data={mixes}
        keyExtractor={(mix) => mix.id}
        renderItem={({ item, index }) => (
          <SavedMixCard
            mix={item}
            index={index}
            onMove={(to) => reordering.mutate({ from: index, to })}
          />
        )}
        ListEmptyComponent={emptyCard}
        ListFooterComponent={starterSection}
        contentContainerStyle={{
          paddingHorizontal: layout.screenMargin,
          paddingBottom: insets.bottom + layout.miniPlayerClearance,
        }}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onReorder={reordering.mutate}
      />
      <MiniPlayer bottomOffset={insets.bottom} />
    </Screen>
  );
}
