import {
  addCalendarDays,
  type CalendarDate,
  DAYS_PER_WEEK,
} from '../common/dates';
import { floorRatio, fromHundredths, toHundredths } from '../common/decimal';
import { getLatestEntry } from '../common/log';
import { compareStrings } from '../common/text';
import type { Household } from '../household/household';
import { getStorageMode, type Item } from '../items/item';
import type { Records } from '../records';
import { getBestBefore } from '../stock/batches';
import { isMeasuredUnit } from '../units/units';
import { getWeekStart } from '../weeks/calendar';
import { getDailyKcal, isActiveFood } from './calorieDays';
import { getItemNutrients } from './itemNutrients';
import { getFatShare, getProteinShare, type Nutrients } from './nutrients';

const FOOD_ROLES = ['starch', 'protein', 'fat', 'sweet'] as const;
type FoodRole = (typeof FOOD_ROLES)[number];

export type RationLine = { item: Item; quantity: number };

/** One batch. Quantities are in hundredths of the item's unit. */
type Portion = {
  item: Item;
  role: FoodRole;
  kcalPerHundredth: number;
  date: CalendarDate;
  available: number;
  taken: number;
};

const AFTER_EVERY_DATE = '9999-99-99';
const URGENT_DAY_COUNT = 14;
/** For variety, one batch gives at most this part of its role while others can give the rest. */
const MAX_PORTION_SHARE = 0.4;

function getFoodRole(nutrients: Nutrients): FoodRole {
  if (getFatShare(nutrients) >= 0.5) return 'fat';
  const proteinShare = getProteinShare(nutrients);
  if (proteinShare >= 0.2) return 'protein';
  return proteinShare >= 0.06 ? 'starch' : 'sweet';
}

/** Earliest date first. Fresh food without a date counts as due today. */
function listPortions(items: readonly Item[], today: CalendarDate): Portion[] {
  return items
    .filter(isActiveFood)
    .flatMap(item => {
      const batches = [...item.pantryBatches, ...item.reserveBatches];
      const perUnit = batches.length > 0 && getItemNutrients(item)?.perUnit;
      if (!perUnit || perUnit.kcal === 0) return [];
      const isFresh = getStorageMode(item) === 'fresh';
      return batches.map(batch => ({
        item,
        role: getFoodRole(perUnit),
        kcalPerHundredth: perUnit.kcal / 100,
        date:
          getBestBefore(batch, item) ?? (isFresh ? today : AFTER_EVERY_DATE),
        available: toHundredths(batch.quantity),
        taken: 0,
      }));
    })
    .sort((left, right) => compareStrings(left.date, right.date));
}

function sumKcal(portions: Portion[], field: 'available' | 'taken'): number {
  return portions.reduce(
    (kcal, portion) => kcal + portion[field] * portion.kcalPerHundredth,
    0,
  );
}

/** Returns the amount, in hundredths, that a person would measure out: a can, 10 g or 0.1 kg. */
function getKitchenStep({ unit }: Item): number {
  if (unit === 'g' || unit === 'ml') return 1000;
  return isMeasuredUnit(unit) && !unit.endsWith('oz') ? 10 : 100;
}

/** Takes whole steps from `portions` in order, up to `kcal` in all and `maxPortionKcal` from each. */
function takeSteps(portions: Portion[], kcal: number, maxPortionKcal = kcal) {
  let remainingKcal = kcal;
  for (const portion of portions) {
    const { item, kcalPerHundredth, available, taken } = portion;
    const limit = Math.min(remainingKcal, maxPortionKcal) / kcalPerHundredth;
    const step = getKitchenStep(item);
    const amount =
      available - taken <= limit
        ? available - taken
        : Math.max(0, Math.floor(limit / step) * step);
    portion.taken += amount;
    remainingKcal -= amount * kcalPerHundredth;
  }
}

/** Takes the last `kcal` to a hundredth of a unit, from a weighed food that is already listed where there is one. */
function takeRemainder(
  portions: Portion[],
  kcal: number,
  isRoundedUp: boolean,
) {
  const getRank = ({ item, taken }: Portion) =>
    (isMeasuredUnit(item.unit) ? 0 : 2) + (taken > 0 ? 0 : 1);
  const round = isRoundedUp ? Math.ceil : floorRatio;
  let remainingKcal = kcal;
  for (const portion of [...portions].sort((a, b) => getRank(a) - getRank(b))) {
    const needed = Math.max(0, round(remainingKcal / portion.kcalPerHundredth));
    const amount = Math.min(needed, portion.available - portion.taken);
    portion.taken += amount;
    if (amount === needed) return;
    remainingKcal -= amount * portion.kcalPerHundredth;
  }
}

function takeWeek(portions: Portion[], dailyKcal: number, today: CalendarDate) {
  const weekKcal = dailyKcal * DAYS_PER_WEEK;
  const stockKcal = sumKcal(portions, 'available');
  const getMissingKcal = () => weekKcal - sumKcal(portions, 'taken');
  const urgentDate = addCalendarDays(today, URGENT_DAY_COUNT);
  takeSteps(
    portions.filter(portion => portion.date <= urgentDate),
    weekKcal,
  );

  // Each role gives its share of the stock, so the mix lasts to the final week.
  for (const role of FOOD_ROLES) {
    const rolePortions = portions.filter(portion => portion.role === role);
    const roleKcal =
      (weekKcal * sumKcal(rolePortions, 'available')) / stockKcal;
    for (const portionShare of [MAX_PORTION_SHARE, 1]) {
      const missingKcal = Math.min(
        getMissingKcal(),
        roleKcal - sumKcal(rolePortions, 'taken'),
      );
      takeSteps(rolePortions, missingKcal, portionShare * roleKcal);
    }
  }

  // Rounding towards the middle of a day makes the whole days left fall by exactly seven.
  const stockDays = stockKcal / dailyKcal;
  const isRoundedUp = stockDays - floorRatio(stockDays) >= 0.5;
  takeRemainder(portions, getMissingKcal(), isRoundedUp);
}

/** Returns seven days of calories, or all that is left: a balanced mix, earliest dates first. */
function planRation(
  items: readonly Item[],
  household: Household,
  today: CalendarDate,
): RationLine[] {
  const portions = listPortions(items, today);
  takeWeek(portions, getDailyKcal(household), today);
  const linesByItem = new Map<Item, RationLine>();
  for (const { item, taken } of portions) {
    if (taken === 0) continue;
    const earlierAmount = toHundredths(linesByItem.get(item)?.quantity ?? 0);
    const quantity = fromHundredths(earlierAmount + taken);
    linesByItem.set(item, { item, quantity });
  }
  return [...linesByItem.values()];
}

/** Plans from the start of the next week to close, so that the list stays the same all week. */
export function planWeekRation({ items, household, weekCloses }: Records) {
  const latestClose = getLatestEntry(weekCloses);
  const weekIndex = latestClose
    ? latestClose.weekIndex + 1
    : (household.firstItemWeekIndex ?? 0);
  return planRation(items, household, getWeekStart(household, weekIndex));
}
