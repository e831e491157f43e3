import type { SessionRepository } from '@/database/sessionRepository';
import { isNap } from '@/domain/analytics/sleepDays';
import { toTimeOfDay } from '@/domain/time/timeOfDay';
import { getMinuteOfDay } from '@/domain/time/zonedTime';
import type { SessionSetupStore } from '@/stores/sessionSetupStore';
import type { SleepSchedule } from '@/types/profile';
import type { EndedSession } from '@/types/sleep';

import type { ProfileService } from '../profile/profileService';

const RECENT_SESSION_COUNT = 10;

interface Dependencies {
  profile: ProfileService;
  sessionRepository: SessionRepository;
  sessionSetupStore: SessionSetupStore;
}

/** Judges by the alarm, so that a night which was stopped early does not count. */
function wasPlannedAsNap(session: EndedSession, schedule: SleepSchedule): boolean {
  return isNap({ ...session, end: session.alarmAt ?? session.end }, schedule);
}

/** After a nap, Session Setup returns to the last night's alarm, or else to the usual wake time. */
export async function restoreAlarmAfterNap(
  { profile, sessionRepository, sessionSetupStore }: Dependencies,
  session: EndedSession,
): Promise<void> {
  const schedule = profile.getProfile();
  if (!wasPlannedAsNap(session, schedule)) return;

  const sessions = await sessionRepository.listLatestFinished(
    session.sleepDate,
    RECENT_SESSION_COUNT,
  );
  const lastNight = sessions
    .filter((candidate) => candidate.source === 'tracked' && !wasPlannedAsNap(candidate, schedule))
    .sort((a, b) => a.start - b.start)
    .at(-1);
  if (lastNight?.alarmAt) {
    const { alarmAt, smartWindowMin, timeZone } = lastNight;
    const wakeTime = toTimeOfDay(getMinuteOfDay(alarmAt, timeZone));
    sessionSetupStore.setState({ isAlarmOn: true, wakeTime, smartWindowMin });
  } else {
    sessionSetupStore.setState({
      isAlarmOn: lastNight === undefined,
      wakeTime: schedule.targetWake,
    });
  }
}
