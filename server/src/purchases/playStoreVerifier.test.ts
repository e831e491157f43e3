import { expect } from 'vitest';

import { test as baseTest } from '../../testing/fixtures.ts';
import { buildPlaySubscription, startPlayStoreMock } from '../../testing/playStoreMock.ts';
import { buildFakeReceipt } from '../../testing/testServer.ts';

const TRIAL_LINE_ITEM = {
  productId: 'moonwake.premium.yearly',
  expiryTime: '2030-01-03T00:00:00Z',
  offerPhase: { freeTrial: {} },
};

const test = baseTest.extend({
  store: async ({ startServer }, provide) => {
    const mock = await startPlayStoreMock();
    const server = await startServer({ purchaseVerifiers: { playStore: mock.verifier } });
    const user = await server.signIn();
    const submitSubscription = (overrides, token = 'token-1') => {
      mock.responses.set(token, buildPlaySubscription(overrides));
      return user.submitPurchase('playStore', token);
    };
    await provide({ ...mock, user, submitSubscription });
    await mock.close();
  },
});

test('grants premium for an active subscription', async ({ store }) => {
  await store.submitSubscription().expect(200, {
    premium: true,
    trialEndsAt: null,
    expiresAt: '2030-01-31T00:00:00.000Z',
    source: 'playStore',
  });
});

test('reports the end of a free trial', async ({ store }) => {
  const { body } = await store.submitSubscription({ lineItems: [TRIAL_LINE_ITEM] });
  expect(body.trialEndsAt).toBe('2030-01-03T00:00:00.000Z');
});

test('acknowledges a purchase once', async ({ store }) => {
  await store.submitSubscription();
  await store.submitSubscription({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });
  expect(store.acknowledgements).toEqual(['moonwake.premium.monthly/token-1']);
});

test('neither grants nor acknowledges the purchase of another account', async ({
  server,
  store,
}) => {
  const { account } = await server.signIn('other@example.com');
  const externalAccountIdentifiers = { obfuscatedExternalAccountId: account.id };
  await store.submitSubscription({ externalAccountIdentifiers }).expect(409);
  expect(store.acknowledgements).toEqual([]);
});

test.for([
  ['CANCELED', true],
  ['IN_GRACE_PERIOD', true],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
])('in state %s sets premium to %s', async ([state, premium], { store }) => {
  await store.submitSubscription();
  await store.submitSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });
  expect((await store.user.getEntitlement()).premium).toBe(premium);
});

test('reports a pending payment', async ({ store }) => {
  const { body } = await store.submitSubscription({
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    startTime: undefined,
  });
  expect(body.code).toBe('purchasePending');
});

test('ends the subscription that a plan change replaces', async ({ store }) => {
  await store.submitSubscription();
  const replacement = { linkedPurchaseToken: 'token-1', lineItems: [TRIAL_LINE_ITEM] };
  const { body } = await store.submitSubscription(replacement, 'token-2');
  expect(body.expiresAt).toBe('2030-01-03T00:00:00.000Z');
});

test.for(['unknown-token', '..', 'other/../token-1', buildFakeReceipt()])(
  'rejects receipt %s',
  async (receipt, { store }) => {
    await store.submitSubscription();
    const { body } = await store.user.submitPurchase('playStore', receipt);
    expect(body.code).toBe('invalidPurchase');
  },
);

test.for([401, 500])(
  'keeps the entitlement when Google Play responds with %i',
  async (status, { store }) => {
    await store.submitSubscription();
    store.responses.set('token-1', status);
    const { body } = await store.user.submitPurchase('playStore', 'token-1');
    expect(body.code).toBe('storeUnavailable');
    expect((await store.user.getEntitlement()).premium).toBe(true);
  },
);
