import { addDecimals, roundDecimal, toHundredths } from '../../common/decimal';
import { getConversionFactor } from '../../units/units';
import { REDUCED_PRICE_PATTERN } from './classifyRow';
import { findExactCount, type Quantity } from './matchQuantity';
import type { ParsedRow, RowKind } from './parseRow';

const QUANTITY_OWNER_KINDS: RowKind[] = ['product', 'charge', 'discount'];
/** In hundredths. Tills round a weighed price either way. */
const WEIGHT_TOLERANCE = 2;

/** Returns the price that `quantity` implies, or null when it lacks a factor. */
export function calculateTotal(quantity: Quantity | null): number | null {
  if (!quantity) return null;
  if (quantity.kind === 'count') {
    const { count, unitPrice } = quantity;
    return count && unitPrice !== null ? roundDecimal(count * unitPrice) : null;
  }
  const { weight, rate } = quantity;
  const factor = weight && rate && getConversionFactor(weight.unit, rate.unit);
  return factor ? roundDecimal(weight.amount * factor * rate.price) : null;
}

/** True when the arithmetic of `quantity` gives the amount of `row`. */
export function explainsAmount(
  quantity: Quantity | null,
  row: ParsedRow,
): boolean {
  if (!quantity || row.amount === null) return false;
  const amount = Math.abs(row.amount);
  if (quantity.kind === 'count' && quantity.count === null) {
    return findExactCount(amount, quantity.unitPrice ?? 0) !== null;
  }
  const total = calculateTotal(quantity);
  if (total === null) return false;
  // A count allows one hundredth a pack, as in "3 @ 3/$1.00".
  const tolerance =
    quantity.kind === 'count' ? (quantity.count ?? 1) - 1 : WEIGHT_TOLERANCE;
  return Math.abs(toHundredths(total) - toHundredths(amount)) <= tolerance;
}

function canOwnDetail(detail: ParsedRow, row: ParsedRow): boolean {
  if (!QUANTITY_OWNER_KINDS.includes(row.kind)) {
    const isSummary = ['subtotal', 'tax', 'total'].includes(row.kind);
    const isLabel = isSummary || row.description.endsWith(':');
    return isLabel && row.amount === null && !detail.quantity;
  }
  // "(2) OATS" and "PEARS PER KG" state a part of what their detail row does.
  return row.amount === null || calculateTotal(row.quantity) === null;
}

/**
 * Stores print a detail row below its product or above it. The arithmetic or
 * a missing price decides, and otherwise the order of `neighbours`.
 */
function findDetailOwner(
  detail: ParsedRow,
  neighbours: readonly (ParsedRow | undefined)[],
): ParsedRow | undefined {
  const { quantity } = detail;
  const rows = neighbours.filter(
    (row): row is ParsedRow => row !== undefined && canOwnDetail(detail, row),
  );
  const unitPrice = quantity?.kind === 'count' ? quantity.unitPrice : null;
  const isUnverifiable = quantity !== null && unitPrice === null;
  return (
    rows.find(row => row.amount === null && detail.amount !== null) ??
    rows.find(row => explainsAmount(quantity, row)) ??
    (isUnverifiable ? rows.find(row => row === neighbours[0]) : undefined) ??
    rows.find(row => row.amount === null && row.kind === 'product') ??
    rows.find(row => unitPrice !== null && unitPrice === row.amount) ??
    rows.find(row => quantity && row === neighbours[0] && !row.quantity)
  );
}

/** True when the detail rows more often fit the row below than the row above. */
function printsDetailsFirst(rows: readonly ParsedRow[]): boolean {
  let balance = 0;
  rows.forEach((detail, index) => {
    if (detail.kind !== 'detail') return;
    const fitsRow = (row: ParsedRow | undefined) =>
      row !== undefined &&
      canOwnDetail(detail, row) &&
      (detail.amount === null
        ? explainsAmount(detail.quantity, row)
        : row.amount === null);
    const [above, below] = [rows[index - 1], rows[index + 1]];
    if (above?.kind !== 'detail' && below?.kind !== 'detail') {
      balance += Number(fitsRow(below)) - Number(fitsRow(above));
    }
    // The last name has no price below it, so its price is the one above.
    const isLastName = ['subtotal', 'total'].includes(
      rows[index + 2]?.kind ?? '',
    );
    if (isLastName && detail.amount !== null && fitsRow(below)) balance++;
  });
  return balance > 0;
}

/** An offer splits one product over two rows: "2 @ 2/$5.00 5.00", then "1 @ $2.99 2.99". */
function addPriceTier(owner: ParsedRow, detail: ParsedRow): void {
  const [first, second] = [owner.quantity, detail.quantity];
  if (first?.kind === 'count' && second?.kind === 'count' && second.count) {
    const count = (first.count ?? 0) + second.count;
    owner.quantity = { kind: 'count', count, unitPrice: null };
    owner.amount = addDecimals(owner.amount ?? 0, detail.amount ?? 0);
  } else if (REDUCED_PRICE_PATTERN.test(detail.description)) {
    owner.amount = detail.amount;
  } else {
    owner.quantity ??= second;
    owner.amount ??= detail.amount;
  }
}

/** Keeps a count that the owner states when the detail row gives only a unit price. */
function combineQuantities(owner: ParsedRow, { quantity }: ParsedRow) {
  const ownCount =
    owner.quantity?.kind === 'count' ? owner.quantity.count : null;
  if (quantity?.kind === 'count') {
    return { ...quantity, count: quantity.count ?? ownCount };
  }
  // A rate without a weight beside a count is a price for comparison.
  return ownCount && !quantity?.weight
    ? owner.quantity
    : (quantity ?? owner.quantity);
}

function attachDetail(owner: ParsedRow, detail: ParsedRow): void {
  const { quantity } = detail;
  const showsUnitPrice =
    quantity?.kind === 'count' && quantity.unitPrice === owner.amount;
  owner.quantity = combineQuantities(owner, detail);
  owner.amount =
    detail.amount ??
    (showsUnitPrice ? calculateTotal(owner.quantity) : null) ??
    owner.amount;
}

/** Reads a lone amount that divides the price above it as a unit price: "OATS 6.98", then "3.49". */
function readAsUnitPrice(detail: ParsedRow, above: ParsedRow | undefined) {
  const { amount: unitPrice } = detail;
  if (detail.quantity || !unitPrice || above?.kind !== 'product') return;
  const count = findExactCount(above.amount ?? 0, unitPrice) ?? 0;
  if (count > 1) above.quantity ??= { kind: 'count', count, unitPrice };
}

/** Moves the quantity and the amount of each detail row to its owner, and makes that detail row a note. */
export function attachDetails(allRows: readonly ParsedRow[]): void {
  const rows = allRows.filter(row => row.kind !== 'note');
  const isDetailFirst = printsDetailsFirst(rows);
  let previousOwner: ParsedRow | undefined;
  rows.forEach((detail, index) => {
    if (detail.kind !== 'detail') {
      previousOwner = undefined;
      return;
    }
    if (previousOwner && detail.amount !== null) {
      addPriceTier(previousOwner, detail);
      detail.kind = 'note';
      return;
    }
    const neighbours = [previousOwner ?? rows[index - 1], rows[index + 1]];
    previousOwner = findDetailOwner(
      detail,
      isDetailFirst ? neighbours.reverse() : neighbours,
    );
    if (!previousOwner) return readAsUnitPrice(detail, rows[index - 1]);
    attachDetail(previousOwner, detail);
    detail.kind = 'note';
  });
}
