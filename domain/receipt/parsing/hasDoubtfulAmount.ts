import { calculateTotal, explainsAmount } from './attachDetails';
import type { ParsedRow } from './parseRow';

/** What remains of a count or a weight that could not be read: "2 @ 1.9", "0.4B5 kg". */
const QUANTITY_REMNANT_PATTERN = /@|\d ?(?:kg|lb)\b/;

function isUnreadQuantity(row: ParsedRow | undefined): boolean {
  if (row?.kind === 'detail') return row.quantity !== null;
  return (
    row?.kind === 'note' &&
    !row.quantity &&
    QUANTITY_REMNANT_PATTERN.test(row.description)
  );
}

/** True when the product at `index` of the resolved `rows` has an amount that its receipt does not support. */
export function hasDoubtfulAmount(
  rows: readonly ParsedRow[],
  index: number,
): boolean {
  const row = rows[index];
  if (row?.kind !== 'product') return false;
  const { amount, quantity } = row;
  if (amount === null) return true;
  if (!quantity) return isUnreadQuantity(rows[index + 1]);
  // An offer lowers the price of a count, whereas a weight has no other check.
  const total = calculateTotal(quantity);
  if (total === null || explainsAmount(quantity, row)) return false;
  return quantity.kind === 'weight' || total < amount;
}
