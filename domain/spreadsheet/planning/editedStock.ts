import { groupBy } from '../../common/sections';
import { type Batch, STOCK_AREAS, type StockArea } from '../../stock/batch';
import { setLocation } from '../../stock/batches';
import { getLotKey, type Lot } from '../lots';
import type { RowOrigin, SpreadsheetRow } from '../types';
import { type ConvertedRow, getAreaQuantity } from './mergeRows';
import type { PlanContext } from './PlanContext';
import { type AreaBatches, reconcileStock } from './reconcileStock';

type LotRow = ConvertedRow & {
  lot: Lot;
  key: string;
  /** The key of the lot as it was exported. Undefined for a row that the user added or copied. */
  exportedKey?: string;
  editedAreas: StockArea[];
};

function getExportedLot(origin: RowOrigin, { locations }: PlanContext): Lot {
  const { locationId, exported } = origin;
  return {
    bestBefore: exported.bestBefore ?? null,
    locationId:
      locationId && locations.hasId(locationId) ? locationId : undefined,
  };
}

function getEditedLot(row: SpreadsheetRow, context: PlanContext): Lot {
  const { origin, bestBefore, location } = row;
  if (!origin) {
    const locationId = context.locations.resolveId(row);
    return { bestBefore: bestBefore ?? null, locationId };
  }
  const lot = getExportedLot(origin, context);
  if (bestBefore || origin.clearedFields.includes('bestBefore')) {
    lot.bestBefore = bestBefore ?? null;
  }
  if (
    (location !== undefined && location !== origin.exported.location) ||
    origin.clearedFields.includes('location')
  ) {
    lot.locationId = context.locations.resolveId(row);
  }
  return lot;
}

/** Of the rows that share a reference, the original is the one that kept its lot, or else the first. */
function createLotRows(
  rows: readonly ConvertedRow[],
  hasNewUnit: boolean,
  context: PlanContext,
): LotRow[] {
  const { destination } = context.settings;
  const lotRows = rows.map((converted): LotRow => {
    const lot = getEditedLot(converted.row, context);
    const editedAreas = STOCK_AREAS.filter(area =>
      getAreaQuantity(converted.stock, area, destination),
    );
    return { ...converted, lot, key: getLotKey(lot), editedAreas };
  });

  const copySets = groupBy(lotRows, ({ row }) => row.origin?.reference);
  for (const copies of copySets.values()) {
    const [first] = copies;
    const origin = first?.row.origin;
    if (!origin) continue;
    const exportedKey = getLotKey(getExportedLot(origin, context));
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
  return lotRows;
}

/**
 * A lot that is gone while the item has stock that no row describes may have
 * been redated or moved in the app. Applying its row would count it twice.
 */
function dropOutdatedRows(
  lotRows: readonly LotRow[],
  batches: AreaBatches,
  { issues }: PlanContext,
): LotRow[] {
  const heldKeys = new Set(
    [...batches.pantry, ...batches.reserve].map(getLotKey),
  );
  const rowKeys = new Set(lotRows.flatMap(row => [row.key, row.exportedKey]));
  const hasUnlistedStock = [...heldKeys].some(key => !rowKeys.has(key));
  return lotRows.filter(({ row, key, exportedKey, editedAreas }) => {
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

function relabelBatches(batches: AreaBatches, lotRows: readonly LotRow[]) {
  const lots = new Map(lotRows.map(row => [row.exportedKey, row.lot]));
  function relabelBatch(batch: Batch): Batch {
    const { bestBefore, locationId = null } =
      lots.get(getLotKey(batch)) ?? batch;
    return setLocation({ ...batch, bestBefore }, locationId);
  }
  return {
    pantry: batches.pantry.map(relabelBatch),
    reserve: batches.reserve.map(relabelBatch),
  };
}

/**
 * Applies the edits of an exported item's rows. An edited date or location
 * relabels whatever its lot holds today. An edited quantity is a count: it sets
 * that lot, in that area, to the sum of the lot's rows.
 */
export function applyEditedStock(
  rows: readonly ConvertedRow[],
  batches: AreaBatches,
  hasNewUnit: boolean,
  context: PlanContext,
): AreaBatches {
  const { destination, today } = context.settings;
  const allRows = createLotRows(rows, hasNewUnit, context);
  const lotRows = dropOutdatedRows(allRows, batches, context);
  const countedKeys = new Set(
    lotRows.flatMap(row => row.editedAreas.map(area => `${area} ${row.key}`)),
  );
  const countedStock = lotRows.flatMap(
    ({ row, stock, lot, key, exportedKey }) =>
      STOCK_AREAS.filter(area => countedKeys.has(`${area} ${key}`)).map(
        area => ({
          area,
          quantity:
            getAreaQuantity(stock, area, destination) ??
            (exportedKey === undefined
              ? 0
              : (row.origin?.exported.stock[area] ?? 0)),
          bestBefore: lot.bestBefore,
          locationId: lot.locationId ?? null,
        }),
      ),
  );
  return reconcileStock(
    countedStock,
    relabelBatches(batches, lotRows),
    (batch, area) => countedKeys.has(`${area} ${getLotKey(batch)}`),
    today,
  );
}
