import { memoizeByValue } from '../../common/memoize';
import { getVocabulary, type Language } from '../../language/vocabulary';
import { findKnownUnit, toUnitIdentifier } from '../../units/unitNames';
import type { CountedUnit } from '../../units/units';
import { CONTAINER_UNITS } from '../vocabulary';

const getUnitKey = memoizeByValue(toUnitIdentifier);

/** Returns the id of a known unit or container in English or `languages`, or else `text` as typed. */
export const parseUnitText = memoizeByValue(
  (text: string, languages?: readonly Language[]): string => {
    const key = getUnitKey(text, languages);
    if (CONTAINER_UNITS.includes(key)) return key;
    return findKnownUnit(text, languages) ?? text;
  },
);

/** Returns the singular label of a built-in counted unit, and any other `unit` as it is. */
export function getUnitLabel(unit: string, language: Language): string {
  const { units } = getVocabulary(language);
  if (!Object.hasOwn(units, unit)) return unit;
  const labels = units[unit as CountedUnit];
  return labels.one ?? labels.other;
}

/** True for two spellings of one unit in English or `languages`, such as `Bunch` and `bunches`. */
export function isSameUnit(
  left: string,
  right: string,
  languages?: readonly Language[],
): boolean {
  return (
    left === right ||
    getUnitKey(left, languages) === getUnitKey(right, languages)
  );
}
