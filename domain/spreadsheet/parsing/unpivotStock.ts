/** Turns a table with a quantity column for each location or container into one with a row for each. */

import { isBlankCell } from '../cells/blankCells';
import { isLocationLabel } from '../cells/labels';
import { isAmount } from '../cells/numberCells';
import type { SourceRecord } from '../types';
import { CONTAINER_UNITS } from '../vocabulary';
import { matchesMajority } from './columnMapping';
import { isTotalHeading, matchHeading } from './headings';
import { findHeadingIndex, getColumnValues } from './layout';

type Pivot = {
  /** The field whose values head the quantity columns. It is also a heading of that field. */
  field: 'location' | 'unit';
  /** Returns the field's value, or undefined for another heading. */
  parseHeading(heading: string): string | undefined;
};

const PIVOTS: readonly Pivot[] = [
  {
    field: 'location',
    parseHeading(heading) {
      const match = matchHeading(heading);
      const isLocation = match
        ? match.field === 'pantryQty'
        : isLocationLabel(heading);
      return isLocation ? heading : undefined;
    },
  },
  {
    field: 'unit',
    parseHeading(heading) {
      const { field, unit = '' } = matchHeading(heading) ?? {};
      const isContainer =
        field === 'quantity' && CONTAINER_UNITS.includes(unit);
      return isContainer && !isTotalHeading(heading) ? unit : undefined;
    },
  },
];

/** Returns no column when the table has a quantity or `pivot.field` column of its own. */
function findPivotColumns(
  pivot: Pivot,
  headings: readonly string[],
  dataRecords: readonly SourceRecord[],
) {
  const columns = headings.flatMap((heading, index) => {
    const label = pivot.parseHeading(heading);
    const holdsAmounts =
      label && matchesMajority(getColumnValues(dataRecords, index), isAmount);
    return holdsAmounts ? { index, label } : [];
  });
  const hasOwnColumn = headings.some((heading, index) => {
    if (columns.some(column => column.index === index)) return false;
    const field = matchHeading(heading)?.field;
    const isQuantity =
      field === 'quantity' &&
      !isTotalHeading(heading) &&
      !pivot.parseHeading(heading);
    return isQuantity || field === pivot.field;
  });
  return hasOwnColumn ? [] : columns;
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
    // A total describes the whole row, and none of its parts.
    const isDropped = headings.map(
      (heading, index) =>
        isTotalHeading(heading) ||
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
      const parts = columns.flatMap(({ index, label }) => {
        const quantity = record.cells[index] ?? '';
        if (isBlankCell(quantity)) return [];
        const numberIndexes = record.numberIndexes?.flatMap(numberIndex => {
          if (numberIndex === index) return quantityColumn.index;
          return isDropped[numberIndex] ? [] : numberIndex;
        });
        return { ...createRecord(record, quantity, label), numberIndexes };
      });
      return parts.length > 0 ? parts : createRecord(record, '', '');
    });
  }
  return records;
}
