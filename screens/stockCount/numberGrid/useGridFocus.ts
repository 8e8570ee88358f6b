import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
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
  // Held in state so that the scroll follows the render, which may change `rows`.
  const [revealedCell, revealCell] = useState<GridCell<Name> | null>(null);

  const scrollAndFocus = useEffectEvent(async (cell: GridCell<Name>) => {
    const index = findRowIndex(rows, cell.id);
    await listRef.current?.scrollToIndex({ index });
    inputs.current.get(getCellKey(cell))?.focus();
  });
  useEffect(() => {
    if (revealedCell) void scrollAndFocus(revealedCell);
  }, [revealedCell]);

  const registerInput = useCallback(
    (cell: GridCell<Name>, input: TextInputHandle) => {
      const key = getCellKey(cell);
      inputs.current.set(key, input);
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
      if (input) input.focus();
      else revealCell(nextCell);
    },
    [columns, rows],
  );

  return { listRef, registerInput, focusNextCell, revealCell };
}
