import { max, min } from 'simple-statistics';

import type { LocalDate, TimeInterval, Timestamp } from '@/types/time';

import type { SessionWithSegments } from '../scores/hypnogram';
import { addDays } from '../time/localDate';
import { MINUTE_MS, MINUTES_PER_DAY } from '../time/units';
import { getUtcOffsetMinutes } from '../time/zonedTime';

export const DIARY_TICK_MINUTES = 180;
const MINUTES_AFTER_WAKING = 480;
const UNIX_EPOCH_DATE = '1970-01-01';

/** In drawing order. `inBed` is time that the source did not divide into sleep and waking. */
export const DIARY_STATES = ['inBed', 'asleep', 'awake'] as const;
export type DiaryState = (typeof DIARY_STATES)[number];

/** Minutes count from the left edge of the bar's row. */
export interface DiaryBar {
  state: DiaryState;
  startMinute: number;
  endMinute: number;
}

export interface DiaryRow {
  date: LocalDate;
  bars: DiaryBar[];
}

/** One 24-hour row for every date from the first session to the last. */
export interface SleepDiary {
  /** The left edge of each row, in minutes after its date's midnight; negative for the day before. */
  originMinute: number;
  rows: DiaryRow[];
}

type StateInterval = TimeInterval & { state: DiaryState };

function listStateIntervals({ session, segments }: SessionWithSegments): StateInterval[] {
  // A hole between the segments of a tracked night is a sensor gap, which stays blank.
  const isFullyScored = session.source === 'tracked' && segments.length > 0;
  const intervals: StateInterval[] = isFullyScored
    ? []
    : [{ start: session.start, end: session.end, state: 'inBed' }];
  for (const { start, end, phase } of segments) {
    const state = phase === 'awake' ? 'awake' : 'asleep';
    const previousInterval = intervals.at(-1);
    if (previousInterval?.state === state && previousInterval.end === start) {
      previousInterval.end = end;
    } else {
      intervals.push({ start, end, state });
    }
  }
  return intervals;
}

/** Bars on one continuous wall-clock axis, on which row N is the Nth day of the Unix epoch. */
function listUnwrappedBars(entry: SessionWithSegments, originMinute: number): DiaryBar[] {
  const toAxisMinute = (time: Timestamp): number =>
    time / MINUTE_MS + getUtcOffsetMinutes(time, entry.session.timeZone) - originMinute;
  return listStateIntervals(entry).map(({ start, end, state }) => ({
    state,
    startMinute: toAxisMinute(start),
    endMinute: toAxisMinute(end),
  }));
}

/** Rows end about eight hours after `usualWakeMinute`, which centers the sleep of any schedule. */
export function buildSleepDiary(
  sessions: SessionWithSegments[],
  usualWakeMinute: number,
): SleepDiary {
  const tickCount = Math.round((usualWakeMinute + MINUTES_AFTER_WAKING) / DIARY_TICK_MINUTES);
  const originMinute = tickCount * DIARY_TICK_MINUTES - MINUTES_PER_DAY;
  const bars = sessions
    .flatMap((session) => listUnwrappedBars(session, originMinute))
    // An interval can end before it starts on the wall clock when the clocks go back.
    .filter((bar) => bar.startMinute < bar.endMinute);
  if (bars.length === 0) return { originMinute, rows: [] };

  const firstDay = Math.floor(min(bars.map((bar) => bar.startMinute)) / MINUTES_PER_DAY);
  const endDay = Math.ceil(max(bars.map((bar) => bar.endMinute)) / MINUTES_PER_DAY);
  const rows = Array.from({ length: endDay - firstDay }, (_, index): DiaryRow => ({
    date: addDays(UNIX_EPOCH_DATE, firstDay + index),
    bars: [],
  }));
  for (const { state, startMinute, endMinute } of bars) {
    const startDay = Math.floor(startMinute / MINUTES_PER_DAY);
    for (let day = startDay; day * MINUTES_PER_DAY < endMinute; day++) {
      rows[day - firstDay].bars.push({
        state,
        startMinute: Math.max(startMinute - day * MINUTES_PER_DAY, 0),
        endMinute: Math.min(endMinute - day * MINUTES_PER_DAY, MINUTES_PER_DAY),
      });
    }
  }
  return { originMinute, rows };
}
