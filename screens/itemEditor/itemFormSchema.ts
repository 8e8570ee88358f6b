import { t } from '@lingui/core/macro';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import {
  type ItemInput,
  itemInputSchema,
  type StorageMode,
} from '../../domain/items/item';
import {
  isPackRateTooCoarse,
  toStorageFields,
} from '../../domain/items/itemEditing';
import { getBarcodes } from '../../domain/items/packs';
import {
  type ShelfLifeUnit,
  toMonthCount,
  toShelfLife,
} from '../../domain/items/shelfLife';
import { MAX_QUANTITY, MAX_SHELF_LIFE_MONTHS } from '../../domain/limits';
import { formatShelfLife } from '../../i18n/numbers';
import {
  createNumberTextSchema,
  nameTextSchema,
  PRICE_RULES,
  QUANTITY_RULES,
  readNumberText,
} from '../common/formSchemas';
import { createBarcodeTextSchema } from '../common/packs/barcodeTextSchema';

export const getRepeatedBarcodeMessage = () => t`Another pack has that barcode`;
export const getSmallerUnitMessage = () => t`Needs a smaller unit`;

/** Accepts the values of `initialItem` that could not be typed: stock past the limit, and any barcode. */
function createFieldsSchema(initialItem: ItemInput) {
  const createStockSchema = (initialQuantity: number | null) =>
    createNumberTextSchema({
      ...QUANTITY_RULES,
      max: Math.max(MAX_QUANTITY, initialQuantity ?? 0),
    });

  return itemInputSchema
    .omit({ keepsReserve: true, isLongTerm: true, shelfLifeMonths: true })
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
      storageMode: z.custom<StorageMode>(),
      longTermGoal: createStockSchema(initialItem.longTermGoal),
      shelfLife: z.string(),
      shelfLifeUnit: z.custom<ShelfLifeUnit>(),
      barcode: createBarcodeTextSchema(getBarcodes(initialItem)),
      otherPacks: z.custom<ItemInput['otherPacks']>(),
      catalogKey: z.string().nullable(),
      calorieLabel: z.custom<ItemInput['calorieLabel']>().optional(),
    });
}

export type ItemFormValues = z.input<ReturnType<typeof createFieldsSchema>>;
export type ItemForm = UseFormReturn<ItemFormValues, unknown, ItemInput>;

export function getHiddenFields(mode: StorageMode): (keyof ItemFormValues)[] {
  return mode === 'longTerm' ? ['weeklyUse', 'packWeeks'] : ['longTermGoal'];
}

/** Text in a hidden field could not be corrected, so it is neither validated nor saved. */
function clearHiddenFields(values: ItemFormValues): ItemFormValues {
  const entries = getHiddenFields(values.storageMode).map(field => [field, '']);
  return { ...values, ...Object.fromEntries(entries) };
}

/** Returns `initialMonthCount` for the text that shows it, which may be rounded to whole days. */
function readShelfLife(
  text: string,
  unit: ShelfLifeUnit,
  initialMonthCount: number | null,
): { monthCount: number | null; error?: string } {
  const { value: count, error } = readNumberText(text, {
    positive: true,
    integer: unit === 'day',
    blankValue: 0,
  });
  if (!count) return { monthCount: null, error };
  const initial =
    initialMonthCount === null ? null : toShelfLife(initialMonthCount);
  if (initial?.count === count && initial.unit === unit) {
    return { monthCount: initialMonthCount };
  }
  const monthCount = toMonthCount({ count, unit });
  if (monthCount <= MAX_SHELF_LIFE_MONTHS) return { monthCount };
  const limit = formatShelfLife(MAX_SHELF_LIFE_MONTHS);
  return { monthCount: null, error: t`Can’t be more than ${limit}` };
}

export function createItemFormSchema(initialItem: ItemInput) {
  const fieldsSchema = createFieldsSchema(initialItem);
  return z.custom<ItemFormValues>().transform((values, context): ItemInput => {
    const addError = (field: PropertyKey, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const { monthCount, error: shelfLifeError } = readShelfLife(
      values.shelfLife,
      values.shelfLifeUnit,
      initialItem.shelfLifeMonths,
    );
    if (shelfLifeError) addError('shelfLife', shelfLifeError);

    const { data, error } = fieldsSchema.safeParse(clearHiddenFields(values));
    if (error) {
      for (const issue of error.issues) context.addIssue({ ...issue });
      return z.NEVER;
    }
    if (isPackRateTooCoarse(data))
      addError('packWeeks', getSmallerUnitMessage());
    if (
      data.barcode &&
      data.otherPacks.some(pack => pack.barcode === data.barcode)
    ) {
      addError('barcode', getRepeatedBarcodeMessage());
    }
    return itemInputSchema.parse({
      ...data,
      ...toStorageFields(data.storageMode),
      longTermGoal: data.longTermGoal || null,
      shelfLifeMonths: monthCount,
    });
  });
}
