import { z } from 'zod';
import { countSchema, weekIndexSchema } from '../common/fieldSchemas';
import { shoppingListSchema } from '../shopping/shoppingLine';
import { actionEffectSchema } from './actionEffect';

/** The undo of the latest shop. A purchase off the list holds its own. */
export const confirmUndoSchema = actionEffectSchema.extend({
  /** The list's week while it was open, which the date of its shop may have changed. */
  openWeekIndex: weekIndexSchema.optional(),
  /** The shop's list, once a purchase off the list follows it, because launch reads only the newest list. */
  list: shoppingListSchema.optional(),
});

export const closeUndoSchema = actionEffectSchema.extend({
  /** The number of closes before the action, which may have added several. */
  priorCloseCount: countSchema,
});

export type ConfirmUndo = z.infer<typeof confirmUndoSchema>;
export type CloseUndo = z.infer<typeof closeUndoSchema>;
