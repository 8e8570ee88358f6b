import { resolveQuantity } from '../common/quantity';
import { type ItemInput, MIN_PACK_SIZE } from './item';

export const QUANTITY_FIELDS = [
  'packSize',
  'weeklyUse',
  'pantryQty',
  'reserveQty',
  'longTermGoal',
] as const;

export type QuantityField = (typeof QUANTITY_FIELDS)[number];
export type ItemQuantities = Partial<
  Pick<ItemInput, QuantityField | 'otherPacks'>
>;

/** Returns `entered` with each quantity resolved against `known`, which is in the same unit. See `resolveQuantity`. */
export function resolveItemQuantities<Fields extends ItemQuantities>(
  entered: Fields,
  known: ItemQuantities,
): Fields {
  const knownSizes = [
    known.packSize ?? 0,
    ...(known.otherPacks ?? []).map(pack => pack.size),
  ].filter(size => size >= MIN_PACK_SIZE);
  const resolveSize = (size: number) => resolveQuantity(size, knownSizes);
  const packSize = entered.packSize
    ? resolveSize(entered.packSize)
    : known.packSize;

  const resolved: ItemQuantities = {};
  for (const field of QUANTITY_FIELDS) {
    const quantity = entered[field];
    if (!quantity) continue;
    resolved[field] =
      field === 'packSize'
        ? packSize
        : resolveQuantity(quantity, [known[field] ?? 0], packSize);
  }
  if (entered.otherPacks) {
    resolved.otherPacks = entered.otherPacks.map(pack => ({
      ...pack,
      size: resolveSize(pack.size),
    }));
  }
  return { ...entered, ...resolved };
}
