import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { parseSettings, serverSettingsSchema } from './settings.ts';

const ENVIRONMENT = {
  ...parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8')),
  DATABASE_URL: 'postgres://localhost/moonwake',
  MEDIA_DIRECTORY: import.meta.dirname,
  SIGN_IN_CODE_SECRET: 'a'.repeat(32),
};

test('accepts .env.example once its required values are set', () => {
  expect(parseSettings(serverSettingsSchema, ENVIRONMENT)).toMatchObject({
    PORT: 4000,
    TRUSTED_PROXY_COUNT: 0,
    APP_STORE_ACCEPT_SANDBOX: false,
  });
});

test('accepts the DATABASE_URL of a Unix socket', () => {
  const overrides = { DATABASE_URL: 'postgres://user:secret@/moonwake?host=/run/postgresql' };
  expect(parseSettings(serverSettingsSchema, { ...ENVIRONMENT, ...overrides })).toMatchObject(
    overrides,
  );
});

test.for([
  [{ DATABASE_URL: '' }, 'DATABASE_URL: required'],
  [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL: expected a postgres:// URL'],
  [{ DATABASE_URL: 'postgres://user:a/b@localhost/moonwake' }, 'DATABASE_URL: malformed URL'],
  [{ DATABASE_URL: 'postgres://user:12#b@localhost/moonwake' }, 'DATABASE_URL: malformed URL'],
  [{ SMTP_URL: 'smtp:localhost' }, 'SMTP_URL: expected an smtp:// or smtps:// URL'],
  [{ MEDIA_DIRECTORY: '' }, 'MEDIA_DIRECTORY: required'],
  [{ MEDIA_DIRECTORY: 'missing' }, 'MEDIA_DIRECTORY: expected an existing directory'],
  [{ MEDIA_DIRECTORY: 'package.json' }, 'MEDIA_DIRECTORY: expected an existing directory'],
  [{ PORT: 'http' }, 'PORT: Invalid input'],
  [{ SIGN_IN_CODE_SECRET: 'short' }, 'SIGN_IN_CODE_SECRET: Too small'],
  [{ APP_STORE_APP_ID: '1' }, 'APP_STORE_APP_ID: must be set together with'],
])('rejects %j', ([overrides, message]) => {
  expect(() => parseSettings(serverSettingsSchema, { ...ENVIRONMENT, ...overrides })).toThrow(
    message,
  );
});
