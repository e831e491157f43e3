import path from 'node:path';

import { expect } from 'vitest';

import { loadStoreVerifiers } from './storeVerifiers.ts';
import { createAppStoreSigner } from '../../testing/appStoreSigner.ts';
import { test } from '../../testing/fixtures.ts';
import { writePack } from '../../testing/packBuilder.ts';

test('creates no verifier without store settings', async () => {
  expect(await loadStoreVerifiers({})).toEqual({ appStore: undefined, playStore: undefined });
});

test('creates both verifiers from their files', async ({ packDirectory }) => {
  await writePack(packDirectory, [], {
    'root.cer': (await createAppStoreSigner()).rootCertificate,
    'account.json': JSON.stringify({ client_email: 'service@example.com', private_key: 'key' }),
  });
  const verifiers = await loadStoreVerifiers({
    APP_STORE_APP_ID: 1,
    APP_STORE_ROOT_CERTIFICATE_FILE: path.join(packDirectory, 'root.cer'),
    PLAY_STORE_SERVICE_ACCOUNT_FILE: path.join(packDirectory, 'account.json'),
  });
  const verifier = { verifyReceipt: expect.any(Function) };
  expect(verifiers).toEqual({ appStore: verifier, playStore: verifier });
});

test.for(['APP_STORE_ROOT_CERTIFICATE_FILE', 'PLAY_STORE_SERVICE_ACCOUNT_FILE'])(
  'names %s when its file is invalid',
  async (name) => {
    const settings = { APP_STORE_APP_ID: 1, [name]: 'package.json' };
    await expect(loadStoreVerifiers(settings)).rejects.toThrow(`${name} package.json: `);
  },
);
