import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef } from 'react';
import { Keyboard } from 'react-native';
import type { TextInputHandle } from '../../../components/TextInput';
import type { GridCell, GridColumn, GridRow } from './types';

const getCellKey = ({ id, column }: GridCell<string>) => `${id}/${column.name}`;

function findRowIndex(rows: readonly GridRow[], id: string) {
  return rows.findIndex(row => typeof row !== 'string' && row.id === id);
}

function findNextCell<Name extends string>(
  columns: readonly GridColumn<Name>[],
  rows: readonly GridRow[],
  { id, column }: GridCell<Name>,
): GridCell<Name> | undefined {
  const nextColumn = columns[columns.indexOf(column) + 1];
  if (nextColumn) return { id, column: nextColumn };
  const [firstColumn] = columns;
  const nextRecord = rows
    .slice(findRowIndex(rows, id) + 1)
    .find(row => typeof row !== 'string');
  return (
    nextRecord && firstColumn && { id: nextRecord.id, column: firstColumn }
  );
}

/** Moves focus between the cells of a virtualised list, where the target row may not be mounted. */
export function useGridFocus<Name extends string, Row extends GridRow>(
  columns: readonly GridColumn<Name>[],
  rows: readonly Row[],
) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const inputs = useRef(new Map<string, TextInputHandle>());
  const pendingCellKey = useRef<string | null>(null);

  const focusOnMount = useCallback((cell: GridCell<Name>) => {
    pendingCellKey.current = getCellKey(cell);
  }, []);

  const registerInput = useCallback(
    (cell: GridCell<Name>, input: TextInputHandle) => {
      const key = getCellKey(cell);
      inputs.current.set(key, input);
      if (pendingCellKey.current === key) {
        pendingCellKey.current = null;
        input.focus();
      }
      return () => {
        if (inputs.current.get(key) === input) inputs.current.delete(key);
        // A recycled input that kept focus would send keystrokes to another record.
        input.blur();
      };
    },
    [],
  );

  const focusNextCell = useCallback(
    (cell: GridCell<Name>) => {
      const nextCell = findNextCell(columns, rows, cell);
      if (!nextCell) return Keyboard.dismiss();
      const input = inputs.current.get(getCellKey(nextCell));
      if (input) return input.focus();
      focusOnMount(nextCell);
      const index = findRowIndex(rows, nextCell.id);
      void listRef.current?.scrollToIndex({ index });
    },
    [columns, rows, focusOnMount],
  );

  return { listRef, registerInput, focusNextCell, focusOnMount };
}
