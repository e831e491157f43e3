import type { HealthSyncRepository } from '@/database/healthSyncRepository';
import { buildHealthNight } from '@/domain/health/healthNight';
import type { PlatformServices } from '@/types/platform';

import type { HistoryService } from '../history/historyService';

/** One rejected night must not block the rest, and a store that rejects all must not see them all. */
const MAX_FAILURES_PER_RUN = 3;

interface Dependencies extends Pick<PlatformServices, 'healthStore' | 'logger'> {
  healthSyncRepository: HealthSyncRepository;
  history: HistoryService;
}

/** Each method resolves with its failure count. A failed night stays pending for the next call. */
export interface HealthWriter {
  writePendingNights(shouldContinue: () => boolean): Promise<number>;
  deletePendingNights(shouldContinue: () => boolean): Promise<number>;
}

export function createHealthWriter(dependencies: Dependencies): HealthWriter {
  const { healthStore, logger, healthSyncRepository: repository, history } = dependencies;

  async function writeNight(sessionId: string): Promise<void> {
    await repository.recordWriteAttempt(sessionId);
    const session = await history.findSession(sessionId);
    if (session === null) return;
    await healthStore.writeNight(buildHealthNight(session, await history.listSegments(sessionId)));
    await repository.markWritten(sessionId);
  }

  async function deleteNight(sessionId: string): Promise<void> {
    await healthStore.deleteNight(sessionId);
    await repository.completeDeletion(sessionId);
  }

  async function processQueue(
    findSessionId: (offset: number) => Promise<string | null>,
    processSession: (sessionId: string) => Promise<void>,
    shouldContinue: () => boolean,
  ): Promise<number> {
    let failureCount = 0;
    while (failureCount < MAX_FAILURES_PER_RUN && shouldContinue()) {
      // Failed sessions stay at the head of the queue.
      const sessionId = await findSessionId(failureCount);
      if (sessionId === null) break;
      try {
        await processSession(sessionId);
      } catch (error) {
        logger.logError(`Updating session "${sessionId}" in ${healthStore.id} failed.`, error);
        failureCount += 1;
      }
    }
    return failureCount;
  }

  return {
    writePendingNights: (shouldContinue) =>
      processQueue(repository.findUnwrittenSessionId, writeNight, shouldContinue),
    deletePendingNights: (shouldContinue) =>
      processQueue(repository.findPendingDeletionId, deleteNight, shouldContinue),
  };
}
