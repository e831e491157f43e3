import type { AlarmRepository } from '@/database/alarmRepository';
import type { EpochRepository } from '@/database/epochRepository';
import type { SessionRepository } from '@/database/sessionRepository';
import type { SnoreRepository } from '@/database/snoreRepository';
import { scoreNight } from '@/domain/scores/scoreNight';
import { endSession, getLatestEnd } from '@/domain/tracking/sessionLifecycle';
import type { SessionSetupStore } from '@/stores/sessionSetupStore';
import { EPOCH_MS } from '@/types/epoch';
import type { SleepSession } from '@/types/sleep';
import type { Timestamp } from '@/types/time';
import { clamp } from '@/utils/clamp';

import { updateNightAlarm } from './nightAlarm';
import type { HistoryService } from '../history/historyService';
import type { NoticeService } from '../history/noticeService';
import type { ProfileService } from '../profile/profileService';

interface Dependencies {
  profile: ProfileService;
  sessionSetupStore: SessionSetupStore;
  alarmRepository: AlarmRepository;
  sessionRepository: SessionRepository;
  epochRepository: EpochRepository;
  snoreRepository: SnoreRepository;
  history: HistoryService;
  notices: NoticeService;
}

/** Scores a recording session from its stored rows and moves it into the history. */
export interface SessionFinalizer {
  /** The session ends at `stopTime`, but never before its last epoch or after 16 hours. */
  finalizeSession(session: SleepSession, stopTime: Timestamp): Promise<void>;
  /** Closes the session that a killed process left recording, if any, at its last epoch. */
  finalizeInterruptedSession(): Promise<void>;
}

export function createSessionFinalizer(dependencies: Dependencies): SessionFinalizer {
  const { sessionRepository, epochRepository, snoreRepository, history, notices } = dependencies;
  const { alarmRepository, profile, sessionSetupStore } = dependencies;

  async function finalizeSession(session: SleepSession, stopTime: Timestamp): Promise<void> {
    const epochs = await epochRepository.list(session.id);
    const lastEpoch = epochs.at(-1);
    const lastEpochEnd = lastEpoch ? lastEpoch.start + EPOCH_MS : session.start;
    const end = clamp(stopTime, lastEpochEnd, getLatestEnd(session));
    const { segments, measurements } = scoreNight({
      start: session.start,
      end,
      epochs,
      snoreEvents: await snoreRepository.listEvents(session.id),
      breathingPauseCount: (await snoreRepository.listPauses(session.id)).length,
    });
    const endedSession = endSession({ ...session, ...measurements }, end);
    await notices.addNoticesForSession(endedSession);
    await history.addSession(endedSession, segments);
    updateNightAlarm(sessionSetupStore, endedSession, profile.getProfile());
  }

  return {
    finalizeSession,
    async finalizeInterruptedSession() {
      const session = await sessionRepository.findRecording();
      if (session === null) return;
      // A night that reached its alarm is complete.
      const alarm = await alarmRepository.find();
      const hasRung =
        alarm?.sessionId === session.id && (alarm.ringingSince !== null || alarm.snoozeCount > 0);
      await finalizeSession({ ...session, isInterrupted: !hasRung }, session.start);
    },
  };
}
