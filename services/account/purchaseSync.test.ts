import { buyYearlyPlan, isPremium, launchSignedInApp } from '@/dev/testing/accountServer';
import { flushPromises } from '@/dev/testing/flushPromises';

const RENEWED_EXPIRY = '2026-03-10T23:00:00.000Z';

let app;
let server;
let billing;

const getExpiry = ({ account }) => account.store.getState().entitlement.expiresAt;

beforeEach(async () => {
  ({ app, server } = await launchSignedInApp());
  billing = app.platform.billing;
});

test('an approved pending purchase grants premium', async () => {
  billing.state.setState({ outcome: 'pending' });
  await buyYearlyPlan(app);

  await billing.approvePendingOrder();

  expect(isPremium(app)).toBe(true);
  expect(app.subscription.store.getState()).toEqual({
    queuedPurchases: [],
    isAwaitingApproval: false,
  });
});

describe('during a trial', () => {
  beforeEach(() => buyYearlyPlan(app));

  test('a renewal arrives at launch', async () => {
    billing.renewSubscription();

    const relaunchedApp = await app.relaunch();
    await flushPromises();

    expect(getExpiry(relaunchedApp)).toBe(RENEWED_EXPIRY);
  });

  test('a renewal arrives on returning to the foreground', async () => {
    billing.renewSubscription();

    await app.platform.setInForeground(true);

    expect(getExpiry(app)).toBe(RENEWED_EXPIRY);
  });

  test('a renewal arrives when the period ends with the app open', async () => {
    billing.renewSubscription();

    await app.platform.clock.jumpTo(Date.parse('2025-03-13T23:00Z'));
    await flushPromises();

    expect(isPremium(app)).toBe(true);
  });

  test('a refund ends premium', async () => {
    await billing.refundSubscription();

    expect(isPremium(app)).toBe(false);
  });

  test('a refund reported offline is submitted when the network returns', async () => {
    app.platform.conditions.setState({ isOnline: false });
    await billing.refundSubscription();

    app.platform.conditions.setState({ isOnline: true });
    await flushPromises();

    expect(isPremium(app)).toBe(false);
  });
});

describe('an unconfirmed purchase', () => {
  async function buyDuringFailure(code) {
    server.errorCodes = { 'POST /purchases': code };
    await buyYearlyPlan(app);
    server.errorCodes = {};
  }

  test('is retried within 30 seconds', async () => {
    await buyDuringFailure('storeUnavailable');

    await app.platform.clock.advance(30_000);

    expect(isPremium(app)).toBe(true);
  });

  test('survives a relaunch, even if the store no longer reports it', async () => {
    await buyDuringFailure('storeUnavailable');
    billing.resetAccount();

    const relaunchedApp = await app.relaunch();
    await flushPromises();

    expect(isPremium(relaunchedApp)).toBe(true);
  });

  test('is submitted at the next sign-in if the token had expired', async () => {
    await buyDuringFailure('unauthorized');

    await app.account.verifyCode('user@example.com', '123456');
    await flushPromises();

    expect(isPremium(app)).toBe(true);
  });
});
