import { multiplyDecimal } from '../common/decimal';
import { normalizeText } from '../common/text';
import {
  countSizesInCase,
  NUMBER_TEN_CAN,
  NUMBER_TEN_CANS_PER_CASE,
} from '../nutrition/containerSizes';
import { parsePackaging } from '../nutrition/parsePackaging';
import { getConversionFactor } from '../units/units';
import { isSameUnit } from './cells/unitText';
import type { UnitSize } from './types';

export type SizedUnit = { unit: string; unitSize?: UnitSize };

/** A 400 g can and a 15 oz can count as the same can. */
const SAME_SIZE_TOLERANCE = 0.07;

/** The sizes of preserving jars. They are not measured units, because US and imperial ones differ. */
const PINTS_BY_UNIT = new Map([
  ['pint', 1],
  ['quart', 2],
]);

function findJarSizeFactor(fromUnit: string, toUnit: string): number | null {
  const fromPints = PINTS_BY_UNIT.get(fromUnit);
  const toPints = PINTS_BY_UNIT.get(toUnit);
  return fromPints && toPints ? fromPints / toPints : null;
}

/** As `getConversionFactor`, and also between pints and quarts, and between two spellings of one unit. */
export function findUnitFactor(
  fromUnit: string,
  toUnit: string,
): number | null {
  return (
    getConversionFactor(fromUnit, toUnit) ??
    findJarSizeFactor(fromUnit, toUnit) ??
    (isSameUnit(fromUnit, toUnit) ? 1 : null)
  );
}

/** Returns what one `container` holds. The size stated for a "case of 12" is that of one part, unless `isWholeUnit`. */
export function getContainerSize(
  size: UnitSize,
  container: string,
  isWholeUnit = false,
): UnitSize {
  const { quantity, unit } = size;
  const packaging = parsePackaging(normalizeText(container));
  if (!packaging.isCase) return size;
  if (isWholeUnit) return { ...size, partCount: packaging.partCount ?? 1 };
  const partCount = countSizesInCase(
    { amount: quantity, unit },
    packaging.partCount ??
      (unit === NUMBER_TEN_CAN ? NUMBER_TEN_CANS_PER_CASE : 1),
  );
  return { quantity: multiplyDecimal(quantity, partCount), unit, partCount };
}

function listMeasures({ unit, unitSize }: SizedUnit): UnitSize[] {
  const itself = { quantity: 1, unit };
  return unitSize ? [unitSize, itself] : [itself];
}

/** Returns how many of `target` make one `source`, through their sizes if necessary, or null. */
export function getSizedFactor(
  source: SizedUnit,
  target: SizedUnit,
): number | null {
  for (const from of listMeasures(source)) {
    for (const to of listMeasures(target)) {
      const unitFactor = findUnitFactor(from.unit, to.unit);
      if (unitFactor === null) continue;
      const factor = (from.quantity * unitFactor) / to.quantity;
      const isSameSize =
        isSameUnit(source.unit, target.unit) &&
        Math.abs(factor - 1) <= SAME_SIZE_TOLERANCE;
      return isSameSize ? 1 : factor;
    }
  }
  return null;
}
