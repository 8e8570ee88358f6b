import { resolveQuantity } from '../../common/quantity';
import {
  resolveItemQuantities,
  type ItemQuantities,
} from '../../items/itemQuantities';
import { STOCK_AREAS } from '../../stock/batch';
import { isSameDetail } from '../columns';
import type { SpreadsheetRow } from '../types';

function resolveRowQuantities(row: SpreadsheetRow, known: ItemQuantities) {
  const stock = { ...row.stock };
  for (const area of STOCK_AREAS) {
    stock[area] &&= resolveQuantity(stock[area], [known[`${area}Qty`] ?? 0]);
  }
  return { stock, details: resolveItemQuantities(row.details, known) };
}

/**
 * Returns an exported `row` as an ordinary one, for an item other than the
 * exported one. What only its reference holds is kept, unless the calories or the unit were edited.
 */
export function detachRow(row: SpreadsheetRow): SpreadsheetRow {
  const { origin, unit } = row;
  if (!origin) return row;
  const { exported, calorieLabel, exactQuantities } = origin;
  const { details, stock } =
    exactQuantities && unit === exported.unit
      ? resolveRowQuantities(row, exactQuantities)
      : row;
  const keepsLabel =
    calorieLabel &&
    isSameDetail(
      'calorieLabel',
      details.calorieLabel,
      exported.details.calorieLabel,
    );
  return {
    ...row,
    origin: undefined,
    details: keepsLabel ? { ...details, calorieLabel } : details,
    stock,
  };
}
