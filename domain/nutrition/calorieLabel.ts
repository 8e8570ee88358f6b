import { z } from 'zod';
import { MAX_STORED_AMOUNT, MAX_UNIT_LENGTH } from '../limits';

/** Pure fat, with the rounding of labels. */
export const MAX_KCAL_PER_100_GRAMS = 930;

const figureSchema = z.number().min(0).max(MAX_STORED_AMOUNT);

/** States that `quantity` `unit` of a food hold `kcal`. It has its own unit, so it stays true when the item's unit changes. */
export const calorieLabelSchema = z.object({
  /** `size` is an estimate for a container whose size a spreadsheet stated. */
  source: z.enum(['user', 'barcode', 'size']),
  /** The container that a `size` label estimates, such as "40 oz jar". */
  sizedUnit: z.string().optional(),
  kcal: figureSchema,
  proteinGrams: figureSchema.nullable().default(null),
  fatGrams: figureSchema.nullable().default(null),
  quantity: figureSchema.min(0.0001),
  unit: z.string().min(1).max(MAX_UNIT_LENGTH),
});

export type CalorieLabel = z.infer<typeof calorieLabelSchema>;

export type LabelledNutrients = Pick<
  CalorieLabel,
  'kcal' | 'proteinGrams' | 'fatGrams'
>;
