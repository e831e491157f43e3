import { min } from 'date-fns/min';
import { maxBy } from 'es-toolkit';
import { z } from 'zod';

import {
  APPLICATION_ID,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from './purchaseVerifier.ts';
import { ApiError } from '../http/apiError.ts';

export const PLAY_STORE_TIMEOUT_MS = 4_000;
/** The token becomes a URL path segment, so it cannot be "." or "..". */
const PURCHASE_TOKEN_PATTERN = /^(?!\.+$)[\x21-\x7e]+$/;
const INVALID_TOKEN_STATUSES = [400, 404, 410];
/** A canceled subscription does not renew, but stays paid until its expiry time. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

interface PlayStoreOptions {
  apiUrl: string;
  getAuthorizationHeaders(): Promise<Headers>;
}

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: z.coerce.date().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});
type Subscription = z.infer<typeof subscriptionSchema>;

function convertSubscription(token: string, subscription: Subscription): VerifiedPurchase {
  const { subscriptionState, startTime, lineItems } = subscription;
  if (subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    throw new ApiError('purchasePending', 'Google Play has not received the payment yet.');
  }
  // A deferred plan change lists the next plan too, without an expiry time.
  const lineItem = maxBy(lineItems, (item) => item.expiryTime?.getTime() ?? 0);
  if (!startTime || !lineItem?.expiryTime) {
    throw new ApiError('invalidPurchase', `The subscription never started: ${subscriptionState}.`);
  }
  const now = new Date();
  const isEntitled = ENTITLED_STATES.includes(subscriptionState);
  return {
    subscriptionId: token,
    replacedSubscriptionId: subscription.linkedPurchaseToken,
    buyerAccountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
    productId: lineItem.productId,
    isTrial: lineItem.offerPhase?.freeTrial !== undefined,
    purchasedAt: startTime,
    reportedAt: now,
    expiresAt: isEntitled ? lineItem.expiryTime : min([lineItem.expiryTime, now]),
  };
}

function assertSuccess({ ok, status }: Response): void {
  if (!ok) throw new ApiError('storeUnavailable', `Google Play responded with status ${status}.`);
}

export function createPlayStoreVerifier(options: PlayStoreOptions): PurchaseVerifier {
  const baseUrl = `${options.apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

  async function sendRequest(method: 'GET' | 'POST', path: string): Promise<Response> {
    try {
      const headers = await options.getAuthorizationHeaders();
      const signal = AbortSignal.timeout(PLAY_STORE_TIMEOUT_MS);
      return await fetch(`${baseUrl}/${path}`, { method, headers, signal });
    } catch (cause) {
      throw new ApiError('storeUnavailable', 'The request to Google Play failed.', { cause });
    }
  }

  async function fetchSubscription(token: string): Promise<Subscription> {
    const response = await sendRequest(
      'GET',
      `subscriptionsv2/tokens/${encodeURIComponent(token)}`,
    );
    if (INVALID_TOKEN_STATUSES.includes(response.status)) {
      throw new ApiError(
        'invalidPurchase',
        `Google Play has no such receipt for ${APPLICATION_ID}.`,
      );
    }
    assertSuccess(response);
    return subscriptionSchema.parse(await response.json());
  }

  async function acknowledgePurchase(productId: string, token: string): Promise<void> {
    const path = `subscriptions/${productId}/tokens/${encodeURIComponent(token)}:acknowledge`;
    assertSuccess(await sendRequest('POST', path));
  }

  return {
    async verifyReceipt(token) {
      if (!PURCHASE_TOKEN_PATTERN.test(token)) {
        throw new ApiError('invalidPurchase', 'receipt is not a Google Play purchase token.');
      }
      const subscription = await fetchSubscription(token);
      const purchase = convertSubscription(token, subscription);
      if (subscription.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING') return purchase;
      return { ...purchase, acknowledge: () => acknowledgePurchase(purchase.productId, token) };
    },
  };
}
