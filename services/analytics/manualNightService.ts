import pLimit from 'p-limit';

import {
  buildManualSession,
  validateManualSession,
  type ManualNightError,
  type ManualNightInput,
} from '@/domain/analytics/manualNight';
import { isDateLocked } from '@/domain/entitlement/limits';
import { addDays } from '@/domain/time/localDate';
import { getLocalDate } from '@/domain/time/zonedTime';
import type { LimitsStore } from '@/stores/limitsStore';
import type { PlatformServices } from '@/types/platform';

import type { HistoryService } from '../history/historyService';

/** An overlapping session from another time zone can have a `sleepDate` two days away. */
const OVERLAP_SEARCH_DAY_COUNT = 2;

export type ManualNightResult =
  { isOk: true; sessionId: string } | { isOk: false; error: ManualNightError };

interface Dependencies extends Pick<PlatformServices, 'clock' | 'createUuid'> {
  history: HistoryService;
  limitsStore: LimitsStore;
}

export interface ManualNightService {
  addNight(input: ManualNightInput): Promise<ManualNightResult>;
}

export function createManualNightService(dependencies: Dependencies): ManualNightService {
  const { clock, createUuid, history, limitsStore } = dependencies;
  // Concurrent calls would both pass the overlap check.
  const enqueue = pLimit(1);

  async function addNight(input: ManualNightInput): Promise<ManualNightResult> {
    const now = clock.getTime();
    const timeZone = clock.getTimeZone();
    if (isDateLocked(input.wakeDate, getLocalDate(now, timeZone), limitsStore.getState().limits)) {
      return { isOk: false, error: { code: 'dateLocked' } };
    }
    const session = buildManualSession(createUuid(), input, timeZone);
    const storedSessions = await history.listSessions({
      firstDate: addDays(input.wakeDate, -OVERLAP_SEARCH_DAY_COUNT),
      lastDate: addDays(input.wakeDate, OVERLAP_SEARCH_DAY_COUNT),
    });
    // The user's own night replaces an imported one.
    const ownSessions = storedSessions.filter(({ source }) => source !== 'healthStore');
    const error = validateManualSession(session, ownSessions, now);
    if (error) return { isOk: false, error };
    await history.addSession(session, []);
    return { isOk: true, sessionId: session.id };
  }

  return { addNight: (input) => enqueue(addNight, input) };
}
