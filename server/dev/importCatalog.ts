import { readDevSettings } from './devSettings.ts';
import { prepareDatabase } from './devStorage.ts';
import { runCommand } from '../src/commands/runCommand.ts';
import { parsePackDirectoryArgument, runImport } from '../src/packs/importCommand.ts';

await runCommand(async () => {
  const packDirectory = parsePackDirectoryArgument();
  const settings = readDevSettings();
  await prepareDatabase(settings.DATABASE_URL);
  await runImport(settings, packDirectory);
});
