import {
  DRY_FOOD_CONTAINERS,
  findImpliedForm,
  isNumberTenCan,
} from './findImpliedForm';
import type { IdentifiedFood } from './identifyFood';
import type { FormName } from './formNames';
import type { UnitContents } from './resolveUnit';
import { findForm, findNamedForm } from './table/findForm';
import {
  type FoodForm,
  isDryForm,
  isProduce,
  WATER_GRAMS_PER_CUP,
} from './table/foodTable';

/** Light versions of foods in this range of fat per 100 g have an unknown part of it. Oil has no light version. */
const REDUCIBLE_FAT_GRAMS = { min: 15, max: 90 };

const FORMS_SOLD_IN_CANS: readonly FormName[] = ['freezeDried', 'pickled'];

/** USDA gives 45% for walnuts and 53% for pecans and pistachios. */
const KERNEL_SHARE = 0.5;

/** A category is weaker evidence than a name: rice in "Frozen" is dry, and pasta in "Canned" can be. */
function findCategoryForm(
  identified: IdentifiedFood,
  contents: UnitContents,
  categoryForm: FormName | null,
): FoodForm | undefined {
  const { food, container } = identified;
  const { unit } = contents;
  if (!categoryForm || food.group === 'grain') return undefined;
  if (food.group === 'packaged' || food.group === 'dairy') {
    return categoryForm === 'canned'
      ? undefined
      : food.otherForms.get(categoryForm);
  }
  const isCan = unit === 'can' || container === 'can';
  const isContradicted =
    categoryForm === 'canned'
      ? DRY_FOOD_CONTAINERS.includes(unit) ||
        isNumberTenCan(identified, contents)
      : isCan && !FORMS_SOLD_IN_CANS.includes(categoryForm);
  return isContradicted ? undefined : findNamedForm(food, categoryForm);
}

/** Returns the form that the name states, or else that the category or `contents` imply. */
function findBaseForm(
  identified: IdentifiedFood,
  contents: UnitContents,
  categoryForm: FormName | null,
): FoodForm | undefined {
  const { food, form: formName } = identified;
  if (!formName) {
    return (
      findCategoryForm(identified, contents, categoryForm) ??
      findImpliedForm(identified, contents)
    );
  }
  const isDryCannedGrain =
    formName === 'canned' &&
    food.group === 'grain' &&
    isNumberTenCan(identified, contents);
  return isDryCannedGrain ? food.defaultForm : findNamedForm(food, formName);
}

function isFatReducible({ per100Grams: { fatGrams } }: FoodForm): boolean {
  return (
    fatGrams > REDUCIBLE_FAT_GRAMS.min && fatGrams < REDUCIBLE_FAT_GRAMS.max
  );
}

/** Returns `form` with the figures of the name's variant, or undefined when they are unknown and may be much lower. */
function applyVariant(
  form: FoodForm,
  { food, variant }: IdentifiedFood,
): FoodForm | undefined {
  const isDried = form !== food.defaultForm && isDryForm(form);
  const variantForm = variant && !isDried && findForm(food, variant);
  if (variantForm) {
    const gramsByUnit = new Map([
      ...form.gramsByUnit,
      ...variantForm.gramsByUnit,
    ]);
    return { ...variantForm, gramsByUnit };
  }
  const hasLessFat = variant === 'lowFat' || variant === 'fatFree';
  const isUnknown =
    variant === 'sugarFree' || (hasLessFat && isFatReducible(form));
  return isUnknown ? undefined : form;
}

/** Returns the share of the stated weight that is eaten. */
function getEdibleShare(
  form: FoodForm,
  identified: IdentifiedFood,
  { unit }: UnitContents,
  categoryForm: FormName | null,
): number {
  const { food, isTrimmed, isPureed, isDrained } = identified;
  if (identified.isInShell && food.group === 'packaged') return KERNEL_SHARE;
  const isRaw = form === food.defaultForm && food.group !== 'packaged';
  // A pouch of tuna holds no liquid.
  if (isDrained || (unit === 'pouch' && !isRaw)) return 1;
  const formName = identified.form ?? categoryForm;
  // Fruit and vegetables are trimmed before freezing or cooking, whereas meat keeps its bone.
  const isPreparedProduce =
    isProduce(food) && (formName === 'frozen' || formName === 'cooked');
  return isRaw && (isTrimmed || isPureed || isPreparedProduce)
    ? 1
    : form.edibleShare;
}

/** Returns the weights of the form's units. A cup of mashed fruit or vegetables has no air in it. */
function getUnitWeights(form: FoodForm, { food, isPureed }: IdentifiedFood) {
  return isPureed && isProduce(food) && !isDryForm(form)
    ? new Map(form.gramsByUnit).set('cup', WATER_GRAMS_PER_CUP)
    : form.gramsByUnit;
}

/** Returns the food's form with its edible share, or undefined when the table has no sound figures for it. */
export function selectForm(
  identified: IdentifiedFood,
  contents: UnitContents,
  categoryForm: FormName | null,
): FoodForm | undefined {
  const { defaultForm } = identified.food;
  if (defaultForm.per100Grams.kcal === 0) return defaultForm;
  const baseForm = findBaseForm(identified, contents, categoryForm);
  const form = baseForm && applyVariant(baseForm, identified);
  return (
    form && {
      ...form,
      edibleShare: getEdibleShare(form, identified, contents, categoryForm),
      gramsByUnit: getUnitWeights(form, identified),
    }
  );
}
