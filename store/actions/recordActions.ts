import { closeWeeks } from '../../domain/operations/close';
import { confirmList, putAway } from '../../domain/operations/confirm';
import {
  addEmergencyItem,
  consumeEmergencyUnit,
  deleteEmergencyItem,
  updateEmergencyItem,
} from '../../domain/operations/emergency';
import {
  setStoredWater,
  updateHousehold,
} from '../../domain/operations/household';
import {
  addItems,
  deleteItem,
  importItems,
  updateItem,
} from '../../domain/operations/items';
import {
  addLine,
  removeLine,
  setAllLinesChecked,
  setBoughtPacks,
  setItemPrice,
  setLineChecked,
} from '../../domain/operations/lines';
import {
  discardList,
  generateList,
  saveUp,
  updateList,
} from '../../domain/operations/openList';
import { applyReceipt } from '../../domain/operations/receipt';
import {
  addStock,
  consumeStock,
  discardBatch,
  moveStock,
  saveStockCounts,
  setBatchDate,
} from '../../domain/operations/stock';
import type { Operation } from '../../domain/records';
import type { StoreCore } from '../StoreCore';

/** Each action is a domain operation without its first two parameters, and resolves whether it was saved. */
export function createRecordActions(core: StoreCore) {
  const bind =
    <Arguments extends unknown[]>(operation: Operation<Arguments>) =>
    (...args: Arguments) =>
      core.runOperation(operation, ...args);

  return {
    updateHousehold: bind(updateHousehold),
    setStoredWater: bind(setStoredWater),

    addItems: bind(addItems),
    updateItem: bind(updateItem),
    deleteItem: bind(deleteItem),
    importItems: bind(importItems),

    moveStock: bind(moveStock),
    addStock: bind(addStock),
    consumeStock: bind(consumeStock),
    saveStockCounts: bind(saveStockCounts),
    setBatchDate: bind(setBatchDate),
    discardBatch: bind(discardBatch),

    generateList: bind(generateList),
    updateList: bind(updateList),
    discardList: bind(discardList),
    saveUp: bind(saveUp),
    setLineChecked: bind(setLineChecked),
    setAllLinesChecked: bind(setAllLinesChecked),
    setBoughtPacks: bind(setBoughtPacks),
    addLine: bind(addLine),
    removeLine: bind(removeLine),
    setItemPrice: bind(setItemPrice),
    applyReceipt: bind(applyReceipt),

    confirmList: bind(confirmList),
    putAway: bind(putAway),
    closeWeeks: bind(closeWeeks),

    addEmergencyItem: bind(addEmergencyItem),
    updateEmergencyItem: bind(updateEmergencyItem),
    deleteEmergencyItem: bind(deleteEmergencyItem),
    consumeEmergencyUnit: bind(consumeEmergencyUnit),
  };
}
