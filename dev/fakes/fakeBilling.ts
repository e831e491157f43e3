import { DAY_MS } from '@/domain/time/units';
import type {
  Billing,
  Plan,
  PlanId,
  PurchaseResult,
  StorePurchase,
} from '@/types/platform/billing';
import { v4 as createUuid } from 'uuid';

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

export type FakeBilling = Billing;

/** Issues receipts that only the development server's fake verifier accepts. */
export function createFakeBilling({ clock, createState }: FakeContext): FakeBilling {
  const state = createState<{ purchase: StorePurchase | null }>('billing', { purchase: null });
  const getPurchase = async (): Promise<StorePurchase | null> => state.getState().purchase;

  async function buyPlan(productId: PlanId, isTrial: boolean): Promise<PurchaseResult> {
    const transactionId = createUuid();
    const expiresAt = new Date(
      clock.getTime() + (isTrial ? TRIAL_DAYS : PLAN_DAYS[productId]) * DAY_MS,
    );
    const receipt = JSON.stringify({ transactionId, productId, expiresAt, isTrial });
    const purchase: StorePurchase = { store: 'appStore', transactionId, receipt };
    state.setState({ purchase });
    return { status: 'purchased', purchase };
  }

  return {
    getPlans: async () =>
      PLANS.map((plan) => ({ ...plan, trialDays: state.getState().purchase ? null : TRIAL_DAYS })),
    startTrial: (planId) => buyPlan(planId, true),
    purchase: (planId) => buyPlan(planId, false),
    restore: getPurchase,
    getEntitlement: getPurchase,
    finishPurchase: async () => {},
    subscribeToPurchases: createListeners<StorePurchase>().subscribe,
    openSubscriptionManagement: async () => {},
  };
}
