import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';

import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

interface StorageRowProps {
  icon: IconName;
  title: string;
  /** Undefined while it is unknown. */
  sizeBytes: number | undefined;
  onPress?(): void;
}

export function StorageRow({ sizeBytes, ...rowProps }: StorageRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();

  function describeSize(): string {
    if (sizeBytes === undefined) return t('common.noValue');
    return sizeBytes === 0 ? t('settings.data.empty') : formatFileSize(sizeBytes);
  }

  return <ListRow {...rowProps} subtitle={describeSize()} />;
}
