import { Platform } from 'react-native';

import { storeBillingModule } from '@/modules/store-billing';

import { createBilling } from './billing';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('@/modules/store-billing', () => ({
  storeBillingModule: {
    getOffers: jest.fn(),
    purchaseOffer: jest.fn(),
    getActivePurchases: jest.fn(),
    synchronizePurchases: jest.fn(),
    finishTransaction: jest.fn(),
  },
}));

const YEARLY = 'moonwake.premium.yearly';
const PRICE = { price: 39.99, currencyCode: 'USD', displayPrice: '$39.99' };
const BASE_OFFER = { ...PRICE, productId: YEARLY, offerToken: 'base' };
const TRIAL_OFFER = { ...BASE_OFFER, offerToken: 'trial', trialPeriod: 'P3D' };
const PLAY_PURCHASE = { store: 'playStore', transactionId: 'GPA.1', receipt: 'token' };
const APP_STORE_PURCHASE = { store: 'appStore', transactionId: '17', receipt: 'jws' };
const nativeModule = jest.mocked(storeBillingModule);
const billing = createBilling();

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'android';
  nativeModule.getOffers.mockResolvedValue([TRIAL_OFFER, BASE_OFFER]);
  nativeModule.getActivePurchases.mockResolvedValue([]);
});

test('merges the offers of a product into one plan', async () => {
  expect(await billing.getPlans()).toEqual([
    { ...PRICE, id: YEARLY, period: 'year', trialDays: 3 },
  ]);
});

test.each([
  ['P1W', 7],
  ['P1M', 30],
  [undefined, null],
])('converts trial period %s to %s days', async (trialPeriod, trialDays) => {
  nativeModule.getOffers.mockResolvedValue([{ ...BASE_OFFER, trialPeriod }]);
  expect(await billing.getPlans()).toMatchObject([{ trialDays }]);
});

test('rejects when the store returns no product', async () => {
  nativeModule.getOffers.mockResolvedValue([]);
  await expect(billing.getPlans()).rejects.toThrow('The store sells none of');
});

test('starts a trial with the trial offer', async () => {
  await billing.startTrial(YEARLY, 'account-1');
  expect(nativeModule.purchaseOffer).toHaveBeenCalledWith(YEARLY, 'trial', 'account-1');
});

test('rejects a trial for an ineligible account instead of charging it', async () => {
  nativeModule.getOffers.mockResolvedValue([BASE_OFFER]);
  await expect(billing.startTrial(YEARLY, 'account-1')).rejects.toThrow('no trial');
  expect(nativeModule.purchaseOffer).not.toHaveBeenCalled();
});

test('purchases with the base offer', async () => {
  await billing.purchase(YEARLY, 'account-1');
  expect(nativeModule.purchaseOffer).toHaveBeenCalledWith(YEARLY, 'base', 'account-1');
});

test('purchases an App Store product whose only offer has a trial', async () => {
  Platform.OS = 'ios';
  nativeModule.getOffers.mockResolvedValue([{ ...PRICE, productId: YEARLY, trialPeriod: 'P3D' }]);
  await billing.purchase(YEARLY, 'account-1');
  expect(nativeModule.purchaseOffer).toHaveBeenCalledWith(YEARLY, null, 'account-1');
});

test('returns the active Google Play subscription instead of starting a second', async () => {
  nativeModule.getActivePurchases.mockResolvedValue([PLAY_PURCHASE]);
  expect(await billing.purchase(YEARLY, 'account-1')).toEqual({
    status: 'purchased',
    purchase: PLAY_PURCHASE,
  });
  expect(nativeModule.purchaseOffer).not.toHaveBeenCalled();
});

test('restores a purchase that appears after synchronizing with the App Store', async () => {
  Platform.OS = 'ios';
  nativeModule.synchronizePurchases.mockImplementation(async () => {
    nativeModule.getActivePurchases.mockResolvedValue([APP_STORE_PURCHASE]);
  });
  expect(await billing.restore()).toEqual(APP_STORE_PURCHASE);
});

test('finishes only App Store transactions', async () => {
  await billing.finishPurchase(PLAY_PURCHASE);
  await billing.finishPurchase(APP_STORE_PURCHASE);
  expect(nativeModule.finishTransaction.mock.calls).toEqual([['17']]);
});
