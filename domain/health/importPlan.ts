import type { CheckIn, EndedSession } from '@/types/sleep';
import type { TimeInterval } from '@/types/time';

import { isDuplicate, removeDuplicates } from './duplicates';
import { SOURCE_FIELDS, type SourceMeasurements, type SourceNight } from './sourceNights';
import { computeQualityScore } from '../scores/quality';
import { createSession, endSession } from '../tracking/sessionLifecycle';

export interface NightImport {
  night: SourceNight;
  /** Earlier imports of the same night, oldest first. */
  replacedSessions: EndedSession[];
}

function hasSameMeasurements(first: SourceMeasurements, second: SourceMeasurements): boolean {
  return SOURCE_FIELDS.every(
    (field) => JSON.stringify(first[field]) === JSON.stringify(second[field]),
  );
}

/** The source nights that are new or have changed, oldest first. */
export function planImports(
  sourceNights: SourceNight[],
  finishedSessions: EndedSession[],
  deletedNights: TimeInterval[],
): NightImport[] {
  const importedSessions = finishedSessions.filter(({ source }) => source === 'healthStore');
  const ownSessions = finishedSessions.filter(({ source }) => source !== 'healthStore');
  const excludedIntervals = [...ownSessions, ...deletedNights];
  const candidates = sourceNights.filter(
    (night) => !excludedIntervals.some((interval) => isDuplicate(interval, night)),
  );
  // HealthKit reports revoked read access as an empty store, so an import outlives its samples.
  const sessionsWithoutSamples = importedSessions.filter(
    (session) =>
      !candidates.some(
        (night) => night.sourceName === session.sourceName && isDuplicate(night, session),
      ),
  );

  const imports: NightImport[] = [];
  let unmatchedSessions = importedSessions;
  for (const night of removeDuplicates([...candidates, ...sessionsWithoutSamples])) {
    const replacedSessions = unmatchedSessions.filter((session) => isDuplicate(session, night));
    unmatchedSessions = unmatchedSessions.filter((session) => !replacedSessions.includes(session));
    const isStored = replacedSessions.some((session) => hasSameMeasurements(session, night));
    if ('segments' in night && !isStored) imports.push({ night, replacedSessions });
  }
  return imports;
}

/** The latest mood and every tag. `sessions` are oldest first. */
export function mergeCheckIns(sessions: CheckIn[]): CheckIn {
  return {
    mood: sessions.findLast(({ mood }) => mood !== null)?.mood ?? null,
    tags: [...new Set(sessions.flatMap(({ tags }) => tags))],
  };
}

/** `identity` is that of an earlier import, if any, so that an update keeps the user's check-in. */
export function buildImportedSession(
  measurements: SourceMeasurements,
  identity: Pick<EndedSession, 'id' | 'timeZone' | 'mood' | 'tags'>,
): EndedSession {
  const { id, timeZone, mood, tags } = identity;
  const session = createSession({ id, timeZone, source: 'healthStore', start: measurements.start });
  const qualityScore = computeQualityScore({ ...measurements, snoreMinutes: null });
  return endSession({ ...session, ...measurements, qualityScore, mood, tags }, measurements.end);
}
