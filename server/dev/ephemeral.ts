import { startDevServer } from './devServer.ts';
import { readDevSettings } from './devSettings.ts';
import { createTemporaryStorage } from './devStorage.ts';
import { runCommand, waitForShutdownSignal } from '../src/commands/runCommand.ts';

await runCommand(async () => {
  // Registered first, so that a signal during startup also removes the storage.
  const shutdownSignal = waitForShutdownSignal();
  const settings = readDevSettings();
  const storage = await createTemporaryStorage(settings.DATABASE_URL);
  try {
    const server = await startDevServer({ ...settings, ...storage.settings }, console.log);
    await shutdownSignal;
    await server.close();
  } finally {
    await storage.remove();
  }
});
