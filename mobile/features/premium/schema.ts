import { z } from 'zod';

import { defineCollection } from '@/store';

/** The id of the only record in each of this feature's collections. */
export const CURRENT_ID = 'current';

const expirySchema = z.iso.datetime({ offset: true });

const purchaseSchema = z.object({
  id: z.literal(CURRENT_ID),
  planId: z.string(),
  expiresAt: expirySchema,
  receipt: z.string(),
});

const confirmationSchema = z.object({
  id: z.literal(CURRENT_ID),
  premiumExpires: expirySchema.nullable(),
  /** The last receipt that the server accepted or refused for this account. */
  submittedReceipt: z.string().nullable(),
});

export type Purchase = z.infer<typeof purchaseSchema>;
export type Confirmation = z.infer<typeof confirmationSchema>;

/** The store's last answer, cached for offline use. */
export const purchaseCollection = defineCollection({
  name: 'purchases',
  schema: purchaseSchema,
  isLocalOnly: true,
});

/** The last answer of `GET /entitlement`, cached for offline use. */
export const confirmationCollection = defineCollection({
  name: 'entitlementConfirmations',
  schema: confirmationSchema,
  isLocalOnly: true,
});
