import pluralize from 'pluralize';
import { findPackUnit } from './packUnits';
import { COUNTED_UNITS, isMeasuredUnit } from './units';
import { findUnitByLabel } from '../language/labelLookup';
import type { Language } from '../language/vocabulary';
import { createKeywordMap, normalizeKeyword } from '../common/keywords';

const UNITS_BY_SPELLING = createKeywordMap<string>([
  ...COUNTED_UNITS.map(unit => [unit, unit] as const),
  ['fl oz', 'fl oz, fluid oz, fluid ounce'],
  ['gal', 'gal, gallon'],
  ['piece', 'pc, pce, pz, each, ea, count, ct, whole, of, x, item, unit'],
  ['piece', 'stk, pezzi'],
  ['can', 'tin'],
  ['bottle', 'btl'],
  ['pack', 'pk, pkg, pkt, package, packet'],
  ['quart', 'qt, quart'],
  ['pint', 'pt, pint'],
  ['cup', 'cup'],
  ['tbsp', 'tbsp, tablespoon'],
  ['tsp', 'tsp, teaspoon'],
]);

/** The large can of long-term food storage. It is no ordinary can, so it is a unit of its own. */
const NUMBER_TEN_CAN_PATTERN = /^(#|no\.?) ?10( cans?)?$/i;

/** Omits the label spellings that scale the number or reduce a unit such as `slices` to pieces. */
function findMeasuredUnit(keyword: string): string | undefined {
  const packUnit = findPackUnit(keyword);
  return packUnit?.factor === 1 && isMeasuredUnit(packUnit.unit)
    ? packUnit.unit
    : undefined;
}

function findCommonSpelling(text: string): string | undefined {
  if (NUMBER_TEN_CAN_PATTERN.test(text)) return '#10 can';
  const keyword = normalizeKeyword(text.replace(/\(e?s\)$/i, ''));
  return (
    UNITS_BY_SPELLING.get(keyword) ??
    findMeasuredUnit(keyword) ??
    UNITS_BY_SPELLING.get(pluralize.singular(keyword))
  );
}

const toSingular = (text: string) =>
  pluralize.singular(text.normalize('NFKC').toLowerCase().replace(/\.$/, ''));

/**
 * Returns the identifier for an English spelling of a unit, or for its label in
 * one of `languages`: `lb` for `Pounds`, and `can` for `Dosen` with `['de']`.
 */
export function findKnownUnit(
  text: string,
  languages: readonly Language[] = [],
): string | undefined {
  return (
    findCommonSpelling(text) ?? findUnitByLabel(text, ['en-US', ...languages])
  );
}

/** Returns the identifier that `findKnownUnit` finds, or else `text` in the lower-case singular. */
export function toUnitIdentifier(
  text: string,
  languages?: readonly Language[],
): string {
  return findKnownUnit(text, languages) ?? toSingular(text);
}
