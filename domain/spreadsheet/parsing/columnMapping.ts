import { parseDateCell } from '../cells/dateCells';
import {
  isTotalHeading,
  matchHeading,
  type HeadingMatch,
  type SpreadsheetField,
} from './headings';
import { parseAmountCell, parsePriceCell } from '../cells/numberCells';
import {
  findBuiltInCategory,
  parseBarcodeCell,
  parseKindCell,
  parseLocationCell,
} from '../cells/textCells';
import { findKnownUnit } from '../../units/unitNames';

const LETTER_PATTERN = new RegExp(String.raw`\p{L}`, 'u');

type Fields = (SpreadsheetField | null)[];
type CellPredicate = (cell: string) => boolean;

export const isAmount: CellPredicate = cell =>
  'value' in parseAmountCell(cell, '.');
const isBareNumber: CellPredicate = cell => /^\d[\d.,]*$/.test(cell);
const isKind: CellPredicate = cell => 'value' in parseKindCell(cell);
const isKindOnly: CellPredicate = cell =>
  isKind(cell) && !findBuiltInCategory(cell);
const isText: CellPredicate = cell =>
  LETTER_PATTERN.test(cell) && !isAmount(cell);
const isDate: CellPredicate = cell =>
  !isAmount(cell) && 'value' in parseDateCell(cell, 'day-first');
const isYear: CellPredicate = cell => /^20[2-9]\d$/.test(cell);
const isPrice: CellPredicate = cell =>
  /\p{Sc}/u.test(cell) && 'value' in parsePriceCell(cell, '.');

/** From the most distinctive kind of value to the least. */
const VALUE_PREDICATES: readonly [SpreadsheetField, CellPredicate][] = [
  ['barcode', cell => 'value' in parseBarcodeCell(cell)],
  ['bestBefore', cell => isDate(cell) || isYear(cell)],
  ['packPrice', isPrice],
  ['unit', cell => findKnownUnit(cell) !== undefined],
  ['location', cell => 'value' in parseLocationCell(cell)],
  ['name', isText],
  ['quantity', isAmount],
];

export function matchesMajority(
  cells: readonly string[],
  predicate: CellPredicate,
) {
  return cells.filter(predicate).length * 2 > cells.length;
}

/** Resolves the headings that mean different things in different sheets. */
function refineMatch(match: HeadingMatch, values: string[]): HeadingMatch {
  const { field } = match;
  if (values.length === 0) return match;
  if (field === 'kind' && !values.some(isKind)) {
    return { ...match, field: 'category' };
  }
  if (field === 'category' && values.every(isKindOnly)) {
    return { field: 'kind', rank: Number.MAX_SAFE_INTEGER };
  }
  if (
    field === 'reserveQty' &&
    matchesMajority(values, cell => /^(y|yes|n|no|true|false|x)$/i.test(cell))
  ) {
    return { ...match, field: 'keepsReserve' };
  }
  if (field === 'unit' && matchesMajority(values, isBareNumber)) {
    return { field: 'quantity', rank: Number.MAX_SAFE_INTEGER };
  }
  return match;
}

/** Returns the index of `Amount` in `Count, Amount, Unit`, where it is the size of one pack, or -1. */
function findSizeAmountIndex(headings: readonly string[]): number {
  const hasCount = headings.some(heading =>
    /^(count|qty\.?|quantity)$/i.test(heading),
  );
  return headings.findIndex(
    (heading, index) =>
      hasCount &&
      /^(amount|amt\.?)$/i.test(heading) &&
      matchHeading(headings[index + 1] ?? '')?.field === 'unit',
  );
}

function mapHeadings(headings: readonly string[], columnValues: string[][]) {
  const fields: Fields = columnValues.map(() => null);
  const sizeAmountIndex = findSizeAmountIndex(headings);
  const matches = columnValues.flatMap((values, index) => {
    const match = matchHeading(
      index === sizeAmountIndex ? 'Size' : (headings[index] ?? ''),
    );
    return match ? { ...refineMatch(match, values), index } : [];
  });
  matches.sort((left, right) => left.rank - right.rank);
  for (const { field, index } of matches) {
    if (!fields.includes(field)) fields[index] = field;
  }

  const quantityIndex = fields.indexOf('quantity');
  const sizeIndex = fields.indexOf('packSize');
  const hasPantry = fields.includes('pantryQty');
  const hasReserve = fields.includes('reserveQty');
  const includesOtherColumns = isTotalHeading(headings[quantityIndex] ?? '')
    ? hasPantry || hasReserve
    : hasPantry && hasReserve;
  if (quantityIndex >= 0 && includesOtherColumns) {
    // Counting a total beside its parts would count that stock twice.
    fields[quantityIndex] = null;
  } else if (sizeIndex >= 0 && !hasPantry && !hasReserve) {
    if (quantityIndex < 0 && /weight/i.test(headings[sizeIndex] ?? '')) {
      fields[sizeIndex] = 'quantity';
    } else if (
      fields[sizeIndex + 1] === 'unit' &&
      !fields.includes('packUnit')
    ) {
      // In `Qty, Size, Unit`, the unit belongs to the size.
      fields[sizeIndex + 1] = 'packUnit';
    }
  }
  return fields;
}

/** Returns true for 1, 2, 3 and so on. */
function isRowNumberColumn(values: readonly string[]): boolean {
  return values.every((value, index) => Number(value) === index + 1);
}

function inferFields(columnValues: string[][]): Fields {
  const fields: Fields = columnValues.map(() => null);
  for (const [field, predicate] of VALUE_PREDICATES) {
    const index = columnValues.findIndex(
      (values, columnIndex) =>
        fields[columnIndex] === null &&
        matchesMajority(values, predicate) &&
        !(columnIndex === 0 && columnValues[2] && isRowNumberColumn(values)),
    );
    if (index >= 0) fields[index] = field;
  }
  return fields;
}

/** Assigns fields by heading, or by the sampled `columnValues` when no heading is known. */
export function detectFields(
  headings: readonly string[],
  columnValues: string[][],
) {
  const fields = mapHeadings(headings, columnValues);
  if (fields.includes('name')) return fields;
  const inferredFields = inferFields(columnValues);
  if (fields.every(field => field === null)) return inferredFields;
  const nameIndex = inferredFields.indexOf('name');
  if (fields[nameIndex] === null) fields[nameIndex] = 'name';
  return fields;
}

/** Returns `fields` with `field` moved to `columnIndex`, because a field belongs to one column. */
export function assignField(
  fields: Readonly<Fields>,
  columnIndex: number,
  field: SpreadsheetField | null,
): Fields {
  return fields.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field ? null : currentField;
  });
}
