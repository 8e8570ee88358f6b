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

const TITLE = 'Hold the barcode inside the frame';

const TARGET_TEXTS: Record<ScanTarget, string> = {
  list: 'Each scan ticks one pack on your list.',
  use: 'Each scan uses one extra pack. Close week already takes your usual amount.',
  pantry: 'Each scan adds one pack to the pantry.',
  reserve: 'Each scan adds one pack to the reserve.',
};

export const OTHER_CODE_INSTRUCTIONS: Instructions = {
  title: 'That code isn’t for a product',
  text: 'Look for the barcode on another side of the pack.',
};

export function getInstructions(target: ScanTarget | null): Instructions {
  const text = target
    ? TARGET_TEXTS[target]
    : 'New products are looked up on Open Food Facts.';
  return { title: TITLE, text };
}

function describeResult(entry: TallyEntry, list: ShoppingList | null): string {
  const { item, target, quantity } = entry;
  const amount = formatWithUnit(quantity, item.unit);
  if (target === 'use') return `${amount} used.`;
  if (target !== 'list') {
    return chooseArea(item, target) === 'pantry'
      ? `${amount} added to the pantry.`
      : `${amount} added to the reserve.`;
  }
  const lines = getItemLines(list, item.id);
  const { checked, planned } = getListProgress(lines, item);
  if (entry.wasAlreadyChecked) {
    return `Counted in the ${formatWithUnit(checked, item.unit)} already ticked.`;
  }
  if (checked >= planned) {
    return `${formatWithUnit(checked, item.unit)} ticked.`;
  }
  const [checkedText, plannedText] = formatQuantityPair(
    checked,
    planned,
    item.unit,
  );
  return `${checkedText} of ${plannedText} ticked.`;
}

export function describeScan(
  entry: TallyEntry,
  list: ShoppingList | null,
): Instructions {
  const { bestBefore } = entry.code;
  const sentences = [describeResult(entry, list)];
  if (bestBefore) sentences.push(`Best before ${formatFullDate(bestBefore)}.`);
  return { title: entry.item.name, text: sentences.join(' ') };
}
