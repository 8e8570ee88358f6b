import { memoizeByValue } from '../../common/memoize';
import { normalizeText } from '../../common/text';
import { cleanText } from '../cells/cleanText';

/** Returns the form in which a stored name is compared with a cell, which has lost its invisible characters. */
export const getMatchKey = memoizeByValue((name: string) =>
  normalizeText(cleanText(name)),
);

/** Identifies an existing or a new item from one plan to the next. */
export function getOverrideKey(item: { id?: string; name: string }): string {
  return item.id ?? `new item ${getMatchKey(item.name)}`;
}
