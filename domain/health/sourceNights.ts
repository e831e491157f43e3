import type { HealthSample, HealthStage } from '@/types/platform/health';
import type { PhaseSegment, SleepSession } from '@/types/sleep';
import type { TimeInterval } from '@/types/time';

import {
  groupSamples,
  resolveOverlaps,
  type SampleGroup,
  type StageInterval,
} from './sampleGroups';
import { sumPhaseMinutes } from '../scores/hypnogram';
import { computeEfficiency, measureSegments } from '../scores/scoreNight';
import { getDurationMinutes } from '../time/interval';
import { DAY_MS } from '../time/units';
import { MIN_SESSION_MINUTES } from '../tracking/sessionLifecycle';

export const MAX_SOURCE_NIGHT_MS = DAY_MS;

/** The session fields that a source's samples determine. */
export const SOURCE_FIELDS = [
  'start',
  'end',
  'sourceName',
  'inBedMinutes',
  'asleepMinutes',
  'phaseMinutes',
  'sleepLatencyMinutes',
  'awakeningCount',
  'efficiency',
] as const;

export type SourceMeasurements = Pick<SleepSession, (typeof SOURCE_FIELDS)[number]> & TimeInterval;

/** A night as another app or device recorded it. */
export interface SourceNight extends SourceMeasurements {
  segments: PhaseSegment[];
}

function toPhaseSegments(intervals: StageInterval[]): PhaseSegment[] {
  return intervals.flatMap(({ start, end, stage }) =>
    stage === 'inBed' || stage === 'asleep' ? [] : { start, end, phase: stage },
  );
}

function measureGroup({ start, end, sourceName, samples }: SampleGroup): SourceNight {
  const hasStage = (...stages: HealthStage[]): boolean =>
    samples.some(({ stage }) => stages.includes(stage));
  const hasPhases = hasStage('light', 'deep', 'rem');
  const intervals = resolveOverlaps(samples);
  const segments = hasPhases ? toPhaseSegments(intervals) : [];
  // Duration, onset and awakenings only tell sleep from waking, so any phase can stand for `asleep`.
  const sleepWakeSegments = toPhaseSegments(
    intervals.map((interval) =>
      interval.stage === 'asleep' ? { ...interval, stage: 'light' } : interval,
    ),
  );
  const { light, deep, rem } = sumPhaseMinutes(sleepWakeSegments);
  const { sleepLatencyMinutes, awakeningCount } = measureSegments(start, sleepWakeSegments);
  const asleepMinutes = Math.round(light + deep + rem);
  const inBedMinutes = Math.round(getDurationMinutes({ start, end }));

  return {
    start,
    end,
    sourceName,
    segments,
    inBedMinutes,
    asleepMinutes,
    phaseMinutes: hasPhases ? sumPhaseMinutes(segments) : null,
    sleepLatencyMinutes: hasStage('inBed') ? sleepLatencyMinutes : null,
    awakeningCount: hasStage('awake') ? awakeningCount : null,
    efficiency: hasStage('inBed', 'awake') ? computeEfficiency(asleepMinutes, inBedMinutes) : null,
  };
}

/** A measurement for which the source has no samples is null. Time in bed alone is not a night. */
export function buildSourceNights(samples: HealthSample[]): SourceNight[] {
  return groupSamples(samples)
    .filter((group) => getDurationMinutes(group) >= MIN_SESSION_MINUTES)
    .filter(({ start, end }) => end - start <= MAX_SOURCE_NIGHT_MS)
    .map(measureGroup)
    .filter((night) => night.asleepMinutes > 0);
}
