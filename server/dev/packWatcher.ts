import { statSync } from 'node:fs';
import path from 'node:path';

import { getErrorMessage } from '../src/errors.ts';
import { formatImportResult, importPack, type ImportTarget } from '../src/packs/importPack.ts';
import { MANIFEST_FILE_NAME } from '../src/packs/readPack.ts';

const POLL_INTERVAL_MS = 1_000;

interface PackWatcher {
  start(): void;
  /** True once the pack has been imported or found absent. */
  isReady(): boolean;
  /** Aborts an import in progress. */
  stop(): Promise<void>;
}

/** Imports the pack when its manifest changes. It polls, as the directory may not exist yet. */
export function createPackWatcher(
  target: ImportTarget,
  packDirectory: string,
  printLine: (line: string) => void,
): PackWatcher {
  const manifestPath = path.join(packDirectory, MANIFEST_FILE_NAME);
  const abortController = new AbortController();
  let importedVersion: string | undefined;
  let lastErrorMessage: string | undefined;
  let activePoll: Promise<void> | undefined;
  let timer: NodeJS.Timeout | undefined;
  let isReady = false;

  async function importChangedPack(): Promise<void> {
    const stats = statSync(manifestPath, { throwIfNoEntry: false });
    const version = stats && `${stats.ino}:${stats.ctimeMs}`;
    if (version && version !== importedVersion) {
      printLine(
        formatImportResult(await importPack(target, packDirectory, abortController.signal)),
      );
    }
    importedVersion = version;
    lastErrorMessage = undefined;
    isReady = true;
  }

  // A failed import is retried at every poll, and reported once.
  function reportError(error: unknown): void {
    if (error === abortController.signal.reason) return;
    const message = getErrorMessage(error);
    if (message !== lastErrorMessage) printLine(`Import failed: ${message}`);
    lastErrorMessage = message;
  }

  function pollManifest(): void {
    activePoll ??= importChangedPack()
      .catch(reportError)
      .finally(() => {
        activePoll = undefined;
      });
  }

  return {
    start() {
      pollManifest();
      timer = setInterval(pollManifest, POLL_INTERVAL_MS);
    },
    isReady: () => isReady,
    async stop() {
      clearInterval(timer);
      abortController.abort();
      await activePoll;
    },
  };
}
