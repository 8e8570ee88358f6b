import { findUnitByLabel } from '../language/labelLookup';
import type { Language } from '../language/vocabulary';
import { findKnownUnit } from './unitNames';
import { isMeasuredUnit } from './units';

/** Returns the id of the built-in unit that `text` names in `language`, or else `text` as typed. */
export function parseTypedUnit(
  text: string,
  language: Language = 'en-US',
): string {
  const typedUnit = text.replace(/\s+/g, ' ').trim();
  const knownUnit = findKnownUnit(typedUnit);
  if (knownUnit && isMeasuredUnit(knownUnit)) return knownUnit;
  return findUnitByLabel(typedUnit, [language]) ?? typedUnit;
}
