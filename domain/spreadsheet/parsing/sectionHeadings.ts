/** Finds the section headings that could also be an item's name, such as `MILK`, from their form and position. */

import { isBlankCell } from '../cells/blankCells';
import { isGroupLabel, isLocationLabel, toKeyword } from '../cells/labels';
import type { SourceRecord } from '../types';
import { type ColumnIndex, getCell } from './rowReader';

const hasOneValue = ({ cells }: SourceRecord) =>
  cells.filter(cell => !isBlankCell(cell)).length === 1;
const hasLowerCase = (text: string) => text !== text.toUpperCase();
const isUpperCase = (text: string) =>
  !hasLowerCase(text) && text !== text.toLowerCase();
const isKnownLabel = (text: string) =>
  isGroupLabel(text) || isLocationLabel(text);

/** Returns undefined unless `records[index]` holds only a name. */
function describeCandidate(
  records: readonly SourceRecord[],
  index: number,
  columnIndex: ColumnIndex,
) {
  const record = records[index];
  if (!record || !hasOneValue(record)) return undefined;
  const [label = '', ...nextNames] = records
    .slice(index, index + 3)
    .map(nextRecord => getCell(nextRecord, columnIndex, 'name'));
  if (label === '') return undefined;

  const [nextName = ''] = nextNames;
  const keyword = toKeyword(label);
  const containsLabel = (name: string) =>
    ` ${toKeyword(name)} `.includes(` ${keyword} `);
  const isVariety = (name = '') =>
    containsLabel(name) && toKeyword(name) !== keyword;
  const previousLineNumber = records[index - 1]?.lineNumber ?? Infinity;
  const followsEmptyLine = record.lineNumber > previousLineNumber + 1;
  const isEmphasized = isUpperCase(label) && hasLowerCase(nextName);
  // Upper case alone is no proof, because `TVP` and `SPAM` are items.
  const isHeading = isEmphasized
    ? index === 0 ||
      followsEmptyLine ||
      containsLabel(nextName) ||
      isKnownLabel(label)
    : isVariety(nextName) && (followsEmptyLine || isVariety(nextNames[1]));
  return { record, isHeading, isEmphasized, followsEmptyLine };
}

export function findSectionHeadings(
  records: readonly SourceRecord[],
  columnIndex: ColumnIndex,
): ReadonlySet<SourceRecord> {
  if (records.every(hasOneValue)) return new Set();
  const candidates = records.flatMap(
    (_, index) => describeCandidate(records, index, columnIndex) ?? [],
  );
  const upperCaseHeadings = candidates.filter(
    ({ isHeading, isEmphasized }) => isHeading && isEmphasized,
  );
  const marksHeadingsByCaseOnly =
    upperCaseHeadings.length > 0 &&
    upperCaseHeadings.every(({ followsEmptyLine }) => !followsEmptyLine);
  return new Set(
    candidates
      .filter(
        ({ isHeading, isEmphasized }) =>
          isHeading || (isEmphasized && marksHeadingsByCaseOnly),
      )
      .map(({ record }) => record),
  );
}
