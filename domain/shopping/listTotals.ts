import { addDecimals, subtractDecimals, sumDecimals } from '../common/decimal';
import { hasPrice } from '../items/item';
import type { Budget, BudgetUse } from './budget';
import {
  getLineCost,
  isFromReserve,
  type ShoppingLine,
  type ShoppingList,
} from './shoppingLine';

export type LineCosts = {
  regularCost: number;
  extraCost: number;
  totalCost: number;
};

/** The counts and `totalCost` include the one-off lines. */
export type ListTotals = LineCosts & {
  oneOffCost: number;
  lineCount: number;
  checkedLineCount: number;
  /** Above 0, the costs are incomplete. */
  unpricedLineCount: number;
};

const sumCosts = (lines: readonly ShoppingLine[]) =>
  sumDecimals(lines.map(getLineCost));

export function sumLineCosts(lines: readonly ShoppingLine[]): LineCosts {
  const regularCost = sumCosts(lines.filter(line => line.group === 'regular'));
  const extraCost = sumCosts(lines.filter(line => line.group === 'extra'));
  return {
    regularCost,
    extraCost,
    totalCost: addDecimals(regularCost, extraCost),
  };
}

export function isPaidFromSavings(line: ShoppingLine, budget: Budget): boolean {
  return (
    line.group === 'extra' &&
    line.itemId === budget.savingsTarget?.id &&
    budget.targetSavings > 0
  );
}

/** Savings pay first for their pack, however its line came on the list. */
export function calculateBudgetUse(
  lines: readonly ShoppingLine[],
  budget: Budget,
): BudgetUse {
  const extraLines = lines.filter(line => line.group === 'extra');
  const usedSavings = Math.min(
    sumCosts(extraLines.filter(line => isPaidFromSavings(line, budget))),
    budget.targetSavings,
  );
  const usedBudget = subtractDecimals(sumCosts(extraLines), usedSavings);
  return { usedSavings, usedBudget };
}

/** Returns the lines that change stock at a confirm. */
export function getCheckedLines(list: ShoppingList): ShoppingLine[] {
  return list.lines.filter(line => line.checked && line.boughtPacks > 0);
}

export function getPurchasedLines(list: ShoppingList): ShoppingLine[] {
  return getCheckedLines(list).filter(line => !isFromReserve(line));
}

/** An open list totals every line. A confirmed list totals what was purchased. */
export function calculateListTotals(list: ShoppingList): ListTotals {
  const { oneOffLines } = list;
  const lines = list.status === 'open' ? list.lines : getPurchasedLines(list);
  const costs = sumLineCosts(lines);
  const oneOffCost = sumDecimals(oneOffLines.map(line => line.price));
  const unpricedLines = [
    ...lines.filter(
      line => line.boughtPacks > 0 && !hasPrice(line) && !isFromReserve(line),
    ),
    ...oneOffLines.filter(line => line.price === 0),
  ];
  const allLines = [...lines, ...oneOffLines];
  return {
    ...costs,
    oneOffCost,
    totalCost: sumDecimals([costs.totalCost, oneOffCost]),
    lineCount: allLines.length,
    checkedLineCount: allLines.filter(line => line.checked).length,
    unpricedLineCount: unpricedLines.length,
  };
}
