import { formatCount, formatNumber } from '../../i18n/numbers';
import { MAX_ACTIVE_ITEM_COUNT, MAX_LOCATION_COUNT } from '../../domain/limits';
import type {
  ImportReview,
  NoteGroup,
} from '../../domain/spreadsheet/planning/reviewImport';
import type {
  AdjustmentCode,
  CellErrorCode,
  IgnoredLine,
  RowNote,
  RowPosition,
  SourceLine,
  UnreadableRow,
} from '../../domain/spreadsheet/types';
import { FIELD_LABELS } from './fieldLabels';

export type RowText = { title: string; caption: string };

const MAX_EXCERPT_LENGTH = 60;

/** Each completes a sentence whose subject is the cell. */
const CELL_ERROR_PREDICATES: Record<CellErrorCode, string> = {
  'invalid-number': 'isn’t a number',
  'ambiguous-number': 'could be two different numbers',
  'out-of-range': 'is too small or too large',
  'invalid-date': 'isn’t a date',
  'ambiguous-date': 'could be two different dates',
  'ambiguous-calories': 'doesn’t say how much food it’s for',
  'too-long': 'is too long',
  'damaged-text': 'has a damaged letter. Type it again',
  'missing-unit': 'doesn’t say what it measures',
  'unknown-value': 'isn’t one that Putby recognises',
  'unit-mismatch': 'doesn’t convert to the row’s unit',
  'truncated-barcode':
    'was shortened by your spreadsheet app. Format the column as text and enter it again',
};

const ADJUSTMENT_TEXTS: Record<AdjustmentCode, RowText> = {
  rounded: { title: 'rounded', caption: 'Putby keeps two decimal places.' },
  'blank-quantity': {
    title: 'left blank',
    caption: 'New items start with no stock. Others keep theirs.',
  },
  'text-ignored': {
    title: 'has extra words',
    caption: 'Only the number and its unit are used.',
  },
  'end-of-period': {
    title: 'has no day',
    caption: 'The last day of that month or year is used.',
  },
  'multiplied-by-pack-size': {
    title: 'counted in packs',
    caption: 'It’s multiplied by the pack size.',
  },
  'unit-assumed': {
    title: 'filled in',
    caption: 'Your sheet gives no unit, so check these afterwards.',
  },
  'unit-converted': {
    title: 'converted',
    caption: 'Each item is counted in one unit and one size.',
  },
  'pack-size-assumed': {
    title: 'filled in',
    caption: 'Check that your price is for this much.',
  },
  'conflicting-value': {
    title: 'differs between rows',
    caption: 'The item’s first row is used.',
  },
  'incomplete-count': {
    title: 'not lowered',
    caption:
      'One of the item’s rows is blank or unreadable, so its stock stays. Type 0 for none.',
  },
  'stock-changed': {
    title: 'not applied',
    caption:
      'This stock has been used, moved or redated since the export. Change it in Putby.',
  },
  'long-term-conflict': {
    title: 'left out',
    caption: 'Long-term food always keeps a reserve and has no weekly use.',
  },
  'goal-unused': {
    title: 'not used yet',
    caption: 'It applies to long-term food. Other goals follow the weekly use.',
  },
  'location-limit': {
    title: 'left out',
    caption: `Putby holds up to ${MAX_LOCATION_COUNT} locations.`,
  },
};

const IGNORED_LINE_TITLES: Record<IgnoredLine['code'], string> = {
  title: 'A title',
  'repeated-heading': 'The headings again',
  section: 'A section label',
  total: 'A total',
};

/** Shortens text from the file, which may be as long as the file itself. */
export function createExcerpt(text: string): string {
  const characters = [...text.slice(0, 2 * MAX_EXCERPT_LENGTH + 1)];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  const ellipsis = excerpt.length < text.length ? '…' : '';
  return excerpt.replace(/\s+/g, ' ') + ellipsis;
}

export function formatPosition({ lineNumber, sheetName }: RowPosition): string {
  return sheetName === undefined
    ? `Line ${lineNumber}`
    : `${sheetName}, row ${lineNumber}`;
}

function formatSourceLine(line: SourceLine): string {
  const excerpt = createExcerpt(line.text).replace(/[\s,;|]+$/, '');
  return [formatPosition(line), excerpt].filter(Boolean).join(' · ');
}

function formatSkipReason({
  code,
  field,
  value,
  expectedUnit,
}: UnreadableRow): string {
  const quotedValue = `“${createExcerpt(value)}”`;
  if (expectedUnit) {
    return `This item is counted in “${expectedUnit}”, and ${quotedValue} doesn’t convert without a size`;
  }
  switch (code) {
    case 'missing-name':
      return 'This row has no name';
    case 'unclosed-quote':
      return 'A quotation mark is opened and never closed';
    case 'extra-cells':
      return `${quotedValue} is past the last column. Look for a stray comma`;
    case 'ambiguous-item':
      return `${quotedValue} has the barcode of a different item`;
    case 'duplicate-name':
      return `Another item is already called ${quotedValue}`;
    case 'damaged-reference':
      return 'This row’s Putby reference was changed. Export again, and repeat the edit there';
    case 'item-deleted':
      return `${quotedValue} was deleted after the export. Clear its Putby reference to add it again`;
    case 'item-limit':
      return `No room for ${quotedValue}. Putby holds up to ${formatNumber(MAX_ACTIVE_ITEM_COUNT)} items`;
    default:
      return `${field ? FIELD_LABELS[field] : 'The value'} ${quotedValue} ${CELL_ERROR_PREDICATES[code]}`;
  }
}

export function describeSkippedRow(row: UnreadableRow): RowText {
  return { title: formatSkipReason(row), caption: formatSourceLine(row) };
}

export function describeIgnoredLine(line: IgnoredLine): RowText {
  return {
    title: IGNORED_LINE_TITLES[line.code],
    caption: formatSourceLine(line),
  };
}

export function describeNote(note: RowNote): RowText {
  return {
    title: note.name,
    caption: formatSourceLine({ ...note, text: note.value }),
  };
}

function isAdjustmentCode(code: RowNote['code']): code is AdjustmentCode {
  return code in ADJUSTMENT_TEXTS;
}

export function describeNoteGroup({ code, field }: NoteGroup): RowText {
  const label = FIELD_LABELS[field];
  if (isAdjustmentCode(code)) {
    const { title, caption } = ADJUSTMENT_TEXTS[code];
    return { title: `${label} ${title}`, caption };
  }
  return {
    title: `${label} left out`,
    caption: `The value ${CELL_ERROR_PREDICATES[code]}.`,
  };
}

/** "25 new · 2 updated · 1 row skipped". Undefined when every row is a new item. */
export function summarizeImport({
  newItems,
  updates,
  skippedRows,
}: ImportReview): string | undefined {
  if (updates.length === 0 && skippedRows.length === 0) return undefined;
  return [
    newItems.length > 0 && `${formatNumber(newItems.length)} new`,
    updates.length > 0 && `${formatNumber(updates.length)} updated`,
    skippedRows.length > 0 &&
      `${formatCount(skippedRows.length, 'row')} skipped`,
  ]
    .filter(Boolean)
    .join(' · ');
}
