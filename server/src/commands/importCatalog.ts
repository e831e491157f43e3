import { runCommand } from './runCommand.ts';
import { parsePackDirectoryArgument, runImport } from '../packs/importCommand.ts';
import { parseSettings, storageSettingsSchema } from '../settings.ts';

await runCommand(async () => {
  const packDirectory = parsePackDirectoryArgument();
  await runImport(parseSettings(storageSettingsSchema, process.env), packDirectory);
});
