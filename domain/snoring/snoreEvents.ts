import { sum } from 'simple-statistics';

import { PHASES, type Phase } from '@/types/epoch';
import type { PhaseSegment, RecordedSnoreEvent, SnoreEvent } from '@/types/sleep';
import type { TimeInterval } from '@/types/time';

import { getOverlapMinutes } from '../time/interval';
import { SECOND_MS } from '../time/units';

export interface PhaseSnoring {
  phase: Phase;
  minutes: number;
  peakDb: number;
}

export function hasClip(event: SnoreEvent): event is RecordedSnoreEvent {
  return event.clip !== null;
}

export function listClipsLoudestFirst(events: SnoreEvent[]): RecordedSnoreEvent[] {
  return events.filter(hasClip).sort((a, b) => b.peakDb - a.peakDb);
}

export function getSnoreInterval({ start, durationSec }: SnoreEvent): TimeInterval {
  return { start, end: start + durationSec * SECOND_MS };
}

export function sumSnoreMinutes(events: Pick<SnoreEvent, 'durationSec'>[]): number {
  return sum(events.map(({ durationSec }) => durationSec)) / 60;
}

/** Lists only the phases in which there was snoring. */
export function summarizeSnoringByPhase(
  events: SnoreEvent[],
  segments: PhaseSegment[],
): PhaseSnoring[] {
  return PHASES.flatMap((phase) => {
    const overlaps = segments
      .filter((segment) => segment.phase === phase)
      .flatMap((segment) =>
        events.map((event) => ({
          minutes: getOverlapMinutes(segment, getSnoreInterval(event)),
          peakDb: event.peakDb,
        })),
      )
      .filter(({ minutes }) => minutes > 0);
    if (overlaps.length === 0) return [];
    return {
      phase,
      minutes: sum(overlaps.map(({ minutes }) => minutes)),
      peakDb: Math.max(...overlaps.map(({ peakDb }) => peakDb)),
    };
  });
}
