import { expect } from 'vitest';

import { startDatabaseProxy } from '../../testing/databaseProxy.ts';
import { test as baseTest } from '../../testing/fixtures.ts';
import { startTestServer } from '../../testing/testServer.ts';

const test = baseTest.extend({
  proxy: async ({ storage }, provide) => {
    const proxy = await startDatabaseProxy(storage.DATABASE_URL);
    await provide(proxy);
    await proxy.close();
  },
  server: async ({ storage, proxy }, provide) => {
    const server = await startTestServer({ ...storage, DATABASE_URL: proxy.url });
    await provide(server);
    await server.close();
  },
});

test.for([
  ['get', '/health'],
  ['get', '/tracks'],
  ['post', '/auth/code'],
])('answers %s %s with 503 during an outage', async ([method, path], { server, proxy }) => {
  await server.api.get('/health').expect(200, { status: 'ok' });
  proxy.suspend();
  const { body } = await server.api[method](path).send({ email: 'user@example.com' }).expect(503);
  expect(body.code).toBe('serviceUnavailable');
});

test('recovers by itself after an outage', async ({ server, proxy }) => {
  const user = await server.signIn();
  proxy.suspend();
  await user.api.get('/entitlement').expect(503);
  proxy.resume();
  await user.api.get('/entitlement').expect(200);
});

test('rolls back a transaction that loses its connection', async ({ server, proxy }) => {
  const result = server.database.runTransaction(async (transaction) => {
    await transaction.query("INSERT INTO accounts (email) VALUES ('user@example.com')");
    proxy.suspend();
  });
  await expect(result).rejects.toThrow('PostgreSQL is unavailable at DATABASE_URL');
  proxy.resume();
  expect((await server.database.query('SELECT email FROM accounts')).rows).toEqual([]);
});
