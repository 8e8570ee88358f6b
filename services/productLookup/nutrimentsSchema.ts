import { z } from 'zod';
import {
  type LabelledNutrients,
  MAX_KCAL_PER_100_GRAMS,
} from '../../domain/nutrition/calorieLabel';

const KILOJOULES_PER_KCAL = 4.184;

/** Older records hold numbers as strings. A value above `max` is a typing error. */
const createValueSchema = (max: number) =>
  z
    .union([z.number(), z.string().trim().min(1).transform(Number)])
    .pipe(z.number().min(0).max(max))
    .nullable()
    .catch(null);

const kilojouleSchema = createValueSchema(
  MAX_KCAL_PER_100_GRAMS * KILOJOULES_PER_KCAL,
);

/** The `_100g` fields describe the product as sold. `energy_100g` is in kilojoules. */
export const nutrimentsSchema = z
  .object({
    'energy-kcal_100g': createValueSchema(MAX_KCAL_PER_100_GRAMS),
    'energy-kj_100g': kilojouleSchema,
    energy_100g: kilojouleSchema,
    proteins_100g: createValueSchema(100),
    fat_100g: createValueSchema(100),
  })
  .transform((fields): LabelledNutrients | null => {
    const kilojoules = fields['energy-kj_100g'] ?? fields.energy_100g;
    // Contributors confuse the two units, so the lower figure is the safe one.
    const kcal = Math.min(
      fields['energy-kcal_100g'] ?? Infinity,
      Math.round((kilojoules ?? Infinity) / KILOJOULES_PER_KCAL),
    );
    if (kcal === Infinity) return null;
    return {
      kcal,
      proteinGrams: fields.proteins_100g,
      fatGrams: fields.fat_100g,
    };
  })
  .nullable()
  .catch(null);
