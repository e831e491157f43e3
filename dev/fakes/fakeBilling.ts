import { DAY_MS } from '@/domain/time/units';
import type {
  Billing,
  Plan,
  PlanId,
  PurchaseResult,
  StorePurchase,
} from '@/types/platform/billing';
import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand';

import type { FakeContext } from './fakeContext';
import { createListeners } from './listeners';

const TRIAL_DAYS = 3;
const PLANS: Omit<Plan, 'trialDays'>[] = [
  {
    id: 'moonwake.premium.yearly',
    period: 'year',
    price: 39.99,
    currencyCode: 'USD',
    displayPrice: '$39.99',
  },
  {
    id: 'moonwake.premium.monthly',
    period: 'month',
    price: 7.99,
    currencyCode: 'USD',
    displayPrice: '$7.99',
  },
];
const PLAN_DAYS: Record<PlanId, number> = {
  'moonwake.premium.yearly': 365,
  'moonwake.premium.monthly': 30,
};

interface FakeSubscription {
  transactionId: string;
  productId: PlanId;
  expiresAt: string;
  isTrial: boolean;
}

type Order = Pick<FakeSubscription, 'productId' | 'isTrial'>;

interface FakeBillingState {
  /** How purchases end. `unreachable` also fails the plans and a restore. */
  outcome: 'succeeds' | 'pending' | 'cancelled' | 'failed' | 'unreachable';
  /** The latest one, also after it has expired. */
  subscription: FakeSubscription | null;
  pendingOrder: Order | null;
  finishedTransactionId: string | null;
}

const INITIAL_STATE: FakeBillingState = {
  outcome: 'succeeds',
  subscription: null,
  pendingOrder: null,
  finishedTransactionId: null,
};

export interface FakeBilling extends Billing {
  state: StoreApi<FakeBillingState>;
  approvePendingOrder(): Promise<void>;
  /** Starts the next paid period without an event, as Google Play does. */
  renewSubscription(): void;
  /** Ends the subscription now, if there is one. */
  expireSubscription(): void;
  /** Ends the subscription now and reports it, as the App Store does. */
  refundSubscription(): Promise<void>;
  /** Switches to a store account that has never subscribed. */
  resetAccount(): void;
}

function toPurchase(subscription: FakeSubscription): StorePurchase {
  const { transactionId } = subscription;
  return { store: 'appStore', transactionId, receipt: JSON.stringify(subscription) };
}

/** Issues receipts that only the development server's fake verifier accepts. */
export function createFakeBilling({ clock, createState }: FakeContext): FakeBilling {
  const state = createState('billing', INITIAL_STATE);
  const purchaseListeners = createListeners<StorePurchase>();

  function assertReachable(): void {
    if (state.getState().outcome === 'unreachable')
      throw new Error('The fake store is unreachable.');
  }

  function requireSubscription(): FakeSubscription {
    const { subscription } = state.getState();
    if (subscription === null) throw new Error('The fake store has no subscription.');
    return subscription;
  }

  function startSubscription({ productId, isTrial }: Order): StorePurchase {
    const durationMs = (isTrial ? TRIAL_DAYS : PLAN_DAYS[productId]) * DAY_MS;
    const expiresAt = new Date(clock.getTime() + durationMs).toISOString();
    const subscription = { transactionId: createUuid(), productId, expiresAt, isTrial };
    state.setState({ subscription, pendingOrder: null });
    return toPurchase(subscription);
  }

  function expireSubscription(): void {
    const { subscription } = state.getState();
    const expiresAt = new Date(clock.getTime()).toISOString();
    if (subscription) state.setState({ subscription: { ...subscription, expiresAt } });
  }

  async function getEntitlement(): Promise<StorePurchase | null> {
    const { subscription } = state.getState();
    const isActive = subscription !== null && Date.parse(subscription.expiresAt) > clock.getTime();
    return isActive ? toPurchase(subscription) : null;
  }

  async function placeOrder(order: Order): Promise<PurchaseResult> {
    assertReachable();
    const { outcome } = state.getState();
    if (outcome === 'failed') throw new Error('The fake store declined the payment.');
    if (outcome === 'cancelled') return { status: 'cancelled' };
    if (outcome === 'succeeds') return { status: 'purchased', purchase: startSubscription(order) };
    state.setState({ pendingOrder: order });
    return { status: 'pending' };
  }

  return {
    state,
    getEntitlement,
    expireSubscription,
    async getPlans() {
      assertReachable();
      const trialDays = state.getState().subscription ? null : TRIAL_DAYS;
      return PLANS.map((plan) => ({ ...plan, trialDays }));
    },
    startTrial: (productId) => placeOrder({ productId, isTrial: true }),
    purchase: (productId) => placeOrder({ productId, isTrial: false }),
    async restore() {
      assertReachable();
      return getEntitlement();
    },
    finishPurchase: async ({ transactionId }) =>
      state.setState({ finishedTransactionId: transactionId }),
    subscribeToPurchases: purchaseListeners.subscribe,
    openSubscriptionManagement: async () => assertReachable(),
    async approvePendingOrder() {
      const { pendingOrder } = state.getState();
      if (pendingOrder === null) throw new Error('The fake store has no pending order.');
      await purchaseListeners.emit(startSubscription(pendingOrder));
    },
    renewSubscription: () => void startSubscription({ ...requireSubscription(), isTrial: false }),
    async refundSubscription() {
      expireSubscription();
      await purchaseListeners.emit(toPurchase(requireSubscription()));
    },
    resetAccount: () => state.setState(INITIAL_STATE),
  };
}
