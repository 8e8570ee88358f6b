import { multiplyDecimal, subtractDecimals } from '../../common/decimal';
import type { ReceiptLine } from '../receipt';

export type ItemShare = Pick<
  ReceiptLine,
  'itemId' | 'packs' | 'price' | 'discount'
>;

/** Returns what `line` bought of its item, followed by what it bought of the staple that takes its surplus. */
export function splitSurplus(line: ReceiptLine): ItemShare[] {
  const { packs, surplus, price, discount = 0 } = line;
  if (!packs || !surplus || packs.count <= surplus.keptCount) return [line];
  const { keptCount } = surplus;
  const keptDiscount = multiplyDecimal(discount, keptCount / packs.count);
  const createShare = (count: number) => ({
    packs: { ...packs, count },
    price: price && multiplyDecimal(price, count / packs.count),
  });
  return [
    { ...createShare(keptCount), itemId: line.itemId, discount: keptDiscount },
    {
      ...createShare(packs.count - keptCount),
      itemId: surplus.itemId,
      discount: subtractDecimals(discount, keptDiscount),
    },
  ];
}
