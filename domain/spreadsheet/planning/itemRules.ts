import { isBuiltInCategoryOf } from '../cells/labels';
import { DEFAULT_CATEGORY } from '../../items/categories';
import type { ItemInput } from '../../items/item';
import { isMeasuredUnit } from '../../units/units';
import type { ItemDetails, SpreadsheetRow } from '../types';
import type { RowIssues } from './rowIssues';

/** Returns `item` as it will be saved, and notes each of the `stated` details that this overrules. */
export function applyItemRules<Input extends ItemInput>(
  item: Input,
  stated: ItemDetails,
  row: SpreadsheetRow,
  issues: RowIssues,
): Input {
  const result = { ...item };
  const otherKind = item.kind === 'food' ? 'supply' : 'food';
  if (
    stated.kind &&
    !stated.category &&
    isBuiltInCategoryOf(item.category, otherKind)
  ) {
    result.category = DEFAULT_CATEGORY;
  }
  if (item.kind === 'supply') result.isLongTerm = false;
  if (!result.isLongTerm) {
    if (stated.longTermGoal) {
      const value = String(stated.longTermGoal);
      issues.addNote(row, {
        code: 'goal-unused',
        field: 'longTermGoal',
        value,
      });
    }
    return result;
  }

  const code = 'long-term-conflict';
  if (stated.weeklyUse) {
    const value = String(stated.weeklyUse);
    issues.addNote(row, { code, field: 'weeklyUse', value });
  }
  if (stated.keepsReserve === false) {
    issues.addNote(row, { code, field: 'keepsReserve', value: '' });
  }
  return { ...result, weeklyUse: 0, keepsReserve: true };
}

/** Notes the pack that a price is taken to buy, unless that is plainly one can or jar. */
export function noteAssumedPackSize(
  { packSize, unit }: ItemInput,
  stated: ItemDetails,
  row: SpreadsheetRow,
  issues: RowIssues,
): void {
  const isOneUnitPerPack =
    packSize === 1 && unit !== 'piece' && !isMeasuredUnit(unit);
  if (stated.packPrice && !stated.packSize && !isOneUnitPerPack) {
    const value = `${packSize} ${unit}`;
    issues.addNote(row, {
      code: 'pack-size-assumed',
      field: 'packSize',
      value,
    });
  }
}
