import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHealthStoreName } from '@/hooks/useHealthStoreName';
import { usePermission } from '@/hooks/usePermission';

import { HealthSyncControls } from './HealthSyncControls';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function HealthSyncCard(): ReactNode {
  const { t } = useTranslation();
  const storeName = useHealthStoreName();
  const { status, requestAccess } = usePermission('health');
  if (status === undefined) return null;

  if (status === 'granted') {
    return (
      <Card title={storeName}>
        <HealthSyncControls />
      </Card>
    );
  }
  return (
    <Card title={storeName}>
      <ListRow
        icon={status === 'denied' ? 'heart-dislike-outline' : 'heart-outline'}
        title={t(`health.${status}.title`)}
        subtitle={t(`health.${status}.message`, { storeName })}
      />
      <Button
        variant="secondary"
        size="small"
        label={t(`health.${status}.action`, { storeName })}
        onPress={requestAccess}
      />
    </Card>
  );
}
