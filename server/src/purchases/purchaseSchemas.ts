import { z } from 'zod';

const MAX_RECEIPT_LENGTH = 20_000;

const storeSchema = z.enum(['appStore', 'playStore']).meta({ id: 'Store' });

export const purchaseRequestSchema = z
  .object({
    store: storeSchema,
    receipt: z
      .string()
      .min(1)
      .max(MAX_RECEIPT_LENGTH)
      .describe('The StoreKit 2 signed transaction, or the Google Play purchase token.'),
  })
  .meta({ id: 'PurchaseRequest' });

export const entitlementSchema = z
  .object({
    premium: z.boolean(),
    trialEndsAt: z.iso.datetime().nullable().describe('Null unless the latest period is a trial.'),
    expiresAt: z.iso.datetime().nullable().describe('End of the latest period, also when past.'),
    source: z.enum([...storeSchema.options, 'none']),
  })
  .meta({ id: 'Entitlement' });

export type Store = z.infer<typeof storeSchema>;
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
