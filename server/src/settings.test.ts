import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { parseSettings, serverSettingsSchema } from './settings.ts';

const ENVIRONMENT = {
  ...parseEnv(readFileSync(new URL('../.env.example', import.meta.url), 'utf8')),
  DATABASE_URL: 'postgres://localhost/moonwake',
  SIGN_IN_CODE_SECRET: 'a'.repeat(32),
};

test('accepts .env.example once its required values are set', () => {
  expect(parseSettings(serverSettingsSchema, ENVIRONMENT)).toMatchObject({
    PORT: 4000,
    TRUSTED_PROXY_COUNT: 0,
    APP_STORE_ACCEPT_SANDBOX: false,
  });
});

test.for([
  [{ DATABASE_URL: '' }, 'DATABASE_URL: required'],
  [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL: expected a postgres:// URL'],
  [{ PORT: 'http' }, 'PORT: Invalid input'],
  [{ SIGN_IN_CODE_SECRET: 'short' }, 'SIGN_IN_CODE_SECRET: Too small'],
  [{ APP_STORE_APP_ID: '1' }, 'APP_STORE_APP_ID: must be set together with'],
])('rejects %j', ([overrides, message]) => {
  expect(() => parseSettings(serverSettingsSchema, { ...ENVIRONMENT, ...overrides })).toThrow(
    message,
  );
});
