import { groupBy } from '../../common/sections';
import { type Batch, STOCK_AREAS, type StockArea } from '../../stock/batch';
import { setLocation } from '../../stock/batches';
import { getBatchGroupKey, type BatchGroup } from '../batchGroups';
import type { RowOrigin, SpreadsheetRow } from '../types';
import { type ConvertedRow, getAreaQuantity } from './mergeRows';
import type { PlanContext } from './PlanContext';
import { type AreaBatches, reconcileStock } from './reconcileStock';

type BatchGroupRow = ConvertedRow & {
  group: BatchGroup;
  key: string;
  /** The key of the batch group as it was exported. Undefined for a row that the user added or copied. */
  exportedKey?: string;
  editedAreas: StockArea[];
};

function getExportedGroup(
  origin: RowOrigin,
  { locations }: PlanContext,
): BatchGroup {
  const { locationId, exported } = origin;
  return {
    bestBefore: exported.bestBefore ?? null,
    locationId:
      locationId && locations.hasId(locationId) ? locationId : undefined,
  };
}

function getEditedGroup(row: SpreadsheetRow, context: PlanContext): BatchGroup {
  const { origin, bestBefore, location } = row;
  if (!origin) {
    const locationId = context.locations.resolveId(row);
    return { bestBefore: bestBefore ?? null, locationId };
  }
  const group = getExportedGroup(origin, context);
  if (bestBefore || origin.clearedFields.includes('bestBefore')) {
    group.bestBefore = bestBefore ?? null;
  }
  if (
    (location !== undefined && location !== origin.exported.location) ||
    origin.clearedFields.includes('location')
  ) {
    group.locationId = context.locations.resolveId(row);
  }
  return group;
}

/** Of the rows that share a reference, the original is the one that kept its batch group, or else the first. */
function createGroupRows(
  rows: readonly ConvertedRow[],
  hasNewUnit: boolean,
  context: PlanContext,
): BatchGroupRow[] {
  const { destination } = context.settings;
  const groupRows = rows.map((converted): BatchGroupRow => {
    const group = getEditedGroup(converted.row, context);
    const editedAreas = STOCK_AREAS.filter(area =>
      getAreaQuantity(converted.stock, area, destination),
    );
    return { ...converted, group, key: getBatchGroupKey(group), editedAreas };
  });

  const copySets = groupBy(groupRows, ({ row }) => row.origin?.reference);
  for (const copies of copySets.values()) {
    const [first] = copies;
    const origin = first?.row.origin;
    if (!origin) continue;
    const exportedKey = getBatchGroupKey(getExportedGroup(origin, context));
    const original = copies.find(({ key }) => key === exportedKey) ?? first;
    const { stock, unit } = original.row;
    const hasOtherUnit = !hasNewUnit && unit !== origin.exported.unit;
    original.exportedKey = exportedKey;
    original.editedAreas = STOCK_AREAS.filter(area => {
      const quantity = getAreaQuantity(stock, area, destination);
      if (quantity === undefined) return false;
      return hasOtherUnit || quantity !== origin.exported.stock[area];
    });
  }
  return groupRows;
}

/**
 * A batch group that is missing while the item has stock that no row describes
 * may have been redated or moved in the app. Applying its row would count it twice.
 */
function dropOutdatedRows(
  groupRows: readonly BatchGroupRow[],
  batches: AreaBatches,
  { issues }: PlanContext,
): BatchGroupRow[] {
  const heldKeys = new Set(
    [...batches.pantry, ...batches.reserve].map(getBatchGroupKey),
  );
  const rowKeys = new Set(groupRows.flatMap(row => [row.key, row.exportedKey]));
  const hasUnlistedStock = [...heldKeys].some(key => !rowKeys.has(key));
  return groupRows.filter(({ row, key, exportedKey, editedAreas }) => {
    const isOutdated =
      hasUnlistedStock &&
      exportedKey !== undefined &&
      (editedAreas.length > 0 || key !== exportedKey) &&
      !!row.origin?.exported.quantity &&
      !heldKeys.has(exportedKey) &&
      !heldKeys.has(key);
    if (isOutdated) {
      const value = String(row.quantity);
      issues.addNote(row, { code: 'stock-changed', field: 'quantity', value });
    }
    return !isOutdated;
  });
}

function relabelBatches(
  batches: AreaBatches,
  groupRows: readonly BatchGroupRow[],
) {
  const groups = new Map(groupRows.map(row => [row.exportedKey, row.group]));
  function relabelBatch(batch: Batch): Batch {
    const { bestBefore, locationId = null } =
      groups.get(getBatchGroupKey(batch)) ?? batch;
    return setLocation({ ...batch, bestBefore }, locationId);
  }
  return {
    pantry: batches.pantry.map(relabelBatch),
    reserve: batches.reserve.map(relabelBatch),
  };
}

/**
 * Applies the edits of an exported item's rows. An edited date or location
 * relabels whatever its batch group holds today. An edited quantity is a count:
 * it sets that group, in that area, to the sum of the group's rows.
 */
export function applyEditedStock(
  rows: readonly ConvertedRow[],
  batches: AreaBatches,
  hasNewUnit: boolean,
  context: PlanContext,
): AreaBatches {
  const { destination, today } = context.settings;
  const allRows = createGroupRows(rows, hasNewUnit, context);
  const groupRows = dropOutdatedRows(allRows, batches, context);
  const countedKeys = new Set(
    groupRows.flatMap(row => row.editedAreas.map(area => `${area} ${row.key}`)),
  );
  const countedStock = groupRows.flatMap(
    ({ row, stock, group, key, exportedKey }) =>
      STOCK_AREAS.filter(area => countedKeys.has(`${area} ${key}`)).map(
        area => ({
          area,
          quantity:
            getAreaQuantity(stock, area, destination) ??
            (exportedKey === undefined
              ? 0
              : (row.origin?.exported.stock[area] ?? 0)),
          bestBefore: group.bestBefore,
          locationId: group.locationId ?? null,
        }),
      ),
  );
  return reconcileStock(
    countedStock,
    relabelBatches(batches, groupRows),
    (batch, area) => countedKeys.has(`${area} ${getBatchGroupKey(batch)}`),
    today,
  );
}
