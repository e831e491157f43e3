import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ALARM_TONE_ASSETS } from '@/data/alarmTones';
import { useServices } from '@/hooks/useServices';
import { ALARM_TONE_IDS, type AlarmToneId } from '@/types/alarm';

import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { OptionList } from '../ui/OptionList';
import { Text } from '../ui/Text';

export function AlarmToneRow(): ReactNode {
  const { t } = useTranslation();
  const { previewPlayer, sessionSetupStore } = useServices();
  const selectedToneId = useStore(sessionSetupStore, (setup) => setup.toneId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selection = useMutation({
    async mutationFn(toneId: AlarmToneId) {
      sessionSetupStore.setState({ toneId });
      await previewPlayer.play(toneId, { assetId: ALARM_TONE_ASSETS[toneId] });
    },
  });

  function closeSheet(): void {
    previewPlayer.stop();
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="notifications-outline"
        title={t('alarm.tone')}
        subtitle={t(`alarm.tones.${selectedToneId}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={t('alarm.tone')} onClose={closeSheet}>
          <Text color="textSecondary">{t('alarm.toneHint')}</Text>
          <OptionList
            label={t('alarm.tone')}
            options={ALARM_TONE_IDS.map((toneId) => ({
              value: toneId,
              label: t(`alarm.tones.${toneId}`),
            }))}
            value={selectedToneId}
            onChange={selection.mutate}
          />
          <Button label={t('common.done')} onPress={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
