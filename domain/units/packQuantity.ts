import { roundDecimal } from '../common/decimal';
import { MAX_QUANTITY } from '../limits';
import { type PackClause, parsePackClauses } from './packLabel';
import { getConversionFactor, isMeasuredUnit } from './units';

export type PackQuantity = { packSize: number; unit: string };

const MAX_LABEL_LENGTH = 200;
/** Labels round each restatement of a size, as in "1 oz (28 g)". */
const MAX_RESTATEMENT_RATIO = 1.05;
/** Bounds a mass against a volume of the same contents; ice cream is the lightest. */
const MAX_DENSITY_RATIO = 2.5;
const MAX_ROUNDING_ERROR = 0.001;

const SMALLER_UNITS = new Map([
  ['kg', 'g'],
  ['lb', 'oz'],
  ['oz', 'g'],
  ['L', 'ml'],
  ['fl oz', 'ml'],
]);

function getTotal({ multiplier, amount, unit }: PackClause): PackQuantity {
  return { packSize: multiplier * amount, unit };
}

function convertToGramsOrMilliliters({ packSize, unit }: PackQuantity): number {
  const factor =
    getConversionFactor(unit, 'g') ?? getConversionFactor(unit, 'ml') ?? 1;
  return packSize * factor;
}

function isSameSize(left: PackQuantity, right: PackQuantity): boolean {
  const ratio =
    convertToGramsOrMilliliters(left) / convertToGramsOrMilliliters(right);
  const isConvertible = getConversionFactor(left.unit, right.unit) !== null;
  const isMeasured = isMeasuredUnit(left.unit) && isMeasuredUnit(right.unit);
  if (!isConvertible && !isMeasured) return false;
  const maxRatio = isConvertible ? MAX_RESTATEMENT_RATIO : MAX_DENSITY_RATIO;
  return ratio <= maxRatio && ratio >= 1 / maxRatio;
}

/** Beside a volume, as in "12 oz (355 ml)", ounces are fluid ounces. */
function resolveFluidOunces(clauses: PackClause[]): PackClause[] {
  const hasUnit = (units: string[]) =>
    clauses.some(clause => units.includes(clause.unit));
  if (!hasUnit(['ml', 'L']) || hasUnit(['g', 'kg', 'lb'])) return clauses;
  return clauses.map(clause =>
    clause.unit === 'oz' ? { ...clause, unit: 'fl oz' } : clause,
  );
}

/**
 * Returns the first stated total, provided that every clause restates either
 * that total or one part of a multipack. A count beside a measure, as in
 * "6 cans, 330 ml", does neither: the measure may be for one can or for all.
 */
function findAgreedTotal(clauses: PackClause[]): PackQuantity | undefined {
  const reference = clauses.find(clause => clause.multiplier > 1) ?? clauses[0];
  if (!reference) return undefined;
  const total = getTotal(reference);
  const part = { packSize: reference.amount, unit: reference.unit };
  const sizes = clauses.map(getTotal);
  if (!sizes.every(size => isSameSize(size, total) || isSameSize(size, part))) {
    return undefined;
  }
  return sizes.find(
    size =>
      isSameSize(size, total) &&
      getConversionFactor(size.unit, total.unit) !== null,
  );
}

/** Moves to a smaller unit while two decimals cannot hold `packSize`. */
function fitToTwoDecimals({
  packSize,
  unit,
}: PackQuantity): PackQuantity | null {
  const roundedSize = roundDecimal(packSize);
  const roundingError = Math.abs(roundedSize - packSize) / packSize;
  const smallerUnit = SMALLER_UNITS.get(unit);
  if (smallerUnit && roundingError > 1e-9) {
    const factor = getConversionFactor(unit, smallerUnit) ?? 1;
    return fitToTwoDecimals({ packSize: packSize * factor, unit: smallerUnit });
  }
  const isValid =
    roundingError <= MAX_ROUNDING_ERROR &&
    roundedSize <= MAX_QUANTITY &&
    (isMeasuredUnit(unit) || Number.isInteger(roundedSize));
  return isValid ? { packSize: roundedSize, unit } : null;
}

/** Returns the whole pack's size from a label such as "6 x 33 cl", or null when `text` does not determine it. */
export function parsePackQuantity(text: string): PackQuantity | null {
  if (text.length > MAX_LABEL_LENGTH) return null;
  const clauses = parsePackClauses(text);
  const total = clauses && findAgreedTotal(resolveFluidOunces(clauses));
  return total ? fitToTwoDecimals(total) : null;
}
