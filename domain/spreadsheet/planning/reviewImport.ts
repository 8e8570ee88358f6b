import type { Item } from '../../items/item';
import type { SpreadsheetField } from '../parsing/headings';
import {
  compareByLineNumber,
  type ImportPlan,
  type ImportSettings,
  planImport,
} from './planImport';
import type {
  IgnoredLine,
  ParsedSpreadsheet,
  RowNote,
  UnreadableRow,
} from '../types';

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
  /** Whether any item is made of more than one row. */
  hasMergedRows: boolean;
  /** Whether `settings.destination` applies to any row. */
  hasUnassignedStock: boolean;
  /** Whether any row states its own location. */
  hasAssignedStock: boolean;
};

/** An ambiguous cell is reported once, as one of the sheet's questions. */
function isAmbiguous({ code }: RowNote | UnreadableRow): boolean {
  return code === 'ambiguous-date' || code === 'ambiguous-number';
}

function groupNotes(notes: readonly RowNote[]): NoteGroup[] {
  const groups = new Map<string, NoteGroup>();
  for (const note of notes) {
    const { code, field } = note;
    const key = `${code} ${field}`;
    const group = groups.get(key) ?? { code, field, notes: [] };
    group.notes.push(note);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Plans the import of `sheet`, and combines the problems found by parsing and by planning. */
export function reviewImport(
  sheet: ParsedSpreadsheet,
  items: readonly Item[],
  settings: ImportSettings,
): ImportReview {
  const { rejectedRows, notes, ...changes } = planImport(
    sheet.rows,
    items,
    settings,
  );
  const rejectedLineNumbers = new Set(rejectedRows.map(row => row.lineNumber));
  const importedRowNotes = [...sheet.notes, ...notes].filter(
    note => !isAmbiguous(note) && !rejectedLineNumbers.has(note.lineNumber),
  );
  const itemCount =
    changes.newItems.length +
    changes.updates.length +
    changes.unchangedItems.length;
  return {
    ...changes,
    skippedRows: [...sheet.unreadableRows, ...rejectedRows]
      .filter(row => !isAmbiguous(row))
      .sort(compareByLineNumber),
    noteGroups: groupNotes(importedRowNotes.sort(compareByLineNumber)),
    ignoredLines: sheet.ignoredLines,
    hasMergedRows: sheet.rows.length - rejectedRows.length > itemCount,
    hasUnassignedStock: sheet.rows.some(
      row => row.stock.unassigned !== undefined,
    ),
    hasAssignedStock: sheet.rows.some(
      ({ stock }) => (stock.pantry ?? stock.reserve) !== undefined,
    ),
  };
}
