import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';
import { useStore } from 'zustand';

import { toMinuteOfDay } from '@/domain/time/timeOfDay';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useProfile';
import { useServices } from '@/hooks/useServices';
import { useTonightPlan } from '@/hooks/useTonightPlan';
import { colors, spacing } from '@/theme';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';

export function TonightPlanCard(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatDuration, formatMinuteOfDay } = useFormatter();
  const { goalHours } = useProfile();
  const { bedtimeMinute, recoveryMinutes } = useTonightPlan();
  const { isAlarmOn, smartWindowMin, wakeTime } = useStore(useServices().sessionSetupStore);
  const goal = (
    <Text variant="caption" color="textMuted">
      {t('home.plan.goal', { duration: formatDuration(goalHours * 60) })}
      {recoveryMinutes > 0 &&
        ` ${t('coach.debt.extra', { duration: formatDuration(recoveryMinutes) })}`}
    </Text>
  );
  return (
    <Card
      title={t('setup.title')}
      titleAccessory={goal}
      style={{ backgroundColor: colors.cardOnImage }}
    >
      <Row gap="sm" align="flex-end">
        <Stat label={t('profile.bedtime')} value={formatMinuteOfDay(bedtimeMinute)} />
        <Column fill style={{ paddingBottom: spacing.md }}>
          <Svg width="100%" height={2}>
            <Line
              x1={1}
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.borderStrong}
              strokeWidth={2}
              strokeDasharray="0.1 5"
              strokeLinecap="round"
            />
          </Svg>
        </Column>
        <Stat
          align="right"
          label={t(isAlarmOn && smartWindowMin > 0 ? 'home.plan.smartAlarm' : 'home.plan.alarm')}
          value={isAlarmOn ? formatMinuteOfDay(toMinuteOfDay(wakeTime)) : t('common.off')}
        />
      </Row>
      <Button icon="moon" label={t('home.plan.start')} onPress={() => router.navigate('/setup')} />
    </Card>
  );
}
