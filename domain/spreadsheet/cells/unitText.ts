import { memoizeByValue } from '../../common/memoize';
import { parseTypedUnit } from '../../units/typedUnit';
import { findKnownUnit, toUnitIdentifier } from '../../units/unitNames';
import { CONTAINER_UNITS } from '../vocabulary';

const getUnitKey = memoizeByValue(toUnitIdentifier);

/** Returns the id of a known unit or container, or else `text` as typed. */
export const parseUnitText = memoizeByValue((text: string): string => {
  const key = getUnitKey(text);
  if (CONTAINER_UNITS.includes(key)) return key;
  return findKnownUnit(text) ?? parseTypedUnit(text);
});

/** True for two spellings of one unit, such as `Bunch` and `bunches`. */
export function isSameUnit(left: string, right: string): boolean {
  return left === right || getUnitKey(left) === getUnitKey(right);
}
