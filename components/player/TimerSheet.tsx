import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { usePlayback } from '@/hooks/usePlayback';
import { useServices } from '@/hooks/useServices';
import type { LibraryKind } from '@/types/library';
import { TIMER_OPTIONS_MIN } from '@/types/mix';
import type { TimerSetting } from '@/types/playback';

import { BottomSheet } from '../ui/BottomSheet';
import { OptionList } from '../ui/OptionList';
import { Text } from '../ui/Text';

export function TimerSheet({ kind, onClose }: { kind: LibraryKind; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { playback } = useServices();
  const timer = usePlayback((state) => state.timer);

  function selectTimer(nextTimer: TimerSetting): void {
    playback.setTimer(nextTimer);
    onClose();
  }

  return (
    <BottomSheet title={t('player.timer.title')} onClose={onClose}>
      <Text color="textSecondary">{t('player.timer.hint')}</Text>
      <OptionList<TimerSetting>
        label={t('player.timer.title')}
        options={[
          { value: 'endOfTrack', label: t(`player.timer.endOf.${kind}`) },
          ...TIMER_OPTIONS_MIN.map((value) => ({
            value,
            label: value === null ? t('common.off') : formatDuration(value),
          })),
        ]}
        value={timer}
        onChange={selectTimer}
      />
    </BottomSheet>
  );
}
