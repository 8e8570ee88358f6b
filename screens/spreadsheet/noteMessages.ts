import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { MAX_LOCATION_COUNT } from '../../domain/limits';
import type { NoteGroup } from '../../domain/spreadsheet/planning/reviewImport';
import type {
  AdjustmentCode,
  CellErrorCode,
} from '../../domain/spreadsheet/types';
import { formatFieldLabel } from './fieldLabels';

export type RowText = { title: string; caption: string };

const CELL_ERRORS: Record<CellErrorCode, MessageDescriptor> = {
  'invalid-number': msg`It isn’t a number.`,
  'ambiguous-number': msg`It could be two different numbers.`,
  'out-of-range': msg`It’s too small or too large.`,
  'invalid-date': msg`It isn’t a date.`,
  'ambiguous-date': msg`It could be two different dates.`,
  'ambiguous-calories': msg`It doesn’t say how much food it’s for.`,
  'ambiguous-weight': msg`It doesn’t say how much food it’s for.`,
  'too-long': msg`It’s too long.`,
  'damaged-text': msg`It has a damaged letter. Type it again.`,
  'missing-unit': msg`It doesn’t say what it measures.`,
  'unknown-value': msg`Putby doesn’t recognize this value.`,
  'unit-mismatch': msg`It doesn’t convert to the row’s unit.`,
  'truncated-barcode': msg`Your spreadsheet app shortened it. Format the column as text and enter it again.`,
};

const getAdjustmentTexts = (
  fieldLabel: string,
): Record<AdjustmentCode, RowText> => ({
  rounded: {
    title: t`${fieldLabel}: rounded`,
    caption: t`Putby keeps two decimal places.`,
  },
  'blank-quantity': {
    title: t`${fieldLabel}: left blank`,
    caption: t`New items start with no stock. Others keep theirs.`,
  },
  'text-ignored': {
    title: t`${fieldLabel}: has extra words`,
    caption: t`Only the number and its unit are used.`,
  },
  'end-of-period': {
    title: t`${fieldLabel}: has no day`,
    caption: t`The last day of that month or year is used.`,
  },
  'multiplied-by-pack-size': {
    title: t`${fieldLabel}: counted in packs`,
    caption: t`It’s multiplied by the pack size.`,
  },
  'unit-assumed': {
    title: t`${fieldLabel}: filled in`,
    caption: t`Your sheet gives no unit, so check these afterward.`,
  },
  'unit-converted': {
    title: t`${fieldLabel}: converted`,
    caption: t`Each item is counted in one unit and one size.`,
  },
  'pack-size-assumed': {
    title: t`${fieldLabel}: filled in`,
    caption: t`Check that your price is for this much.`,
  },
  'conflicting-value': {
    title: t`${fieldLabel}: differs between rows`,
    caption: t`The item’s first row is used.`,
  },
  'incomplete-count': {
    title: t`${fieldLabel}: not lowered`,
    caption: t`One of the item’s rows is blank or unreadable, so its stock stays. Type 0 for none.`,
  },
  'stock-changed': {
    title: t`${fieldLabel}: not applied`,
    caption: t`This stock has been used, moved or redated since the export. Change it in Putby.`,
  },
  'long-term-conflict': {
    title: t`${fieldLabel}: left out`,
    caption: t`Long-term food always keeps a reserve and has no weekly use.`,
  },
  'goal-unused': {
    title: t`${fieldLabel}: not used yet`,
    caption: t`It applies to long-term food. Other goals follow the weekly use.`,
  },
  'location-limit': {
    title: t`${fieldLabel}: left out`,
    caption: t`Putby holds up to ${{ locationCount: MAX_LOCATION_COUNT }} locations.`,
  },
});

function isCellErrorCode(code: NoteGroup['code']): code is CellErrorCode {
  return code in CELL_ERRORS;
}

export function formatCellError(code: CellErrorCode): string {
  return t(CELL_ERRORS[code]);
}

export function describeNoteGroup({ code, field }: NoteGroup): RowText {
  const fieldLabel = formatFieldLabel(field);
  return isCellErrorCode(code)
    ? { title: t`${fieldLabel}: left out`, caption: formatCellError(code) }
    : getAdjustmentTexts(fieldLabel)[code];
}
