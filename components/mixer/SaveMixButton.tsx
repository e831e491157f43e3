import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import { getTimerMin } from '@/stores/playbackStore';
import type { Mix } from '@/types/mix';
import type { ActiveMix } from '@/types/playback';

import { MixNameForm } from './MixNameForm';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';

export function SaveMixButton({ activeMix }: { activeMix: ActiveMix }): ReactNode {
  const { t } = useTranslation();
  const { mixes, playback } = useServices();
  const openPaywall = useOpenPaywall();
  const savedMix = useStore(mixes.store, (state) =>
    state.mixes.find(({ id }) => id === activeMix.id),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const settings = {
    layers: activeMix.layers.map(({ trackId, volume }) => ({ trackId, volume })),
    masterVolume: activeMix.masterVolume,
    isDriftOn: activeMix.isDriftOn,
    timerMin: usePlayback(getTimerMin),
  };
  const update = useMutation({
    mutationFn: (id: string) => mixes.updateMix(id, settings),
    onSuccess: handleResult,
  });

  function handleResult(mix: Mix | null): void {
    setIsSheetOpen(false);
    if (mix === null) return openPaywall('savedMixes');
    playback.setMixLabel({ id: mix.id, title: mix.name });
    toast.success(t('mixer.saved'));
  }

  function handlePress(): void {
    if (savedMix || mixes.canCreateMix()) setIsSheetOpen(true);
    else openPaywall('savedMixes');
  }

  return (
    <>
      <Button variant="secondary" label={t('mixer.save')} onPress={handlePress} />
      {isSheetOpen && (
        <BottomSheet title={t('mixer.save')} onClose={() => setIsSheetOpen(false)}>
          {savedMix && (
            <Button
              variant="secondary"
              label={t('mixer.saveChanges', { name: savedMix.name })}
              isBusy={update.isPending}
              onPress={() => update.mutate(savedMix.id)}
            />
          )}
          {mixes.canCreateMix() && (
            <MixNameForm
              initialName={savedMix ? '' : (activeMix.title ?? '')}
              submitLabel={t(savedMix ? 'mixer.saveAsNew' : 'common.save')}
              onSubmit={async (name) => handleResult(await mixes.createMix(name, settings))}
            />
          )}
        </BottomSheet>
      )}
    </>
  );
}
