import { mean } from 'simple-statistics';

import { SLEEP_TAGS, type SleepTag } from '@/types/sleep';

import { hasTag } from './environment';
import type { SleepDay } from '../analytics/sleepDays';
import { computeCircularMean, getCircularDifference } from '../time/timeOfDay';

export const ASSOCIATION_DAY_COUNT = 90;
export const MIN_GROUP_NIGHT_COUNT = 4;
const MIN_NOTABLE_DIFFERENCE_MINUTES = 15;

export type Factor =
  { type: 'tag'; tag: SleepTag } | { type: 'lateBedtime'; afterMinute: number } | { type: 'sound' };

export interface NightGroup {
  nightCount: number;
  asleepMinutes: number;
  /** Null when fewer than four of the nights have a score. */
  qualityScore: number | null;
}

/** How nights with a factor compare with the others. It says nothing about cause. */
export interface Association {
  factor: Factor;
  withFactor: NightGroup;
  withoutFactor: NightGroup;
  direction: 'longer' | 'shorter' | 'similar';
  /** The absolute difference in time asleep. */
  differenceMinutes: number;
}

function summarizeGroup(nights: SleepDay[]): NightGroup | null {
  if (nights.length < MIN_GROUP_NIGHT_COUNT) return null;
  const scores = nights.flatMap((night) => night.mainSession.qualityScore ?? []);
  return {
    nightCount: nights.length,
    asleepMinutes: Math.round(mean(nights.map((night) => night.asleepMinutes))),
    qualityScore: scores.length < MIN_GROUP_NIGHT_COUNT ? null : Math.round(mean(scores)),
  };
}

function hasFactor(night: SleepDay, factor: Factor): boolean {
  if (factor.type === 'tag') return hasTag(night, factor.tag);
  if (factor.type === 'sound') return night.mainSession.soundTitle !== null;
  return getCircularDifference(factor.afterMinute, night.bedtimeMinute) > 0;
}

function classifyDifference(minutes: number): Association['direction'] {
  if (Math.abs(minutes) < MIN_NOTABLE_DIFFERENCE_MINUTES) return 'similar';
  return minutes > 0 ? 'longer' : 'shorter';
}

/** Whether the absence of `factor` from `night` was recorded, rather than unknown. */
function isFactorKnown({ mainSession, sessions }: SleepDay, factor: Factor): boolean {
  if (factor.type === 'lateBedtime' || mainSession.source === 'tracked') return true;
  const hasCheckIn = sessions.some(({ mood, tags }) => mood !== null || tags.length > 0);
  return factor.type === 'tag' && hasCheckIn;
}

function compareNights(allNights: SleepDay[], factor: Factor): Association | null {
  const nights = allNights.filter((night) => isFactorKnown(night, factor));
  const withFactor = summarizeGroup(nights.filter((night) => hasFactor(night, factor)));
  const withoutFactor = summarizeGroup(nights.filter((night) => !hasFactor(night, factor)));
  if (withFactor === null || withoutFactor === null) return null;
  const difference = withFactor.asleepMinutes - withoutFactor.asleepMinutes;
  const direction = classifyDifference(difference);
  return { factor, withFactor, withoutFactor, direction, differenceMinutes: Math.abs(difference) };
}

/** Factors with at least four nights on each side, largest difference first. */
export function findAssociations(nights: SleepDay[]): Association[] {
  const afterMinute = Math.round(computeCircularMean(nights.map((night) => night.bedtimeMinute)));
  const factors: Factor[] = [
    ...SLEEP_TAGS.map((tag) => ({ type: 'tag' as const, tag })),
    { type: 'lateBedtime', afterMinute },
    { type: 'sound' },
  ];
  return factors
    .flatMap((factor) => compareNights(nights, factor) ?? [])
    .sort((a, b) => b.differenceMinutes - a.differenceMinutes);
}
