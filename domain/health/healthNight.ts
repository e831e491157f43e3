import type { HealthNight } from '@/types/platform/health';
import type { EndedSession, PhaseSegment } from '@/types/sleep';

/** A manual night is sleep of unknown phase. A tracked night without phases is only time in bed. */
export function buildHealthNight(session: EndedSession, segments: PhaseSegment[]): HealthNight {
  const { id: sessionId, start, end } = session;
  const stages: HealthNight['stages'] =
    session.source === 'manual'
      ? [{ start, end, stage: 'asleep' }]
      : segments.map(({ phase, ...interval }) => ({ ...interval, stage: phase }));
  return { sessionId, start, end, stages };
}
