import { getMinutesUntil, toMinuteOfDay } from '@/domain/time/timeOfDay';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/units';
import { toTimestamp } from '@/domain/time/zonedTime';
import type { SleepSchedule } from '@/types/profile';
import { MOODS, type CheckIn, type SleepTag } from '@/types/sleep';
import type { LocalDate, TimeInterval } from '@/types/time';
import { clamp } from '@/utils/clamp';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { SCENE_SEC } from './roomScenes';
import type { AudioScene } from '../signals/audioSimulator';

const COMMON_TAGS: SleepTag[] = ['caffeine', 'alcohol', 'exercise', 'stress', 'screenTime'];

/** How the simulated sleeper behaves on one night. */
export interface SampleNightPlan extends TimeInterval, CheckIn {
  seed: number;
  soundTitle: string | null;
  /** What the room sounds like in each five minutes. */
  scenes: AudioScene[];
}

export function planSampleNight(
  date: LocalDate,
  schedule: SleepSchedule,
  timeZone: string,
): SampleNightPlan {
  const seed = Number(date.replaceAll('-', ''));
  const generator = mersenne(seed);
  const drawInteger = (minimum: number, maximum: number): number =>
    uniformInt(generator, minimum, maximum);
  const drawChance = (percent: number): boolean => drawInteger(1, 100) <= percent;

  const tags = COMMON_TAGS.filter(() => drawChance(22));
  const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
  const usualWake = toTimestamp(date, schedule.targetWake, timeZone);
  const usualMinutes = clamp(
    getMinutesUntil(toMinuteOfDay(schedule.targetBedtime), toMinuteOfDay(schedule.targetWake)),
    240,
    720,
  );
  const bedtimeDelayMinutes =
    drawInteger(-45, 0) + (isWeekend ? 35 : 0) + (tags.includes('caffeine') ? 35 : 0);
  const start = usualWake + (bedtimeDelayMinutes - usualMinutes) * MINUTE_MS;
  const end = usualWake + (drawInteger(-15, 10) + (isWeekend ? 65 : 0)) * MINUTE_MS;

  const snoringPercent = tags.includes('alcohol') ? 14 : drawInteger(0, 5);
  function drawScene(_: unknown, index: number): AudioScene {
    if (index > 5 && drawChance(snoringPercent))
      return drawChance(35) ? 'snoringWithPauses' : 'snoring';
    return drawChance(1) ? 'noise' : 'quiet';
  }

  return {
    seed,
    start,
    end,
    tags,
    mood: MOODS[drawInteger(1, 4)],
    soundTitle: drawChance(35) ? 'Cabin in the rain' : null,
    scenes: Array.from({ length: Math.floor((end - start) / SECOND_MS / SCENE_SEC) }, drawScene),
  };
}
