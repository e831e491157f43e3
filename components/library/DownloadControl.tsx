import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import { isBundled } from '@/domain/catalog/tracks';
import { useFormatter } from '@/hooks/useFormatter';
import { useMediaAction } from '@/hooks/useMediaAction';
import { useServices } from '@/hooks/useServices';
import type { CatalogTrack } from '@/types/media';

import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { ProgressRing } from '../ui/ProgressRing';

const ICON_SIZE = 24;

interface DownloadAction {
  icon: ReactNode;
  /** For a screen reader: names the action and the track. */
  label: string;
  caption: string;
  onPress(): void;
}

interface DownloadControlProps {
  track: CatalogTrack;
  /** For the list of downloads, where marking each row as stored would say nothing. */
  hasTrashIcon?: boolean;
  children(action: DownloadAction): ReactNode;
}

/** Starts, cancels or removes a download. `children` draws the button. */
export function DownloadControl({
  track,
  hasTrashIcon,
  children,
}: DownloadControlProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { downloads } = useServices();
  const runAction = useMediaAction();
  const { id, title } = track;
  const percent = useStore(downloads.store, ({ percents }) => percents.get(id));
  const isDownloaded = useStore(downloads.store, ({ completed }) => completed.has(id));
  const [confirmingId, setConfirmingId] = useState<string | null>(null);

  function getAction(): DownloadAction {
    const completeIcon = <Icon name="arrow-down-circle" size={ICON_SIZE} color="success" />;
    if (isBundled(track)) {
      const caption = t('library.downloads.builtIn');
      return {
        icon: completeIcon,
        label: caption,
        caption,
        onPress: () => toast(t('library.downloads.builtInHint')),
      };
    }
    if (isDownloaded) {
      return {
        icon: hasTrashIcon ? <Icon name="trash-outline" color="textMuted" /> : completeIcon,
        label: t('library.downloads.removeTitle', { title }),
        caption: t('library.downloads.downloaded'),
        onPress: () => setConfirmingId(id),
      };
    }
    if (percent !== undefined) {
      return {
        icon: (
          <ProgressRing fraction={percent / 100} size={ICON_SIZE}>
            <Icon name="stop" size={10} color="primaryText" />
          </ProgressRing>
        ),
        label: t('library.downloads.cancelTitle', { title, percent: formatPercent(percent) }),
        caption: formatPercent(percent),
        onPress: () => downloads.cancelDownload(id),
      };
    }
    return {
      icon: <Icon name="arrow-down-circle-outline" size={ICON_SIZE} color="primaryText" />,
      label: t('library.downloads.downloadTitle', { title }),
      caption: t('library.downloads.download'),
      onPress: () => runAction(() => downloads.downloadTrack(track)),
    };
  }

  return (
    <>
      {children(getAction())}
      {confirmingId === id && (
        <ConfirmSheet
          title={t('library.downloads.removeQuestion')}
          message={t('library.downloads.removeMessage', { title })}
          confirmLabel={t('library.downloads.remove')}
          onConfirm={() => downloads.removeDownload(id)}
          onClose={() => setConfirmingId(null)}
        />
      )}
    </>
  );
}
