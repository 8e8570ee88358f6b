import { createItemInput } from '../catalog/createItemInput';
import {
  findSuggestionBySuffix,
  SUGGESTION_CATALOG,
} from '../catalog/suggestions';
import { multiplyDecimal, roundDecimal } from '../common/decimal';
import type { Household } from '../household/household';
import { hasPrice, type Item, type ItemInput } from '../items/item';
import { MAX_PRICE } from '../limits';
import { getConversionFactor, isMeasuredUnit } from '../units/units';
import type { ImportPlan } from './planning/types';

/** Returns the catalogue's estimate of the household's weekly use in the item's unit, or null when it has none. */
function estimateWeeklyUse(
  { name, kind, unit, catalogKey }: ItemInput,
  household: Household,
): number | null {
  const entry =
    SUGGESTION_CATALOG.find(({ key }) => key === catalogKey) ??
    findSuggestionBySuffix(name, kind);
  if (!entry) return null;
  const isUsUnit = getConversionFactor(entry.usUnit, unit) === 1;
  const typical = createItemInput(entry, household, isUsUnit ? 'us' : 'metric');
  const factor =
    getConversionFactor(typical.unit, unit) ??
    (unit === 'pack' && isMeasuredUnit(typical.unit) ? 1 / entry.packSize : 0);
  return multiplyDecimal(typical.weeklyUse, factor) || null;
}

function estimatePrice({ packSize }: ItemInput, unitCost = 0): number | null {
  const price = roundDecimal(packSize * unitCost);
  return price > 0 && price <= MAX_PRICE ? price : null;
}

/**
 * Returns the imported items that lack a weekly use or a price, as saved in
 * `items`, with estimates: the catalogue's weekly use for a new item, and a price
 * from the sheet's total cost.
 */
export function listIncompleteItems(
  {
    newItems,
    updates,
    unitCosts,
  }: Pick<ImportPlan, 'newItems' | 'updates' | 'unitCosts'>,
  items: readonly Item[],
  household: Household,
): (Item & { hasEstimatedUse: boolean; hasEstimatedPrice: boolean })[] {
  const newNames = new Set(newItems.map(({ name }) => name.trim()));
  const updatedIds = new Set(updates.map(({ item }) => item.id));
  return items.flatMap(item => {
    const isNew = newNames.has(item.name);
    const isComplete =
      item.isLongTerm || (item.weeklyUse > 0 && hasPrice(item));
    if (isComplete || !(isNew || updatedIds.has(item.id))) return [];
    const estimate =
      isNew && item.weeklyUse === 0 ? estimateWeeklyUse(item, household) : null;
    const price = hasPrice(item)
      ? null
      : estimatePrice(item, unitCosts.get(item.name));
    return {
      ...item,
      packPrice: price ?? item.packPrice,
      hasEstimatedPrice: price !== null,
      weeklyUse: estimate ?? item.weeklyUse,
      hasEstimatedUse: estimate !== null,
    };
  });
}
