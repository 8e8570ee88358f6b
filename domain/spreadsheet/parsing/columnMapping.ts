import { LANGUAGES } from '../../language/vocabulary';
import { findKnownUnit } from '../../units/unitNames';
import { parseDateCell } from '../cells/dateCells';
import {
  findBuiltInCategory,
  findContainedKeyword,
  findLabelKind,
  isGroupLabel,
  isLocationLabel,
  toKeyword,
} from '../cells/labels';
import { isAmount, parsePriceCell } from '../cells/numberCells';
import {
  parseBarcodeCell,
  parseBooleanCell,
  parseKindCell,
  parseLocationCell,
  parseLongTermCell,
} from '../cells/textCells';
import type { SpreadsheetField } from '../columns';
import { isReference } from '../reference';
import {
  AMOUNT_HEADING_KEYWORDS,
  COUNT_HEADING_KEYWORDS,
  LONG_TERM_KEYWORDS,
  TYPE_HEADING_KEYWORDS,
  WEIGHT_HEADING_KEYWORDS,
} from '../vocabulary';
import {
  countsMultipacks,
  countsParts,
  type HeadingMatch,
  isTotalHeading,
  isWeightHeading,
  matchHeading,
} from './headings';

const LAST_RANK = Number.MAX_SAFE_INTEGER;

type Fields = (SpreadsheetField | null)[];
type CellPredicate = (cell: string) => boolean;

const isBareNumber: CellPredicate = cell => /^\d[\d.,]*$/.test(cell);
const isKind: CellPredicate = cell => 'value' in parseKindCell(cell);
const isKindOnly: CellPredicate = cell =>
  isKind(cell) && !findBuiltInCategory(cell);
const isText: CellPredicate = cell => /\p{L}/u.test(cell) && !isAmount(cell);
const isDate: CellPredicate = cell =>
  !isAmount(cell) && 'value' in parseDateCell(cell, 'day-first');
const isYear: CellPredicate = cell => /^20[2-9]\d$/.test(cell);
const isPrice: CellPredicate = cell =>
  /\p{Sc}/u.test(cell) && 'value' in parsePriceCell(cell, '.');
const isYesOrNo: CellPredicate = cell =>
  !isBareNumber(cell) && 'value' in parseBooleanCell(cell);
const isCategory: CellPredicate = cell =>
  isGroupLabel(cell) || findLabelKind(cell) !== undefined;
const isLocation: CellPredicate = cell => {
  const result = parseLocationCell(cell);
  return ('value' in result && !!result.value.area) || isLocationLabel(cell);
};

/** From the most distinctive kind of value to the least. */
const VALUE_PREDICATES: readonly [SpreadsheetField, CellPredicate][] = [
  ['reference', isReference],
  ['barcode', cell => 'value' in parseBarcodeCell(cell)],
  ['bestBefore', cell => isDate(cell) || isYear(cell)],
  ['packPrice', isPrice],
  ['unit', cell => findKnownUnit(cell, LANGUAGES) !== undefined],
  ['location', isLocation],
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
function refineMatch(
  match: HeadingMatch,
  heading: string,
  values: string[],
): HeadingMatch {
  const { field } = match;
  if (values.length === 0) return match;
  const keyword = toKeyword(heading);
  if (field === 'kind' && values.some(isKind)) return match;
  if (field === 'category' && values.every(isKindOnly)) {
    return { field: 'kind', rank: LAST_RANK };
  }
  if (TYPE_HEADING_KEYWORDS.has(keyword)) {
    const isGrouping = matchesMajority(values, isCategory);
    return { field: isGrouping ? 'category' : 'variety', rank: LAST_RANK };
  }
  if (field === 'reserveQty' && matchesMajority(values, isYesOrNo)) {
    const isLongTerm = LONG_TERM_KEYWORDS.has(keyword);
    return { ...match, field: isLongTerm ? 'isLongTerm' : 'keepsReserve' };
  }
  if (
    field === 'isLongTerm' &&
    !values.some(cell => 'value' in parseLongTermCell(cell))
  ) {
    return { field: 'location', rank: LAST_RANK };
  }
  // `Nombre` is a name in Spanish and a count in French.
  if (
    field === 'name' &&
    COUNT_HEADING_KEYWORDS.has(keyword) &&
    matchesMajority(values, isAmount)
  ) {
    return { field: 'quantity', rank: 0 };
  }
  if (field === 'unit' && matchesMajority(values, isBareNumber)) {
    return { field: 'quantity', rank: LAST_RANK };
  }
  return match;
}

/** Returns the index of `Amount` in `Count, Amount, Unit`, where it is the size of one pack, or -1. */
function findSizeAmountIndex(headings: readonly string[]): number {
  const hasCount = headings.some(heading =>
    COUNT_HEADING_KEYWORDS.has(toKeyword(heading)),
  );
  return headings.findIndex(
    (heading, index) =>
      hasCount &&
      AMOUNT_HEADING_KEYWORDS.has(toKeyword(heading)) &&
      matchHeading(headings[index + 1] ?? '')?.field === 'unit',
  );
}

type ColumnMatch = HeadingMatch & { index: number };

/** Beside `Cases` and `Cans per case`, a column of cans is the whole stock. `unpivotStock` has taken one of loose cans. */
function omitCaseCount(matches: ColumnMatch[]): ColumnMatch[] {
  const pack = matches.find(({ field }) => field === 'packSize');
  return pack && matches.some(match => countsParts(match, pack))
    ? matches.filter(match => !countsMultipacks(match, pack))
    : matches;
}

/** Returns the index of `Lbs` or `Total lbs` beside a count, where it gives the size of what is counted, or -1. */
function findWeightIndex(
  matches: readonly ColumnMatch[],
  fields: Fields,
  headings: readonly string[],
): number {
  const canBeSized =
    fields.includes('quantity') &&
    !isWeightHeading(headings[fields.indexOf('quantity')] ?? '') &&
    !fields.includes('size');
  const match = matches.find(
    ({ field, index }) =>
      field === 'quantity' &&
      fields[index] === null &&
      isWeightHeading(headings[index] ?? ''),
  );
  return canBeSized && match ? match.index : -1;
}

function mapHeadings(headings: readonly string[], columnValues: string[][]) {
  const fields: Fields = columnValues.map(() => null);
  const isExport = columnValues.some(values => values.some(isReference));
  const sizeAmountIndex = findSizeAmountIndex(headings);
  const matches = columnValues.flatMap((values, index) => {
    if (values.some(isReference)) {
      return { field: 'reference' as const, rank: 0, index };
    }
    const heading =
      index === sizeAmountIndex ? 'Size' : (headings[index] ?? '');
    const match = matchHeading(heading);
    if (!match) return [];
    return {
      ...(isExport ? match : refineMatch(match, heading, values)),
      index,
    };
  });
  matches.sort((left, right) => left.rank - right.rank);
  for (const { field, index } of omitCaseCount(matches)) {
    if (!fields.includes(field)) fields[index] = field;
  }
  const weightIndex = findWeightIndex(matches, fields, headings);
  if (weightIndex >= 0) fields[weightIndex] = 'size';

  const quantityIndex = fields.indexOf('quantity');
  const sizeIndex = fields.indexOf(
    fields.includes('size') ? 'size' : 'packSize',
  );
  const sizeHeading = headings[sizeIndex] ?? '';
  const isWeight = findContainedKeyword(sizeHeading, WEIGHT_HEADING_KEYWORDS);
  const hasPantry = fields.includes('pantryQty');
  const hasReserve = fields.includes('reserveQty');
  const includesOtherColumns = isTotalHeading(headings[quantityIndex] ?? '')
    ? hasPantry || hasReserve
    : hasPantry && hasReserve;
  if (quantityIndex >= 0 && includesOtherColumns) {
    // Counting a total beside its parts would count that stock twice.
    fields[quantityIndex] = null;
  } else if (sizeIndex >= 0 && !hasPantry && !hasReserve) {
    if (quantityIndex < 0 && isWeight) {
      fields[sizeIndex] = 'quantity';
    } else if (
      fields[sizeIndex + 1] === 'unit' &&
      !fields.includes('packUnit') &&
      !matchHeading(sizeHeading)?.unit
    ) {
      // In `Qty, Size, Unit`, the unit may belong to the size.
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
