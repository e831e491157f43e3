import { isNap } from '@/domain/analytics/sleepDays';
import type { SessionSetupStore } from '@/stores/sessionSetupStore';
import type { SleepSchedule } from '@/types/profile';
import type { EndedSession } from '@/types/sleep';

/** Remembers the alarm of a night in Session Setup, and returns to it after a nap. */
export function updateNightAlarm(
  sessionSetupStore: SessionSetupStore,
  session: EndedSession,
  schedule: SleepSchedule,
): void {
  // Nothing shows whether such a session was meant as a nap or as an early night.
  if (session.state === 'aborted' && session.alarmAt === null) return;

  const { isAlarmOn, wakeTime, smartWindowMin, nightAlarm } = sessionSetupStore.getState();
  const plannedSession = { ...session, end: session.alarmAt ?? session.end };
  if (isNap(plannedSession, schedule)) {
    sessionSetupStore.setState(nightAlarm ?? { isAlarmOn: true, wakeTime: schedule.targetWake });
  } else {
    sessionSetupStore.setState({ nightAlarm: { isAlarmOn, wakeTime, smartWindowMin } });
  }
}
