import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

export function DownloadsSummary(): ReactNode {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const { formatFileSize } = useFormatter();
  const completed = useStore(downloads.store, (state) => state.completed);
  const [isConfirming, setIsConfirming] = useState(false);
  const sizeBytes = [...completed.values()].reduce(
    (total, { track }) => total + track.fileSizeBytes,
    0,
  );

  async function removeAllDownloads(): Promise<void> {
    for (const trackId of completed.keys()) await downloads.removeDownload(trackId);
  }

  return (
    <Row justify="space-between" gap="md">
      <Text color="textSecondary">
        {t('library.downloads.usage', { size: formatFileSize(sizeBytes) })}
      </Text>
      {completed.size > 0 && (
        <TextButton
          label={t('library.downloads.removeAll')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('library.downloads.removeAllQuestion')}
          message={t('library.downloads.removeAllMessage')}
          confirmLabel={t('library.downloads.remove')}
          onConfirm={removeAllDownloads}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}
