import { toEnglishName } from '../catalog/suggestions';
import { memoizeByValue } from '../common/memoize';
import { normalizeText } from '../common/text';
import { isStandardCanSize } from './containerSizes';
import { identifyListedFood } from './identifyFood';
import { NO_NUTRIENTS, type Nutrients, scaleNutrients } from './nutrients';
import { findCategoryFormName, findFormName } from './formNames';
import { resolveUnit } from './resolveUnit';
import { selectForm } from './selectForm';
import { type Food, isProduce } from './table/foodTable';
import { getUnitWeight } from './unitWeight';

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

/** A unit such as "bottles/boxes" has no one weight, unless it states one. */
const ALTERNATIVE_UNITS_PATTERN = /^\D*[a-z]{3}( ?\/ ?| or )[a-z]{3}\D*$/i;

/** The food table is in English. A size after the name is kept: "Reis 5 kg" gives "Rice 5 kg". */
function translateName(name: string): string {
  return name.replace(/^\D+?(?=,? \(?\d|$)/, toEnglishName);
}

/** True when a pack of the standard can's size is a can. Fresh produce often comes in packs of 400 g, and seldom of 15 oz. */
function isCannedAtCanSize(food: Food, unit: string, category: string) {
  if (!isProduce(food)) return food.group === 'legume';
  return (
    food.otherForms.has('canned') && unit === 'oz' && category !== 'Produce'
  );
}

const estimateByValue = memoizeByValue(
  (name: string, unitText: string, category: string, hasCanSize: boolean) => {
    const identified = identifyListedFood(translateName(name), category);
    if (!identified || ALTERNATIVE_UNITS_PATTERN.test(unitText)) return null;
    const contents = resolveUnit(unitText, identified);
    const isCanned =
      hasCanSize && isCannedAtCanSize(identified.food, unitText, category);
    const form = selectForm(
      {
        ...identified,
        form: identified.form ?? findFormName(normalizeText(unitText)),
      },
      contents,
      findCategoryFormName(category) ?? (isCanned ? 'canned' : null),
    );
    if (!form) return null;

    const { usdaNumber, per100Grams } = form;
    if (per100Grams.kcal === 0) {
      return { usdaNumber, gramsPerUnit: 0, perUnit: NO_NUTRIENTS };
    }
    const gramsPerUnit = getUnitWeight(form, contents);
    if (!gramsPerUnit) return null;
    const perUnit = scaleNutrients(per100Grams, gramsPerUnit / 100);
    return { usdaNumber, gramsPerUnit, perUnit };
  },
);

/** Returns what one `item.unit` holds, or null when the name and unit give no sound estimate. */
export function estimateNutrients(item: EstimableItem): Estimate | null {
  const { name, unit, packSize = 0, category = '' } = item;
  return estimateByValue(
    name,
    unit,
    category,
    isStandardCanSize({ amount: packSize, unit }),
  );
}

/** Returns the kcal in one `item.unit`, or null when the name and unit give no sound estimate. */
export function estimateCaloriesPerUnit(item: EstimableItem): number | null {
  return estimateNutrients(item)?.perUnit.kcal ?? null;
}
