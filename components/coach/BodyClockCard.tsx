import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SHIFT_MINUTES } from '@/domain/coaching/circadianBedtime';
import type { TonightPlan } from '@/domain/coaching/tonightPlan';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';

import { AlertnessChart } from './AlertnessChart';
import { BedtimeReminderRow } from './BedtimeReminderRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function classifyPlan({
  debtMinutes,
  shiftMinutes,
}: TonightPlan): 'schedule' | 'steady' | 'earlier' | 'later' {
  if (debtMinutes === null) return 'schedule';
  if (shiftMinutes === 0) return 'steady';
  return shiftMinutes < 0 ? 'earlier' : 'later';
}

export function BodyClockCard({ plan }: { plan: TonightPlan }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDuration, formatMinuteOfDay } = useFormatter();
  const { goalHours } = useProfile();
  return (
    <Card title={t('coach.bodyClock.title')}>
      <Text variant="title">
        {t('coach.bodyClock.bedtime', { time: formatMinuteOfDay(plan.bedtimeMinute) })}
      </Text>
      <AlertnessChart plan={plan} />
      <Text variant="caption" color="textSecondary">
        {t(`coach.bodyClock.reasons.${classifyPlan(plan)}`, {
          goal: formatDuration(goalHours * 60),
          shift: formatDuration(Math.abs(plan.shiftMinutes)),
          usual: formatMinuteOfDay(plan.usualBedtimeMinute),
          midSleep: formatMinuteOfDay(plan.midSleepMinute),
          wake: formatMinuteOfDay(plan.wakeMinute),
        })}
      </Text>
      {plan.unreachedTarget === 'idealBedtime' && (
        <Text variant="caption" color="primaryText">
          {t('coach.bodyClock.unreached.idealBedtime', {
            time: formatMinuteOfDay(plan.idealBedtimeMinute),
            limit: formatDuration(MAX_SHIFT_MINUTES),
          })}
        </Text>
      )}
      <Button
        size="small"
        icon="moon"
        label={t('coach.setUpTonight')}
        onPress={() => router.navigate('/setup')}
      />
      <BedtimeReminderRow />
    </Card>
  );
}
