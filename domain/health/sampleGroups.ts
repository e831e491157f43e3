import type { HealthSample, HealthStage } from '@/types/platform/health';
import type { TimeInterval } from '@/types/time';

import { HOUR_MS } from '../time/units';

const NIGHT_SEPARATION_MS = HOUR_MS;

/** Where samples overlap, the stage listed first wins. */
const STAGES_BY_PRIORITY: HealthStage[] = ['awake', 'deep', 'rem', 'light', 'asleep', 'inBed'];

/** One source's samples of one night. */
export interface SampleGroup extends TimeInterval {
  sourceName: string;
  samples: HealthSample[];
}

export interface StageInterval extends TimeInterval {
  stage: HealthStage;
}

/** An hour without samples ends a source's night. Empty and reversed samples are ignored. */
export function groupSamples(samples: HealthSample[]): SampleGroup[] {
  const groups: SampleGroup[] = [];
  const latestGroupBySource = new Map<string, SampleGroup>();
  const validSamples = samples.filter(({ start, end }) => start < end);

  for (const sample of validSamples.sort((a, b) => a.start - b.start)) {
    const { start, end, sourceName } = sample;
    const latestGroup = latestGroupBySource.get(sourceName);
    if (latestGroup && start - latestGroup.end < NIGHT_SEPARATION_MS) {
      latestGroup.samples.push(sample);
      latestGroup.end = Math.max(latestGroup.end, end);
    } else {
      const group = { start, end, sourceName, samples: [sample] };
      groups.push(group);
      latestGroupBySource.set(sourceName, group);
    }
  }
  return groups;
}

/** Returns disjoint intervals in time order, each with the most specific stage that covers it. */
export function resolveOverlaps(samples: StageInterval[]): StageInterval[] {
  const boundaries = samples
    .flatMap(({ start, end, stage }) => [
      { time: start, stage, countChange: 1 },
      { time: end, stage, countChange: -1 },
    ])
    .sort((a, b) => a.time - b.time);
  const activeCounts = { awake: 0, deep: 0, rem: 0, light: 0, asleep: 0, inBed: 0 };
  const intervals: StageInterval[] = [];

  boundaries.slice(0, -1).forEach((boundary, index) => {
    activeCounts[boundary.stage] += boundary.countChange;
    const start = boundary.time;
    const end = boundaries[index + 1].time;
    const stage = STAGES_BY_PRIORITY.find((candidate) => activeCounts[candidate] > 0);
    if (stage === undefined || start === end) return;

    const previousInterval = intervals.at(-1);
    if (previousInterval?.stage === stage && previousInterval.end === start) {
      previousInterval.end = end;
    } else {
      intervals.push({ start, end, stage });
    }
  });
  return intervals;
}
