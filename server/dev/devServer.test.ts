import supertest from 'supertest';
import { expect, vi } from 'vitest';

import { startDevServer } from './devServer.ts';
import { test as baseTest } from '../testing/fixtures.ts';
import { buildTrack, writePack } from '../testing/packBuilder.ts';
import { buildFakeReceipt } from '../testing/testServer.ts';

const POLL_TIMEOUT_MS = 30_000;

const test = baseTest.extend({
  devServer: async ({ storage, packDirectory }, provide) => {
    const lines = [];
    const settings = {
      ...storage,
      CONTENT_PACK_DIRECTORY: packDirectory,
      HOST: '127.0.0.1',
      PORT: 0,
    };
    const server = await startDevServer(settings, (line) => lines.push(line));
    await provide({ api: supertest.agent(`http://127.0.0.1:${server.port}`), lines });
    await server.close();
  },
});

async function signIn(api, email) {
  await api.post('/auth/code').send({ email });
  const { code } = (await api.get('/dev/inbox').query({ email })).body;
  const { token } = (await api.post('/auth/verify').send({ email, code })).body;
  api.auth(token, { type: 'bearer' });
}

const submitPurchase = (api, transactionId) =>
  api.post('/purchases').send({ store: 'playStore', receipt: buildFakeReceipt({ transactionId }) });

const waitForLine = ({ lines }, line) =>
  vi.waitFor(() => expect(lines).toContain(line), POLL_TIMEOUT_MS);

test.for([
  ['free@moonwake.test', false],
  ['premium@moonwake.test', true],
])('seeds %s with premium %s', async ([email, premium], { devServer }) => {
  await signIn(devServer.api, email);
  expect((await devServer.api.get('/entitlement')).body.premium).toBe(premium);
});

test('prints each sign-in code', async ({ devServer }) => {
  await signIn(devServer.api, 'free@moonwake.test');
  expect(devServer.lines.at(-1)).toMatch(/^Sign-in code for free@moonwake\.test: \d{6}$/);
});

test.for([
  ['first', false],
  ['second', true],
])(
  'after a forced expiry, the %s transaction sets premium to %s',
  async ([transactionId, premium], { devServer }) => {
    const { api } = devServer;
    await signIn(api, 'free@moonwake.test');
    await submitPurchase(api, 'first').expect(200);
    expect((await api.post('/dev/expire-purchases')).body.premium).toBe(false);
    expect((await submitPurchase(api, transactionId)).body.premium).toBe(premium);
  },
);

test('allows cross-origin requests from the browser preview', async ({ devServer }) => {
  await devServer.api
    .options('/tracks')
    .set('Access-Control-Request-Headers', 'authorization,range')
    .expect('Access-Control-Allow-Headers', 'authorization,range');
  await devServer.api
    .get('/tracks')
    .expect('Access-Control-Allow-Origin', '*')
    .expect('Access-Control-Expose-Headers', /ETag,Retry-After/)
    .expect('Cross-Origin-Resource-Policy', 'cross-origin');
});

test('imports each batch of a pack that appears after startup', async ({
  devServer,
  packDirectory,
}) => {
  await devServer.api.get('/dev/ready').expect(200);
  await writePack(packDirectory, [buildTrack()]);
  await waitForLine(devServer, 'Tracks: 1 added or updated, 0 unchanged.');
  await writePack(packDirectory, [buildTrack(), buildTrack({ id: 'wind' })]);
  await waitForLine(devServer, 'Tracks: 1 added or updated, 1 unchanged.');
  expect((await devServer.api.get('/tracks')).body.tracks).toHaveLength(2);
});
