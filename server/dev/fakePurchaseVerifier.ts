import { z } from 'zod';

import { getErrorMessage } from '../src/errors.ts';
import { ApiError } from '../src/http/apiError.ts';
import { parseRequest } from '../src/http/parseRequest.ts';
import type { PurchaseVerifier } from '../src/purchases/purchaseVerifier.ts';

/** Older than any forced expiry, so that resubmitting an expired fake receipt changes nothing. */
const FAKE_REPORT_DATE = new Date(0);

const fakeReceiptSchema = z.object({
  transactionId: z.string().min(1),
  productId: z.string(),
  expiresAt: z.iso.datetime({ offset: true }),
  isTrial: z.boolean(),
});

export type FakeReceipt = z.infer<typeof fakeReceiptSchema>;

function parseFakeReceipt(receipt: string): FakeReceipt {
  try {
    return parseRequest(fakeReceiptSchema, JSON.parse(receipt));
  } catch (error) {
    throw new ApiError('invalidPurchase', `Invalid fake receipt: ${getErrorMessage(error)}`);
  }
}

export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt) {
    const { transactionId, productId, expiresAt, isTrial } = parseFakeReceipt(receipt);
    return {
      subscriptionId: transactionId,
      productId,
      isTrial,
      purchasedAt: FAKE_REPORT_DATE,
      reportedAt: FAKE_REPORT_DATE,
      expiresAt: new Date(expiresAt),
    };
  },
};
