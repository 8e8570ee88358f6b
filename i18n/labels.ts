/** Labels for the built-in categories and units, which are stored by id. Any other value is the user's own text. */

import type { Category } from '../domain/items/categories';
import type { CountedUnit } from '../domain/units/units';

type UnitLabel = readonly [one: string, other: string];

const CATEGORY_LABELS: Record<Category, string> = {
  Grains: 'Grains',
  Pulses: 'Pulses',
  Canned: 'Canned',
  Baking: 'Baking',
  Oils: 'Oils',
  Sauces: 'Sauces',
  Spreads: 'Spreads',
  Seasoning: 'Seasoning',
  Snacks: 'Snacks',
  Drinks: 'Drinks',
  Frozen: 'Frozen',
  Dairy: 'Dairy',
  Bakery: 'Bakery',
  Produce: 'Produce',
  Meat: 'Meat',
  'Paper goods': 'Paper goods',
  Soap: 'Soap',
  'Personal care': 'Personal care',
  Cleaning: 'Cleaning',
  Medicine: 'Medicine',
  Baby: 'Baby',
  Pet: 'Pet',
  Household: 'Household',
  Other: 'Other',
};

const UNIT_LABELS: Record<CountedUnit, UnitLabel> = {
  piece: ['piece', 'pieces'],
  can: ['can', 'cans'],
  jar: ['jar', 'jars'],
  box: ['box', 'boxes'],
  bag: ['bag', 'bags'],
  bottle: ['bottle', 'bottles'],
  carton: ['carton', 'cartons'],
  pack: ['pack', 'packs'],
  roll: ['roll', 'rolls'],
  loaf: ['loaf', 'loaves'],
  bar: ['bar', 'bars'],
  tube: ['tube', 'tubes'],
  '#10 can': ['#10 can', '#10 cans'],
  bucket: ['bucket', 'buckets'],
  cup: ['cup', 'cups'],
  head: ['head', 'heads'],
  load: ['load', 'loads'],
  pint: ['pint', 'pints'],
  pouch: ['pouch', 'pouches'],
  quart: ['quart', 'quarts'],
  sachet: ['sachet', 'sachets'],
  stick: ['stick', 'sticks'],
  tablet: ['tablet', 'tablets'],
  tub: ['tub', 'tubs'],
};

const categoryLabels = new Map(Object.entries(CATEGORY_LABELS));
const unitLabels = new Map(Object.entries(UNIT_LABELS));

export function formatCategory(category: string): string {
  return categoryLabels.get(category) ?? category;
}

/** Returns the unit in the form that follows `quantity`. A symbol or an own unit has one form. */
export function inflectUnit(quantity: number, unit: string): string {
  return unitLabels.get(unit)?.[quantity === 1 ? 0 : 1] ?? unit;
}
