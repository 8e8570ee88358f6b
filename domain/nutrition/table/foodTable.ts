/**
 * Figures are from the USDA National Nutrient Database, releases SR28 and
 * Legacy (public domain). A food that it lacks has those of a similar food.
 * docs/calories.md credits the charts of #10 cans and buckets. Other
 * container weights are estimates of the smallest common size.
 *
 * A row is `names | number kcal protein fat [refuse] | unit=grams ...`: names
 * separated by slashes, the USDA number, the figures per 100 g, the percentage
 * of the sold weight that is not eaten, and the edible weight of each unit. A
 * row named `+ canned`, `+ dried` or `+ cooked` is a form of the food above it.
 * A weight of 0 marks a unit whose size varies too much to estimate.
 */
import type { Nutrients } from '../nutrients';
import { GRAINS, LEGUMES } from './dryFoods';
import { BAKERY, DAIRY, FRUIT, MEAT, VEGETABLES } from './freshFoods';
import {
  BAKING,
  CANNED_FOODS,
  CONDIMENTS,
  DRINKS,
  FATS,
  NON_CALORIC,
  SNACKS,
} from './packagedFoods';

export type FoodForm = {
  usdaNumber: string;
  per100Grams: Nutrients;
  /** From 0 to 1. */
  edibleShare: number;
  gramsByUnit: ReadonlyMap<string, number>;
};

export type FoodGroup =
  'dry' | 'packaged' | 'dairy' | 'fruit' | 'vegetable' | 'meat';

export type Food = {
  group: FoodGroup;
  /** The food as it is sold by weight. */
  defaultForm: FoodForm;
  otherForms: Map<string, FoodForm>;
};

type Section = { rows: string; group: FoodGroup; isLiquid?: boolean };

const SECTIONS: readonly Section[] = [
  { rows: GRAINS, group: 'dry' },
  { rows: LEGUMES, group: 'dry' },
  { rows: CANNED_FOODS, group: 'packaged', isLiquid: true },
  { rows: FATS, group: 'packaged' },
  { rows: CONDIMENTS, group: 'packaged', isLiquid: true },
  { rows: BAKING, group: 'packaged' },
  { rows: SNACKS, group: 'packaged' },
  { rows: DRINKS, group: 'packaged' },
  { rows: NON_CALORIC, group: 'packaged' },
  { rows: DAIRY, group: 'dairy' },
  { rows: BAKERY, group: 'packaged' },
  { rows: FRUIT, group: 'fruit' },
  { rows: VEGETABLES, group: 'vegetable' },
  { rows: MEAT, group: 'meat' },
];

export const WATER_GRAMS_PER_CUP = 236.6;

/** A food with this energy per 100 g holds little water, so drying hardly changes it. */
const MIN_DRY_KCAL = 200;

export function isDryForm(form: FoodForm): boolean {
  return form.per100Grams.kcal >= MIN_DRY_KCAL;
}

function parseForm(figures = '', weights = '', isLiquid = false): FoodForm {
  const [usdaNumber = '', ...numbers] = figures.split(' ');
  const [kcal = 0, proteinGrams = 0, fatGrams = 0, refusePercent = 0] =
    numbers.map(Number);
  const gramsByUnit = new Map<string, number>();
  for (const [, unit = '', grams] of weights.matchAll(/(#10 can|\w+)=(\d+)/g)) {
    gramsByUnit.set(unit, Number(grams));
  }
  if (isLiquid && !gramsByUnit.has('cup')) {
    gramsByUnit.set('cup', WATER_GRAMS_PER_CUP);
  }
  return {
    usdaNumber,
    per100Grams: { kcal, proteinGrams, fatGrams },
    edibleShare: 1 - refusePercent / 100,
    gramsByUnit,
  };
}

/** The forms that stand in for those that a food of the group lacks. */
export const GROUP_FORMS: Partial<
  Record<FoodGroup, Partial<Record<string, FoodForm>>>
> = {
  fruit: {
    canned: parseForm('09097 46 0.5 0', 'can=425 cup=237'),
    dried: parseForm('09032 241 3.4 0.5', 'bag=170 cup=60'),
    freezeDried: parseForm('09009 346 1.3 0.6', 'cup=25'),
  },
  vegetable: {
    dried: parseForm('11624 321 15.2 2.1', 'cup=40'),
    freezeDried: parseForm('11624 321 15.2 2.1', 'cup=25'),
  },
  meat: {
    dried: parseForm('19002 410 33.2 25.6', 'cup=40'),
    freezeDried: parseForm('19002 410 33.2 25.6', 'cup=40'),
  },
};

export function parseFoodTable(): Map<string, Food> {
  const foodsByName = new Map<string, Food>();
  for (const { rows, group, isLiquid } of SECTIONS) {
    let otherForms = new Map<string, FoodForm>();
    for (const row of rows.trim().split('\n')) {
      const [names = '', figures, weights] = row.split(' | ');
      const form = parseForm(figures, weights, isLiquid);
      if (names.startsWith('+ ')) {
        otherForms.set(names.slice(2), form);
        continue;
      }
      otherForms = new Map();
      const food = { group, defaultForm: form, otherForms };
      for (const name of names.split('/')) foodsByName.set(name, food);
    }
  }
  return foodsByName;
}
