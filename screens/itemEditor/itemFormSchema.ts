import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { parseTypedBarcode } from '../../domain/items/barcode';
import { parseDecimal } from '../../domain/common/decimal';
import {
  type ItemInput,
  itemInputSchema,
  hasPrice,
} from '../../domain/items/item';
import { invertPackRate } from '../../domain/items/itemEditing';
import { MAX_QUANTITY, MAX_SHELF_LIFE_MONTHS } from '../../domain/limits';
import {
  createNumberTextSchema,
  nameTextSchema,
  PRICE_RULES,
  QUANTITY_RULES,
} from '../common/formSchemas';

export const shelfLifeTextSchema = createNumberTextSchema({
  max: MAX_SHELF_LIFE_MONTHS,
  positive: true,
  blankValue: 0,
}).transform(monthCount => monthCount || null);

function createBarcodeTextSchema(initialBarcode: string | null) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') return null;
      if (text === initialBarcode?.trim()) return initialBarcode;
      const barcode = parseTypedBarcode(text);
      if (barcode !== null) return barcode;
      context.addIssue('Check the 8, 12 or 13 digits under the bars');
      return z.NEVER;
    });
}

/** Accepts the values of `initialItem` that could not be typed: stock past the limit, and any barcode. */
export function createItemFormSchema(initialItem: ItemInput) {
  const createStockSchema = (initialQuantity: number) =>
    createNumberTextSchema({
      ...QUANTITY_RULES,
      max: Math.max(MAX_QUANTITY, initialQuantity),
    });

  return itemInputSchema
    .extend({
      name: nameTextSchema,
      packSize: createNumberTextSchema({ positive: true }),
      packPrice: createNumberTextSchema(PRICE_RULES),
      weeklyUse: createNumberTextSchema(QUANTITY_RULES),
      packWeeks: createNumberTextSchema({
        max: Infinity,
        positive: true,
        blankValue: 0,
      }),
      pantryQty: createStockSchema(initialItem.pantryQty),
      reserveQty: createStockSchema(initialItem.reserveQty),
      keepsReserve: z.boolean(),
      otherPacks: z.custom<ItemInput['otherPacks']>(),
      isLongTerm: z.boolean(),
      longTermGoal: z.number().nullable(),
      catalogKey: z.string().nullable(),
      calorieLabel: z.custom<ItemInput['calorieLabel']>().optional(),
      shelfLifeMonths: shelfLifeTextSchema,
      barcode: createBarcodeTextSchema(initialItem.barcode),
    })
    .transform(({ packWeeks, ...input }, context): ItemInput => {
      if (packWeeks > 0 && input.weeklyUse === 0) {
        context.addIssue({
          code: 'custom',
          path: ['packWeeks'],
          message: 'That’s under 0.01 a week. Choose a smaller unit',
        });
      }
      return input;
    });
}

export type ItemFormValues = z.input<ReturnType<typeof createItemFormSchema>>;
export type ItemForm = UseFormReturn<ItemFormValues, unknown, ItemInput>;

/** `formatField` must return a blank text for 0. */
export function toFormValues(
  item: ItemInput,
  formatField: (value: number) => string,
  formatPrice: (amount: number) => string,
): ItemFormValues {
  return {
    kind: item.kind,
    name: item.name,
    category: item.category,
    unit: item.unit,
    packSize: formatField(item.packSize),
    packPrice: hasPrice(item) ? formatPrice(item.packPrice) : '',
    weeklyUse: formatField(item.weeklyUse),
    packWeeks: formatField(invertPackRate(item.packSize, item.weeklyUse)),
    buyEvery: item.buyEvery,
    pantryQty: formatField(item.pantryQty),
    reserveQty: formatField(item.reserveQty),
    keepsReserve: item.keepsReserve,
    shelfLifeMonths: formatField(item.shelfLifeMonths ?? 0),
    barcode: item.barcode ?? '',
    otherPacks: item.otherPacks,
    isLongTerm: item.isLongTerm,
    longTermGoal: item.longTermGoal,
    catalogKey: item.catalogKey,
    calorieLabel: item.calorieLabel,
  };
}

/** Reads a form that may be incomplete, for the live summary. Invalid text counts as not entered. */
export function toDraftItem(values: ItemFormValues): ItemInput {
  return {
    ...values,
    packSize: parseDecimal(values.packSize) || 1,
    packPrice: parseDecimal(values.packPrice) ?? 0,
    weeklyUse: parseDecimal(values.weeklyUse) ?? 0,
    pantryQty: parseDecimal(values.pantryQty) ?? 0,
    reserveQty: parseDecimal(values.reserveQty) ?? 0,
    shelfLifeMonths: parseDecimal(values.shelfLifeMonths) || null,
  };
}
