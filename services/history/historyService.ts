import type { EpochRepository } from '@/database/epochRepository';
import type { SessionRepository } from '@/database/sessionRepository';
import type { SnoreRepository } from '@/database/snoreRepository';
import { groupSleepDays, sumAsleepMinutes, type SleepDay } from '@/domain/analytics/sleepDays';
import { isDateLocked, type Limits } from '@/domain/entitlement/limits';
import { isDuplicate } from '@/domain/health/duplicates';
import { scoreSessionConsistency } from '@/domain/scores/consistency';
import type { SessionWithSegments } from '@/domain/scores/hypnogram';
import { computeQualityScore } from '@/domain/scores/quality';
import { sumSnoreMinutes } from '@/domain/snoring/snoreEvents';
import { addDays } from '@/domain/time/localDate';
import type { HistoryStore } from '@/stores/historyStore';
import type { Epoch } from '@/types/epoch';
import type {
  BreathingPause,
  CheckIn,
  EndedSession,
  PhaseSegment,
  SnoreEvent,
} from '@/types/sleep';
import type { DateRange, LocalDate, Timestamp } from '@/types/time';

import type { ProfileService } from '../profile/profileService';
import type { SnoreArchive } from '../snoring/snoreArchive';

/** Enough sessions to contain seven nights, even with split sleep and daily naps. */
const RECENT_SESSION_COUNT = 30;

export interface SessionDetail {
  session: EndedSession;
  segments: PhaseSegment[];
  epochs: Epoch[];
  snoreEvents: SnoreEvent[];
  breathingPauses: BreathingPause[];
}

export interface LastNight {
  session: EndedSession;
  /** The total of the session's date. */
  asleepMinutes: number;
  segments: PhaseSegment[];
}

interface Dependencies {
  historyStore: HistoryStore;
  sessionRepository: SessionRepository;
  epochRepository: EpochRepository;
  snoreRepository: SnoreRepository;
  snoreArchive: SnoreArchive;
  profile: ProfileService;
}

/** Reads and edits the nights that have ended. */
export interface HistoryService {
  store: HistoryStore;
  findSession(id: string): Promise<EndedSession | null>;
  findSessionDetail(id: string): Promise<SessionDetail | null>;
  findLatestSleepDay(lastDate: LocalDate): Promise<SleepDay | null>;
  /** The latest night, unless `limits` lock its date. */
  findLastNight(today: LocalDate, limits: Limits): Promise<LastNight | null>;
  /** Finished sessions, naps included, oldest first. */
  listSessions(range: DateRange): Promise<EndedSession[]>;
  listSleepDays(range: DateRange): Promise<SleepDay[]>;
  listSegments(sessionId: string): Promise<PhaseSegment[]>;
  attachSegments(sessions: EndedSession[]): Promise<SessionWithSegments[]>;
  listSnoreEvents(range: DateRange): Promise<SnoreEvent[]>;
  /** Stores a tracked, manual or imported session, and gives it its consistency score. */
  addSession(session: EndedSession, segments: PhaseSegment[]): Promise<void>;
  /** Like `addSession`, with one transaction and one revision. `entries` must not be empty. */
  addSessions(entries: SessionWithSegments[]): Promise<void>;
  saveCheckIn(sessionId: string, checkIn: CheckIn): Promise<void>;
  deleteSession(id: string): Promise<void>;
  /** Also takes the event out of the night's snore minutes and quality score. */
  deleteSnoreEvent(event: SnoreEvent): Promise<void>;
  /** Deletes audio only; the events and scores stay. */
  deleteClipsBefore(time: Timestamp): Promise<void>;
}

export function createHistoryService(dependencies: Dependencies): HistoryService {
  const {
    historyStore,
    sessionRepository,
    epochRepository,
    snoreRepository,
    snoreArchive,
    profile,
  } = dependencies;
  const publishChange = (): void =>
    historyStore.setState(({ revision }) => ({ revision: revision + 1 }));

  /** The recent days up to the last of `newSessions`, as they will be once those are stored. */
  async function listDaysIncluding(newSessions: EndedSession[]): Promise<SleepDay[]> {
    const dates = newSessions.map(({ sleepDate }) => sleepDate).sort();
    const range = { firstDate: dates[0], lastDate: dates[dates.length - 1] };
    const previousDate = addDays(range.firstDate, -1);
    const storedSessions = [
      ...(await sessionRepository.listLatestFinished(previousDate, RECENT_SESSION_COUNT)),
      ...(await sessionRepository.listFinished(range)),
    ];
    const remainingSessions = storedSessions.filter(
      (storedSession) => !newSessions.some((session) => isDuplicate(storedSession, session)),
    );
    return groupSleepDays([...remainingSessions, ...newSessions], profile.getProfile());
  }

  async function addSessions(entries: SessionWithSegments[]): Promise<void> {
    const days = await listDaysIncluding(entries.map(({ session }) => session));
    await sessionRepository.saveAll(
      entries.map(({ session, segments }) => {
        const consistencyScore = scoreSessionConsistency(session, days, profile.getProfile());
        return { session: { ...session, consistencyScore }, segments };
      }),
    );
    publishChange();
  }

  async function findLatestSleepDay(lastDate: LocalDate): Promise<SleepDay | null> {
    const sessions = await sessionRepository.listLatestFinished(lastDate, RECENT_SESSION_COUNT);
    return groupSleepDays(sessions, profile.getProfile()).at(-1) ?? null;
  }

  async function findLastNight(today: LocalDate, limits: Limits): Promise<LastNight | null> {
    // After travelling west, the last night's date can be tomorrow's.
    const day = await findLatestSleepDay(addDays(today, 1));
    if (day === null || isDateLocked(day.date, today, limits)) return null;
    const segments = await sessionRepository.listSegments(day.mainSession.id);
    return {
      session: day.mainSession,
      asleepMinutes: sumAsleepMinutes(day.nightSessions),
      segments,
    };
  }

  return {
    store: historyStore,
    findSession: sessionRepository.findEnded,
    async findSessionDetail(id) {
      const session = await sessionRepository.findEnded(id);
      if (session === null) return null;
      return {
        session,
        segments: await sessionRepository.listSegments(id),
        epochs: await epochRepository.list(id),
        snoreEvents: await snoreRepository.listEvents(id),
        breathingPauses: await snoreRepository.listPauses(id),
      };
    },
    findLatestSleepDay,
    findLastNight,
    listSessions: sessionRepository.listFinished,
    listSleepDays: async (range) =>
      groupSleepDays(await sessionRepository.listFinished(range), profile.getProfile()),
    listSegments: sessionRepository.listSegments,
    attachSegments: sessionRepository.attachSegments,
    listSnoreEvents: snoreRepository.listEventsInRange,
    addSession: (session, segments) => addSessions([{ session, segments }]),
    addSessions,
    async saveCheckIn(sessionId, checkIn) {
      await sessionRepository.saveCheckIn(sessionId, checkIn);
      publishChange();
    },
    async deleteSession(id) {
      await snoreArchive.deleteClips(await snoreRepository.listEvents(id));
      await sessionRepository.delete(id);
      publishChange();
    },
    async deleteSnoreEvent(event) {
      await snoreArchive.deleteClips([event]);
      await snoreRepository.deleteEvent(event.id);
      const snoreMinutes = sumSnoreMinutes(await snoreRepository.listEvents(event.sessionId));
      const session = await sessionRepository.findEnded(event.sessionId);
      if (session) {
        const qualityScore = computeQualityScore({ ...session, snoreMinutes });
        await sessionRepository.saveSnoreScores(session.id, { snoreMinutes, qualityScore });
      }
      publishChange();
    },
    async deleteClipsBefore(time) {
      await snoreArchive.deleteClips(await snoreRepository.listEventsWithClipBefore(time));
      publishChange();
    },
  };
}
