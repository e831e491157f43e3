import type { EpochRepository } from '@/database/epochRepository';
import type { NightResults } from '@/domain/tracking/nightAnalyzer';
import type { Logger } from '@/types/platform/system';
import type { SleepSession } from '@/types/sleep';

import type { NewSnoreEvent, SnoreArchive } from '../snoring/snoreArchive';

export interface ResultWriterDependencies {
  logger: Logger;
  epochRepository: EpochRepository;
  snoreArchive: SnoreArchive;
}

/** Never rejects: what it cannot store, the next call stores. Calls must not overlap. */
type WriteResults = (results: NightResults) => Promise<void>;

export function createResultWriter(
  { logger, epochRepository, snoreArchive }: ResultWriterDependencies,
  session: SleepSession,
): WriteResults {
  let unsavedEpochs: NightResults['epochs'] = [];
  let unsavedPauses: NightResults['breathingPauses'] = [];
  let unsavedEvents: NewSnoreEvent[] = [];

  return async ({ epochs, breathingPauses, snoreEvents }) => {
    unsavedEpochs = unsavedEpochs.concat(epochs);
    unsavedPauses = unsavedPauses.concat(breathingPauses);
    unsavedEvents = unsavedEvents.concat(snoreEvents);
    try {
      await epochRepository.save(session.id, unsavedEpochs);
      unsavedEpochs = [];
      await snoreArchive.addPauses(session, unsavedPauses);
      unsavedPauses = [];
      while (unsavedEvents.length > 0) {
        await snoreArchive.addEvent(session, unsavedEvents[0]);
        unsavedEvents.shift();
      }
    } catch (error) {
      logger.logError(`Storing results of session "${session.id}" failed.`, error);
      // Clips take up to 480 KB each, and a full disk can last all night.
      unsavedEvents = unsavedEvents.map((event) => ({ ...event, clipSamples: null }));
    }
  };
}
