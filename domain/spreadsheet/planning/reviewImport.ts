import { groupBy } from '../../common/sections';
import { compareStrings } from '../../common/text';
import type { Item } from '../../items/item';
import { indexItemsById } from '../../records';
import type { SpreadsheetField } from '../columns';
import { QUESTION_IDS } from '../parseSpreadsheet';
import type {
  IgnoredLine,
  ParsedRows,
  RowNote,
  RowPosition,
  UnreadableRow,
} from '../types';
import { planImport } from './planImport';
import type { ImportPlan, ImportSettings } from './types';

export type NoteGroup = {
  code: RowNote['code'];
  field: SpreadsheetField;
  notes: RowNote[];
};

export type ImportReview = Omit<ImportPlan, 'rejectedRows' | 'notes'> & {
  /** The rows that could not be read or merged, in file order. */
  skippedRows: UnreadableRow[];
  noteGroups: NoteGroup[];
  ignoredLines: IgnoredLine[];
  /** Whether any row comes from an export of these items, so that only its edits apply. */
  isRoundTrip: boolean;
  /** Whether `settings.destination` applies to any row. */
  hasUnassignedStock: boolean;
  /** Whether any row states its own area. */
  hasAssignedStock: boolean;
};

/** An ambiguous cell is reported once, as one of the sheet's questions. */
function isAmbiguous({ code }: RowNote | UnreadableRow): boolean {
  return QUESTION_IDS.some(([questionCode]) => questionCode === code);
}

/** Includes the name, because tables side by side share their line numbers. */
function getPositionKey({
  sheetName,
  lineNumber,
  name,
}: RowNote | UnreadableRow): string {
  return `${lineNumber} ${sheetName} ${name}`;
}

function comparePositions(left: RowPosition, right: RowPosition): number {
  return (
    compareStrings(left.sheetName ?? '', right.sheetName ?? '') ||
    left.lineNumber - right.lineNumber
  );
}

function groupNotes(notes: readonly RowNote[]): NoteGroup[] {
  const groups = groupBy(notes, ({ code, field }) => `${code} ${field}`);
  return [...groups.values()].flatMap(groupedNotes => {
    const [first] = groupedNotes;
    return first
      ? { code: first.code, field: first.field, notes: groupedNotes }
      : [];
  });
}

/** Plans the import of `sheet`, and combines the problems found by parsing and by planning. */
export function reviewImport(
  { rows, unreadableRows, ignoredLines, notes: parseNotes }: ParsedRows,
  items: readonly Item[],
  settings: ImportSettings,
): ImportReview {
  const { rejectedRows, notes, ...changes } = planImport(rows, items, {
    ...settings,
    unreadableRows,
  });
  const rejectedPositions = new Set(rejectedRows.map(getPositionKey));
  const importedRowNotes = [...parseNotes, ...notes].filter(
    note => !isAmbiguous(note) && !rejectedPositions.has(getPositionKey(note)),
  );
  const itemsById = indexItemsById(items);
  return {
    ...changes,
    skippedRows: [...unreadableRows, ...rejectedRows]
      .filter(row => !isAmbiguous(row))
      .sort(comparePositions),
    noteGroups: groupNotes(importedRowNotes.sort(comparePositions)),
    ignoredLines,
    isRoundTrip: rows.some(
      ({ origin }) => origin && itemsById.has(origin.itemId),
    ),
    hasUnassignedStock: rows.some(row => row.stock.unassigned !== undefined),
    hasAssignedStock: rows.some(
      ({ stock }) => (stock.pantry ?? stock.reserve) !== undefined,
    ),
  };
}
