import type { Alarm, AlarmWindow } from '@/types/alarm';

import { i18n } from '.';
import type { Formatter } from './formatter';

function formatAlarmWindow(window: AlarmWindow, formatter: Formatter): string {
  return formatter.formatTimeRange({ start: window.windowStart, end: window.ringAt });
}

export function describeAlarm(alarm: Alarm | null, formatter: Formatter): string {
  if (alarm === null) return i18n.t('alarm.none');
  const time = formatAlarmWindow(alarm, formatter);
  return i18n.t(alarm.snoozeCount > 0 ? 'alarm.snoozedUntil' : 'alarm.setFor', { time });
}
