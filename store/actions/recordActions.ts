import {
  setItemPrice,
  setLinePack,
} from '../../domain/shopping/priceOperations';
import { redateSetup } from '../../domain/weeks/clockCorrection';
import { closeWeeks } from '../../domain/weeks/closeOperations';
import { confirmList } from '../../domain/shopping/confirmOperations';
import { putAway } from '../../domain/shopping/putAwayOperations';
import {
  addEmergencyItem,
  consumeEmergencyUnit,
  deleteEmergencyItem,
  restoreEmergencyItem,
  updateEmergencyItem,
} from '../../domain/emergency/emergencyOperations';
import {
  setStoredWater,
  updateHousehold,
} from '../../domain/household/householdOperations';
import {
  addItems,
  deleteItem,
  updateItem,
  updateItems,
} from '../../domain/items/itemOperations';
import { restoreItem } from '../../domain/items/restoreItem';
import {
  adoptStaples,
  setDailyNeeds,
  setLivingOnReserve,
} from '../../domain/nutrition/nutritionOperations';
import {
  addItemToList,
  addLine,
  buyInstead,
  removeLine,
  setAllLinesChecked,
  setBoughtPacks,
  setLineChecked,
  takeFromReserve,
} from '../../domain/shopping/lineOperations';
import {
  clearOverspend,
  discardList,
  generateList,
  saveUp,
  updateList,
} from '../../domain/shopping/listOperations';
import { setCategoryOrder } from '../../domain/shopping/aisles';
import { recordPurchase } from '../../domain/shopping/offListOperations';
import {
  addOneOffLine,
  removeOneOffLine,
  updateOneOffLine,
} from '../../domain/shopping/oneOffOperations';
import { applyReceipt } from '../../domain/receipt/receiptOperations';
import {
  checkScannedPacks,
  restoreItemLines,
} from '../../domain/scanning/listScanOperations';
import {
  addScannedPack,
  consumeScannedPack,
} from '../../domain/scanning/stockScanOperations';
import {
  addStock,
  consumeStock,
  discardBatch,
  moveStock,
  updateBatch,
} from '../../domain/stock/stockOperations';
import { removeRiskStock } from '../../domain/stock/riskOperations';
import { saveStockCounts } from '../../domain/stock/stockCount';
import {
  addLocation,
  removeLocation,
  renameLocation,
} from '../../domain/stock/locations';
import { reverseStock } from '../../domain/stock/stockDelta';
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
    setDailyNeeds: bind(setDailyNeeds),
    setLivingOnReserve: bind(setLivingOnReserve),
    adoptStaples: bind(adoptStaples),

    addItems: bind(addItems),
    updateItem: bind(updateItem),
    updateItems: bind(updateItems),
    deleteItem: bind(deleteItem),
    restoreItem: bind(restoreItem),

    moveStock: bind(moveStock),
    addStock: bind(addStock),
    consumeStock: bind(consumeStock),
    saveStockCounts: bind(saveStockCounts),
    updateBatch: bind(updateBatch),
    removeRiskStock: bind(removeRiskStock),
    discardBatch: bind(discardBatch),
    reverseStock: bind(reverseStock),

    addLocation: bind(addLocation),
    renameLocation: bind(renameLocation),
    removeLocation: bind(removeLocation),

    generateList: bind(generateList),
    updateList: bind(updateList),
    discardList: bind(discardList),
    saveUp: bind(saveUp),
    setLineChecked: bind(setLineChecked),
    setAllLinesChecked: bind(setAllLinesChecked),
    setBoughtPacks: bind(setBoughtPacks),
    addLine: bind(addLine),
    addItemToList: bind(addItemToList),
    removeLine: bind(removeLine),
    setItemPrice: bind(setItemPrice),
    setLinePack: bind(setLinePack),
    buyInstead: bind(buyInstead),
    takeFromReserve: bind(takeFromReserve),
    addOneOffLine: bind(addOneOffLine),
    updateOneOffLine: bind(updateOneOffLine),
    removeOneOffLine: bind(removeOneOffLine),
    setCategoryOrder: bind(setCategoryOrder),
    clearOverspend: bind(clearOverspend),
    recordPurchase: bind(recordPurchase),
    applyReceipt: bind(applyReceipt),

    checkScannedPacks: bind(checkScannedPacks),
    restoreItemLines: bind(restoreItemLines),
    addScannedPack: bind(addScannedPack),
    consumeScannedPack: bind(consumeScannedPack),

    confirmList: bind(confirmList),
    putAway: bind(putAway),
    closeWeeks: bind(closeWeeks),
    redateSetup: bind(redateSetup),

    addEmergencyItem: bind(addEmergencyItem),
    updateEmergencyItem: bind(updateEmergencyItem),
    deleteEmergencyItem: bind(deleteEmergencyItem),
    restoreEmergencyItem: bind(restoreEmergencyItem),
    consumeEmergencyUnit: bind(consumeEmergencyUnit),
  };
}
