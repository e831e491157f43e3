import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import { useHealthStoreName } from '@/hooks/useHealthStoreName';
import { useHealthSync } from '@/hooks/useHealthSync';
import { useServices } from '@/hooks/useServices';

import { Banner } from '../ui/Banner';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { ToggleRow } from '../ui/ToggleRow';

export function HealthSyncControls(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { healthSync, platform } = useServices();
  const { isReadOn, isWriteOn, isSyncing, lastResult } = useHealthSync();
  const hasReadFailed = isReadOn && lastResult?.hasReadFailed;
  const hasWriteFailed = isWriteOn && lastResult?.hasWriteFailed;
  const storeName = useHealthStoreName();
  const settings = useMutation({ mutationFn: () => platform.permissions.openSettings('health') });
  const checkAccess = { label: t('health.checkAccess'), onPress: settings.mutate };

  function describeStatus(): string {
    if (isSyncing || lastResult === null) return t('health.status.syncing');
    const hasFailed = hasReadFailed || hasWriteFailed;
    const time = formatTime(lastResult.time);
    return t(hasFailed ? 'health.status.failed' : 'health.status.synced', { time });
  }

  return (
    <>
      <ToggleRow
        icon="arrow-up-outline"
        title={t('health.write.title')}
        subtitle={t('health.write.subtitle', { storeName })}
        isOn={isWriteOn}
        onChange={healthSync.setWriteOn}
      />
      {hasWriteFailed && (
        <Banner
          icon="alert-circle-outline"
          message={t('health.write.failed', { storeName })}
          action={checkAccess}
        />
      )}
      <Divider />
      <ToggleRow
        icon="arrow-down-outline"
        title={t('health.read.title')}
        subtitle={t('health.read.subtitle')}
        isOn={isReadOn}
        onChange={healthSync.setReadOn}
      />
      {hasReadFailed && (
        <Banner
          icon="alert-circle-outline"
          message={t('health.read.failed', { storeName })}
          action={checkAccess}
        />
      )}
      {(isReadOn || isWriteOn) && (
        <>
          <Divider />
          <Row justify="space-between" gap="md">
            <Text aria-live="polite" variant="caption" color="textMuted">
              {describeStatus()}
            </Text>
            <TextButton label={t('health.syncNow')} onPress={() => void healthSync.syncNights()} />
          </Row>
        </>
      )}
    </>
  );
}
