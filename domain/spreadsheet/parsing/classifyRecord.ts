import { normalizeKeyword } from '../../common/keywords';
import { isBlankCell } from '../cells/blankCells';
import type { Layout } from './layout';
import type { CsvRecord } from '../files/csv';
import { getCell, type ColumnIndex } from './rowReader';
import { findBuiltInCategory } from '../cells/textCells';
import type { IgnoredLine } from '../types';

/** A row that has one of these is an item, even when its name is "Total". */
const ITEM_ONLY_FIELDS = ['kind', 'category', 'barcode', 'bestBefore'] as const;
const TOTAL_PATTERN =
  /^((grand |sub ?)?totals?( (items|value|cost|weight|quantity|stock))?|sum|summe|gesamt|totale)$/;
const GROUP_TOTAL_PATTERN = /^(sub ?)?total | (sub ?)?total$/;
/** Groups of goods that are not built-in categories and are not items either. */
const GROUP_NAME_PATTERN =
  /^(fruits|vegetables|veggies|meats|proteins?|fats|sugars|sweeteners|spices|condiments|staples|toiletries|hygiene|first aid|misc|miscellaneous)$/;

/** True for `Grains`, `Vegetables` and `Beans & Legumes`, but not for `Mac & cheese`. */
function isGroupLabel(label: string): boolean {
  return label
    .split(/[&/]| and /i)
    .some(
      part =>
        findBuiltInCategory(part) !== undefined ||
        GROUP_NAME_PATTERN.test(normalizeKeyword(part)),
    );
}

/** True for `Total` and `Grains total`, but not for `Colgate Total`. */
function isTotalLabel(label: string): boolean {
  const keyword = normalizeKeyword(label);
  return (
    TOTAL_PATTERN.test(keyword) ||
    (GROUP_TOTAL_PATTERN.test(keyword) &&
      isGroupLabel(keyword.replace(GROUP_TOTAL_PATTERN, '')))
  );
}

/** Identifies a record that belongs to the sheet's structure and is not an item. */
export function classifyRecord(
  record: CsvRecord,
  { headingRecord }: Layout,
  columnIndex: ColumnIndex,
): IgnoredLine['code'] | null {
  const values = record.cells.filter(cell => !isBlankCell(cell));
  const label = values[0];
  if (label === undefined) return 'section';

  const isRepeatedHeading =
    headingRecord !== undefined &&
    values.length >= Math.min(2, columnIndex.size) &&
    [...columnIndex.values()].every(
      ({ index }) =>
        record.cells[index]?.toLowerCase() ===
        headingRecord.cells[index]?.toLowerCase(),
    );
  if (isRepeatedHeading) return 'repeated-heading';

  const name = getCell(record, columnIndex, 'name');
  const isTotal =
    isTotalLabel(name || label) &&
    ITEM_ONLY_FIELDS.every(field =>
      ['', label].includes(getCell(record, columnIndex, field)),
    );
  if (isTotal) return 'total';

  const isSection =
    values.length === 1 &&
    columnIndex.size > 1 &&
    (label.endsWith(':') ||
      isGroupLabel(label) ||
      label === getCell(record, columnIndex, 'category'));
  return isSection ? 'section' : null;
}
