import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { DAY_MS } from '@/domain/time/units';
import { useDirectorySize } from '@/hooks/useDirectorySize';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

import { StorageRow } from './StorageRow';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { OptionList } from '../ui/OptionList';
import { Text } from '../ui/Text';

const OLD_CLIP_AGE_DAYS = 30;

type DeletionScope = 'old' | 'all';

export function ClipStorageRow(): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const { history, platform } = useServices();
  const size = useDirectorySize('clips');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [scope, setScope] = useState<DeletionScope>('old');
  const closeSheet = (): void => setIsSheetOpen(false);

  const deletion = useMutation({
    async mutationFn() {
      const oldClipCutoff = platform.clock.getTime() - OLD_CLIP_AGE_DAYS * DAY_MS;
      await history.deleteClipsBefore(scope === 'old' ? oldClipCutoff : Number.MAX_SAFE_INTEGER);
      const remainingSize = await size.refetch({ throwOnError: true });
      return (size.data ?? 0) - (remainingSize.data ?? 0);
    },
    onSuccess(freedBytes) {
      closeSheet();
      if (freedBytes === 0) toast.info(t('settings.clips.nothingDeleted'));
      else toast.success(t('settings.clips.freed', { size: formatFileSize(freedBytes) }));
    },
  });

  return (
    <>
      <StorageRow
        icon="recording-outline"
        title={t('settings.clips.title')}
        sizeBytes={size.data}
        onPress={size.data ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <BottomSheet title={t('settings.clips.sheetTitle')} onClose={closeSheet}>
          <Text color="textSecondary">{t('settings.clips.message')}</Text>
          <OptionList<DeletionScope>
            label={t('settings.clips.title')}
            options={[
              { value: 'old', label: t('settings.clips.old', { count: OLD_CLIP_AGE_DAYS }) },
              { value: 'all', label: t('settings.clips.all') },
            ]}
            value={scope}
            onChange={setScope}
          />
          <Button
            variant="danger"
            label={t('settings.clips.delete')}
            isBusy={deletion.isPending}
            onPress={deletion.mutate}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
