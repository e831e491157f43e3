import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAlarmProblems } from '@/hooks/useAlarmProblems';
import { useLowBatteryPercent } from '@/hooks/useLowBatteryPercent';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/hooks/useServices';

import { Banner } from '../ui/Banner';

/** Everything that could spoil tonight's tracking or alarm, each with its fix. */
export function SetupWarnings(): ReactNode {
  const { t } = useTranslation();
  const { platform, sessionSetupStore } = useServices();
  const { isAlarmOn, isSnoreRecordingOn } = useStore(sessionSetupStore);
  const { problems, fixProblem } = useAlarmProblems();
  const percent = useLowBatteryPercent();
  const microphone = usePermission('microphone');
  if (microphone.status === undefined) return null;

  const usesMicrophone = isSnoreRecordingOn && microphone.status === 'granted';
  return (
    <>
      {isAlarmOn &&
        problems.map((problem) => (
          <Banner
            key={problem}
            icon="alarm-outline"
            message={t(`setup.problems.${problem}.message`)}
            action={{
              label: t(`setup.problems.${problem}.fix`),
              onPress: () => fixProblem(problem),
            }}
          />
        ))}
      {percent !== null && (
        <Banner icon="battery-dead-outline" message={t('tracking.lowBattery', { percent })} />
      )}
      {isSnoreRecordingOn && !usesMicrophone && (
        <Banner
          icon="mic-off-outline"
          message={t('setup.snoring.denied')}
          action={{
            label: t(
              microphone.status === 'denied'
                ? 'common.openSettings'
                : 'onboarding.microphone.allow',
            ),
            onPress: microphone.requestAccess,
          }}
        />
      )}
      {platform.backgroundExecution.needsScreenOn(usesMicrophone) && (
        <Banner tone="info" icon="phone-portrait-outline" message={t('setup.screenStaysOn')} />
      )}
    </>
  );
}
