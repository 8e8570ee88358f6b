import { subtractDecimals } from '../../common/decimal';
import { addsUp } from '../receipt';
import { checkSum } from './checkSum';
import type { ParsedRow } from './parseRow';

/**
 * Returns what signed discount rows take off the product right above them, by
 * the product's row index. It is empty unless the lowered prices add up,
 * because a discount row may only report a saving that the price includes.
 */
export function findDiscounts(rows: readonly ParsedRow[]): Map<number, number> {
  const discounts = new Map<number, number>();
  const loweredRows = rows.map(row => ({ ...row }));
  let productIndex = -1;
  loweredRows.forEach((row, index) => {
    if (row.kind === 'detail' || row.kind === 'note') return;
    const product = loweredRows[productIndex];
    const discount = row.kind === 'discount' ? -(row.amount ?? 0) : 0;
    if (product?.amount && discount > 0 && discount <= product.amount) {
      product.amount = subtractDecimals(product.amount, discount);
      row.kind = 'other';
      const price = rows[productIndex]?.amount ?? 0;
      discounts.set(productIndex, subtractDecimals(price, product.amount));
    } else productIndex = row.kind === 'product' ? index : -1;
  });
  return discounts.size > 0 && addsUp(checkSum(loweredRows))
    ? discounts
    : new Map();
}
