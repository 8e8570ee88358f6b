import type { IdentifiedFood } from './identifyFood';
import { type FormName, NUMBER_TEN_CAN } from './parseFoodName';
import {
  type Food,
  type FoodForm,
  GROUP_FORMS,
  isDryForm,
} from './table/foodTable';

/** Light versions of foods in this range of fat per 100 g have an unknown part of it. Oil has no light version. */
const REDUCIBLE_FAT_GRAMS = { min: 15, max: 90 };
const CANNING_UNITS = ['can', 'jar', 'quart', 'pint', 'half-pint', 'half pint'];

function findForm(food: Food, formName: FormName): FoodForm | undefined {
  return food.otherForms.get(formName) ?? GROUP_FORMS[food.group]?.[formName];
}

function findNamedForm(food: Food, formName: FormName): FoodForm | undefined {
  const { defaultForm, group } = food;
  const form = findForm(food, formName);
  if (form) return form;
  switch (formName) {
    case 'dehydrated':
      return findNamedForm(food, group === 'fruit' ? 'freezeDried' : 'dried');
    case 'freezeDried':
      return findNamedForm(food, 'dried');
    case 'dried':
      return isDryForm(defaultForm) ? defaultForm : undefined;
    case 'cooked':
    case 'canned':
      return group === 'dry' ? findForm(food, 'canned') : defaultForm;
  }
}

/** Pudding in a box and gravy in a packet are dry mixes: only the dried form has a weight for those units. */
function findFormSoldIn(
  { defaultForm, otherForms }: Food,
  units: readonly (string | null)[],
): FoodForm {
  const hasWeight = (form?: FoodForm) =>
    units.some(unit => form?.gramsByUnit.has(unit ?? ''));
  const driedForm = otherForms.get('dried');
  return driedForm && hasWeight(driedForm) && !hasWeight(defaultForm)
    ? driedForm
    : defaultForm;
}

/** These cans hold dry food, except for the fruit and vegetables that are commonly canned. */
function findNumberTenForm(food: Food): FoodForm | undefined {
  switch (food.group) {
    case 'dry':
      return food.defaultForm;
    case 'packaged':
      return findFormSoldIn(food, ['cup']);
    case 'dairy':
    case 'meat':
      return findNamedForm(food, 'freezeDried');
    case 'fruit':
    case 'vegetable': {
      const cannedForm = food.otherForms.get('canned');
      return cannedForm?.gramsByUnit.has('can')
        ? cannedForm
        : findNamedForm(food, 'dehydrated');
    }
  }
}

function findImpliedForm(food: Food, units: readonly (string | null)[]) {
  if (units.includes(NUMBER_TEN_CAN)) return findNumberTenForm(food);
  const containers = units.filter(unit => unit !== 'cup');
  if (food.group === 'packaged' && !food.otherForms.has('canned')) {
    return findFormSoldIn(food, containers);
  }
  const canningUnits = food.group === 'dairy' ? ['can'] : CANNING_UNITS;
  const isCanned = canningUnits.some(unit => units.includes(unit));
  return (isCanned && findForm(food, 'canned')) || food.defaultForm;
}

/** Returns the form that the name states or else that `units` imply, or undefined when the table has no sound figures for it. */
export function selectForm(
  identified: IdentifiedFood,
  units: readonly (string | null)[],
): FoodForm | undefined {
  const { food, form: formName, isLowFat, isSugarFree, isTrimmed } = identified;
  if (food.defaultForm.per100Grams.kcal === 0) return food.defaultForm;
  const form = formName
    ? findNamedForm(food, formName)
    : findImpliedForm(food, units);
  if (!form || isSugarFree) return undefined;
  const { fatGrams } = form.per100Grams;
  const isReducible =
    fatGrams > REDUCIBLE_FAT_GRAMS.min && fatGrams < REDUCIBLE_FAT_GRAMS.max;
  if (isLowFat && isReducible) return undefined;
  const isTrimmable = form === food.defaultForm && food.group !== 'packaged';
  return isTrimmed && isTrimmable ? { ...form, edibleShare: 1 } : form;
}
