/** Turns a table with a quantity column for each location or container into one with a row for each. */

import { isBlankCell } from '../cells/blankCells';
import {
  findContainedKeyword,
  isLocationLabel,
  toKeyword,
} from '../cells/labels';
import { isAmount, parseAmountCell } from '../cells/numberCells';
import type { SourceRecord } from '../types';
import {
  CONTAINER_UNITS,
  LONG_TERM_KEYWORDS,
  LOOSE_KEYWORDS,
} from '../vocabulary';
import { matchesMajority } from './columnMapping';
import { isTotalHeading, isWeightHeading, matchHeading } from './headings';
import { findHeadingIndex, getColumnValues } from './layout';

type Pivot = {
  /** The field whose values head the quantity columns. It is also a heading of that field. */
  field: 'location' | 'unit';
  /** Returns the field's value, or undefined for another heading. */
  parseHeading(
    heading: string,
    multipack?: MultipackColumn,
  ): string | undefined;
};

const AREA_FIELDS = ['pantryQty', 'reserveQty'];

type PivotColumn = { index: number; label: string };

/** Returns the match of a heading such as `Cans per case`, with its column's index. */
function findMultipackColumn(headings: readonly string[]) {
  return headings
    .map((heading, index) => ({ ...matchHeading(heading), index }))
    .find(({ field, container }) => field === 'packSize' && container);
}

type MultipackColumn = ReturnType<typeof findMultipackColumn>;

function parseUnitHeading(heading: string, multipack?: MultipackColumn) {
  const words = toKeyword(heading).split(' ');
  const unitWords = words.filter(word => !LOOSE_KEYWORDS.has(word));
  const isLoose = !!multipack && unitWords.length < words.length;
  if (isLoose && unitWords.length === 0) return multipack.unit ?? 'piece';
  const { field, unit = '' } =
    matchHeading(isLoose ? unitWords.join(' ') : heading) ?? {};
  const isContainer =
    field === 'quantity' &&
    (CONTAINER_UNITS.includes(unit) || unit === multipack?.unit);
  return isContainer && !isTotalHeading(heading) ? unit : undefined;
}

/** True when `Cans` beside `Cases` and `Cans per case` is their total: no row has fewer cans than its cases hold. */
function includesMultipacks(
  columns: readonly PivotColumn[],
  multipack: MultipackColumn,
  headings: readonly string[],
  dataRecords: readonly SourceRecord[],
): boolean {
  const caseColumn = columns.find(
    ({ label }) => label === multipack?.container,
  );
  const partColumn = columns.find(column => column !== caseColumn);
  if (!multipack || !caseColumn || !partColumn) return false;
  if (findContainedKeyword(headings[partColumn.index] ?? '', LOOSE_KEYWORDS))
    return false;
  const differences = dataRecords.flatMap(({ cells }) => {
    const [parts, cases, perCase] = [partColumn, caseColumn, multipack].map(
      ({ index }) => parseAmounts(cells[index])[0]?.quantity,
    );
    return parts !== undefined && cases && perCase
      ? parts - cases * perCase
      : [];
  });
  return (
    differences.length > 0 && differences.every(difference => difference >= 0)
  );
}

/** Returns no amount for a blank or invalid `cell`. */
function parseAmounts(cell = '', defaultUnit?: string) {
  const result = parseAmountCell(cell, '.');
  if ('error' in result) return [];
  const { quantity, unit = defaultUnit } = result.value;
  return [{ quantity, unit }];
}

const PIVOTS: readonly Pivot[] = [
  {
    field: 'location',
    parseHeading(heading) {
      const match = matchHeading(heading);
      if (match?.field === 'reserveQty') {
        return LONG_TERM_KEYWORDS.has(toKeyword(heading)) ? heading : 'reserve';
      }
      const isLocation = match
        ? match.field === 'pantryQty'
        : isLocationLabel(heading);
      return isLocation ? heading : undefined;
    },
  },
  { field: 'unit', parseHeading: parseUnitHeading },
];

/** Returns no column when the table has a quantity or `pivot.field` column of its own. */
function findPivotColumns(
  pivot: Pivot,
  headings: readonly string[],
  dataRecords: readonly SourceRecord[],
) {
  const multipack = findMultipackColumn(headings);
  const columns = headings.flatMap((heading, index) => {
    const label = pivot.parseHeading(heading, multipack);
    if (!label) return [];
    const values = getColumnValues(dataRecords, index);
    const holdsAmounts =
      values.length === 0 || matchesMajority(values, isAmount);
    return holdsAmounts ? { index, label } : [];
  });
  const hasOwnColumn = headings.some((heading, index) => {
    if (columns.some(column => column.index === index)) return false;
    const field = matchHeading(heading)?.field;
    const isQuantity =
      field === 'quantity' &&
      !isTotalHeading(heading) &&
      !(pivot.field === 'unit' && isWeightHeading(heading)) &&
      !pivot.parseHeading(heading, multipack);
    return isQuantity || field === pivot.field;
  });
  const hasOnlyAreas = columns.every(({ index }) =>
    AREA_FIELDS.includes(matchHeading(headings[index] ?? '')?.field ?? ''),
  );
  return hasOwnColumn ||
    hasOnlyAreas ||
    includesMultipacks(columns, multipack, headings, dataRecords)
    ? []
    : columns;
}

/** Returns `records` itself for any other table. */
export function unpivotStock(records: SourceRecord[]): SourceRecord[] {
  const headingIndex = findHeadingIndex(records);
  const headings = records[headingIndex]?.cells ?? [];
  const dataRecords = records.slice(headingIndex + 1);
  for (const pivot of PIVOTS) {
    const columns = findPivotColumns(pivot, headings, dataRecords);
    const [quantityColumn, labelColumn] = columns;
    if (!quantityColumn || !labelColumn) continue;
    // A total describes the whole row. Only a weight is divided among its parts.
    const isDropped = headings.map(
      (heading, index) =>
        (isTotalHeading(heading) && !isWeightHeading(heading)) ||
        columns.some(column => column.index === index),
    );

    const createRecord = (
      record: SourceRecord,
      quantity: string,
      label: string,
    ): SourceRecord => {
      const cells = headings.map((_, index) =>
        isDropped[index] ? '' : (record.cells[index] ?? ''),
      );
      cells[quantityColumn.index] = quantity;
      cells[labelColumn.index] = label;
      return {
        ...record,
        cells: [...cells, ...record.cells.slice(headings.length)],
      };
    };

    return records.flatMap<SourceRecord>((record, recordIndex) => {
      if (recordIndex < headingIndex) return record;
      if (record.cells.join() === headings.join()) {
        return {
          ...createRecord(record, 'quantity', pivot.field),
          generatedFields: {
            [quantityColumn.index]: 'quantity',
            [labelColumn.index]: pivot.field,
          },
        };
      }
      const rowAmounts = columns.flatMap(({ index, label }) =>
        parseAmounts(
          record.cells[index],
          pivot.field === 'unit' ? label : undefined,
        ),
      );
      const parts = columns.flatMap(({ index, label }) => {
        const quantity = record.cells[index] ?? '';
        if (isBlankCell(quantity)) return [];
        const numberIndexes = record.numberIndexes?.flatMap(numberIndex => {
          if (numberIndex === index) return quantityColumn.index;
          return isDropped[numberIndex] ? [] : numberIndex;
        });
        return {
          ...createRecord(record, quantity, label),
          numberIndexes,
          rowAmounts,
        };
      });
      return parts.length > 0 ? parts : createRecord(record, '', '');
    });
  }
  return records;
}
