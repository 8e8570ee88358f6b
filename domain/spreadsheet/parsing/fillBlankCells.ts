/** Where two columns state one fact and only one is imported, fills that column's blank cells from the other. */

import { isBlankCell } from '../cells/blankCells';
import type { SourceRecord } from '../types';
import {
  countsMultipacks,
  countsParts,
  isTotalHeading,
  isWeightHeading,
  matchHeading,
} from './headings';
import { findHeadingIndex } from './layout';

/** An index is -1 when the table lacks that column. */
type Fallback = {
  sourceIndex: number;
  targetIndex: number;
  /** The unit of a bare number in the source column. */
  unit?: string;
  suffix?: string;
};

/** A blank `Total cans` becomes `2 case`. */
function findCaseFallback(headings: readonly string[]): Fallback {
  const matches = headings.map(heading => matchHeading(heading));
  const pack = matches.find(match => match?.field === 'packSize');
  return {
    sourceIndex: matches.findIndex(
      match => match && pack && countsMultipacks(match, pack),
    ),
    targetIndex: matches.findIndex(
      match => match && pack && countsParts(match, pack),
    ),
    unit: pack?.container,
  };
}

/** A blank `Lbs per bag` becomes `70 lb total`. */
function findWeightFallback(headings: readonly string[]): Fallback {
  const sourceIndex = headings.findIndex(
    heading => isTotalHeading(heading) && isWeightHeading(heading),
  );
  return {
    sourceIndex,
    targetIndex: headings.findIndex(
      heading =>
        matchHeading(heading)?.field === 'size' && !isTotalHeading(heading),
    ),
    unit: matchHeading(headings[sourceIndex] ?? '')?.unit,
    suffix: 'total',
  };
}

function applyFallback(
  record: SourceRecord,
  { sourceIndex, targetIndex, unit, suffix }: Fallback,
): SourceRecord {
  const source = record.cells[sourceIndex] ?? '';
  const isBareNumber = /^[\d.,]+$/.test(source);
  const isUsable = /^[\d.,]*[1-9]/.test(source) && (unit || !isBareNumber);
  if (!isUsable || !isBlankCell(record.cells[targetIndex] ?? '')) return record;
  const cells = [...record.cells];
  cells[targetIndex] = [source, isBareNumber && unit, suffix]
    .filter(Boolean)
    .join(' ');
  return { ...record, cells: Array.from(cells, cell => cell ?? '') };
}

export function fillBlankCells(records: SourceRecord[]): SourceRecord[] {
  const headings = records[findHeadingIndex(records)]?.cells ?? [];
  const fallbacks = [
    findCaseFallback(headings),
    findWeightFallback(headings),
  ].filter(
    ({ sourceIndex, targetIndex }) => sourceIndex >= 0 && targetIndex >= 0,
  );
  return records.map(record => fallbacks.reduce(applyFallback, record));
}
