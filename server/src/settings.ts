import { statSync } from 'node:fs';
import path from 'node:path';

import { pickBy } from 'es-toolkit';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

/** The host may be empty, as in `postgres://user@/name?host=/run/postgresql`. */
function isWellFormedUrl(url: string): boolean {
  return URL.canParse(url.replace('@/', '@localhost/')) && !url.includes('#');
}

function isDirectory(directory: string): boolean {
  return statSync(directory, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

function createUrlSchema(prefixPattern: RegExp, message: string): z.ZodString {
  return z
    .string()
    .regex(prefixPattern, { message, abort: true })
    .refine(isWellFormedUrl, 'malformed URL; percent-encode "#", "/" and "?" in the password');
}

const directorySchema = z.string().overwrite((directory) => path.resolve(directory));

export const databaseSettingsSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

export const storageSettingsSchema = databaseSettingsSchema.extend({
  MEDIA_DIRECTORY: directorySchema,
});

export const portSchema = z.coerce.number().int().min(0).max(MAX_PORT).default(4000);

export const serverSettingsSchema = databaseSettingsSchema
  .extend({
    MEDIA_DIRECTORY: directorySchema.refine(isDirectory, 'expected an existing directory'),
    SMTP_URL: createUrlSchema(/^smtps?:\/\/[^/]/, 'expected an smtp:// or smtps:// URL'),
    MAIL_FROM: z.string().includes('@'),
    SIGN_IN_CODE_SECRET: z.string().min(MIN_SECRET_LENGTH),
    HOST: z.string().optional(),
    PORT: portSchema,
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    DATABASE_POOL_SIZE: z.coerce.number().int().positive().optional(),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
    APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
    APP_STORE_ROOT_CERTIFICATE_FILE: z.string().optional(),
    APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
    PLAY_STORE_SERVICE_ACCOUNT_FILE: z.string().optional(),
  })
  .refine(
    (settings) =>
      Boolean(settings.APP_STORE_APP_ID) === Boolean(settings.APP_STORE_ROOT_CERTIFICATE_FILE),
    {
      path: ['APP_STORE_APP_ID'],
      message: 'must be set together with APP_STORE_ROOT_CERTIFICATE_FILE',
    },
  );

export type StorageSettings = z.infer<typeof storageSettingsSchema>;
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

/** An empty variable counts as unset. Errors omit values, because settings hold passwords. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  const result = schema.safeParse(pickBy(environment, Boolean), {
    error: (issue) => (issue.input === undefined ? 'required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Invalid environment settings. ${problems.join('; ')}`);
}
