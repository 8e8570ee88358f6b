import { z } from 'zod';
import { instantSchema } from '../common/fieldSchemas';

export const entitlementSchema = z.object({
  active: z.boolean(),
  trial: z.boolean(),
  /** When a cached entitlement stops granting access. Android estimates it, so it is not a renewal date. */
  expiresAt: instantSchema.nullable(),
  checkedAt: instantSchema,
  /** Present during a trial. */
  trialEndsAt: instantSchema.optional(),
  /** True when the store lists a purchase that awaits approval. Only Google Play lists them. */
  pending: z.boolean().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
