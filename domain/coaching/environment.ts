import { mean, mode } from 'simple-statistics';

import type { Epoch } from '@/types/epoch';
import { SLEEP_TAGS, type SleepTag } from '@/types/sleep';

import type { SleepDay } from '../analytics/sleepDays';
import { findNoisyPeriods, rateNoiseLevel, type NoiseRating } from '../snoring/roomNoise';
import { getMinuteOfDay } from '../time/zonedTime';

const MAX_TAG_COUNT = 3;
const MIN_RECURRING_NIGHT_COUNT = 3;
/** The first and last 15 minutes hold the sounds of getting into and out of bed. */
const EDGE_EPOCH_COUNT = 30;
const ACTIONABLE_TAGS = SLEEP_TAGS.filter((tag) => tag !== 'exercise' && tag !== 'unwell');

export interface EnvironmentSummary {
  /** Null when no night measured the room. */
  noise: { levelDb: number; rating: NoiseRating; nightCount: number } | null;
  /** Most frequent first. */
  tags: { tag: (typeof ACTIONABLE_TAGS)[number]; nightCount: number }[];
}

export interface RecurringNoise {
  /** The local hour, from 0 to 23. */
  hour: number;
  nightCount: number;
}

export interface NightEpochs {
  epochs: Epoch[];
  timeZone: string;
}

export function hasTag({ sessions }: SleepDay, tag: SleepTag): boolean {
  return sessions.some((session) => session.tags.includes(tag));
}

function summarizeNoise(nights: SleepDay[]): EnvironmentSummary['noise'] {
  const levelsDb = nights.flatMap((night) => night.mainSession.noiseDbAvg ?? []);
  if (levelsDb.length === 0) return null;
  const levelDb = mean(levelsDb);
  return { levelDb, rating: rateNoiseLevel(levelDb), nightCount: levelsDb.length };
}

export function summarizeEnvironment(nights: SleepDay[]): EnvironmentSummary {
  const tags = ACTIONABLE_TAGS.map((tag) => ({
    tag,
    nightCount: nights.filter((night) => hasTag(night, tag)).length,
  }))
    .filter(({ nightCount }) => nightCount > 0)
    .sort((a, b) => b.nightCount - a.nightCount)
    .slice(0, MAX_TAG_COUNT);
  return { noise: summarizeNoise(nights), tags };
}

function listNoisyHours({ epochs, timeZone }: NightEpochs): number[] {
  const innerEpochs = epochs.slice(EDGE_EPOCH_COUNT, -EDGE_EPOCH_COUNT);
  const hours = findNoisyPeriods(innerEpochs).map(({ start }) =>
    Math.floor(getMinuteOfDay(start, timeZone) / 60),
  );
  return [...new Set(hours)];
}

/** The local hour in which noise began on the most nights, if on at least three. */
export function findRecurringNoise(nights: NightEpochs[]): RecurringNoise | null {
  const hours = nights.flatMap(listNoisyHours);
  if (hours.length === 0) return null;
  const hour = mode(hours);
  const nightCount = hours.filter((noisyHour) => noisyHour === hour).length;
  return nightCount >= MIN_RECURRING_NIGHT_COUNT ? { hour, nightCount } : null;
}
