import pluralize from 'pluralize';
import { findPackUnit } from './packUnits';
import { COUNTED_UNITS, isMeasuredUnit } from './units';
import { findUnitByLabel } from '../language/labelLookup';
import { createKeywordMap, normalizeKeyword } from '../common/keywords';

const UNITS_BY_SPELLING = createKeywordMap<string>([
  ...COUNTED_UNITS.map(unit => [unit, unit] as const),
  ['fl oz', 'fl oz, fluid oz, fluid ounce'],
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

/** Returns the identifier for a common spelling of a unit or its label in any language: `lb` for `Pounds`, `can` for `Dosen`. */
export function findKnownUnit(text: string): string | undefined {
  return findCommonSpelling(text) ?? findUnitByLabel(text);
}

/** Returns a known unit's identifier, or else `text` in the lower-case singular. */
export function toUnitIdentifier(text: string): string {
  return findKnownUnit(text) ?? toSingular(text);
}

/** As `toUnitIdentifier`, for a word of an English name, where "conserve" is no French can. */
export function toEnglishUnitIdentifier(word: string): string {
  return findCommonSpelling(word) ?? toSingular(word);
}
