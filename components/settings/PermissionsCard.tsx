import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PERMISSION_ICONS } from '@/data/permissionIcons';
import { useEnvironment } from '@/hooks/useEnvironment';
import { usePermission } from '@/hooks/usePermission';
import { PERMISSION_NAMES, type PermissionName } from '@/types/platform/system';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const { t } = useTranslation();
  const { healthStore } = useEnvironment().platform;
  const { status, requestAccess } = usePermission(name);
  const canRequest = status === 'undetermined' || status === 'denied';
  return (
    <ListRow
      icon={PERMISSION_ICONS[name]}
      title={name === 'health' ? healthStore.name : t(`settings.permissions.names.${name}`)}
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
      {PERMISSION_NAMES.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </Card>
  );
}
