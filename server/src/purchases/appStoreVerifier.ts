import {
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import {
  APPLICATION_ID,
  type PurchaseVerifier,
  type VerifiedPurchase,
} from './purchaseVerifier.ts';
import { ApiError } from '../http/apiError.ts';

interface AppStoreOptions {
  rootCertificate: Buffer;
  appId: number;
  acceptSandbox: boolean;
  /** Checks the signing certificates for revocation through OCSP. */
  enableOnlineChecks: boolean;
}

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  signedDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
  offerDiscountType: z.string().optional(),
});

function parseTransaction(payload: unknown): VerifiedPurchase {
  const { data: transaction } = transactionSchema.safeParse(payload);
  if (!transaction) throw new ApiError('invalidPurchase', 'receipt is not a subscription.');
  return {
    subscriptionId: transaction.originalTransactionId,
    buyerAccountId: transaction.appAccountToken,
    productId: transaction.productId,
    isTrial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    purchasedAt: new Date(transaction.purchaseDate),
    reportedAt: new Date(transaction.signedDate),
    expiresAt: new Date(Math.min(transaction.expiresDate, transaction.revocationDate ?? Infinity)),
  };
}

function throwVerificationError(cause: unknown): never {
  if (!(cause instanceof VerificationException)) throw cause;
  if (cause.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
    throw new ApiError('storeUnavailable', 'The App Store certificate check failed.', { cause });
  }
  const reason = VerificationStatus[cause.status];
  throw new ApiError('invalidPurchase', `receipt failed App Store verification: ${reason}.`);
}

function isEnvironmentMismatch(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status === VerificationStatus.INVALID_ENVIRONMENT
  );
}

export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const { rootCertificate, enableOnlineChecks, appId, acceptSandbox } = options;
  const createVerifier = (environment: Environment): SignedDataVerifier =>
    new SignedDataVerifier(
      [rootCertificate],
      enableOnlineChecks,
      environment,
      APPLICATION_ID,
      appId,
    );
  // The library skips signature verification in its other environments, Xcode and LocalTesting.
  const productionVerifier = createVerifier(Environment.PRODUCTION);
  const sandboxVerifier = createVerifier(Environment.SANDBOX);

  async function decodeTransaction(receipt: string): Promise<unknown> {
    try {
      return await productionVerifier.verifyAndDecodeTransaction(receipt);
    } catch (error) {
      if (!acceptSandbox || !isEnvironmentMismatch(error)) throw error;
      return sandboxVerifier.verifyAndDecodeTransaction(receipt);
    }
  }

  return {
    async verifyReceipt(receipt) {
      return parseTransaction(await decodeTransaction(receipt).catch(throwVerificationError));
    },
  };
}
