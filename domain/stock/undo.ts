import { z } from 'zod';
import { countSchema, weekIndexSchema } from '../common/fieldSchemas';
import { budgetChangeSchema } from '../shopping/budgetOperations';
import { stockDeltaSchema } from './stockDelta';

const undoSchema = z.object({
  stockDeltas: z.array(stockDeltaSchema),
  budgetChange: budgetChangeSchema,
});

export const confirmUndoSchema = undoSchema.extend({
  /** The list's week while it was open, which the date of its shop may have changed. */
  openWeekIndex: weekIndexSchema.optional(),
});

export const closeUndoSchema = undoSchema.extend({
  /** The number of closes before the action, which may have added several. */
  priorCloseCount: countSchema,
});

export type ConfirmUndo = z.infer<typeof confirmUndoSchema>;
export type CloseUndo = z.infer<typeof closeUndoSchema>;
