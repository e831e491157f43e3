import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';

import { ToggleRow } from '../ui/ToggleRow';

export function SnoreRecordingRow(): ReactNode {
  const { t } = useTranslation();
  const { sessionSetupStore } = useServices();
  const isRequested = useStore(sessionSetupStore, (setup) => setup.isSnoreRecordingOn);
  const microphone = usePermission('microphone');
  const isGranted = microphone.status === 'granted';

  function handleChange(isSnoreRecordingOn: boolean): void {
    sessionSetupStore.setState({ isSnoreRecordingOn });
    if (isSnoreRecordingOn && !isGranted) microphone.requestAccess();
  }

  return (
    <ToggleRow
      icon="mic-outline"
      title={t('setup.snoring.title')}
      subtitle={t('setup.snoring.subtitle')}
      isOn={isRequested && isGranted}
      onChange={handleChange}
    />
  );
}
