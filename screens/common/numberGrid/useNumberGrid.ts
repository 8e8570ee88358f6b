import { useCallback, useMemo, useState } from 'react';
import { readNumberText } from '../formSchemas';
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
 * recycled, so typed text is held here, by record id. `rows` is what the list
 * shows: any subset of `records`, with strings for headings.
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
  const [failedSubmitCount, setFailedSubmitCount] = useState(0);
  const showsErrors = failedSubmitCount > 0;
  const [invalidRecords, setInvalidRecords] = useState<Value[] | null>(null);
  const visibleRows: readonly (Row | Value)[] = invalidRecords ?? rows;
  const { listRef, registerInput, focusNextCell, focusOnMount } = useGridFocus(
    columns,
    visibleRows,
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

  const findInvalidColumn = ({ id }: Value) =>
    columns.find(({ name }) => edits.get(id)?.[name]?.error);

  /**
   * Returns true when all text is valid. Otherwise narrows the list to the invalid
   * records and focuses the first: `scrollToIndex` misses a distant, unmeasured row.
   */
  function validateCells(): boolean {
    const failedRecords = changedRecords.filter(findInvalidColumn);
    const [firstRecord] = failedRecords;
    const column = firstRecord && findInvalidColumn(firstRecord);
    if (!column) return true;
    setInvalidRecords(failedRecords);
    setFailedSubmitCount(count => count + 1);
    focusOnMount({ id: firstRecord.id, column });
    return false;
  }

  /** Returns a copy of `record` with its valid typed values. */
  function applyEdits(record: Value): Value {
    const values = columns.map(({ name }) => [
      name,
      edits.get(record.id)?.[name]?.value ?? record[name],
    ]);
    return { ...record, ...Object.fromEntries(values) };
  }

  return {
    /** The list's React key. A new list starts at the top and mounts the cell to focus. */
    listKey: failedSubmitCount,
    listRef,
    visibleRows,
    isNarrowedToErrors: invalidRecords !== null,
    showAllRows: () => setInvalidRecords(null),
    control,
    edits,
    changedRecords,
    validateCells,
    applyEdits,
  };
}
