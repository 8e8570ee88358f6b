import { z } from 'zod';
import { countSchema } from '../common/fieldSchemas';
import { householdSchema } from '../household/household';
import { stockDeltaSchema } from './stockDelta';

export const confirmUndoSchema = householdSchema
  .pick({ savedBudget: true, extraSpending: true })
  .extend({ stockDeltas: z.array(stockDeltaSchema) });

export const closeUndoSchema = z.object({
  /** The number of closes before the action, which may have added several. */
  priorCloseCount: countSchema,
  stockDeltas: z.array(stockDeltaSchema),
});

export type ConfirmUndo = z.infer<typeof confirmUndoSchema>;
export type CloseUndo = z.infer<typeof closeUndoSchema>;
