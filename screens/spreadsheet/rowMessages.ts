import { msg, plural, t } from '@lingui/core/macro';
import type { MessageDescriptor } from '@lingui/core';
import { joinCaptions } from '../../i18n/lists';
import { formatNumber } from '../../i18n/numbers';
import { MAX_ACTIVE_ITEM_COUNT } from '../../domain/limits';
import type { ImportReview } from '../../domain/spreadsheet/planning/reviewImport';
import type {
  IgnoredLine,
  RowNote,
  RowPosition,
  SourceLine,
  UnreadableRow,
} from '../../domain/spreadsheet/types';
import { formatFieldLabel } from './fieldLabels';
import { formatCellError, type RowText } from './noteMessages';
import { inflectUnit } from '../../i18n/labels';

const MAX_EXCERPT_LENGTH = 60;

const IGNORED_LINE_TITLES: Record<IgnoredLine['code'], MessageDescriptor> = {
  title: msg`A title`,
  'repeated-heading': msg`The headings again`,
  section: msg`A section label`,
  total: msg`A total`,
};

/** Shortens text from the file, which may be as long as the file itself. */
export function createExcerpt(text: string): string {
  const characters = [...text.slice(0, 2 * MAX_EXCERPT_LENGTH + 1)];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  const ellipsis = excerpt.length < text.length ? '…' : '';
  return excerpt.replace(/\s+/g, ' ') + ellipsis;
}

export function formatRowCount(count: number): string {
  return plural(count, { one: '# row', other: '# rows' });
}

export function formatPosition({ lineNumber, sheetName }: RowPosition): string {
  return sheetName === undefined
    ? t`Line ${lineNumber}`
    : t`${sheetName}, row ${lineNumber}`;
}

function formatSourceLine(line: SourceLine): string {
  const excerpt = createExcerpt(line.text).replace(/[\s,;|]+$/, '');
  return joinCaptions([formatPosition(line), excerpt]);
}

function formatSkipReason({
  code,
  field,
  value: cell,
  expectedUnit,
}: UnreadableRow): string {
  const value = createExcerpt(cell);
  if (expectedUnit) {
    return t`This item is counted in “${{ itemUnit: inflectUnit(1, expectedUnit) }}”, and “${{ rowUnit: inflectUnit(1, value) }}” doesn’t convert without a size`;
  }
  switch (code) {
    case 'missing-name':
      return t`This row has no name`;
    case 'unclosed-quote':
      return t`A quotation mark is opened and never closed`;
    case 'extra-cells':
      return t`“${value}” is past the last column. Look for a stray comma`;
    case 'ambiguous-item':
      return t`“${value}” has the barcode of a different item`;
    case 'duplicate-name':
      return t`Another item is already called “${value}”`;
    case 'unit-too-large':
      return t`“${value}” would round this item’s amounts too much. Use a smaller unit`;
    case 'damaged-reference':
      return t`This row’s Putby reference was changed. Export again, and repeat the edit there`;
    case 'item-deleted':
      return t`“${value}” was deleted after the export. Clear its Putby reference to add it again`;
    case 'item-limit':
      return t`No room for “${value}”. Putby holds up to ${{ itemCount: formatNumber(MAX_ACTIVE_ITEM_COUNT) }} items`;
    default: {
      const reason = formatCellError(code);
      return field
        ? t`${{ fieldLabel: formatFieldLabel(field) }} “${value}”: ${reason}`
        : reason;
    }
  }
}

export function describeSkippedRow(row: UnreadableRow): RowText {
  return { title: formatSkipReason(row), caption: formatSourceLine(row) };
}

export function describeIgnoredLine(line: IgnoredLine): RowText {
  return {
    title: t(IGNORED_LINE_TITLES[line.code]),
    caption: formatSourceLine(line),
  };
}

export function describeNote(note: RowNote): RowText {
  return {
    title: note.name,
    caption: formatSourceLine({ ...note, text: note.value }),
  };
}

/** "25 new · 2 updated · 1 row skipped". Undefined when every row is a new item. */
export function summarizeImport({
  newItems,
  updates,
  skippedRows,
}: ImportReview): string | undefined {
  if (updates.length === 0 && skippedRows.length === 0) return undefined;
  return joinCaptions([
    newItems.length > 0 &&
      plural(newItems.length, { one: '# new', other: '# new' }),
    updates.length > 0 &&
      plural(updates.length, { one: '# updated', other: '# updated' }),
    skippedRows.length > 0 &&
      plural(skippedRows.length, {
        one: '# row skipped',
        other: '# rows skipped',
      }),
  ]);
}
