import type { ApneaRisk, EndedSession } from '@/types/sleep';

import { getDurationMinutes } from '../time/interval';

const MIN_USABLE_AUDIO_MINUTES = 180;
const MODERATE_PAUSES_PER_HOUR = 2;
const ELEVATED_PAUSES_PER_HOUR = 5;

type PauseCounts = Pick<EndedSession, 'breathingPauseCount' | 'usableAudioMinutes'>;
export type InsufficientReason = 'microphoneOff' | 'shortNight' | 'unusableAudio';

export function computePausesPerHour(counts: PauseCounts): number {
  return (counts.breathingPauseCount * 60) / counts.usableAudioMinutes;
}

export function assessApneaRisk(counts: PauseCounts): ApneaRisk {
  if (counts.usableAudioMinutes < MIN_USABLE_AUDIO_MINUTES) return 'insufficient';
  const pausesPerHour = computePausesPerHour(counts);
  if (pausesPerHour >= ELEVATED_PAUSES_PER_HOUR) return 'elevated';
  return pausesPerHour >= MODERATE_PAUSES_PER_HOUR ? 'moderate' : 'low';
}

export function explainInsufficientRisk(session: EndedSession): InsufficientReason {
  if (!session.isSnoreDetectionOn) return 'microphoneOff';
  return getDurationMinutes(session) < MIN_USABLE_AUDIO_MINUTES ? 'shortNight' : 'unusableAudio';
}

/** The sessions that have a risk level, most pauses per hour first. */
export function listAssessedSessions(sessions: EndedSession[]): EndedSession[] {
  return sessions
    .filter(({ apneaRisk }) => apneaRisk !== 'insufficient')
    .sort((a, b) => computePausesPerHour(b) - computePausesPerHour(a));
}
