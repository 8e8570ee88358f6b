import {
  DRY_FOOD_CONTAINERS,
  findImpliedForm,
  isNumberTenCan,
} from './findImpliedForm';
import type { IdentifiedFood } from './identifyFood';
import type { FormName } from './parseFoodName';
import type { UnitContents } from './resolveUnit';
import { findNamedForm } from './table/findForm';
import type { FoodForm } from './table/foodTable';

/** Light versions of foods in this range of fat per 100 g have an unknown part of it. Oil has no light version. */
const REDUCIBLE_FAT_GRAMS = { min: 15, max: 90 };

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
  const isContradicted =
    categoryForm === 'canned'
      ? DRY_FOOD_CONTAINERS.includes(unit) ||
        isNumberTenCan(identified, contents)
      : unit === 'can' || container === 'can';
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

/** Returns the food's form with its edible share, or undefined when the table has no sound figures for it. */
export function selectForm(
  identified: IdentifiedFood,
  contents: UnitContents,
  categoryForm: FormName | null,
): FoodForm | undefined {
  const { food, form: formName, isLowFat, isSugarFree } = identified;
  if (food.defaultForm.per100Grams.kcal === 0) return food.defaultForm;
  const form = findBaseForm(identified, contents, categoryForm);
  if (!form || isSugarFree || (isLowFat && isFatReducible(form)))
    return undefined;
  if (identified.isInShell && food.group === 'packaged') {
    return { ...form, edibleShare: KERNEL_SHARE };
  }
  // Fruit and vegetables are trimmed before freezing, whereas meat keeps its bone.
  const isFrozenProduce =
    (formName ?? categoryForm) === 'frozen' && food.group !== 'meat';
  const isTrimmable = form === food.defaultForm && food.group !== 'packaged';
  return isTrimmable && (identified.isTrimmed || isFrozenProduce)
    ? { ...form, edibleShare: 1 }
    : form;
}
