import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAlarmProblems } from './useAlarmProblems';
import { useLowBatteryPercent } from './useLowBatteryPercent';
import { usePermission } from './usePermission';
import { useServices } from './useServices';

export interface SetupWarning {
  topic: 'alarm' | 'battery' | 'microphone' | 'screen';
  message: string;
  fix?: { label: string; onPress(): void };
}

/** Everything that could spoil tonight's alarm or tracking, the most serious first. */
export function useSetupWarnings(): SetupWarning[] {
  const { t } = useTranslation();
  const { platform, sessionSetupStore } = useServices();
  const { isAlarmOn, isSnoreRecordingOn } = useStore(sessionSetupStore);
  const { problems, fixProblem } = useAlarmProblems();
  const percent = useLowBatteryPercent();
  const microphone = usePermission('microphone');
  if (microphone.status === undefined) return [];

  const usesMicrophone = isSnoreRecordingOn && microphone.status === 'granted';
  const warnings = (isAlarmOn ? problems : []).map((problem): SetupWarning => ({
    topic: 'alarm',
    message: t(`setup.problems.${problem}.message`),
    fix: { label: t(`setup.problems.${problem}.fix`), onPress: () => fixProblem(problem) },
  }));
  if (percent !== null) {
    warnings.push({ topic: 'battery', message: t('tracking.lowBattery', { percent }) });
  }
  if (isSnoreRecordingOn && !usesMicrophone) {
    const isDenied = microphone.status === 'denied';
    warnings.push({
      topic: 'microphone',
      message: t('setup.snoring.denied'),
      fix: {
        label: t(isDenied ? 'common.openSettings' : 'onboarding.microphone.allow'),
        onPress: microphone.requestAccess,
      },
    });
  }
  if (platform.backgroundExecution.needsScreenOn(usesMicrophone)) {
    warnings.push({ topic: 'screen', message: t('setup.screenStaysOn') });
  }
  return warnings;
}
