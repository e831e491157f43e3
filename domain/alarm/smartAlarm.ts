import type { Alarm, AlarmWindow } from '@/types/alarm';
import type { Phase } from '@/types/epoch';
import type { AlarmActionEvent, SnoozePolicy } from '@/types/platform/alarm';
import type { SessionSetup } from '@/types/sessionSetup';
import type { Timestamp } from '@/types/time';

import { HOUR_MS, MINUTE_MS } from '../time/units';
import { findNextOccurrence } from '../time/zonedTime';

export const SNOOZE_MINUTES = 9;
const SNOOZE_DURATION_MS = SNOOZE_MINUTES * MINUTE_MS;
const MAX_SNOOZE_COUNT = 3;
const UNANSWERED_TIMEOUT_MS = 5 * MINUTE_MS;
export const ALARM_EXPIRY_MS = 3 * HOUR_MS;

/** The smart window covers at most the second half of the session. */
export function planAlarmWindow(
  setup: Pick<SessionSetup, 'wakeTime' | 'smartWindowMin'>,
  sessionStart: Timestamp,
  timeZone: string,
): AlarmWindow {
  const ringAt = findNextOccurrence(setup.wakeTime, sessionStart, timeZone);
  // Rounded up, so that the seconds of `sessionStart` do not change the window that was shown.
  const sessionMinutes = Math.ceil((ringAt - sessionStart) / MINUTE_MS);
  const windowMinutes = Math.min(setup.smartWindowMin, Math.floor(sessionMinutes / 2));
  return { windowStart: ringAt - windowMinutes * MINUTE_MS, ringAt };
}

export function countRemainingSnoozes(alarm: Alarm): number {
  return MAX_SNOOZE_COUNT - alarm.snoozeCount;
}

export function getSnoozePolicy(alarm: Alarm): SnoozePolicy {
  return {
    snoozeDurationMs: SNOOZE_DURATION_MS,
    remainingSnoozeCount: countRemainingSnoozes(alarm),
    unansweredTimeoutMs: UNANSWERED_TIMEOUT_MS,
  };
}

/** A snoozed alarm has no smart window. With no snooze left, `alarm` is returned unchanged. */
export function snoozeAlarm(alarm: Alarm, time: Timestamp): Alarm {
  if (countRemainingSnoozes(alarm) === 0) return alarm;
  const ringAt = time + SNOOZE_DURATION_MS;
  return {
    ...alarm,
    windowStart: ringAt,
    ringAt,
    snoozeCount: alarm.snoozeCount + 1,
    ringingSince: null,
    triggerPhase: null,
  };
}

/** The alarm's state at `time`: `alarm` itself when nothing changes, and null once it expires. */
export function advanceAlarm(alarm: Alarm, time: Timestamp, phase: Phase | null): Alarm | null {
  const isLastRing = alarm.ringingSince !== null && countRemainingSnoozes(alarm) === 0;
  if (isLastRing) return alarm;
  if (hasAlarmExpired(alarm, time)) return null;
  if (alarm.ringingSince !== null) {
    const isUnanswered = time - alarm.ringingSince >= UNANSWERED_TIMEOUT_MS;
    return isUnanswered ? snoozeAlarm(alarm, time) : alarm;
  }
  if (time >= alarm.ringAt) return { ...alarm, ringingSince: time };
  if (time >= alarm.windowStart && (phase === 'light' || phase === 'awake')) {
    return { ...alarm, ringingSince: time, triggerPhase: phase };
  }
  return alarm;
}

/** True for an alarm that passed hours ago, for example while the phone was off. */
export function hasAlarmExpired(alarm: Alarm, time: Timestamp): boolean {
  return time - alarm.ringAt > ALARM_EXPIRY_MS;
}

/** True for a duplicate Snooze, and for any press that answered an earlier night's alarm. */
export function isActionStale(alarm: Alarm, { action, at }: AlarmActionEvent): boolean {
  // Dismiss also ends a snooze, which an automatic snooze or another device may just have begun.
  const isDismissingSnooze = action === 'dismiss' && alarm.snoozeCount > 0;
  return at < (isDismissingSnooze ? alarm.ringAt - ALARM_EXPIRY_MS : alarm.windowStart);
}
