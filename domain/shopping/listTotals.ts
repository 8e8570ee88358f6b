import { addDecimals, subtractDecimals, sumDecimals } from '../common/decimal';
import { hasPrice } from '../items/item';
import {
  getLineCost,
  type ShoppingLine,
  type ShoppingList,
} from './shoppingLine';

export type LineCosts = {
  regularCost: number;
  extraCost: number;
  totalCost: number;
  /** The part of `extraCost` that is paid from the saved budget. */
  usedSavings: number;
  /** The part of `extraCost` that is paid from the week's budget. */
  usedBudget: number;
};

export type ListTotals = LineCosts & {
  /** Negative when the list is over budget. */
  remainingBudget: number;
  checkedLineCount: number;
  /** Above 0, the costs are incomplete. */
  unpricedLineCount: number;
};

export function sumLineCosts(
  lines: readonly ShoppingLine[],
  savedBudget: number,
): LineCosts {
  const sumCosts = (predicate: (line: ShoppingLine) => boolean) =>
    sumDecimals(lines.filter(predicate).map(getLineCost));
  const regularCost = sumCosts(line => line.group === 'regular');
  const extraCost = sumCosts(line => line.group === 'extra');
  const savingsCost = sumCosts(line => line.source === 'savings');
  const usedSavings = Math.min(savingsCost, savedBudget);
  return {
    regularCost,
    extraCost,
    totalCost: addDecimals(regularCost, extraCost),
    usedSavings,
    usedBudget: subtractDecimals(extraCost, usedSavings),
  };
}

export function getPurchasedLines(list: ShoppingList): ShoppingLine[] {
  return list.lines.filter(line => line.checked && line.boughtPacks > 0);
}

/** An open list totals every line. A confirmed list totals what was purchased. */
export function calculateListTotals(list: ShoppingList): ListTotals {
  const lines = list.status === 'open' ? list.lines : getPurchasedLines(list);
  const costs = sumLineCosts(lines, list.savedBudget);
  return {
    ...costs,
    remainingBudget: subtractDecimals(list.budget, costs.usedBudget),
    checkedLineCount: lines.filter(line => line.checked).length,
    unpricedLineCount: lines.filter(
      line => line.boughtPacks > 0 && !hasPrice(line),
    ).length,
  };
}
