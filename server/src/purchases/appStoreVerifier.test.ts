import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect } from 'vitest';

import { createAppStoreVerifier } from './appStoreVerifier.ts';
import { createAppStoreSigner } from '../../testing/appStoreSigner.ts';
import { test as baseTest } from '../../testing/fixtures.ts';
import { buildFakeReceipt } from '../../testing/testServer.ts';

const { rootCertificate, signTransaction } = await createAppStoreSigner();
const NOON = Date.parse('2029-12-31T12:00:00Z');
const REVOCATION = { revocationDate: NOON, signedDate: NOON };
const RENEWAL = { purchaseDate: NOON, signedDate: NOON, expiresDate: Date.parse('2030-02-28') };

const buildOverrides = ({ acceptSandbox }) => ({
  purchaseVerifiers: {
    appStore: createAppStoreVerifier({
      rootCertificate,
      appId: 1,
      acceptSandbox,
      enableOnlineChecks: false,
    }),
  },
});
const submitTransaction = async (user, overrides) =>
  user.submitPurchase('appStore', await signTransaction(overrides));

const test = baseTest.extend({
  server: async ({ startServer }, provide) =>
    provide(await startServer(buildOverrides({ acceptSandbox: true }))),
  user: async ({ server }, provide) => provide(await server.signIn()),
});

test.for(['Production', 'Sandbox'])(
  'grants premium for a %s transaction',
  async (environment, { user }) => {
    const { body } = await submitTransaction(user, {
      environment,
      appAccountToken: user.account.id,
    });
    expect(body).toEqual({
      premium: true,
      trialEndsAt: null,
      expiresAt: '2030-01-31T00:00:00.000Z',
      source: 'appStore',
    });
  },
);

test('reports the end of a free trial', async ({ user }) => {
  const { body } = await submitTransaction(user, { offerDiscountType: 'FREE_TRIAL' });
  expect(body.trialEndsAt).toBe('2030-01-31T00:00:00.000Z');
});

test('rejects a sandbox transaction unless acceptSandbox is set', async ({ startServer }) => {
  const server = await startServer(buildOverrides({ acceptSandbox: false }));
  const { body } = await submitTransaction(await server.signIn(), { environment: 'Sandbox' });
  expect(body.code).toBe('invalidPurchase');
});

test.for([
  ['an expired transaction', () => signTransaction({ expiresDate: NOON })],
  ['a revoked transaction', () => signTransaction(REVOCATION)],
  ['another app', () => signTransaction({ bundleId: 'com.example.other' })],
  ['another product', () => signTransaction({ productId: 'moonwake.other' })],
  ['a purchase without an expiry', () => signTransaction({ expiresDate: undefined })],
  ['the Xcode environment', () => signTransaction({ environment: 'Xcode' })],
  ['another root certificate', async () => (await createAppStoreSigner()).signTransaction()],
  [
    'an unsigned transaction',
    async () => new UnsecuredJWT(decodeJwt(await signTransaction())).encode(),
  ],
  ['a development receipt', () => buildFakeReceipt()],
])('rejects %s', async ([, createReceipt], { user }) => {
  const { body } = await user.submitPurchase('appStore', await createReceipt()).expect(422);
  expect(body.code).toBe('invalidPurchase');
  expect((await user.getEntitlement()).premium).toBe(false);
});

test('extends the entitlement at a renewal', async ({ user }) => {
  await submitTransaction(user);
  expect((await submitTransaction(user, RENEWAL)).body.expiresAt).toBe('2030-02-28T00:00:00.000Z');
});

test.for([
  ['replayed', {}],
  ['refunded', REVOCATION],
])('keeps a renewal when the older transaction is %s', async ([, overrides], { user }) => {
  await submitTransaction(user, RENEWAL);
  await submitTransaction(user, overrides);
  expect((await user.getEntitlement()).expiresAt).toBe('2030-02-28T00:00:00.000Z');
});

test('ends the entitlement at a revocation', async ({ user }) => {
  await submitTransaction(user);
  await submitTransaction(user, REVOCATION);
  expect(await user.getEntitlement()).toMatchObject({
    premium: false,
    expiresAt: '2029-12-31T12:00:00.000Z',
  });
});

test('keeps a revocation when its earlier receipt is replayed in a new account', async ({
  server,
  user,
}) => {
  await submitTransaction(user, REVOCATION);
  await user.api.delete('/account');
  expect((await submitTransaction(await server.signIn())).body.premium).toBe(false);
});

test('rejects a transaction that names another account', async ({ server, user }) => {
  const otherUser = await server.signIn('other@example.com');
  const { body } = await submitTransaction(otherUser, { appAccountToken: user.account.id });
  expect(body.code).toBe('purchaseOwnedByAnotherAccount');
});

test("restores a deleted account's purchase into one new account", async ({ server, user }) => {
  const transaction = { appAccountToken: user.account.id };
  await submitTransaction(user, transaction);
  await user.api.delete('/account');
  const first = await submitTransaction(await server.signIn('a@example.com'), transaction);
  const second = await submitTransaction(await server.signIn('b@example.com'), transaction);
  expect([first.body.premium, second.status]).toEqual([true, 409]);
});

test('moves a subscription to the account that subscribes again', async ({ server, user }) => {
  await submitTransaction(user, { appAccountToken: user.account.id });
  const otherUser = await server.signIn('other@example.com');
  await submitTransaction(otherUser, { ...RENEWAL, appAccountToken: otherUser.account.id });
  expect((await otherUser.getEntitlement()).premium).toBe(true);
  expect((await user.getEntitlement()).premium).toBe(false);
});
