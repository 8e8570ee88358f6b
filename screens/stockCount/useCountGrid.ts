import { useCallback, useMemo, useState } from 'react';
import { filterInventory, type ItemEntry } from '../../domain/items/inventory';
import { hasStockIn, type LocationFilter } from '../../domain/stock/locations';
import { isCountedInPacks, toPackCount } from '../../domain/stock/stockCount';
import { useDecimalInputFormat } from '../../hooks/useDecimalInputFormat';
import {
  isCellChanged,
  useNumberGrid,
} from '../common/numberGrid/useNumberGrid';
import { COLUMNS } from './columns';
import {
  type CountEdits,
  type CountRecord,
  createCountRecord,
  toStockCount,
} from './countRecords';

/** The rows and typed counts of one location. A search covers every item, so that stock found there can be added. */
export function useCountGrid(
  entries: readonly ItemEntry[],
  location: LocationFilter,
) {
  const formatInput = useDecimalInputFormat();
  // An item that was counted in a search stays listed after it.
  const [{ query, countedIds }, setSearch] = useState({
    query: '',
    countedIds: new Set<string>(),
  });
  const [recordsById, setRecordsById] = useState(
    () =>
      new Map(
        entries.map(({ item }) => [
          item.id,
          createCountRecord(item, location, isCountedInPacks(item)),
        ]),
      ),
  );
  const records = useMemo(() => [...recordsById.values()], [recordsById]);
  const rows = useMemo(() => {
    const candidates =
      query.trim() || location === undefined
        ? entries
        : entries.filter(
            ({ item }) => countedIds.has(item.id) || hasStockIn(item, location),
          );
    return filterInventory(candidates, query, 'category').flatMap(
      (entry): (CountRecord | string)[] | CountRecord =>
        entry.type === 'heading'
          ? [entry.category]
          : (recordsById.get(entry.key) ?? []),
    );
  }, [entries, location, query, countedIds, recordsById]);
  const grid = useNumberGrid(COLUMNS, records, rows);
  const { setText } = grid.control;

  /** Switches a row between packs and its unit, converting what was typed. */
  const toggleMeasure = useCallback(
    (record: CountRecord, edits: CountEdits) => {
      const { id, item } = record;
      const nextRecord = createCountRecord(item, location, !record.isInPacks);
      const count = toStockCount(record, edits);
      for (const column of COLUMNS) {
        if (edits?.[column.name]?.value === undefined) continue;
        const quantity = count[column.name];
        const typedValue =
          quantity && nextRecord.isInPacks
            ? toPackCount(quantity, item.packSize)
            : quantity;
        const value = typedValue ?? nextRecord[column.name];
        setText({ id, column }, formatInput(value));
      }
      setRecordsById(current => new Map(current).set(id, nextRecord));
    },
    [formatInput, location, setText],
  );

  const changeCount = grid.changedRecords.flatMap(record =>
    COLUMNS.filter(({ name }) =>
      isCellChanged(record[name], grid.edits.get(record.id)?.[name]),
    ),
  ).length;

  return {
    ...grid,
    // The rows that a failed save shows are copies from that moment.
    visibleRows: grid.isNarrowedToErrors
      ? grid.visibleRows.map(row =>
          typeof row === 'string' ? row : (recordsById.get(row.id) ?? row),
        )
      : grid.visibleRows,
    query,
    setQuery: (text: string) =>
      setSearch({ query: text, countedIds: new Set(grid.edits.keys()) }),
    toggleMeasure,
    changeCount,
    getCounts: () =>
      grid.changedRecords.map(record =>
        toStockCount(record, grid.edits.get(record.id)),
      ),
  };
}
