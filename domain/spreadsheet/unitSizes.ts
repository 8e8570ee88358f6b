import { getConversionFactor } from '../units/units';
import { isSameUnit } from './cells/unitText';
import type { UnitSize } from './types';

export type SizedUnit = { unit: string; unitSize?: UnitSize };

/** A 400 g can and a 15 oz can count as the same can. */
const SAME_SIZE_TOLERANCE = 0.07;

/** As `getConversionFactor`, and 1 for two spellings of one unit. */
export function findUnitFactor(
  fromUnit: string,
  toUnit: string,
): number | null {
  return (
    getConversionFactor(fromUnit, toUnit) ??
    (isSameUnit(fromUnit, toUnit) ? 1 : null)
  );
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
