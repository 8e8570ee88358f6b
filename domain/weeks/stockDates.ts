import type { CalendarDate } from '../common/dates';
import type { Item } from '../items/item';
import type { Records } from '../records';
import type { ActionEffect } from '../stock/actionEffect';
import type { Batch } from '../stock/batch';
import { restateStock } from '../stock/stock';
import type { StockDelta } from '../stock/stockDelta';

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
    return restateStock(
      { ...item, addedOn },
      {
        pantryBatches: mapBatches(pantryBatches),
        reserveBatches: mapBatches(reserveBatches),
      },
    );
  }

  const mapDelta = (delta: StockDelta) => ({
    ...delta,
    pantry: mapBatches(delta.pantry),
    reserve: mapBatches(delta.reserve),
  });
  const mapEffect = <Effect extends ActionEffect>(effect: Effect) => ({
    ...effect,
    stockDeltas: effect.stockDeltas.map(mapDelta),
  });

  const items = records.items.map(mapItem);
  if (items.every((item, index) => item === records.items[index]))
    return records;
  const { confirmUndo, closeUndo, importUndo, confirmedLists } = records;
  return {
    ...records,
    items,
    confirmUndo: confirmUndo && mapEffect(confirmUndo),
    closeUndo: closeUndo && mapEffect(closeUndo),
    importUndo: importUndo.map(undo => ({
      ...undo,
      stockDelta: mapDelta(undo.stockDelta),
    })),
    confirmedLists: {
      ...confirmedLists,
      recent: confirmedLists.recent.map(list =>
        list.purchaseEffect
          ? { ...list, purchaseEffect: mapEffect(list.purchaseEffect) }
          : list,
      ),
    },
  };
}
