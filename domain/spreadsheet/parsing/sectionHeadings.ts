/** Finds the section headings that could also be an item's name, such as `MILK`, from their form and position. */

import { isBlankCell } from '../cells/blankCells';
import { expandShortName, isOrdinaryText } from '../cells/foodLabels';
import { isGroupLabel, isLocationLabel, toKeyword } from '../cells/labels';
import { STOCK_FIELDS } from '../columns';
import type { SourceRecord } from '../types';
import { type ColumnIndex, getCell } from './rowReader';

const ZERO_PATTERN = /^\p{Sc}? ?0([.,]0+)? ?\p{Sc}?$/u;

const hasLowerCase = (text: string) => text !== text.toUpperCase();
const isUpperCase = (text: string) =>
  !hasLowerCase(text) && text !== text.toLowerCase();
const isKnownLabel = (text: string) =>
  isGroupLabel(text) || isLocationLabel(text);

/**
 * Returns the record's only value, or undefined when it has several. Beside an
 * imported cell, a column that is left out and a formula's zero do not count.
 */
export function findSoleValue(
  { cells }: SourceRecord,
  columnIndex: ColumnIndex,
): string | undefined {
  const importedValues: string[] = [];
  for (const [field, { index }] of columnIndex) {
    const cell = cells[index] ?? '';
    const isFormulaZero =
      ZERO_PATTERN.test(cell) && !STOCK_FIELDS.some(name => name === field);
    if (isBlankCell(cell) || isFormulaZero) continue;
    if (importedValues.push(cell) > 1) return undefined;
  }
  if (importedValues.length > 0) return importedValues[0];
  const values = cells.filter(cell => !isBlankCell(cell));
  return values.length === 1 ? values[0] : undefined;
}

function followsEmptyLine(records: readonly SourceRecord[], index: number) {
  const previousLineNumber = records[index - 1]?.lineNumber ?? Infinity;
  return (records[index]?.lineNumber ?? 0) > previousLineNumber + 1;
}

/** Returns undefined unless `records[index]` holds only a name, and a name follows it. */
function describeCandidate(
  records: readonly SourceRecord[],
  index: number,
  columnIndex: ColumnIndex,
) {
  const record = records[index];
  const label = record && findSoleValue(record, columnIndex);
  if (!label || label !== getCell(record, columnIndex, 'name')) {
    return undefined;
  }
  const nextNames = records
    .slice(index + 1, index + 3)
    .map(nextRecord => getCell(nextRecord, columnIndex, 'name'));
  if (!nextNames[0]) return undefined;

  const keyword = toKeyword(label);
  const nextKeywords = nextNames.map(name =>
    toKeyword(expandShortName(name, label)),
  );
  const containsLabel = (text = '') => ` ${text} `.includes(` ${keyword} `);
  const isVariety = (text = '') => containsLabel(text) && text !== keyword;
  const isSeparated = followsEmptyLine(records, index);
  // In a sorted sheet, `Chicken broth` and `Chicken soup` follow the item `Chicken`.
  const precedesVarieties =
    isVariety(nextKeywords[0]) &&
    (isSeparated || isVariety(nextKeywords[1])) &&
    nextKeywords.some(text => text.endsWith(` ${keyword}`));
  const isKnown = isKnownLabel(label);
  const isEmphasized =
    isUpperCase(label) &&
    hasLowerCase(nextNames[0]) &&
    (isKnown || isOrdinaryText(label));
  const isHeading = isEmphasized
    ? index === 0 || isSeparated || isKnown || containsLabel(nextKeywords[0])
    : precedesVarieties;
  return { record, label, isHeading, isKnown, isEmphasized, isSeparated };
}

export function findSectionHeadings(
  records: readonly SourceRecord[],
  columnIndex: ColumnIndex,
): ReadonlySet<SourceRecord> {
  if (records.every(record => findSoleValue(record, columnIndex))) {
    return new Set();
  }
  const candidates = records.flatMap(
    (_, index) => describeCandidate(records, index, columnIndex) ?? [],
  );
  const upperCaseHeadings = candidates.filter(
    ({ isHeading, isEmphasized }) => isHeading && isEmphasized,
  );
  const marksByCaseOnly =
    upperCaseHeadings.length > 0 &&
    upperCaseHeadings.every(({ isSeparated }) => !isSeparated);
  const marksByEmptyLine =
    candidates.filter(({ isSeparated }) => isSeparated).length * 2 >
    records.filter((_, index) => followsEmptyLine(records, index)).length;
  const knownLabel = candidates.find(({ isKnown }) => isKnown)?.label;
  const hasKnownLabelCase = (label: string) =>
    !!knownLabel && isUpperCase(label) === isUpperCase(knownLabel);
  return new Set(
    candidates
      .filter(
        ({ record, label, isHeading, isEmphasized, isSeparated }) =>
          isHeading ||
          (marksByCaseOnly && isEmphasized) ||
          (marksByEmptyLine &&
            (isSeparated || record === records[0]) &&
            hasKnownLabelCase(label)),
      )
      .map(({ record }) => record),
  );
}
