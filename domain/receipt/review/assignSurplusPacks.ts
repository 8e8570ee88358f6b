import {
  addDecimals,
  floorRatio,
  multiplyDecimal,
  subtractToZero,
  sumDecimals,
} from '../../common/decimal';
import type { Item } from '../../items/item';
import { indexItemsById, type Records } from '../../records';
import { getLineQuantity, isFromReserve } from '../../shopping/shoppingLine';
import { getConversionFactor } from '../../units/units';
import {
  getCurrentReceipts,
  isOnOpenList,
  sumReceiptQuantities,
} from '../counting/countedLines';
import { isSameSize, measurePacks } from './measurePacks';
import type { ReviewLine } from './reviewLines';

function getPlannedQuantity({ openList }: Records, item: Item): number {
  return sumDecimals(
    (openList?.lines ?? [])
      .filter(line => line.itemId === item.id && !isFromReserve(line))
      .map(line => getLineQuantity({ ...line, boughtPacks: line.packs }, item)),
  );
}

function isStaplePack(size: number, item: Item, staple: Item): boolean {
  const factor = getConversionFactor(item.unit, staple.unit);
  const stapleSize = item.unit === staple.unit ? size : size * (factor ?? 0);
  return isSameSize(stapleSize, staple.packSize);
}

/** Gives a listed staple the packs of its size that exceed the list lines of its everyday item. */
export function assignSurplusPacks(
  lines: readonly ReviewLine[],
  records: Records,
): ReviewLine[] {
  const itemsById = indexItemsById(records.items);
  const countedQuantities = new Map(
    sumReceiptQuantities(
      records,
      getCurrentReceipts(records)
        .flatMap(receipt => receipt.lines)
        .filter(isOnOpenList),
    ),
  );
  return lines.map(line => {
    const { packs } = line;
    const item = itemsById.get(line.itemId ?? '');
    const staple = itemsById.get(line.listedStapleId ?? '');
    if (!item || !staple || !packs || !line.isAccepted) return line;
    const countedQuantity = countedQuantities.get(item.id) ?? 0;
    const quantity = multiplyDecimal(packs.size, packs.count);
    countedQuantities.set(item.id, addDecimals(countedQuantity, quantity));
    const keptCount = floorRatio(
      subtractToZero(getPlannedQuantity(records, item), countedQuantity) /
        packs.size,
    );
    if (keptCount >= packs.count || !isStaplePack(packs.size, item, staple)) {
      return line;
    }
    return keptCount > 0
      ? { ...line, surplus: { itemId: staple.id, keptCount } }
      : { ...line, itemId: staple.id, packs: measurePacks(line, staple) };
  });
}
