import type { FormName, VariantName } from '../formNames';
import {
  type Food,
  type FoodForm,
  GROUP_FORMS,
  isDryForm,
  isProduce,
} from './foodTable';

/** Salami and salt pork keep their own figures in a can or jar. */
const MIN_CURED_MEAT_KCAL = 300;

/** Returns the row of a form, or that of the food's group. */
export function findForm(
  food: Food,
  formName: FormName | VariantName,
): FoodForm | undefined {
  const isCannedCuredMeat =
    formName === 'canned' &&
    food.group === 'meat' &&
    food.defaultForm.per100Grams.kcal >= MIN_CURED_MEAT_KCAL;
  return (
    food.otherForms.get(formName) ??
    (isCannedCuredMeat ? food.defaultForm : GROUP_FORMS[food.group]?.[formName])
  );
}

/** Returns the row of a form, or else that of the nearest form. */
export function findNamedForm(
  food: Food,
  formName: FormName,
): FoodForm | undefined {
  const { defaultForm, group } = food;
  const form = findForm(food, formName);
  if (form) return form;
  switch (formName) {
    case 'dehydrated':
    case 'freezeDried':
      return findNamedForm(food, 'dried');
    case 'dried':
      return isDryForm(defaultForm) ? defaultForm : undefined;
    case 'inJuice':
    case 'inHeavySyrup':
    case 'pickled':
      return findNamedForm(food, 'canned');
    case 'cooked':
      // Frozen vegetables are blanched, so their row is the nearest to cooked ones.
      return findNamedForm(food, isProduce(food) ? 'frozen' : 'canned');
    case 'canned':
      return group === 'grain' || group === 'legume'
        ? findForm(food, 'canned')
        : defaultForm;
    case 'frozen':
    case 'fresh':
      // Beans are frozen after cooking, whereas flour is frozen dry.
      return group === 'legume'
        ? findForm(food, 'canned')
        : (group === 'grain' && findForm(food, 'cooked')) || defaultForm;
  }
}
