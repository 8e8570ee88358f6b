/**
 * Figures are from the USDA National Nutrient Database, releases SR28 and
 * Legacy (public domain). A food that it lacks has those of a similar food.
 * docs/calories.md credits the charts of #10 cans and buckets. Other
 * container weights are estimates of a common size.
 *
 * A row is `names | number kcal protein fat [refuse] | unit=grams ...`: names
 * separated by slashes, the USDA number, the figures per 100 g, the percentage
 * of the sold weight that is not eaten, and the edible weight of each unit.
 * - A row named `+ homemade`, or `+` and a `FormName`, is a form of the food above it.
 * - A row named `+` and a `VariantName` has the weights of the form, unless it gives its own.
 * - A weight of 0 marks a unit whose size varies too much to estimate.
 * - `single` is the weight of a single-serving pack.
 * - `ounce` is the edible weight of an ounce on a label that states fluid ounces or the drained weight.
 */
import { weakMapMemoize } from 'reselect';
import type { Nutrients } from '../nutrients';
import { CANNED_FOODS } from './cannedFoods';
import { CONDIMENTS, FATS } from './condiments';
import { DAIRY } from './dairy';
import { DRINKS } from './drinks';
import { GRAINS, LEGUMES } from './dryFoods';
import { MEAT } from './meat';
import { NON_CALORIC } from './nonCaloricFoods';
import { BAKERY, FROZEN_MEALS } from './preparedFoods';
import { FRUIT, VEGETABLES } from './produce';
import { BAKING, SNACKS } from './snacks';

export type FoodForm = {
  usdaNumber: string;
  per100Grams: Nutrients;
  /** From 0 to 1. */
  edibleShare: number;
  gramsByUnit: ReadonlyMap<string, number>;
};

export type FoodGroup =
  'grain' | 'legume' | 'packaged' | 'dairy' | 'fruit' | 'vegetable' | 'meat';

export type Food = {
  group: FoodGroup;
  /** The food as it is sold by weight. */
  defaultForm: FoodForm;
  otherForms: Map<string, FoodForm>;
};

export const WATER_GRAMS_PER_CUP = 236.6;

/** `gramsPerCup` applies to the rows that give no weight of a cup. */
type Section = { rows: string; group: FoodGroup; gramsPerCup?: number };

const SECTIONS: readonly Section[] = [
  { rows: GRAINS, group: 'grain' },
  { rows: LEGUMES, group: 'legume' },
  { rows: CANNED_FOODS, group: 'packaged', gramsPerCup: WATER_GRAMS_PER_CUP },
  { rows: FATS, group: 'packaged' },
  { rows: CONDIMENTS, group: 'packaged', gramsPerCup: WATER_GRAMS_PER_CUP },
  { rows: BAKING, group: 'packaged' },
  { rows: SNACKS, group: 'packaged' },
  { rows: DRINKS, group: 'packaged' },
  { rows: NON_CALORIC, group: 'packaged' },
  { rows: DAIRY, group: 'dairy' },
  { rows: BAKERY, group: 'packaged' },
  { rows: FROZEN_MEALS, group: 'packaged' },
  { rows: FRUIT, group: 'fruit', gramsPerCup: 150 },
  { rows: VEGETABLES, group: 'vegetable', gramsPerCup: 130 },
  { rows: MEAT, group: 'meat', gramsPerCup: 140 },
];

export function isProduce({ group }: Food): boolean {
  return group === 'fruit' || group === 'vegetable';
}

export function isPerishable(food: Food): boolean {
  return isProduce(food) || food.group === 'meat' || food.group === 'dairy';
}

/** A food with this energy per 100 g holds little water, so drying hardly changes it. */
const MIN_DRY_KCAL = 200;

export function isDryForm(form: FoodForm): boolean {
  return form.per100Grams.kcal >= MIN_DRY_KCAL;
}

function parseForm(figures = '', weights = '', gramsPerCup?: number): FoodForm {
  const [usdaNumber = '', ...numbers] = figures.split(' ');
  const [kcal = 0, proteinGrams = 0, fatGrams = 0, refusePercent = 0] =
    numbers.map(Number);
  const gramsByUnit = new Map<string, number>();
  for (const [, unit = '', grams] of weights.matchAll(/(#10 can|\w+)=(\d+)/g)) {
    gramsByUnit.set(unit, Number(grams));
  }
  if (gramsPerCup && !gramsByUnit.has('cup')) {
    gramsByUnit.set('cup', gramsPerCup);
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
    canned: parseForm('09099 57 0.4 0.1', 'can=425 cup=242'),
    inJuice: parseForm('09097 46 0.5 0', 'can=425 cup=237'),
    inHeavySyrup: parseForm('09100 73 0.4 0.1', 'can=432 cup=248'),
    sweetened: parseForm('09250 94 0.6 0.1', 'cup=250'),
    dried: parseForm('09032 241 3.4 0.5', 'bag=170 cup=130'),
    freezeDried: parseForm('09009 346 1.3 0.6', 'cup=19'),
  },
  vegetable: {
    pickled: parseForm('11632 27 0.9 0.9', 'jar=450 cup=150'),
    dried: parseForm('11624 321 15.2 2.1', 'cup=40'),
    freezeDried: parseForm('11624 321 15.2 2.1', 'cup=18'),
  },
  meat: {
    canned: parseForm('05284 169 23.7 6.9', 'can=113 cup=190'),
    dried: parseForm('19002 410 33.2 25.6', 'cup=40'),
    freezeDried: parseForm('19002 410 33.2 25.6', 'cup=40'),
  },
};

/** The unparsed rows of one food. */
export type FoodEntry = { rows: string[]; section: Section };

/** Parses a food on first use, because a household has few of the table's foods. */
export const parseFood = weakMapMemoize(
  ({ rows, section }: FoodEntry): Food => {
    const [defaultRow = '', ...formRows] = rows;
    const parseRow = (row: string): [string, FoodForm] => {
      const [names = '', figures, weights] = row.split(' | ');
      return [
        names.replace('+ ', ''),
        parseForm(figures, weights, section.gramsPerCup),
      ];
    };
    const [, defaultForm] = parseRow(defaultRow);
    const otherForms = new Map(formRows.map(parseRow));
    return { group: section.group, defaultForm, otherForms };
  },
);

export function indexFoodTable(): Map<string, FoodEntry> {
  const entriesByName = new Map<string, FoodEntry>();
  for (const section of SECTIONS) {
    let entry: FoodEntry = { rows: [], section };
    for (const row of section.rows.trim().split('\n')) {
      if (row.startsWith('+ ')) {
        entry.rows.push(row);
        continue;
      }
      entry = { rows: [row], section };
      const names = row.slice(0, row.indexOf(' | '));
      for (const name of names.split('/')) entriesByName.set(name, entry);
    }
  }
  return entriesByName;
}
