import { useRef, useState } from 'react';
import { multiplyDecimal } from '../../../domain/common/decimal';
import type { ScannedCode } from '../../../domain/items/barcode';
import {
  getItemLines,
  getListProgress,
} from '../../../domain/scanning/listScanOperations';
import {
  getScannedProduct,
  type ScannedProduct,
} from '../../../domain/scanning/scannedProduct';
import { getUsableQuantity } from '../../../domain/scanning/stockScanOperations';
import type { Records } from '../../../domain/records';
import type { StockArea } from '../../../domain/stock/batch';
import { diffStock } from '../../../domain/stock/stockDelta';
import { useAppEnvironment } from '../../../hooks/AppContext';
import { selectRecords } from '../../../store/selectors/records';

/** What a scan does: check the open list, use stock, or add stock to an area. */
export type ScanTarget = 'list' | 'use' | StockArea;

export type TallyEntry = ScannedProduct & {
  code: ScannedCode;
  target: ScanTarget;
  packCount: number;
  /** In the item's unit. */
  quantity: number;
  /** True when the scan only dated a pack that the list already had checked. */
  wasAlreadyChecked: boolean;
  undoScan: () => Promise<boolean>;
};

/** Saves each scan at once, and keeps the scans of this visit so that they can be undone, latest first. */
export function useScanTally() {
  const { store } = useAppEnvironment();
  const { actions } = store;
  const [entries, setEntries] = useState<readonly TallyEntry[]>([]);
  // Several frames can arrive before the next render.
  const currentEntries = useRef(entries);
  const getCurrentRecords = () => selectRecords(store.getState());

  function replaceEntries(nextEntries: readonly TallyEntry[]) {
    currentEntries.current = nextEntries;
    setEntries(nextEntries);
  }

  function runAction(code: ScannedCode, target: ScanTarget, packCount: number) {
    if (target === 'list') return actions.checkScannedPacks(code, packCount);
    if (target === 'use') return actions.consumeScannedPack(code);
    return actions.addScannedPack(code, target);
  }

  /** `code` must belong to an item. A `packCount` above 1 is for the list only. */
  async function recordScan(
    code: ScannedCode,
    target: ScanTarget,
    packCount = 1,
  ) {
    const before = getCurrentRecords();
    const product = getScannedProduct(before.items, code.barcode);
    const saving = runAction(code, target, packCount);
    // An action changes memory before its write, and a refusal changes nothing.
    const after = getCurrentRecords();
    if (after === before) return;

    const { item, pack } = product;
    const deltas = diffStock(before.items, after.items);
    const getLines = ({ openList }: Records) => getItemLines(openList, item.id);
    const sumChecked = (records: Records) =>
      getListProgress(getLines(records), item).checked;
    const lines = getLines(before);
    const entry: TallyEntry = {
      ...product,
      code,
      target,
      packCount,
      quantity:
        target === 'use'
          ? getUsableQuantity(product)
          : multiplyDecimal(pack.size, packCount),
      wasAlreadyChecked:
        target === 'list' && sumChecked(after) === sumChecked(before),
      undoScan: () =>
        target === 'list'
          ? actions.restoreItemLines(item.id, lines)
          : actions.reverseStock(deltas),
    };
    replaceEntries([...currentEntries.current, entry]);
    if (await saving) return;
    replaceEntries(currentEntries.current.filter(other => other !== entry));
  }

  async function undoLatestScan() {
    const entry = currentEntries.current.at(-1);
    if (!entry) return;
    replaceEntries(currentEntries.current.slice(0, -1));
    if (await entry.undoScan()) return;
    replaceEntries([...currentEntries.current, entry]);
  }

  /** Repeats the latest scan with the date of `code`, when it was that product without a date. */
  function addDateToLatestScan(code: ScannedCode) {
    const entry = currentEntries.current.at(-1);
    if (entry?.code.barcode !== code.barcode || entry.code.bestBefore) return;
    const before = getCurrentRecords();
    void undoLatestScan();
    if (getCurrentRecords() === before) return;
    void recordScan(code, entry.target, entry.packCount);
  }

  return { entries, recordScan, undoLatestScan, addDateToLatestScan };
}
