import pluralize from 'pluralize';
import { COUNTED_UNITS } from '../units';
import { createKeywordMap, normalizeKeyword } from './keywords';

const UNITS_BY_SPELLING = createKeywordMap<string>([
  ...COUNTED_UNITS.map(unit => [unit, unit] as const),
  ['g', 'g, gs, gr, gm, gram, gramm, gramme, grammi, gramo'],
  ['kg', 'kg, kilo, kilogram, kilogramm, kilogramme'],
  ['oz', 'oz, ounce'],
  ['lb', 'lb, pound'],
  ['ml', 'ml, millilitre, milliliter'],
  ['L', 'l, lt, ltr, litre, liter, litro, litri'],
  ['fl oz', 'fl oz, floz, fluid oz, fluid ounce'],
  ['gal', 'gal, gallon'],
  ['piece', 'pc, pce, pz, each, ea, count, ct, whole, of, x, item, unit'],
  ['piece', 'stück, stk, pezzi'],
  ['can', 'tin'],
  ['bottle', 'btl'],
  ['pack', 'pk, pkg, pkt, package, packet'],
  ['quart', 'qt, quart'],
  ['pint', 'pt, pint'],
  ['cup', 'cup'],
  ['tbsp', 'tbsp, tablespoon'],
  ['tsp', 'tsp, teaspoon'],
]);

/** Returns the identifier for a common spelling of a unit, such as `lb` for `Pounds`. */
export function findKnownUnit(text: string): string | undefined {
  const keyword = normalizeKeyword(text.replace(/\(e?s\)$/i, ''));
  return (
    UNITS_BY_SPELLING.get(keyword) ??
    UNITS_BY_SPELLING.get(pluralize.singular(keyword))
  );
}

/** Returns a known unit's identifier, or else `text` in the lower-case singular. */
export function normalizeUnit(text: string): string {
  return (
    findKnownUnit(text) ??
    pluralize.singular(text.normalize('NFKC').toLowerCase().replace(/\.$/, ''))
  );
}
