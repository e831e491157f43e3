import { startDevServer } from './devServer.ts';
import { readDevSettings } from './devSettings.ts';
import { prepareDatabase } from './devStorage.ts';
import { runCommand, waitForShutdownSignal } from '../src/commands/runCommand.ts';

await runCommand(async () => {
  const settings = readDevSettings();
  await prepareDatabase(settings.DATABASE_URL);
  const server = await startDevServer(settings, console.log);
  await waitForShutdownSignal();
  await server.close();
});
