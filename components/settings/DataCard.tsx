import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDirectorySize } from '@/hooks/useDirectorySize';
import { useLimits } from '@/hooks/useLimits';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';

import { ClipStorageRow } from './ClipStorageRow';
import { StorageRow } from './StorageRow';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function DataCard(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openPaywall = useOpenPaywall();
  const { canExport } = useLimits();
  const downloadsSize = useDirectorySize('downloads');
  return (
    <Card title={t('settings.data.title')}>
      <StorageRow
        icon="download-outline"
        title={t('settings.data.downloads')}
        sizeBytes={downloadsSize.data}
        onPress={() => router.navigate('/downloads')}
      />
      <ClipStorageRow />
      <ListRow
        icon="share-outline"
        title={t('settings.data.export')}
        subtitle={t('settings.data.exportHint')}
        trailing={!canExport && <Icon name="lock-closed" size={14} color="accent" />}
        onPress={() => (canExport ? router.navigate('/export') : openPaywall('export'))}
      />
    </Card>
  );
}
