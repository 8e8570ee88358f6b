import { toEnglishName } from '../catalog/suggestions';
import { memoizeByValue } from '../common/memoize';
import { normalizeText } from '../common/text';
import { findKnownUnit, toUnitIdentifier } from '../units/unitNames';
import { getConversionFactor } from '../units/units';
import { type IdentifiedFood, identifyFood } from './identifyFood';
import { NO_NUTRIENTS, type Nutrients, scaleNutrients } from './nutrients';
import {
  type FoodName,
  NUMBER_TEN_CAN,
  type Packaging,
  parsePackaging,
} from './parseFoodName';
import { selectForm } from './selectForm';
import { getUnitWeight, isSizedUnit } from './unitWeight';

export type EstimableItem = {
  name: string;
  unit: string;
  packSize?: number;
  category?: string;
};

export type Estimate = {
  usdaNumber: string;
  /** The edible weight of one unit. 0 for a food without calories. */
  gramsPerUnit: number;
  perUnit: Nutrients;
};

/** The net weights of the standard can, from 14 to 15.5 oz. Dry beans are sold from 1 lb. */
const STANDARD_CAN_GRAMS = { min: 390, max: 445 };

/** The net weights of cans of fruit and vegetables, from the standard can to No. 2.5. */
const PRODUCE_CAN_OUNCES = { min: 14, max: 29 };

/** A unit such as "bottles/boxes" has no one weight. */
const ALTERNATIVE_UNITS_PATTERN = /[a-z]{3}( ?\/ ?| or )[a-z]{3}/i;

function isStandardCanSize(amount: number, unit: string): boolean {
  const grams = amount * (getConversionFactor(unit, 'g') ?? 0);
  return grams >= STANDARD_CAN_GRAMS.min && grams <= STANDARD_CAN_GRAMS.max;
}

/** True for "Peaches 15 oz", which is a can and not one peach. */
function isProduceCan(
  { food }: IdentifiedFood,
  size: Packaging['size'],
): boolean {
  return (
    (food.group === 'fruit' || food.group === 'vegetable') &&
    food.otherForms.has('canned') &&
    size?.unit === 'oz' &&
    size.amount >= PRODUCE_CAN_OUNCES.min &&
    size.amount <= PRODUCE_CAN_OUNCES.max
  );
}

/** Bananas that are counted in "bananas" are counted in pieces, and "#" is the pound sign. */
function readUnit(unitText: string, { productText }: FoodName): string {
  if (unitText.trim() === '#') return 'lb';
  const unit = toUnitIdentifier(unitText);
  const lastWord = productText.trim().split(' ').at(-1) ?? '';
  const isFoodName =
    !findKnownUnit(unit) && toUnitIdentifier(lastWord) === unit;
  return isFoodName ? 'piece' : unit;
}

/** Reads a unit such as "kg", "Cans" or "25 lb bag". A piece is whatever container the name gives. */
function resolveUnit(unitText: string, foodName: IdentifiedFood) {
  const { container, size } = parsePackaging(normalizeText(unitText));
  const namedContainer =
    foodName.container ??
    (isProduceCan(foodName, size ?? foodName.size) ? 'can' : null);
  const unit = container ?? (size ? 'container' : readUnit(unitText, foodName));
  const isReplaced =
    unit === 'piece' ||
    (size !== null && container === null) ||
    (unit === 'can' && namedContainer === NUMBER_TEN_CAN);
  return {
    unit: isReplaced ? (namedContainer ?? unit) : unit,
    size,
    isSized: isSizedUnit(unit, container),
  };
}

/** The food table is in English. A size after the name is kept: "Reis 5 kg" gives "Rice 5 kg". */
function translateName(name: string): string {
  return name.replace(/^\D+?(?=,? \(?\d|$)/, toEnglishName);
}

const estimateByValue = memoizeByValue(
  (name: string, unitText: string, isProbablyCanned: boolean) => {
    const identified = identifyFood(translateName(name));
    if (!identified || ALTERNATIVE_UNITS_PATTERN.test(unitText)) return null;
    const { food, container } = identified;
    const resolved = resolveUnit(unitText, identified);
    const { unit } = resolved;
    const size = resolved.size ?? (resolved.isSized ? identified.size : null);
    const statedSize = resolved.size ?? identified.size;
    const hasCanSize =
      statedSize !== null &&
      isStandardCanSize(statedSize.amount, statedSize.unit);
    const isCanned =
      food.group === 'dry' &&
      (isProbablyCanned || hasCanSize) &&
      unit !== 'bag' &&
      unit !== 'box';
    const form = selectForm(identified, [
      unit,
      container,
      isCanned ? 'can' : null,
    ]);
    if (!form) return null;

    const { usdaNumber, per100Grams } = form;
    if (per100Grams.kcal === 0) {
      return { usdaNumber, gramsPerUnit: 0, perUnit: NO_NUTRIENTS };
    }
    const gramsPerUnit = getUnitWeight(form, unit, size);
    if (!gramsPerUnit) return null;
    const perUnit = scaleNutrients(per100Grams, gramsPerUnit / 100);
    return { usdaNumber, gramsPerUnit, perUnit };
  },
);

/** Returns what one `item.unit` holds, or null when the name and unit give no sound estimate. */
export function estimateNutrients(item: EstimableItem): Estimate | null {
  const isProbablyCanned =
    item.category === 'Canned' ||
    isStandardCanSize(item.packSize ?? 0, item.unit);
  return estimateByValue(item.name, item.unit, isProbablyCanned);
}

/** Returns the kcal in one `item.unit`, or null when the name and unit give no sound estimate. */
export function estimateCaloriesPerUnit(item: EstimableItem): number | null {
  return estimateNutrients(item)?.perUnit.kcal ?? null;
}
