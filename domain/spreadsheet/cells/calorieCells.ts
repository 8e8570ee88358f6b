import { roundDecimal } from '../../common/decimal';
import type { Language } from '../../language/vocabulary';
import type { CalorieLabel } from '../../nutrition/calorieLabel';
import { createUserLabel, isPlausibleLabel } from '../../nutrition/labelEntry';
import { findKnownUnit } from '../../units/unitNames';
import { isMeasuredUnit } from '../../units/units';
import type {
  CalorieBasis,
  CellResult,
  Conversion,
  OutputCell,
  UnitSize,
} from '../types';
import { getSizedFactor } from '../unitSizes';
import { CALORIE_BASIS_KEYWORDS, ENERGY_UNIT_KEYWORDS } from '../vocabulary';
import { createWordPattern, getWord } from '../words/spreadsheetWords';
import type { CellContext } from './detailCells';
import { toKeyword } from './labels';
import { parseAmountCell } from './numberCells';
import { getUnitLabel, isSameUnit } from './unitText';

/** The unit of a label whose row states none. Merging replaces it by the item's. */
const UNSTATED_UNIT = '?';
const BASIS_SEPARATOR_PATTERN = new RegExp(
  ` ${createWordPattern('per')} | ?/ ?`,
  'i',
);

function createLabel(kcal: number, { quantity, unit }: UnitSize): CalorieLabel {
  return createUserLabel(
    { basis: 'pack', kcal, amount: 1 },
    { unit, packSize: quantity },
  );
}

/** Returns how many of the row's unit one figure describes. */
function getBasisQuantity(basis: CalorieBasis, { row }: CellContext) {
  const isMeasured = row.unit !== undefined && isMeasuredUnit(row.unit);
  const container = isMeasured || row.countsPacks ? row.packSize : 1;
  switch (basis) {
    case 'unit':
      return row.countsPacks ? row.packSize : 1;
    case 'container':
      return container;
    case 'pack':
      return row.packSize ?? container;
    case 'serving':
      return container && row.servingCount && container / row.servingCount;
    case 'total':
      return row.quantity;
  }
}

/** Parses `can`, `100 g`, `serving` or `total` into an amount, in the row's unit where it converts. */
function parseBasis(text: string, context: CellContext): UnitSize | undefined {
  const { decimalSeparator, unitLanguages } = context;
  const { unit = UNSTATED_UNIT, unitSize } = context.row;
  const basis = CALORIE_BASIS_KEYWORDS.get(toKeyword(text));
  if (basis) {
    const quantity = getBasisQuantity(basis, context);
    return quantity ? { quantity, unit } : undefined;
  }
  const amountText = /^\d/.test(text) ? text : `1 ${text}`;
  const result = parseAmountCell(amountText, decimalSeparator, unitLanguages);
  if ('error' in result) return undefined;
  const { quantity, unit: basisUnit } = result.value;
  if (!quantity || !basisUnit) return undefined;
  const factor =
    unitSize && getSizedFactor({ unit: basisUnit }, { unit, unitSize });
  if (factor) return { quantity: quantity * factor, unit };
  if (isSameUnit(basisUnit, unit, unitLanguages)) return { quantity, unit };
  return findKnownUnit(basisUnit) ? { quantity, unit: basisUnit } : undefined;
}

/** Parses `350`, `350 kcal per 100 g` or `420/can`. A bare figure needs a basis from its heading or from the user. */
export function parseCaloriesCell(
  cell: string,
  context: CellContext,
): CellResult<CalorieLabel> {
  const [figureText = '', cellBasis] = cell.split(BASIS_SEPARATOR_PATTERN);
  const figure = parseAmountCell(figureText, context.decimalSeparator);
  if ('error' in figure) return figure;
  const { quantity: kcal, unit: energyUnit } = figure.value;
  if (energyUnit && !ENERGY_UNIT_KEYWORDS.has(toKeyword(energyUnit))) {
    return { error: 'unknown-value' };
  }
  const basisText = cellBasis ?? context.headingUnit ?? context.calorieBasis;
  if (basisText === undefined) return { error: 'ambiguous-calories' };
  const basis = parseBasis(basisText, context);
  if (!basis) return { error: 'missing-unit' };

  const { unit, unitSize } = context.row;
  const label = createLabel(kcal / basis.quantity, {
    quantity: 1,
    unit: basis.unit,
  });
  const measured =
    basis.unit === unit && unitSize ? { ...label, ...unitSize } : label;
  if (!isPlausibleLabel(measured)) return { error: 'out-of-range' };
  return {
    value: isMeasuredUnit(basis.unit) ? createLabel(kcal, basis) : label,
  };
}

export function formatCalories(
  label: CalorieLabel | null | undefined,
  language: Language,
): OutputCell {
  if (!label) return null;
  const { kcal, quantity, unit } = label;
  const per = getWord('per', language);
  const unitLabel = getUnitLabel(unit, language);
  return roundDecimal(quantity) === quantity
    ? `${roundDecimal(kcal)} kcal ${per} ${quantity} ${unitLabel}`
    : `${roundDecimal(kcal / quantity)} kcal ${per} 1 ${unitLabel}`;
}

/** Restates a label in a counted unit of its row. One by weight or volume holds for any unit. */
export function convertCalories(
  label: CalorieLabel,
  { factor, fromUnit, toUnit }: Conversion,
): CalorieLabel {
  return [fromUnit, UNSTATED_UNIT].includes(label.unit) &&
    !isMeasuredUnit(label.unit)
    ? { ...label, quantity: label.quantity * factor, unit: toUnit }
    : label;
}
