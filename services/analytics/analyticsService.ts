import { buildDashboard, type Dashboard } from '@/domain/analytics/dashboard';
import {
  buildDateEntries,
  computeMetrics,
  type DateEntry,
  type Metrics,
} from '@/domain/analytics/metrics';
import { addPeriods, getPeriodRange, type PeriodUnit } from '@/domain/analytics/periods';
import { groupSleepDays, type SleepDay } from '@/domain/analytics/sleepDays';
import { isDateLocked, type Limits } from '@/domain/entitlement/limits';
import { DEBT_DAY_COUNT } from '@/domain/scores/sleepDebt';
import { listClipsLoudestFirst } from '@/domain/snoring/snoreEvents';
import { listDates } from '@/domain/time/calendar';
import { addDays, getTrailingRange, isDateInRange } from '@/domain/time/localDate';
import type { EndedSession, PhaseSegment, RecordedSnoreEvent, SnoreEvent } from '@/types/sleep';
import type { DateRange, LocalDate } from '@/types/time';

import type { HistoryService } from '../history/historyService';
import type { ProfileService } from '../profile/profileService';

const LOUDEST_CLIP_COUNT = 3;

/** Decides which dates are locked. */
export interface HistoryAccess {
  today: LocalDate;
  limits: Limits;
}

export interface PeriodSelection {
  unit: PeriodUnit;
  /** Null selects the latest period; for a day, that is the latest unlocked night. */
  lastDate: LocalDate | null;
}

export interface SessionClip {
  event: RecordedSnoreEvent;
  session: EndedSession;
}

/** The unlocked part of a period. */
export interface PeriodReport {
  range: DateRange;
  entries: DateEntry[];
  /** Naps included, newest first. */
  sessions: EndedSession[];
  metrics: Metrics;
  loudestClips: SessionClip[];
  /** The night's phases, without naps; empty unless the period is a day. */
  segments: PhaseSegment[];
  /** Null without premium or without a complete night. */
  dashboard: Dashboard | null;
}

export interface Period {
  unit: PeriodUnit;
  range: DateRange;
  /** The last date that paging can reach. */
  maximumDate: LocalDate;
  /** True when a night precedes `report`, so paging ends at the first locked period. */
  hasEarlierNights: boolean;
  /** True when `report` omits a night of `range`. */
  hasLockedNights: boolean;
  /** Null when every date is locked. */
  report: PeriodReport | null;
}

interface Dependencies {
  history: HistoryService;
  profile: ProfileService;
}

/**
 * Locked dates are absent from every result, average and comparison. The debt of an unlocked date
 * still covers its full 14 days, because a truncated window would make any debt appear to grow.
 */
export interface AnalyticsService {
  loadPeriod(selection: PeriodSelection, access: HistoryAccess): Promise<Period>;
  listUnlockedDays(range: DateRange, access: HistoryAccess): Promise<SleepDay[]>;
}

function listUnlockedDates(range: DateRange, { today, limits }: HistoryAccess): LocalDate[] {
  return listDates(range).filter((date) => !isDateLocked(date, today, limits));
}

function selectLoudestClips(events: SnoreEvent[], sessions: EndedSession[]): SessionClip[] {
  return listClipsLoudestFirst(events)
    .slice(0, LOUDEST_CLIP_COUNT)
    .flatMap((event) => {
      const session = sessions.find(({ id }) => id === event.sessionId);
      return session ? { event, session } : [];
    });
}

export function createAnalyticsService({ history, profile }: Dependencies): AnalyticsService {
  async function listNightSegments({ nightSessions }: SleepDay): Promise<PhaseSegment[]> {
    return (await Promise.all(nightSessions.map(({ id }) => history.listSegments(id)))).flat();
  }

  async function loadReport(
    unit: PeriodUnit,
    lastDate: LocalDate,
    access: HistoryAccess,
  ): Promise<PeriodReport | null> {
    const dates = listUnlockedDates(getPeriodRange(unit, lastDate), access);
    if (dates.length === 0) return null;
    const range = { firstDate: dates[0], lastDate };
    const previousRange = getPeriodRange(unit, addPeriods(lastDate, unit, -1));
    const { firstDate } = getTrailingRange(previousRange.firstDate, DEBT_DAY_COUNT);
    const storedSessions = await history.listSessions({ firstDate, lastDate });
    const snoreEvents = await history.listSnoreEvents(range);

    const schedule = profile.getProfile();
    const debtDays = groupSleepDays(storedSessions, schedule);
    const entries = buildDateEntries(dates, debtDays);
    const previousEntries = buildDateEntries(listUnlockedDates(previousRange, access), debtDays);
    const days = entries.flatMap(({ day }) => day ?? []);
    const sessions = storedSessions.filter(({ sleepDate }) => isDateInRange(sleepDate, range));
    const hasHypnogram = unit === 'day' && days.length > 0;
    return {
      range,
      entries,
      sessions: sessions.reverse(),
      metrics: computeMetrics({
        entries,
        previousEntries,
        debtDays,
        goalHours: schedule.goalHours,
      }),
      loudestClips: selectLoudestClips(snoreEvents, sessions),
      segments: hasHypnogram ? await listNightSegments(days[0]) : [],
      dashboard: access.limits.canViewDashboard ? buildDashboard(days, snoreEvents) : null,
    };
  }

  async function findNightDateBefore(date: LocalDate): Promise<LocalDate | null> {
    return (await history.findLatestSleepDay(addDays(date, -1)))?.date ?? null;
  }

  async function findLatestUnlockedDate({ today, limits }: HistoryAccess): Promise<LocalDate> {
    // After travelling west, the last night's date can be tomorrow's.
    const day = await history.findLatestSleepDay(addDays(today, 1));
    return day === null || isDateLocked(day.date, today, limits) ? today : day.date;
  }

  return {
    async loadPeriod({ unit, lastDate: selectedDate }, access) {
      const latestDate = await findLatestUnlockedDate(access);
      const maximumDate = latestDate > access.today ? latestDate : access.today;
      const lastDate = selectedDate ?? (unit === 'day' ? latestDate : maximumDate);
      const range = getPeriodRange(unit, lastDate);
      const report = await loadReport(unit, lastDate, access);
      const earlierDate = report && (await findNightDateBefore(report.range.firstDate));
      return {
        unit,
        range,
        maximumDate,
        report,
        hasEarlierNights: earlierDate !== null,
        hasLockedNights: earlierDate !== null && isDateInRange(earlierDate, range),
      };
    },
    async listUnlockedDays(range, { today, limits }) {
      const days = await history.listSleepDays(range);
      return days.filter(({ date }) => !isDateLocked(date, today, limits));
    },
  };
}
