import {
  buyYearlyPlan,
  isPremium,
  launchSignedInApp,
  PREMIUM_ENTITLEMENT,
} from '@/dev/testing/accountServer';

let app;
let server;
let billing;

beforeEach(async () => {
  ({ app, server } = await launchSignedInApp());
  billing = app.platform.billing;
});

describe('buyPlan', () => {
  test('a trial grants premium for three days', async () => {
    expect(await buyYearlyPlan(app)).toBe('premium');
    expect(app.account.store.getState().entitlement.trialEndsAt).toBe('2025-03-13T23:00:00.000Z');
  });

  test('attaches the account id to the purchase', async () => {
    const startTrial = jest.spyOn(billing, 'startTrial');

    await buyYearlyPlan(app);

    expect(startTrial).toHaveBeenCalledWith('moonwake.premium.yearly', 'account-1');
  });

  test('finishes the transaction that the server accepted', async () => {
    await buyYearlyPlan(app);

    const { subscription, finishedTransactionId } = billing.state.getState();
    expect(finishedTransactionId).toBe(subscription.transactionId);
  });

  test('grants premium even if the transaction cannot be finished', async () => {
    jest.spyOn(billing, 'finishPurchase').mockRejectedValue(new Error('Store failure.'));

    expect(await buyYearlyPlan(app)).toBe('premium');
  });

  test.each(['cancelled', 'failed', 'pending'])('a %s purchase grants nothing', async (outcome) => {
    billing.state.setState({ outcome });

    expect(await buyYearlyPlan(app)).toBe(outcome);
    expect(isPremium(app)).toBe(false);
  });

  test('buys nothing while signed out', async () => {
    await app.account.signOut();

    expect(await buyYearlyPlan(app)).toBe('signInRequired');
    expect(billing.state.getState().subscription).toBeNull();
  });

  test('buys nothing for an account that already has premium', async () => {
    server.entitlement = PREMIUM_ENTITLEMENT;

    expect(await buyYearlyPlan(app)).toBe('premium');
    expect(billing.state.getState().subscription).toBeNull();
  });

  test('buys nothing while the server is unreachable', async () => {
    app.platform.conditions.setState({ isOnline: false });

    expect(await buyYearlyPlan(app)).toBe('serverUnreachable');
    expect(billing.state.getState().subscription).toBeNull();
  });

  test.each(['storeUnavailable', 'storeNotConfigured', 'internalError'])(
    'a purchase answered with %s is unconfirmed and stays unfinished',
    async (code) => {
      server.errorCodes['POST /purchases'] = code;

      expect(await buyYearlyPlan(app)).toBe('unconfirmed');
      expect(billing.state.getState().finishedTransactionId).toBeNull();
    },
  );

  test('does not buy again while a purchase is unconfirmed', async () => {
    server.errorCodes['POST /purchases'] = 'storeUnavailable';
    await buyYearlyPlan(app);
    const purchase = jest.spyOn(billing, 'purchase');

    expect(await buyYearlyPlan(app)).toBe('unconfirmed');
    expect(purchase).not.toHaveBeenCalled();
  });

  test('a purchase answered with purchasePending is pending', async () => {
    server.errorCodes['POST /purchases'] = 'purchasePending';

    expect(await buyYearlyPlan(app)).toBe('pending');
  });
});

describe('restorePurchase', () => {
  test('grants premium for the subscription of the store account', async () => {
    const { purchase } = await billing.purchase('moonwake.premium.monthly', 'account-1');
    billing.resetAccount();
    jest.spyOn(billing, 'restore').mockResolvedValue(purchase);

    expect(await app.subscription.restorePurchase()).toBe('premium');
    expect(isPremium(app)).toBe(true);
  });

  test('reports that there is no subscription', async () => {
    expect(await app.subscription.restorePurchase()).toBe('noSubscription');
  });

  test('reports an unreachable store', async () => {
    billing.state.setState({ outcome: 'unreachable' });

    expect(await app.subscription.restorePurchase()).toBe('storeUnreachable');
  });

  test('reports a subscription of another account, and does not queue it', async () => {
    await billing.purchase('moonwake.premium.monthly', 'account-2');
    server.errorCodes['POST /purchases'] = 'purchaseOwnedByAnotherAccount';

    expect(await app.subscription.restorePurchase()).toBe('ownedByAnotherAccount');
    expect(app.subscription.store.getState().queuedPurchases).toEqual([]);
  });
});
