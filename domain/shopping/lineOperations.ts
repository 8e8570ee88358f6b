import { countSchema } from '../common/fieldSchemas';
import { addItems, type NewItem } from '../items/itemOperations';
import { getActiveItem, type OperationContext, type Records } from '../records';
import { RuleError } from '../RuleError';
import { resizeScannedPacks } from './scannedPacks';
import {
  chooseGroup,
  createLine,
  getLineKey,
  isFromReserve,
  type LineGroup,
  reviseLine,
  type ShoppingLine,
} from './shoppingLine';
import { canTakeFromReserve, sortLines } from './shoppingList';
import { getOpenList, patchOpenList } from './listOperations';

/** One `getLineKey`, or those of an item's two lines, which "In the store" shows as one. */
export type LineKeys = string | readonly string[];

export function setLines(records: Records, lines: ShoppingLine[]): Records {
  return patchOpenList(records, { lines });
}

export function findLine(records: Records, lineKey: string): ShoppingLine {
  const { lines } = getOpenList(records);
  const line = lines.find(other => getLineKey(other) === lineKey);
  if (!line) throw new RuleError('notFound', `no line has key ${lineKey}`);
  return line;
}

export function patchLines(
  records: Records,
  lineKeys: LineKeys,
  changes: Partial<ShoppingLine>,
): Records {
  const keys = [lineKeys].flat();
  const lines = getOpenList(records).lines.map(line =>
    keys.includes(getLineKey(line))
      ? reviseLine(resizeScannedPacks(line, changes), changes)
      : line,
  );
  return setLines(records, lines);
}

export function setLineChecked(
  records: Records,
  _context: OperationContext,
  lineKeys: LineKeys,
  checked: boolean,
): Records {
  return patchLines(records, lineKeys, { checked });
}

export function setAllLinesChecked(
  records: Records,
  _context: OperationContext,
  checked: boolean,
): Records {
  const { lines, oneOffLines } = getOpenList(records);
  const setChecked = <Line extends { checked: boolean }>(line: Line) =>
    line.checked === checked ? line : { ...line, checked };
  return patchOpenList(records, {
    lines: lines.map(setChecked),
    oneOffLines: oneOffLines.map(setChecked),
  });
}

/** Turns a "Take from reserve" line into a purchase, which an update of the list keeps. */
export function buyInstead(
  records: Records,
  _context: OperationContext,
  lineKey: string,
): Records {
  return patchLines(records, lineKey, { source: 'manual', checked: false });
}

export function takeFromReserve(
  records: Records,
  context: OperationContext,
  lineKey: string,
): Records {
  const line = findLine(records, lineKey);
  const item = getActiveItem(records, line.itemId);
  if (!canTakeFromReserve(line, item, records.household, context.today)) {
    const message = `reserve of item ${item.id} has no surplus for line ${lineKey}`;
    throw new RuleError('insufficientStock', message, item.name);
  }
  return patchLines(records, lineKey, { source: 'reserve', checked: false });
}

export function setBoughtPacks(
  records: Records,
  _context: OperationContext,
  lineKey: string,
  packCount: number,
): Records {
  const boughtPacks = countSchema.parse(packCount);
  return patchLines(records, lineKey, { boughtPacks });
}

/** Adds one pack of a tracked item to the open list, in `preferredGroup` when it can join that. An existing line gains one pack, or becomes a purchase if it was from the reserve. */
export function addLine(
  records: Records,
  context: OperationContext,
  itemId: string,
  preferredGroup: LineGroup,
): Records {
  const list = getOpenList(records);
  const item = getActiveItem(records, itemId);
  const group = chooseGroup(item, preferredGroup);
  const lineKey = getLineKey({ group, itemId });
  const existingLine = list.lines.find(line => getLineKey(line) === lineKey);
  if (existingLine) {
    if (isFromReserve(existingLine))
      return buyInstead(records, context, lineKey);
    const boughtPacks = existingLine.boughtPacks + 1;
    return patchLines(records, lineKey, { boughtPacks });
  }
  const line: ShoppingLine = {
    ...createLine(item, group, 1),
    source: 'manual',
  };
  const lines = sortLines([...list.lines, line], records.items);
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
  lineKeys: LineKeys,
): Records {
  const list = getOpenList(records);
  const keys = [lineKeys].flat();
  return patchOpenList(records, {
    lines: list.lines.filter(line => !keys.includes(getLineKey(line))),
    removedLineKeys: [...list.removedLineKeys, ...keys],
  });
}
