import { z } from 'zod';
import { findSuggestion } from '../../domain/catalog/suggestions';
import { toCalendarDate } from '../../domain/common/dates';
import { subtractDecimals } from '../../domain/common/decimal';
import {
  amountSchema,
  countSchema,
  idSchema,
  recordInstantSchema,
} from '../../domain/common/fieldSchemas';
import { batchSchema, sumBatches } from '../../domain/stock/batch';
import { diffBatches, type StockDelta } from '../../domain/stock/stockDelta';
import { parseData } from './DataError';
import { migrateReceipts } from './migrateReceipts';
import {
  budgetSchema,
  version1HouseholdSchema,
  listSchema,
  migrateBudgetChange,
  migrateHousehold,
  migrateList,
} from './migrateVersion1Budget';
import type { RawSnapshot } from './migrations';

const itemSchema = z.looseObject({
  id: idSchema,
  name: z.string(),
  unit: z.string(),
  packSize: amountSchema,
  pantryQty: amountSchema,
  reserveBatches: z.array(batchSchema).default([]),
  updatedAt: recordInstantSchema,
  revision: countSchema.default(0),
});

/** An item's values before an action, and its revision after it. `reserveBatches` is present when it changed. */
const priorStockSchema = z.object({
  itemId: idSchema,
  pantryQty: amountSchema,
  reserveBatches: z.array(batchSchema).optional(),
  revision: countSchema,
  expectedRevision: countSchema,
});

const undoSchema = budgetSchema
  .extend({ priorStocks: z.array(priorStockSchema) })
  .nullable();

/** The fields of version 1 that the migration reads. The others pass through. */
const snapshotSchema = z.looseObject({
  household: version1HouseholdSchema,
  items: z.array(itemSchema),
  openList: listSchema.nullable(),
  confirmedLists: z.array(listSchema),
  confirmUndo: undoSchema,
  closeUndo: undoSchema,
});

type Item = z.infer<typeof itemSchema>;
type Snapshot = z.infer<typeof snapshotSchema>;
type PriorStock = z.infer<typeof priorStockSchema>;
type Undo = z.infer<typeof undoSchema>;

/** Version 1 has no pantry dates. The item's last change is the latest day on which that stock can have arrived. */
function createPantryBatches({ updatedAt }: Item, quantity: number) {
  const storedOn = toCalendarDate(new Date(updatedAt));
  return quantity === 0 ? [] : [{ quantity, storedOn, bestBefore: null }];
}

function migrateItem(item: Item) {
  const suggestion = findSuggestion(item.name);
  const isFresh =
    item.keepsReserve === false && suggestion?.keepsReserve === false;
  return {
    ...item,
    // Version 1 hides the shelf life of fresh food, so null is not the user's choice.
    shelfLifeMonths:
      item.shelfLifeMonths ?? (isFresh ? suggestion.shelfLifeMonths : null),
    pantryBatches: createPantryBatches(item, item.pantryQty),
    catalogKey: suggestion?.name === item.name ? suggestion.key : null,
  };
}

function restorePriorStock(item: Item, prior: PriorStock): Item {
  const { pantryQty, revision, reserveBatches = item.reserveBatches } = prior;
  return { ...item, pantryQty, revision, reserveBatches };
}

function createStockDelta(before: Item, after: Item): StockDelta {
  const pantryChange = subtractDecimals(after.pantryQty, before.pantryQty);
  return {
    itemId: after.id,
    pantry: createPantryBatches(after, pantryChange),
    reserve: diffBatches(before.reserveBatches, after.reserveBatches),
    unit: after.unit,
    packSize: after.packSize,
    pantryQty: after.pantryQty,
    reserveQty: sumBatches(after.reserveBatches),
    revisionCount: after.revision - before.revision,
  };
}

/**
 * Returns null for an action that version 1 could no longer undo either: an
 * item has changed since, other than by `otherUndo`'s action.
 */
function migrateUndo(
  undo: Undo,
  otherUndo: Undo,
  { items, household }: Snapshot,
) {
  if (!undo) return null;
  const { priorStocks, priorCloseCount } = undo;
  const itemsById = new Map(items.map(item => [item.id, item]));
  const otherPriorsById = new Map(
    otherUndo?.priorStocks.map(prior => [prior.itemId, prior]),
  );
  const stockDeltas: StockDelta[] = [];
  for (const prior of priorStocks) {
    const item = itemsById.get(prior.itemId);
    if (!item) continue;
    const otherPrior = otherPriorsById.get(item.id);
    const after =
      otherPrior?.expectedRevision === item.revision
        ? restorePriorStock(item, otherPrior)
        : item;
    if (after.revision !== prior.expectedRevision) return null;
    stockDeltas.push(createStockDelta(restorePriorStock(after, prior), after));
  }
  return priorCloseCount === undefined
    ? { stockDeltas, budgetChange: migrateBudgetChange(undo, household) }
    : { stockDeltas, priorCloseCount };
}

/** Turns version 1 into version 2. Fields that only need a default get it from their schema. */
export function migrateVersion1(rawSnapshot: RawSnapshot): RawSnapshot {
  const snapshot = parseData(snapshotSchema, rawSnapshot, 'records');
  const { household, items, openList, confirmedLists, confirmUndo, closeUndo } =
    snapshot;
  return {
    ...snapshot,
    household: migrateHousehold(household),
    items: items.map(migrateItem),
    receipts: migrateReceipts(
      rawSnapshot,
      items
        .map(item => item.updatedAt)
        .sort()
        .at(-1),
    ),
    openList: openList && migrateList(openList),
    confirmedLists: confirmedLists.map(migrateList),
    confirmUndo: migrateUndo(confirmUndo, closeUndo, snapshot),
    closeUndo: migrateUndo(closeUndo, confirmUndo, snapshot),
  };
}
