import { useCallback, useMemo, useState } from 'react';
import { readNumberText } from '../../common/formSchemas';
import type {
  CellEdit,
  GridCell,
  GridColumn,
  GridControl,
  GridRow,
  RecordEdits,
} from './types';
import { useGridFocus } from './useGridFocus';

/** Invalid text counts as a change. */
export function isCellChanged(initialValue: number, edit?: CellEdit): boolean {
  return edit !== undefined && edit.value !== initialValue;
}

/**
 * The form state of a virtualised list whose rows hold numeric fields. Rows are
 * recycled, so typed text is held here, by record id. `rows` is the list's
 * data: any subset of `records`, with strings for headings.
 */
export function useNumberGrid<
  Name extends string,
  Value extends { id: string } & Record<Name, number>,
  Row extends GridRow,
>(
  columns: readonly GridColumn<Name>[],
  records: readonly Value[],
  rows: readonly Row[],
) {
  const [edits, setEdits] = useState(new Map<string, RecordEdits<Name>>());
  const [showsErrors, setShowsErrors] = useState(false);
  const { listRef, registerInput, focusNextCell, revealCell } = useGridFocus(
    columns,
    rows,
  );

  const setText = useCallback(
    ({ id, column }: GridCell<Name>, text: string) => {
      const edit = { text, ...readNumberText(text, column.rules) };
      setEdits(current => {
        const recordEdits: RecordEdits<Name> = { ...current.get(id) };
        recordEdits[column.name] = edit;
        return new Map(current).set(id, recordEdits);
      });
    },
    [],
  );

  const control: GridControl<Name> = useMemo(
    () => ({ showsErrors, setText, focusNextCell, registerInput }),
    [showsErrors, setText, focusNextCell, registerInput],
  );

  const changedRecords = records.filter(record => {
    const recordEdits = edits.get(record.id);
    return (
      recordEdits &&
      columns.some(({ name }) => isCellChanged(record[name], recordEdits[name]))
    );
  });

  /** Returns true when all text is valid. Otherwise shows the errors, and scrolls to and focuses the first. */
  function validateCells(): boolean {
    for (const { id } of changedRecords) {
      const column = columns.find(({ name }) => edits.get(id)?.[name]?.error);
      if (column) {
        setShowsErrors(true);
        revealCell({ id, column });
        return false;
      }
    }
    return true;
  }

  /** Returns a copy of `record` with its valid typed values. */
  function applyEdits(record: Value): Value {
    const values = columns.map(({ name }) => [
      name,
      edits.get(record.id)?.[name]?.value ?? record[name],
    ]);
    return { ...record, ...Object.fromEntries(values) };
  }

  return { listRef, control, edits, changedRecords, validateCells, applyEdits };
}
