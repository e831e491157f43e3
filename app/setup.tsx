import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmToneRow } from '@/components/alarm/AlarmToneRow';
import { AlarmSettings } from '@/components/setup/AlarmSettings';
import { SessionSoundRow } from '@/components/setup/SessionSoundRow';
import { SetupWarnings } from '@/components/setup/SetupWarnings';
import { SnoreRecordingRow } from '@/components/setup/SnoreRecordingRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';

export default function SessionSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const { sessionSetupStore, tracking } = useServices();
  const start = useMutation({
    mutationFn: () => tracking.startSession(sessionSetupStore.getState()),
  });
  return (
    <Screen
      header={<ScreenHeader exit="close" title={t('setup.title')} />}
      footer={<Button label={t('setup.start')} isBusy={start.isPending} onPress={start.mutate} />}
    >
      <SetupWarnings />
      <AlarmSettings />
      <Card>
        <SnoreRecordingRow />
        <Divider />
        <SessionSoundRow />
        <Divider />
        <AlarmToneRow />
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        {t('setup.placement')}
      </Text>
    </Screen>
  );
}
