import { z } from 'zod';
import { budgetChangeSchema } from '../shopping/weekBudget';
import { stockDeltaSchema } from './stockDelta';

/** What an action changed, and its undo reverses. */
export const actionEffectSchema = z.object({
  stockDeltas: z.array(stockDeltaSchema),
  budgetChange: budgetChangeSchema,
});

export type ActionEffect = z.infer<typeof actionEffectSchema>;
