import { type Batch, STOCK_AREAS, type StockArea } from '../../stock/batch';
import { type ConvertedRow, getAreaQuantity } from './mergeRows';
import type { PlanContext } from './PlanContext';
import {
  type AreaBatches,
  type CountedStock,
  reconcileStock,
} from './reconcileStock';

/** Fresh food keeps no reserve, so its stock without an area is the pantry's. */
export function getDestination(keepsReserve: boolean, context: PlanContext) {
  return keepsReserve ? context.settings.destination : 'pantry';
}

function listCountedStock(
  rows: readonly ConvertedRow[],
  destination: StockArea,
  { locations, settings: { today } }: PlanContext,
): CountedStock[] {
  return rows.flatMap(({ row, stock }) =>
    STOCK_AREAS.flatMap(area => {
      const quantity = getAreaQuantity(stock, area, destination);
      if (quantity === undefined) return [];
      const { bestBefore, storedOn, location } = row;
      return {
        area,
        quantity,
        bestBefore,
        // `Jan 2027` is read as the month's last day, which may not have come yet.
        storedOn: storedOn && storedOn > today ? today : storedOn,
        locationId:
          location === '' || quantity === 0 ? null : locations.resolveId(row),
      };
    }),
  );
}

/**
 * Applies the quantities of an ordinary sheet. It replaces the areas that it
 * counts. Where each row of the item has a location, stock in a location that
 * the file never names stays, so that one sheet of several can be imported.
 */
export function applyCountedStock(
  rows: readonly ConvertedRow[],
  batches: AreaBatches,
  destination: StockArea,
  context: PlanContext,
): AreaBatches {
  const { mode, today } = context.settings;
  const countedStock = listCountedStock(rows, destination, context);
  const areas = new Set(countedStock.map(({ area }) => area));
  const isLocated = rows.every(({ row }) => row.location);
  const isRecounted = ({ locationId }: Batch, area: StockArea) =>
    mode !== 'add' &&
    areas.has(area) &&
    (!isLocated || !locationId || context.namedLocationIds.has(locationId));
  return reconcileStock(countedStock, batches, isRecounted, today);
}
