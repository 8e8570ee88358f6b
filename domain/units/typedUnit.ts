import pluralize from 'pluralize';
import { findKnownUnit } from './unitNames';
import { COUNTED_UNITS, isMeasuredUnit, RARE_COUNTED_UNITS } from './units';

const COUNTED_UNITS_BY_SPELLING = new Map(
  [...COUNTED_UNITS, ...RARE_COUNTED_UNITS].flatMap(unit => [
    [unit, unit],
    [pluralize.plural(unit), unit],
  ]),
);

/** Returns the id of the built-in unit that `text` names, or else `text` as typed. */
export function parseTypedUnit(text: string): string {
  const typedUnit = text.replace(/\s+/g, ' ').trim();
  const knownUnit = findKnownUnit(typedUnit);
  if (knownUnit && isMeasuredUnit(knownUnit)) return knownUnit;
  return COUNTED_UNITS_BY_SPELLING.get(typedUnit.toLowerCase()) ?? typedUnit;
}
