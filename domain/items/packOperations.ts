import {
  getActiveItem,
  type OperationContext,
  type Records,
  replaceItems,
} from '../records';
import { assertUnique } from './duplicates';
import { type Item, itemSchema, type Pack, packSchema } from './item';
import { findPackByBarcode, getPacks } from './packs';

function joinPack(item: Item, newPack: Pack): Item {
  const matchIndex = getPacks(item).findIndex(
    ({ size, barcode, price }) =>
      barcode === null &&
      size === newPack.size &&
      (newPack.price === 0 || newPack.price === price),
  );
  const { barcode } = newPack;
  if (matchIndex === 0) return { ...item, barcode };
  const otherPacks =
    matchIndex < 0
      ? [...item.otherPacks, newPack]
      : item.otherPacks.map((pack, index) =>
          index === matchIndex - 1 ? { ...pack, barcode } : pack,
        );
  return { ...item, otherPacks };
}

/**
 * Adds another brand or size to an item. An equal pack that has no barcode takes
 * the new one. `revision` is unchanged, because lists plan with the usual pack.
 */
export function addPack(
  records: Records,
  context: OperationContext,
  itemId: string,
  pack: Pack,
): Records {
  const newPack = packSchema.parse(pack);
  const item = getActiveItem(records, itemId);
  if (newPack.barcode && findPackByBarcode(item, newPack.barcode)) {
    return records;
  }
  const joined = itemSchema.parse({
    ...joinPack(item, newPack),
    updatedAt: context.instant,
  });
  const otherItems = records.items.filter(other => other !== item);
  assertUnique(otherItems, [joined]);
  return replaceItems(records, [joined]);
}
