import { parseArgs } from 'node:util';

import { formatImportResult, importPack } from './importPack.ts';
import { resolveArgumentPath } from '../commands/runCommand.ts';
import { createDatabase } from '../database/database.ts';
import type { StorageSettings } from '../settings.ts';

export function parsePackDirectoryArgument(): string {
  const [packDirectory, ...extraArguments] = parseArgs({ allowPositionals: true }).positionals;
  if (!packDirectory || extraArguments.length > 0) {
    throw new Error('Usage: npm run catalog:import -- <pack_directory>');
  }
  return resolveArgumentPath(packDirectory);
}

export async function runImport(settings: StorageSettings, packDirectory: string): Promise<void> {
  const database = createDatabase({ url: settings.DATABASE_URL, logger: console });
  try {
    const target = { database, mediaDirectory: settings.MEDIA_DIRECTORY };
    console.log(formatImportResult(await importPack(target, packDirectory)));
  } finally {
    await database.close();
  }
}
