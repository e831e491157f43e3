import { expect, vi } from 'vitest';

import { test } from '../../testing/fixtures.ts';
import { buildFakeReceipt } from '../../testing/testServer.ts';

test('gives a new account no entitlement', async ({ server }) => {
  const user = await server.signIn();
  expect(await user.getEntitlement()).toEqual({
    premium: false,
    trialEndsAt: null,
    expiresAt: null,
    source: 'none',
  });
});

test('ends premium at the expiry time', async ({ server }) => {
  const user = await server.signIn();
  await user.submitPurchase('appStore', buildFakeReceipt()).expect(200);
  vi.setSystemTime('2030-01-04T00:00:00Z');
  expect(await user.getEntitlement()).toEqual({
    premium: false,
    trialEndsAt: '2030-01-04T00:00:00.000Z',
    expiresAt: '2030-01-04T00:00:00.000Z',
    source: 'appStore',
  });
});

test('reports the subscription that ends last', async ({ server }) => {
  const user = await server.signIn();
  await user.submitPurchase('appStore', buildFakeReceipt({ expiresAt: '2031-01-01T00:00:00Z' }));
  const { body } = await user.submitPurchase('appStore', buildFakeReceipt({ transactionId: '2' }));
  expect(body.expiresAt).toBe('2031-01-01T00:00:00.000Z');
});

test('binds a purchase to one of two concurrent accounts', async ({ server }) => {
  const users = [await server.signIn('a@example.com'), await server.signIn('b@example.com')];
  const responses = await Promise.all(
    users.map((user) => user.submitPurchase('appStore', buildFakeReceipt())),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('refuses a store that has no settings', async ({ server }) => {
  const user = await server.signIn();
  await user.submitPurchase('playStore', 'token').expect(501, {
    code: 'storeNotConfigured',
    message: 'This server has no settings for store "playStore".',
  });
});
