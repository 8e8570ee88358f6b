import type { CalendarDate } from '../common/dates';
import type { Item } from '../items/item';
import type { Records } from '../records';
import type { ActionEffect } from '../stock/actionEffect';
import type { Batch } from '../stock/batch';
import { normalizeBatches } from '../stock/batches';

/**
 * Applies `mapDate` to the dates that items and their undo records took from the
 * clock. Dates on packs stay. Returns `records` itself when no item changes.
 */
export function mapStockDates(
  records: Records,
  mapDate: (date: CalendarDate) => CalendarDate,
): Records {
  const isChanged = ({ storedOn }: Batch) => mapDate(storedOn) !== storedOn;
  const mapBatches = (batches: readonly Batch[]) =>
    batches.map(batch => ({ ...batch, storedOn: mapDate(batch.storedOn) }));

  function mapItem(item: Item): Item {
    const { pantryBatches, reserveBatches } = item;
    const addedOn = item.addedOn && mapDate(item.addedOn);
    const hasChange =
      addedOn !== item.addedOn ||
      pantryBatches.some(isChanged) ||
      reserveBatches.some(isChanged);
    if (!hasChange) return item;
    return {
      ...item,
      addedOn,
      pantryBatches: normalizeBatches(mapBatches(pantryBatches), item),
      reserveBatches: normalizeBatches(mapBatches(reserveBatches), item),
    };
  }

  const mapUndo = <Undo extends ActionEffect>(undo: Undo | null) =>
    undo && {
      ...undo,
      stockDeltas: undo.stockDeltas.map(delta => ({
        ...delta,
        pantry: mapBatches(delta.pantry),
        reserve: mapBatches(delta.reserve),
      })),
    };

  const items = records.items.map(mapItem);
  if (items.every((item, index) => item === records.items[index]))
    return records;
  return {
    ...records,
    items,
    confirmUndo: mapUndo(records.confirmUndo),
    closeUndo: mapUndo(records.closeUndo),
  };
}
