import {
  addCalendarDays,
  type CalendarDate,
  DAYS_PER_WEEK,
} from '../common/dates';
import { floorRatio, fromHundredths, toHundredths } from '../common/decimal';
import { getLatestEntry } from '../common/log';
import { compareStrings } from '../common/text';
import { getStorageMode, type Item } from '../items/item';
import type { Records } from '../records';
import { getTotalQuantity } from '../reserve/reserve';
import { type Batch, sumBatches } from '../stock/batch';
import { getBestBefore } from '../stock/batches';
import { isMeasuredUnit } from '../units/units';
import { getWeekStart } from '../weeks/calendar';
import { getDailyKcal, isActiveFood } from './calorieDays';
import { getItemNutrients } from './itemNutrients';
import { getFatShare, getProteinShare, type Nutrients } from './nutrients';

const FOOD_ROLES = ['protein', 'fat', 'sweet', 'starch'] as const;

export type RationLine = { item: Item; quantity: number };

/** A food in stock. Amounts are in hundredths of its unit. */
type Candidate = {
  item: Item;
  role: (typeof FOOD_ROLES)[number];
  kcalPerHundredth: number;
  earliestDate: CalendarDate;
  urgentAmount: number;
  stockAmount: number;
  takenAmount: number;
};

const AFTER_EVERY_DATE = '9999-99-99';
const URGENT_DAY_COUNT = 14;
/** While other foods can give the rest, one gives at most this part of its role. */
const MAX_ROLE_SHARE = 0.4;
/** The same limit as a multiple of a food's weekly use, which keeps condiments to small amounts. */
const MAX_USE_FACTOR = 3;
/** A smaller shortfall is not worth another line. */
const MIN_LINE_KCAL = 200;
/** A container with more may exceed a week's share of its role, so it is eaten in quarters. */
const MAX_WHOLE_UNIT_KCAL = 2000;

function getFoodRole(nutrients: Nutrients): Candidate['role'] {
  if (getFatShare(nutrients) >= 0.5) return 'fat';
  const proteinShare = getProteinShare(nutrients);
  if (proteinShare >= 0.2) return 'protein';
  return proteinShare >= 0.06 ? 'starch' : 'sweet';
}

/** Returns null for a food without stock or calories. Fresh food without a date is urgent. */
function createCandidate(
  item: Item,
  urgentDate: CalendarDate,
): Candidate | null {
  const stockAmount = toHundredths(getTotalQuantity(item));
  const perUnit = stockAmount > 0 && getItemNutrients(item)?.perUnit;
  if (!perUnit || perUnit.kcal === 0) return null;
  const isFresh = getStorageMode(item) === 'fresh';
  const getDate = (batch: Batch) =>
    getBestBefore(batch, item) ?? (isFresh ? urgentDate : AFTER_EVERY_DATE);
  const batches = [...item.pantryBatches, ...item.reserveBatches];
  const urgentBatches = batches.filter(batch => getDate(batch) <= urgentDate);
  return {
    item,
    role: getFoodRole(perUnit),
    kcalPerHundredth: perUnit.kcal / 100,
    earliestDate: batches.map(getDate).sort()[0] ?? AFTER_EVERY_DATE,
    urgentAmount: toHundredths(sumBatches(urgentBatches)),
    stockAmount,
    takenAmount: 0,
  };
}

function sumKcal(foods: Candidate[], field: 'stockAmount' | 'takenAmount') {
  return foods.reduce(
    (kcal, food) => kcal + food[field] * food.kcalPerHundredth,
    0,
  );
}

function sortByLargestStock(foods: Candidate[]): Candidate[] {
  const getKcal = (food: Candidate) => food.stockAmount * food.kcalPerHundredth;
  return [...foods].sort((left, right) => getKcal(right) - getKcal(left));
}

function isSmallUnit({ unit }: Item): boolean {
  return unit === 'g' || unit === 'ml';
}

/** Returns the amount that a person would measure out: a can, a quarter of a large jar, 10 g or 0.1 kg. */
function getStepAmount({ item, kcalPerHundredth }: Candidate): number {
  if (isSmallUnit(item)) return 1000;
  const { unit } = item;
  if (isMeasuredUnit(unit) && !unit.endsWith('oz')) return 10;
  return 100 * kcalPerHundredth > MAX_WHOLE_UNIT_KCAL ? 25 : 100;
}

/** Takes up to `kcal` from `foods` in order, in whole steps, without raising one above `getMaxAmount`. */
function takeSteps(
  foods: Candidate[],
  kcal: number,
  getMaxAmount: (food: Candidate) => number,
) {
  let remainingKcal = kcal;
  for (const food of foods) {
    if (remainingKcal < MIN_LINE_KCAL) return;
    const { kcalPerHundredth, stockAmount, takenAmount } = food;
    const limit = Math.min(
      takenAmount + remainingKcal / kcalPerHundredth,
      getMaxAmount(food),
    );
    const step = getStepAmount(food);
    const amount =
      limit >= stockAmount ? stockAmount : Math.floor(limit / step) * step;
    food.takenAmount = Math.max(takenAmount, amount);
    remainingKcal -= (food.takenAmount - takenAmount) * kcalPerHundredth;
  }
}

/** Takes the last `kcal` to a gram, or a hundredth of a larger unit, from the largest weighed food. */
function takeRemainder(foods: Candidate[], kcal: number, isRoundedUp: boolean) {
  const round = isRoundedUp ? Math.ceil : floorRatio;
  const getRank = ({ item }: Candidate) => (isMeasuredUnit(item.unit) ? 0 : 1);
  const orderedFoods = sortByLargestStock(foods).sort(
    (left, right) => getRank(left) - getRank(right),
  );
  let remainingKcal = kcal;
  for (const food of orderedFoods) {
    const step = isSmallUnit(food.item) ? 100 : 1;
    const needed =
      step * Math.max(0, round(remainingKcal / food.kcalPerHundredth / step));
    const amount = Math.min(needed, food.stockAmount - food.takenAmount);
    food.takenAmount += amount;
    if (amount === needed) return;
    remainingKcal -= amount * food.kcalPerHundredth;
  }
}

function takeWeek(foods: Candidate[], dailyKcal: number) {
  const weekKcal = dailyKcal * DAYS_PER_WEEK;
  const stockKcal = sumKcal(foods, 'stockAmount');
  const getMissingKcal = () => weekKcal - sumKcal(foods, 'takenAmount');
  takeSteps(foods, weekKcal, food => food.urgentAmount);

  // Each role gives its share of the stock, so the mix lasts to the final week.
  for (const role of FOOD_ROLES) {
    const roleFoods = foods.filter(food => food.role === role);
    const roleKcal = (weekKcal * sumKcal(roleFoods, 'stockAmount')) / stockKcal;
    const getMissingRoleKcal = () =>
      Math.min(getMissingKcal(), roleKcal - sumKcal(roleFoods, 'takenAmount'));
    takeSteps(roleFoods, getMissingRoleKcal(), ({ item, kcalPerHundredth }) =>
      Math.min(
        (MAX_ROLE_SHARE * roleKcal) / kcalPerHundredth,
        MAX_USE_FACTOR * toHundredths(item.weeklyUse) || Infinity,
      ),
    );
    takeSteps(
      sortByLargestStock(roleFoods).slice(0, 1),
      getMissingRoleKcal(),
      () => Infinity,
    );
  }

  // Rounding towards the middle of a day makes the whole days left fall by exactly seven.
  const stockDays = stockKcal / dailyKcal;
  const isRoundedUp = stockDays - floorRatio(stockDays) >= 0.5;
  takeRemainder(foods, getMissingKcal(), isRoundedUp);
}

/**
 * Returns seven days of calories, or all that is left: a balanced mix, earliest
 * dates first. It is planned from the start of the next week to close, so it
 * stays the same all week.
 */
export function planWeekRation(records: Records): RationLine[] {
  const { items, household, weekCloses } = records;
  const latestClose = getLatestEntry(weekCloses);
  const weekStart = getWeekStart(
    household,
    latestClose
      ? latestClose.weekIndex + 1
      : (household.firstItemWeekIndex ?? 0),
  );
  const urgentDate = addCalendarDays(weekStart, URGENT_DAY_COUNT);
  const foods = items
    .filter(isActiveFood)
    .flatMap(item => createCandidate(item, urgentDate) ?? [])
    .sort((left, right) =>
      compareStrings(left.earliestDate, right.earliestDate),
    );
  takeWeek(foods, getDailyKcal(household));
  return foods
    .filter(food => food.takenAmount > 0)
    .map(food => ({
      item: food.item,
      quantity: fromHundredths(food.takenAmount),
    }));
}
