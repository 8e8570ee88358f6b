import { householdInputSchema } from '../../domain/household/household';
import { type ItemInput, itemInputSchema } from '../../domain/items/item';
import family from './familyData.json';

/** An invented family of four, with estimated prices and shelf lives. */
export const FAMILY_HOUSEHOLD = householdInputSchema.parse(family.household);
export const FAMILY_ITEMS = family.items.map(item =>
  itemInputSchema.parse(item),
);

/** Returns `itemCount` items: the family's, then numbered copies with varied prices and stock. */
export function createManyItems(itemCount: number): ItemInput[] {
  const copyCount = Math.ceil(itemCount / FAMILY_ITEMS.length);
  const copies = Array.from({ length: copyCount }, (_, copyIndex) =>
    FAMILY_ITEMS.map((item, itemIndex) => {
      if (copyIndex === 0) return item;
      const variation = (copyIndex * 31 + itemIndex * 17) % 13;
      return {
        ...item,
        name: `${item.name} ${copyIndex + 1}`,
        packPrice: item.packPrice * (0.7 + variation / 20),
        reserveQty: item.keepsReserve ? item.weeklyUse * variation : 0,
      };
    }),
  );
  return copies.flat().slice(0, itemCount);
}

/** Returns the family's weekly budget, raised in proportion for more items than the family has. */
export function getScaledBudget(itemCount: number): number {
  const scale = Math.max(1, itemCount / FAMILY_ITEMS.length);
  return Math.round(FAMILY_HOUSEHOLD.weeklyExtraBudget * scale);
}
