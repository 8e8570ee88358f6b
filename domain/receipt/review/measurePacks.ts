import { roundDecimal } from '../../common/decimal';
import { hasPrice, type Item } from '../../items/item';
import { getPacks } from '../../items/packs';
import { MAX_PACK_COUNT, MAX_QUANTITY, MIN_QUANTITY } from '../../limits';
import { getConversionFactor } from '../../units/units';
import { parseNameSize } from '../parsing/parseNameSize';
import type { Packs, PrintedLine } from '../receipt';

/** Units in which any count on a label is the pack's size. */
const PIECE_UNITS = ['piece', 'roll'];
const CONTAINER_UNITS = ['can', 'jar', 'bottle', 'carton', 'bar', 'tube'];
/** Labels round a size that they convert: 454 g for 1 lb. */
const SAME_SIZE_TOLERANCE = 0.015;
/** Two packs read as one double the price. */
const UNUSUAL_PRICE_RATIO = 2;
/** Without a price to confirm it, a size this far from the usual one may be misread. */
const UNUSUAL_SIZE_RATIO = 10;

function convertMeasure(measure: PrintedLine['weight'] | null, item: Item) {
  if (!measure) return null;
  const factor =
    getConversionFactor(measure.unit, item.unit) ??
    (measure.unit === 'oz' ? getConversionFactor('fl oz', item.unit) : null);
  return factor && measure.amount * factor;
}

/** Returns the size in the line's name, in the item's unit, or null when they do not compare. */
function findNameSize(line: PrintedLine, item: Item): number | null {
  const { measure, pieces } = parseNameSize(line.description);
  const countsPieces =
    PIECE_UNITS.includes(item.unit) ||
    (CONTAINER_UNITS.includes(item.unit) && pieces?.isContainerCount);
  return countsPieces ? (pieces?.count ?? null) : convertMeasure(measure, item);
}

export function isSameSize(size: number, packSize: number): boolean {
  return Math.abs(size / packSize - 1) <= SAME_SIZE_TOLERANCE;
}

function createPacks(count: number, size: number, item: Item): Packs {
  const knownSize = getPacks(item).find(pack =>
    isSameSize(size, pack.size),
  )?.size;
  return {
    count: Math.min(Math.max(count, 1), MAX_PACK_COUNT),
    size:
      knownSize ??
      Math.min(Math.max(roundDecimal(size), MIN_QUANTITY), MAX_QUANTITY),
    unit: item.unit,
    usualSize: item.packSize,
  };
}

/** True for goods sold by weight whose item is not measured by mass, or whose weight is illegible. */
export function isEstimated(line: PrintedLine, item: Item): boolean {
  return line.packCount === null && !convertMeasure(line.weight, item);
}

/** Returns what `line` bought of `item`: its weight, the size in its name, or else usual packs. */
export function measurePacks(line: PrintedLine, item: Item): Packs {
  const { packCount, price } = line;
  if (packCount === null) {
    const weight = convertMeasure(line.weight, item);
    if (weight) return createPacks(1, weight, item);
    const count = price && hasPrice(item) ? price / item.packPrice : 1;
    return createPacks(Math.round(count), item.packSize, item);
  }
  const nameSize = findNameSize(line, item);
  const isPieceCount =
    line.isCountPossibleSize &&
    nameSize === null &&
    PIECE_UNITS.includes(item.unit) &&
    item.packSize > 1;
  return isPieceCount
    ? createPacks(1, packCount, item)
    : createPacks(packCount, nameSize ?? item.packSize, item);
}

/** Returns the price of the item's pack of `size`, or else its usual price scaled to that size. 0 is unknown. */
export function estimatePackPrice(size: number, item: Item): number {
  const pack = getPacks(item).find(known => known.size === size && known.price);
  return pack?.price ?? roundDecimal((item.packPrice * size) / item.packSize);
}

/** True when `packs` for `price` are so far from the item's known price or size that an amount may be misread. */
export function isUnusualAmount(
  price: number | null,
  { count, size }: Packs,
  item: Item,
): boolean {
  const expectedPrice = estimatePackPrice(size, item) * count;
  if (price && expectedPrice > 0) {
    const ratio = price / expectedPrice;
    // Half price is an ordinary offer, and larger packs cost less for their size.
    const minRatio = Math.min(1, Math.sqrt(item.packSize / size));
    return (
      ratio >= UNUSUAL_PRICE_RATIO || ratio < minRatio / UNUSUAL_PRICE_RATIO
    );
  }
  const sizeRatio = size / item.packSize;
  return Math.max(sizeRatio, 1 / sizeRatio) > UNUSUAL_SIZE_RATIO;
}
