import { countSchema } from '../common/fieldSchemas';
import { isBelowGoal } from '../reserve/goal';
import { hasPrice, itemInputSchema, reviseItem } from '../items/item';
import { addItems, type NewItem } from '../items/itemOperations';
import {
  getActiveItem,
  type OperationContext,
  type Records,
  replaceItems,
} from '../records';
import { findSavingsTarget } from './savings';
import {
  chooseGroup,
  createLine,
  getLineKey,
  type LineGroup,
  refreshLine,
  type ShoppingLine,
} from './shoppingLine';
import { getListInputVersion, sortLines } from './shoppingList';
import { getOpenList, isListOutdated, updateList } from './listOperations';

export function setLines(records: Records, lines: ShoppingLine[]): Records {
  return { ...records, openList: { ...getOpenList(records), lines } };
}

function patchLine(
  records: Records,
  lineKey: string,
  changes: Partial<ShoppingLine>,
): Records {
  const lines = getOpenList(records).lines.map(line =>
    getLineKey(line) === lineKey ? { ...line, ...changes } : line,
  );
  return setLines(records, lines);
}

export function setLineChecked(
  records: Records,
  _context: OperationContext,
  lineKey: string,
  checked: boolean,
): Records {
  return patchLine(records, lineKey, { checked });
}

export function setAllLinesChecked(
  records: Records,
  _context: OperationContext,
  checked: boolean,
): Records {
  const lines = getOpenList(records).lines.map(line =>
    line.checked === checked ? line : { ...line, checked },
  );
  return setLines(records, lines);
}

export function setBoughtPacks(
  records: Records,
  _context: OperationContext,
  lineKey: string,
  packCount: number,
): Records {
  const boughtPacks = countSchema.parse(packCount);
  return patchLine(records, lineKey, { boughtPacks });
}

/** Adds one pack of a tracked item to the open list, in `preferredGroup` when it can join that. An existing line gains one pack. */
export function addLine(
  records: Records,
  _context: OperationContext,
  itemId: string,
  preferredGroup: LineGroup,
): Records {
  const list = getOpenList(records);
  const item = getActiveItem(records, itemId);
  const group = chooseGroup(item, preferredGroup);
  const lineKey = getLineKey({ group, itemId });
  const existingLine = list.lines.find(line => getLineKey(line) === lineKey);
  if (existingLine) {
    const boughtPacks = existingLine.boughtPacks + 1;
    return patchLine(records, lineKey, { boughtPacks });
  }
  const { household, items } = records;
  const isPaidFromSavings =
    group === 'extra' &&
    item.packPrice <= household.savedBudget &&
    item === findSavingsTarget(items, household);
  const line: ShoppingLine = {
    ...createLine(item, group, 1),
    source: isPaidFromSavings ? 'savings' : 'manual',
  };
  const lines = sortLines([...list.lines, line], items);
  const removedLineKeys = list.removedLineKeys.filter(key => key !== lineKey);
  return { ...records, openList: { ...list, lines, removedLineKeys } };
}

/** Starts tracking `newItem` and adds one pack of it to the open list. */
export function addItemToList(
  records: Records,
  context: OperationContext,
  newItem: NewItem,
  preferredGroup: LineGroup,
): Records {
  const added = addItems(records, context, [newItem]);
  const itemId = added.items.at(-1)?.id ?? '';
  return addLine(added, context, itemId, preferredGroup);
}

export function removeLine(
  records: Records,
  _context: OperationContext,
  lineKey: string,
): Records {
  const list = getOpenList(records);
  const lines = list.lines.filter(line => getLineKey(line) !== lineKey);
  const removedLineKeys = [...list.removedLineKeys, lineKey];
  return { ...records, openList: { ...list, lines, removedLineKeys } };
}

/** Sets prices on the items and on their lines. No line is added, removed or moved. */
export function correctPrices(
  records: Records,
  context: OperationContext,
  pricesByItemId: ReadonlyMap<string, number>,
): Records {
  const repricedItems = [...pricesByItemId].map(([itemId, price]) => {
    const packPrice = itemInputSchema.shape.packPrice.parse(price);
    const item = getActiveItem(records, itemId);
    return reviseItem(item, { packPrice }, context.instant);
  });
  const repriced = replaceItems(records, repricedItems);
  const { openList } = records;
  if (!openList) return repriced;

  const lines = openList.lines.map(line =>
    pricesByItemId.has(line.itemId)
      ? refreshLine(line, getActiveItem(repriced, line.itemId))
      : line,
  );
  const inputVersion = isListOutdated(records)
    ? openList.inputVersion
    : getListInputVersion(repriced.items, repriced.household);
  return { ...repriced, openList: { ...openList, lines, inputVersion } };
}

/** Corrects one price. The first price of an item below its goal also updates the open list, which skipped it. */
export function setItemPrice(
  records: Records,
  context: OperationContext,
  itemId: string,
  packPrice: number,
): Records {
  const item = getActiveItem(records, itemId);
  const wasSkipped = !hasPrice(item) && isBelowGoal(item, records.household);
  const prices = new Map([[itemId, packPrice]]);
  const repriced = correctPrices(records, context, prices);
  return wasSkipped && repriced.openList ? updateList(repriced) : repriced;
}
