import { EPOCH_MS, type Phase } from '@/types/epoch';
import type { EndedSession, PhaseMinutes, PhaseSegment } from '@/types/sleep';
import type { TimeInterval, Timestamp } from '@/types/time';

import { getDurationMinutes } from '../time/interval';

const MIN_AWAKENING_MINUTES = 2;

export interface SessionWithSegments {
  session: EndedSession;
  segments: PhaseSegment[];
}

/** Joins consecutive epochs of one phase. A gap (null) leaves a hole between segments. */
export function buildPhaseSegments(start: Timestamp, phases: (Phase | null)[]): PhaseSegment[] {
  const segments: PhaseSegment[] = [];
  phases.forEach((phase, index) => {
    if (phase === null) return;
    const epochStart = start + index * EPOCH_MS;
    if (phase === phases[index - 1]) segments[segments.length - 1].end += EPOCH_MS;
    else segments.push({ phase, start: epochStart, end: epochStart + EPOCH_MS });
  });
  return segments;
}

export function sumPhaseMinutes(segments: PhaseSegment[]): PhaseMinutes {
  const minutes = { awake: 0, rem: 0, light: 0, deep: 0 };
  for (const segment of segments) minutes[segment.phase] += getDurationMinutes(segment);
  return minutes;
}

export function findPhaseAt(segments: PhaseSegment[], time: Timestamp): Phase | null {
  return segments.find(({ start, end }) => start <= time && time < end)?.phase ?? null;
}

export function findSleepOnset(segments: PhaseSegment[]): Timestamp | null {
  return segments.find(({ phase }) => phase !== 'awake')?.start ?? null;
}

/** Awake for 2 minutes or more between sleep onset and final waking. */
export function findAwakenings(segments: PhaseSegment[]): PhaseSegment[] {
  const isAsleep = ({ phase }: PhaseSegment): boolean => phase !== 'awake';
  return segments
    .slice(segments.findIndex(isAsleep), segments.findLastIndex(isAsleep))
    .filter((segment) => !isAsleep(segment))
    .filter((segment) => getDurationMinutes(segment) >= MIN_AWAKENING_MINUTES);
}

/** The stretches of `night` without a phase, apart from the seconds after its last whole epoch. */
export function findGaps(night: TimeInterval, segments: PhaseSegment[]): TimeInterval[] {
  return [night.start, ...segments.map(({ end }) => end)]
    .map((start, index) => ({ start, end: segments[index]?.start ?? night.end }))
    .filter(({ start, end }) => end - start >= EPOCH_MS);
}
