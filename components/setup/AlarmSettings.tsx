import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { planAlarmWindow } from '@/domain/alarm/smartAlarm';
import { getDurationMinutes } from '@/domain/time/interval';
import { useClock } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { useServices } from '@/hooks/useServices';
import { MAX_SMART_WINDOW_MIN } from '@/types/sessionSetup';

import { Card } from '../ui/Card';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TimeField } from '../ui/TimeField';
import { ToggleRow } from '../ui/ToggleRow';

const SMART_WINDOW_STEP_MIN = 5;

export function AlarmSettings(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatter();
  const { now, timeZone } = useClock();
  const { sessionSetupStore } = useServices();
  const setup = useStore(sessionSetupStore);
  const { windowStart, ringAt } = planAlarmWindow(setup, now, timeZone);
  const timeUntilAlarm = formatDuration(getDurationMinutes({ start: now, end: ringAt }));
  const windowText =
    setup.smartWindowMin > 0 ? formatDuration(setup.smartWindowMin) : t('common.off');
  return (
    <>
      <Card>
        <ToggleRow
          icon="alarm-outline"
          title={t('setup.alarm')}
          subtitle={
            setup.isAlarmOn
              ? t('setup.timeUntilAlarm', { duration: timeUntilAlarm })
              : t('setup.alarmOff')
          }
          isOn={setup.isAlarmOn}
          onChange={(isAlarmOn) => sessionSetupStore.setState({ isAlarmOn })}
        />
        {setup.isAlarmOn && (
          <TimeField
            size="large"
            label={t('setup.wakeTime')}
            value={setup.wakeTime}
            onChange={(wakeTime) => sessionSetupStore.setState({ wakeTime })}
          />
        )}
      </Card>
      {setup.isAlarmOn && (
        <Card>
          <Column>
            <Row justify="space-between" gap="sm">
              <Text variant="bodyStrong">{t('setup.smartWindow.title')}</Text>
              <Text variant="bodyStrong" color="primaryText">
                {windowText}
              </Text>
            </Row>
            <Slider
              label={t('setup.smartWindow.title')}
              value={setup.smartWindowMin}
              valueText={windowText}
              maximum={MAX_SMART_WINDOW_MIN}
              step={SMART_WINDOW_STEP_MIN}
              onChange={(smartWindowMin) => sessionSetupStore.setState({ smartWindowMin })}
            />
            <Text variant="caption" color="textMuted">
              {windowStart < ringAt
                ? t('setup.smartWindow.range', {
                    start: formatTime(windowStart),
                    end: formatTime(ringAt),
                  })
                : t('setup.smartWindow.exact', { time: formatTime(ringAt) })}
            </Text>
          </Column>
        </Card>
      )}
    </>
  );
}
