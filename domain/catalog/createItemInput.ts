import { listContainers } from './containers';
import type { Suggestion } from './suggestion';
import { WEEKS_PER_MONTH } from '../common/dates';
import { multiplyDecimal, roundDecimal } from '../common/decimal';
import type { ItemInput } from '../items/item';
import { MIN_QUANTITY } from '../limits';
import {
  getConversionFactor,
  isMeasuredUnit,
  type UnitSystem,
} from '../units/units';

type MemberCounts = { adults: number; children: number; pets: number };

const ROUNDING_STEPS = [
  { minimum: 100, step: 10 },
  { minimum: 30, step: 5 },
  { minimum: 5, step: 1 },
  { minimum: 2, step: 0.5 },
  { minimum: 1, step: 0.25 },
  { minimum: 0.2, step: 0.05 },
];

/** The least that a shop sells of a loose food, by unit. A counted unit has 1. */
const MIN_LOOSE_QUANTITIES: Record<string, number> = {
  g: 100,
  kg: 0.1,
  oz: 4,
  lb: 0.25,
};

/** Rounds to a step that grows with `quantity`, and never to 0. */
function roundEstimate(quantity: number): number {
  const step =
    ROUNDING_STEPS.find(({ minimum }) => quantity >= minimum)?.step ??
    MIN_QUANTITY;
  return roundDecimal(Math.max(1, Math.round(quantity / step)) * step);
}

/** Limits the pack of a loose food to what `weeklyUse` consumes within its shelf life, because a close discards the rest. */
function limitPackSize(
  { isSoldLoose, shelfLifeMonths }: Suggestion,
  {
    unit,
    packSize,
    weeklyUse,
  }: Pick<ItemInput, 'unit' | 'packSize' | 'weeklyUse'>,
): number {
  if (!isSoldLoose || shelfLifeMonths === null) return packSize;
  const weekCount = Math.max(1, Math.round(shelfLifeMonths * WEEKS_PER_MONTH));
  const consumed = multiplyDecimal(weeklyUse, weekCount);
  const quantity = isMeasuredUnit(unit) ? consumed : Math.floor(consumed);
  const minQuantity = MIN_LOOSE_QUANTITIES[unit] ?? 1;
  return Math.min(packSize, Math.max(minQuantity, quantity));
}

/** Returns an item with no price or stock, and a weekly use and a pack that suit the household. */
export function createItemInput(
  suggestion: Suggestion,
  { adults, children, pets }: MemberCounts,
  unitSystem: UnitSystem,
): ItemInput {
  const unit = unitSystem === 'us' ? suggestion.usUnit : suggestion.unit;
  const conversionFactor = getConversionFactor(suggestion.unit, unit);
  if (conversionFactor === null) {
    throw new Error(
      `Suggestion "${suggestion.key}": no conversion from ${suggestion.unit} to ${unit}`,
    );
  }
  const consumerCount = {
    person: adults + children,
    adult: adults,
    // Choosing a pet item implies a pet, even when the household lists none.
    pet: Math.max(1, pets),
    household: 1,
  }[suggestion.usageBasis];
  const weeklyUse = suggestion.isLongTerm
    ? 0
    : roundEstimate(suggestion.weeklyUse * consumerCount * conversionFactor);
  const packSize =
    unitSystem === 'us' ? suggestion.usPackSize : suggestion.packSize;

  return {
    kind: suggestion.kind,
    name: suggestion.name,
    category: suggestion.category,
    unit,
    packSize: limitPackSize(suggestion, { unit, packSize, weeklyUse }),
    packPrice: 0,
    weeklyUse,
    buyEvery: suggestion.buyEvery,
    pantryQty: 0,
    reserveQty: 0,
    barcode: null,
    keepsReserve: suggestion.keepsReserve,
    shelfLifeMonths: suggestion.shelfLifeMonths,
    otherPacks: listContainers(suggestion, unit).map(({ size }) => ({
      size,
      barcode: null,
      price: 0,
    })),
    isLongTerm: suggestion.isLongTerm,
    longTermGoal: null,
    catalogKey: suggestion.key,
  };
}
