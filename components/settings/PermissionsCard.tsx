import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PERMISSION_ICONS } from '@/data/permissionIcons';
import { usePermission } from '@/hooks/usePermission';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** `HealthSyncCard` shows the health permission. */
const LISTED_PERMISSIONS = ['microphone', 'motion', 'notifications'] as const;

function PermissionRow({ name }: { name: (typeof LISTED_PERMISSIONS)[number] }): ReactNode {
  const { t } = useTranslation();
  const { status, requestAccess } = usePermission(name);
  const canRequest = status === 'undetermined' || status === 'denied';
  return (
    <ListRow
      icon={PERMISSION_ICONS[name]}
      title={t(`settings.permissions.names.${name}`)}
      subtitle={status && t(`settings.permissions.statuses.${status}`)}
      trailing={status === 'granted' && <Icon name="checkmark-circle" color="success" />}
      onPress={canRequest ? requestAccess : undefined}
    />
  );
}

export function PermissionsCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('settings.permissions.title')}>
      {LISTED_PERMISSIONS.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </Card>
  );
}
