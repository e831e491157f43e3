import { runCommand } from './runCommand.ts';
import { migrateDatabase } from '../database/migrateDatabase.ts';
import { databaseSettingsSchema, parseSettings } from '../settings.ts';

await runCommand(async () => {
  const settings = parseSettings(databaseSettingsSchema, process.env);
  console.log(`Migrations applied: ${await migrateDatabase(settings.DATABASE_URL)}.`);
});
