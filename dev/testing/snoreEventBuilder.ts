import { getTimeAtFraction } from '@/domain/time/interval';
import type { EndedSession, SnoreEvent } from '@/types/sleep';

export function buildSnoreEvents(session: EndedSession, eventCount: number): SnoreEvent[] {
  return Array.from({ length: eventCount }, (_, index) => ({
    id: `${session.id}-${index}`,
    sessionId: session.id,
    start: Math.round(getTimeAtFraction(session, index / eventCount)),
    durationSec: 30,
    peakDb: 45 + (index % 20),
    clip: {
      fileName: `${session.id}-${index}`,
      durationSec: 15,
      waveform: new Array(32).fill(0.5),
    },
  }));
}
