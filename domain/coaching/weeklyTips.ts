import type { RecommendationType } from '@/types/coaching';
import type { SleepSchedule } from '@/types/profile';

import type { RecurringNoise } from './environment';
import { WIND_DOWN_MINUTES, type TonightPlan } from './tonightPlan';
import { findHighestRiskSession } from '../analytics/dashboard';
import {
  averageMeasurements,
  getSnoreMinutes,
  splitByWeekend,
  summarizeNights,
} from '../analytics/nightStatistics';
import type { SleepDay } from '../analytics/sleepDays';
import { BASELINE_NIGHT_COUNT } from '../scores/sleepDebt';
import { getCircularDifference, getMinutesUntil, toMinuteOfDay } from '../time/timeOfDay';

const MAX_TIP_COUNT = 4;
const GOAL_TOLERANCE_MINUTES = 10;
const IRREGULAR_DEVIATION_MINUTES = 30;
const WEEKEND_SHIFT_MINUTES = 60;
const SLOW_ONSET_MINUTES = 30;
const LOW_EFFICIENCY_PERCENT = 85;
const FREQUENT_SNORE_MINUTES = 10;
const CAFFEINE_CUTOFF_MINUTES = 8 * 60;

export const TIP_TYPES = {
  breathingPauses: 'coaching',
  shortSchedule: 'circadian',
  shortSleep: 'debt',
  goalMet: 'debt',
  recurringNoise: 'environment',
  irregularBedtime: 'circadian',
  weekendShift: 'circadian',
  slowOnset: 'coaching',
  lowEfficiency: 'coaching',
  snoring: 'coaching',
  windDown: 'coaching',
  caffeineCutoff: 'coaching',
  morningLight: 'circadian',
} satisfies Record<string, RecommendationType>;

export type TipId = keyof typeof TIP_TYPES;

/** A tip and the user's numbers that it cites. Record keys are its message's placeholders. */
export interface Tip {
  id: TipId;
  nightCount?: number;
  percentages?: Record<string, number>;
  durationsMinutes?: Record<string, number>;
  minutesOfDay?: Record<string, number>;
}

export interface TipContext {
  /** The complete nights of the last seven days. */
  nights: SleepDay[];
  schedule: SleepSchedule;
  plan: TonightPlan;
  recurringNoise: RecurringNoise | null;
}

function checkBreathingPauses({ nights }: TipContext): Tip | null {
  const nightCount = nights.filter(
    (night) => findHighestRiskSession(night)?.apneaRisk === 'elevated',
  ).length;
  return nightCount > 0 ? { id: 'breathingPauses', nightCount } : null;
}

function checkSchedule({ schedule }: TipContext): Tip | null {
  const { goalHours, targetBedtime, targetWake } = schedule;
  const inBed = getMinutesUntil(toMinuteOfDay(targetBedtime), toMinuteOfDay(targetWake));
  const goal = goalHours * 60;
  return inBed < goal ? { id: 'shortSchedule', durationsMinutes: { inBed, goal } } : null;
}

function checkDuration({ nights, schedule }: TipContext): Tip | null {
  const summary = summarizeNights(nights);
  if (summary === null) return null;
  const goal = schedule.goalHours * 60;
  return {
    id: summary.asleepMinutes < goal - GOAL_TOLERANCE_MINUTES ? 'shortSleep' : 'goalMet',
    nightCount: summary.nightCount,
    durationsMinutes: { asleep: summary.asleepMinutes, goal },
  };
}

function checkNoise({ recurringNoise }: TipContext): Tip | null {
  if (recurringNoise === null) return null;
  const { hour, nightCount } = recurringNoise;
  const minutesOfDay = { start: hour * 60, end: (hour + 1) * 60 };
  return { id: 'recurringNoise', nightCount, minutesOfDay };
}

function checkRegularity({ nights }: TipContext): Tip | null {
  const deviation = summarizeNights(nights)?.bedtimeDeviationMinutes ?? 0;
  if (nights.length < BASELINE_NIGHT_COUNT || deviation < IRREGULAR_DEVIATION_MINUTES) return null;
  return { id: 'irregularBedtime', durationsMinutes: { deviation } };
}

function checkWeekend({ nights }: TipContext): Tip | null {
  const { weekdays, weekend } = splitByWeekend(nights);
  if (weekdays === null || weekend === null) return null;
  const shift = Math.round(getCircularDifference(weekdays.wakeMinute, weekend.wakeMinute));
  return shift < WEEKEND_SHIFT_MINUTES ? null : { id: 'weekendShift', durationsMinutes: { shift } };
}

function checkLatency({ nights }: TipContext): Tip | null {
  const latency = averageMeasurements(nights.map((night) => night.mainSession.sleepLatencyMinutes));
  if (latency === null || latency < SLOW_ONSET_MINUTES) return null;
  return { id: 'slowOnset', durationsMinutes: { latency } };
}

function checkEfficiency({ nights }: TipContext): Tip | null {
  const percent = averageMeasurements(nights.map((night) => night.mainSession.efficiency));
  if (percent === null || percent >= LOW_EFFICIENCY_PERCENT) return null;
  return { id: 'lowEfficiency', percentages: { percent } };
}

function checkSnoring({ nights }: TipContext): Tip | null {
  const snoring = averageMeasurements(nights.map(getSnoreMinutes));
  if (snoring === null || snoring < FREQUENT_SNORE_MINUTES) return null;
  return { id: 'snoring', durationsMinutes: { snoring } };
}

/** In order of priority. */
const TIP_RULES = [
  checkBreathingPauses,
  checkSchedule,
  checkDuration,
  checkNoise,
  checkRegularity,
  checkWeekend,
  checkLatency,
  checkEfficiency,
  checkSnoring,
];

/** Tips that need no recorded night. */
function listRoutineTips({ bedtimeMinute: bedtime, wakeMinute: wake }: TonightPlan): Tip[] {
  return [
    { id: 'windDown', minutesOfDay: { bedtime, start: bedtime - WIND_DOWN_MINUTES } },
    { id: 'caffeineCutoff', minutesOfDay: { bedtime, cutoff: bedtime - CAFFEINE_CUTOFF_MINUTES } },
    { id: 'morningLight', minutesOfDay: { wake } },
  ];
}

export function selectWeeklyTips(context: TipContext): Tip[] {
  const measuredTips = TIP_RULES.flatMap((checkRule) => checkRule(context) ?? []);
  return [...measuredTips, ...listRoutineTips(context.plan)].slice(0, MAX_TIP_COUNT);
}
