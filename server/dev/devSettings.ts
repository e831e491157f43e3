import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { resolveArgumentPath } from '../src/commands/runCommand.ts';
import { databaseSettingsSchema, parseSettings, portSchema } from '../src/settings.ts';

const DEFAULT_DATABASE_URL = 'postgres://moonwake:moonwake@localhost:5432/moonwake';
const DEFAULT_MEDIA_DIRECTORY = fileURLToPath(new URL('../media', import.meta.url));
const DEFAULT_PACK_DIRECTORY = fileURLToPath(new URL('../../content/build', import.meta.url));

const directorySchema = z.string().transform(resolveArgumentPath);

const devSettingsSchema = z.object({
  DATABASE_URL: databaseSettingsSchema.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  MEDIA_DIRECTORY: directorySchema.default(DEFAULT_MEDIA_DIRECTORY),
  CONTENT_PACK_DIRECTORY: directorySchema.default(DEFAULT_PACK_DIRECTORY),
  HOST: z.string().optional(),
  PORT: portSchema,
});

export type DevSettings = z.infer<typeof devSettingsSchema>;

export function readDevSettings(): DevSettings {
  return parseSettings(devSettingsSchema, process.env);
}
