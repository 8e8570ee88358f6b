import { memoizeByValue } from '../common/memoize';
import { createProductRecognizer } from '../receipt/createProductRecognizer';
import { type FoodName, parseFoodName } from './parseFoodName';
import { type Food, parseFoodTable } from './table/foodTable';

export type IdentifiedFood = FoodName & { food: Food };

const POWDER_PATTERN =
  /\b(powder(ed|s)?|pwdr?|pdr|flakes|granules|crystals)\b/g;
const FLAVORS_PATTERN = /^([a-z]+)\/([a-z]+ [a-z]+)$/;
const DRY_MIX_PATTERN = /\b(mix(es)?|base|instant)\b/;

const getFoodTable = memoizeByValue(parseFoodTable);
const getRecognizer = memoizeByValue(() =>
  createProductRecognizer(getFoodTable()),
);

/** An exact name does not need the recognizer, which is slow to build. */
function recognizeFood(text: string): Food | undefined {
  return getFoodTable().get(text) ?? getRecognizer()(text);
}

/** Returns the food with the least energy, when every part of `text` between matches of `separator` names one. */
function recognizeList(text: string, separator: RegExp): Food | undefined {
  const foods = text.split(separator).map(part => recognizeFood(part.trim()));
  if (!foods.every(food => food !== undefined)) return undefined;
  const getKcal = ({ defaultForm, otherForms }: Food) =>
    (otherForms.get('canned') ?? defaultForm).per100Grams.kcal;
  return foods.sort((left, right) => getKcal(left) - getKcal(right))[0];
}

/** Reads "strawberry/rhubarb jam" as jam: fruit that shares a last word with its alternative is a flavour. */
function recognizeFlavoredFood(text: string): Food | undefined {
  const [, flavor = '', rest = ''] = FLAVORS_PATTERN.exec(text) ?? [];
  if (!flavor || recognizeFood(flavor)?.group !== 'fruit') return undefined;
  const food = recognizeFood(rest);
  return food?.group === 'packaged' ? food : undefined;
}

/** "Sugar or honey" is a list, whereas "pork and beans" is one food and only otherwise a list. */
function recognizeAlternatives(text: string): Food | undefined {
  return (
    recognizeFlavoredFood(text) ??
    recognizeList(text, / or |(?<=[a-z]{3}) *\/ *(?=[a-z]{3})/) ??
    recognizeFood(text) ??
    recognizeList(text, / and | & /)
  );
}

/** Reads "Flour, bread" as "bread flour", and ignores notes unless they name only foods of other groups: "Barley (from Ann)". */
function findFood(text: string): Food | undefined {
  const [head = '', ...notes] = text
    .split(/[,;:()]| [-–—] /)
    .map(part => part.trim())
    .filter(Boolean);
  const food = recognizeAlternatives([...notes, head].join(' '));
  if (food || notes.length === 0) return food;
  const headFood = recognizeAlternatives(head);
  const noteFoods = notes.flatMap(note => recognizeFood(note) ?? []);
  const isContradicted =
    noteFoods.length > 0 &&
    noteFoods.every(({ group }) => group !== headFood?.group);
  return isContradicted ? undefined : headFood;
}

function isPowder({ group, otherForms }: Food): boolean {
  return (group === 'dry' || group === 'packaged') && !otherForms.has('dried');
}

/** True for "potato soup mix" and "instant refried beans", which are the dried form of a packaged food. */
function isDryMix({ group, otherForms }: Food, productText: string): boolean {
  return (
    group === 'packaged' &&
    otherForms.has('dried') &&
    DRY_MIX_PATTERN.test(productText)
  );
}

/** Returns the food of the table that `name` refers to, with what else the name says. */
export const identifyFood = memoizeByValue(
  (name: string): IdentifiedFood | null => {
    const foodName = parseFoodName(name);
    const { productText } = foodName;
    const food = findFood(productText);
    if (food && isDryMix(food, productText))
      return { ...foodName, food, form: 'dried' };
    const baseText = productText.replace(POWDER_PATTERN, ' ');
    // "Baking powder" is a food of the table, and "egg powder" is a form of one.
    if (baseText === productText || (food && isPowder(food))) {
      return food ? { ...foodName, food } : null;
    }
    const baseFood = findFood(baseText);
    return baseFood ? { ...foodName, food: baseFood, form: 'dried' } : null;
  },
);
