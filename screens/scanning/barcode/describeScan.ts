import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { isStoreCode } from '../../../domain/items/barcode';
import {
  getItemLines,
  getListProgress,
} from '../../../domain/scanning/listScanOperations';
import { chooseArea } from '../../../domain/scanning/stockScanOperations';
import type { ShoppingList } from '../../../domain/shopping/shoppingLine';
import { formatFullDate } from '../../../i18n/dates';
import { formatQuantityPair, formatWithUnit } from '../../../i18n/numbers';
import type { Instructions } from '../ScannerInstructions';
import type { ScanTarget, TallyEntry } from './useScanTally';

const TARGET_TEXTS: Record<ScanTarget, MessageDescriptor> = {
  list: msg`Each scan checks off one pack on your list.`,
  use: msg`Each scan uses one extra pack. Close week already takes your usual amount.`,
  pantry: msg`Each scan adds one pack to the pantry.`,
  reserve: msg`Each scan adds one pack to the reserve.`,
};

export function getOtherCodeInstructions(): Instructions {
  return {
    title: t`That code isn’t for a product`,
    text: t`Look for the barcode on another side of the pack.`,
  };
}

export function getInstructions(target: ScanTarget | null): Instructions {
  const text = target
    ? t(TARGET_TEXTS[target])
    : t`New products are looked up on Open Food Facts.`;
  return { title: t`Hold the barcode inside the frame`, text };
}

function describeResult(entry: TallyEntry, list: ShoppingList | null): string {
  const { item, target } = entry;
  const quantity = formatWithUnit(entry.quantity, item.unit);
  if (target === 'use') return t`Used ${quantity}.`;
  if (target !== 'list') {
    return chooseArea(item, target) === 'pantry'
      ? t`Added ${quantity} to the pantry.`
      : t`Added ${quantity} to the reserve.`;
  }
  const lines = getItemLines(list, item.id);
  const { checked, planned } = getListProgress(lines, item);
  const checkedQuantity = formatWithUnit(checked, item.unit);
  if (entry.wasAlreadyChecked) {
    return t`Part of what you already checked off: ${checkedQuantity}.`;
  }
  if (checked >= planned) return t`Checked off ${checkedQuantity}.`;
  const [checkedNumber, plannedQuantity] = formatQuantityPair(
    checked,
    planned,
    item.unit,
  );
  return t`Checked off ${checkedNumber} of ${plannedQuantity}.`;
}

export function describeScan(
  entry: TallyEntry,
  list: ShoppingList | null,
): Instructions {
  const { barcode, bestBefore } = entry.code;
  const sentences = [describeResult(entry, list)];
  if (isStoreCode(barcode)) {
    sentences.push(
      t`That’s the size you saved. The label’s weight isn’t read.`,
    );
  }
  if (bestBefore) {
    sentences.push(t`Best before ${{ date: formatFullDate(bestBefore) }}.`);
  }
  return { title: entry.item.name, text: sentences.join(' ') };
}
