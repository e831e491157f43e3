import { MINUTE_MS } from '@/domain/time/units';
import type { PlatformServices } from '@/types/platform';
import type { Timestamp } from '@/types/time';

/** On Android the receiving app reads a file after the share sheet has closed. */
const RETENTION_MS = 10 * MINUTE_MS;

type Dependencies = Pick<PlatformServices, 'appLifecycle' | 'clock' | 'fileStore' | 'logger'>;

/** Deletes shared files from `temporary`. The next launch deletes any that remain. */
export interface ExportFileCleaner {
  scheduleDeletion(fileName: string): void;
  cancelDeletion(fileName: string): void;
  dispose(): void;
}

export function createExportFileCleaner(dependencies: Dependencies): ExportFileCleaner {
  const { appLifecycle, clock, fileStore, logger } = dependencies;
  const deadlinesByName = new Map<string, Timestamp>();

  function scheduleDeletion(fileName: string): void {
    deadlinesByName.set(fileName, clock.getTime() + RETENTION_MS);
  }

  async function deleteExpiredFiles(): Promise<void> {
    for (const [name, deadline] of deadlinesByName) {
      if (deadline > clock.getTime() || !appLifecycle.isInForeground()) continue;
      deadlinesByName.delete(name);
      await fileStore
        .delete({ directory: 'temporary', name })
        .catch((error) => logger.logError(`Deleting export "${name}" failed.`, error));
    }
  }

  const subscriptions = [
    clock.subscribeToTicks(deleteExpiredFiles),
    // The user may have spent any length of time in the receiving app before sending the file.
    appLifecycle.subscribe(() => [...deadlinesByName.keys()].forEach(scheduleDeletion)),
  ];

  return {
    scheduleDeletion,
    cancelDeletion: (fileName) => void deadlinesByName.delete(fileName),
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
