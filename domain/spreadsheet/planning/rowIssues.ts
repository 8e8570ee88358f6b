import type { RowNote, SpreadsheetRow, UnreadableRow } from '../types';

type Rejection = Pick<
  UnreadableRow,
  'code' | 'field' | 'value' | 'expectedUnit'
>;

/** Collects the notes and the rejected rows of a plan. */
export class RowIssues {
  readonly notes: RowNote[] = [];
  readonly rejectedRows: UnreadableRow[] = [];

  addNote(
    { lineNumber, sheetName, name }: SpreadsheetRow,
    note: Pick<RowNote, 'code' | 'field' | 'value'>,
  ): void {
    this.notes.push({ lineNumber, sheetName, name, ...note });
  }

  rejectRow(
    { lineNumber, sheetName, text, name }: SpreadsheetRow,
    rejection: Rejection,
  ): void {
    this.rejectedRows.push({ lineNumber, sheetName, text, name, ...rejection });
  }
}
