import { createItemInput } from '../catalog/createItemInput';
import { STAPLE_SUGGESTIONS } from '../catalog/staples';
import { listSuggestions } from '../catalog/suggestions';
import { WEEKS_PER_MONTH } from '../common/dates';
import {
  addDecimals,
  floorRatio,
  multiplyDecimal,
  sumDecimals,
} from '../common/decimal';
import { getTargetWeekCount, type Household } from '../household/household';
import { hasPrice, type Item, itemSchema } from '../items/item';
import type { Language } from '../language/vocabulary';
import type { Records } from '../records';
import { getReserveGoal, isBoughtLast } from '../reserve/goal';
import type { UnitSystem } from '../units/units';
import { getDailyKcal, isActiveFood, summarizeCalories } from './calorieDays';
import { estimateNutrients } from './estimate';
import { proposePacks } from './gapProposal';
import { getItemNutrients } from './itemNutrients';
import { NO_NUTRIENTS, type Nutrients, scaleNutrients } from './nutrients';

/** `item` is the household's long-term item of this staple, or else an unsaved one. */
export type Staple = { key: string; item: Item };

/** `item` has the proposed goal. */
export type StapleLine = Staple & { packCount: number };

export type StaplePlan = {
  /** The staples of which at least one pack is proposed. */
  lines: StapleLine[];
  total: Nutrients;
  days: number;
};

/** Parts of the added energy. The other staples are added only for protein or fat. */
const MIX_WEIGHTS = new Map([
  ['long-term-rice', 32],
  ['long-term-oats', 25],
  ['long-term-pasta', 18],
  ['long-term-wheat', 25],
  ['long-term-beans', 17],
  ['long-term-milk', 3],
  ['long-term-sugar', 5],
]);

/** It needs a mill, which few households have. */
const OPT_IN_KEYS = ['long-term-wheat'];

/** Returns what a pack of `staple` costs at the price that the household pays for the same food, or 0. */
function inferPackPrice(staple: Item, items: readonly Item[]): number {
  const stapleEstimate = estimateNutrients(staple);
  for (const item of items) {
    if (!isActiveFood(item) || !hasPrice(item)) continue;
    const estimate = estimateNutrients(item);
    if (!estimate || estimate.usdaNumber !== stapleEstimate?.usdaNumber)
      continue;
    const sizeRatio =
      (staple.packSize * stapleEstimate.gramsPerUnit) /
      (item.packSize * estimate.gramsPerUnit);
    return multiplyDecimal(item.packPrice, sizeRatio);
  }
  return 0;
}

export function findStapleItem(items: readonly Item[], key: string | null) {
  return items.find(
    item => isActiveFood(item) && item.isLongTerm && item.catalogKey === key,
  );
}

export function listStaples(
  items: readonly Item[],
  household: Household,
  unitSystem: UnitSystem,
  language: Language = 'en-US',
): Staple[] {
  const suggestions = listSuggestions(language).filter(
    entry => entry.isLongTerm,
  );
  return suggestions.map(suggestion => {
    const { key } = suggestion;
    const storedItem = findStapleItem(items, key);
    if (storedItem) return { key, item: storedItem };
    const item = itemSchema.parse({
      ...createItemInput(suggestion, household, unitSystem),
      isLongTerm: true,
      id: key,
      archived: false,
      updatedAt: household.createdAt,
    });
    return { key, item: { ...item, packPrice: inferPackPrice(item, items) } };
  });
}

/** True when the first pack of `item` would pass its date before a plan of `weekCount` weeks ends. */
export function isOutlasted(item: Item, weekCount: number): boolean {
  const { shelfLifeMonths } = item;
  if (shelfLifeMonths === null || isBoughtLast(item)) return false;
  return shelfLifeMonths * WEEKS_PER_MONTH < weekCount;
}

export function getDefaultStapleKeys(staples: readonly Staple[]): string[] {
  return staples
    .map(({ key }) => key)
    .filter(key => !OPT_IN_KEYS.includes(key));
}

/** Proposes goals for `staples` that bring the planned calorie days to the target. */
export function planStaples(
  items: readonly Item[],
  household: Household,
  staples: readonly Staple[],
): StaplePlan {
  const { plan, targetDays } = summarizeCalories(items, household);
  const dailyKcal = getDailyKcal(household);
  const { packCounts, total } = proposePacks(
    plan,
    targetDays * dailyKcal,
    staples.map(({ key, item }) => ({
      perPack: scaleNutrients(
        getItemNutrients(item)?.perUnit ?? NO_NUTRIENTS,
        item.packSize,
      ),
      mixWeight: MIX_WEIGHTS.get(key) ?? 0,
    })),
  );
  const lines = staples.flatMap(({ key, item }, index) => {
    const packCount = packCounts[index] ?? 0;
    if (packCount === 0) return [];
    const longTermGoal = addDecimals(
      Math.max(item.reserveQty, getReserveGoal(item, household)),
      multiplyDecimal(item.packSize, packCount),
    );
    return { key, item: { ...item, longTermGoal }, packCount };
  });
  return { lines, total, days: total.kcal / dailyKcal };
}

export function sumStapleCosts(lines: readonly StapleLine[]): number {
  return sumDecimals(
    lines.map(line => multiplyDecimal(line.item.packPrice, line.packCount)),
  );
}

/** Returns `items` as they would be with `lines` adopted, for a forecast. */
export function previewStaples(
  items: readonly Item[],
  lines: readonly Staple[],
): Item[] {
  const stapleItems = lines.map(line => line.item);
  const stapleIds = new Set(stapleItems.map(item => item.id));
  return [...items.filter(item => !stapleIds.has(item.id)), ...stapleItems];
}

function getTargetNeed(household: Household): number {
  return getTargetWeekCount(household) * getDailyKcal(household);
}

/**
 * Plans the unfinished staples again after the household's need fell from that
 * of `previousHousehold`. Returns their new goals, or none when the plan would not shrink.
 */
export function planLowerGoals(
  { items, household }: Pick<Records, 'items' | 'household'>,
  previousHousehold: Household,
): { itemId: string; changes: Pick<Item, 'longTermGoal'> }[] {
  if (getTargetNeed(household) >= getTargetNeed(previousHousehold)) return [];
  const staples = STAPLE_SUGGESTIONS.flatMap(({ key }) => {
    const item = findStapleItem(items, key);
    if (!item || item.reserveQty >= getReserveGoal(item, household)) return [];
    return { key, item: { ...item, longTermGoal: item.reserveQty || null } };
  });
  const stockedItems = previewStaples(items, staples);
  const { lines, days } = planStaples(stockedItems, household, staples);
  const { plannedDays } = summarizeCalories(items, household);
  if (floorRatio(days) >= floorRatio(plannedDays)) return [];
  return staples.map(staple => {
    const { item } = lines.find(({ key }) => key === staple.key) ?? staple;
    return { itemId: item.id, changes: { longTermGoal: item.longTermGoal } };
  });
}
