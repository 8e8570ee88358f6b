/** A #10 can holds dry food for long-term storage, or wet food for catering. */

import { type Size, toGrams } from './containerSizes';
import { findForm, findNamedForm } from './table/findForm';
import type { Food, FoodForm, FoodGroup } from './table/foodTable';

/** 97 oz. Wet food fills the can with 99 to 117 oz, and dry beans with up to 6 lb. */
const MIN_WET_GRAMS = 2750;
/** Above the wet cans of each group: 40 oz of pasta and 53 oz of beans. */
const MIN_DRY_GRAMS_BY_GROUP: Partial<Record<FoodGroup, number>> = {
  grain: 1200,
  dairy: 1200,
  legume: 1800,
};

/** True for "Rice, 5.4 lb can", which is a #10 can. A metric size does not count, because a 2.5 kg tin holds wet beans. */
export function hasDryCanSize({ group }: Food, size: Size | null): boolean {
  if (size?.unit !== 'lb' && size?.unit !== 'oz') return false;
  const grams = toGrams(size) ?? 0;
  const minGrams = MIN_DRY_GRAMS_BY_GROUP[group] ?? Infinity;
  return grams >= minGrams && grams < MIN_WET_GRAMS;
}

export function findDryForm(food: Food): FoodForm | undefined {
  switch (food.group) {
    case 'grain':
    case 'legume':
      return food.defaultForm;
    case 'packaged':
      return food.otherForms.get('dried') ?? food.defaultForm;
    case 'dairy':
    case 'meat':
      return findNamedForm(food, 'freezeDried');
    case 'fruit':
    case 'vegetable':
      return (
        food.otherForms.get('dehydrated') ??
        findNamedForm(food, food.group === 'fruit' ? 'freezeDried' : 'dried')
      );
  }
}

function findWetForm(food: Food): FoodForm {
  const cannedForm = food.group !== 'grain' && findForm(food, 'canned');
  return cannedForm || food.defaultForm;
}

/** Returns the form with the least energy in a cup. A form with no weight for a cup comes last. */
function selectLeastEnergyForm(left: FoodForm, right = left): FoodForm {
  const getKcal = ({ per100Grams, gramsByUnit }: FoodForm) =>
    per100Grams.kcal * (gramsByUnit.get('cup') ?? Infinity);
  return getKcal(right) < getKcal(left) ? right : left;
}

/** Returns the form that the can's net weight implies, or else the usual one. */
export function findNumberTenForm(
  food: Food,
  size: Size | null,
): FoodForm | undefined {
  const grams = size && toGrams(size);
  if (grams) {
    return grams >= MIN_WET_GRAMS ? findWetForm(food) : findDryForm(food);
  }
  const cannedForm = food.otherForms.get('canned');
  switch (food.group) {
    case 'packaged':
      // Butter can be a powder, and soup can be a liquid.
      return selectLeastEnergyForm(food.defaultForm, findDryForm(food));
    case 'fruit':
    case 'vegetable':
      return cannedForm?.gramsByUnit.has('can')
        ? cannedForm
        : findDryForm(food);
    default:
      return findDryForm(food);
  }
}
