import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMinutesUntil, toMinuteOfDay } from '@/domain/time/timeOfDay';
import { useFormatter } from '@/hooks/useFormatter';
import type { SleepSchedule } from '@/types/profile';

import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Text } from '../ui/Text';
import { TimeRow } from '../ui/TimeRow';

interface ScheduleFieldsProps {
  schedule: SleepSchedule;
  onChange(changes: Partial<SleepSchedule>): void;
}

export function ScheduleFields({ schedule, onChange }: ScheduleFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { goalHours, targetBedtime, targetWake } = schedule;
  const inBedMinutes = getMinutesUntil(toMinuteOfDay(targetBedtime), toMinuteOfDay(targetWake));
  const isBelowGoal = inBedMinutes < goalHours * 60;
  const durations = {
    duration: formatDuration(inBedMinutes),
    goal: formatDuration(goalHours * 60),
  };
  return (
    <Card>
      <TimeRow
        icon="moon-outline"
        label={t('profile.bedtime')}
        value={targetBedtime}
        onChange={(time) => onChange({ targetBedtime: time })}
      />
      <TimeRow
        icon="sunny-outline"
        label={t('profile.wakeTime')}
        value={targetWake}
        onChange={(time) => onChange({ targetWake: time })}
      />
      <Divider />
      <Text variant="caption" color={isBelowGoal ? 'accent' : 'textMuted'} align="center">
        {t(isBelowGoal ? 'profile.timeInBedBelowGoal' : 'profile.timeInBed', durations)}
      </Text>
    </Card>
  );
}
