import { MIN_QUANTITY } from '../limits';
import { findWeekStart, reanchorWeeks } from '../weeks/calendar';
import { multiplyDecimal } from '../common/decimal';
import { amountSchema } from '../common/fieldSchemas';
import {
  countPeople,
  type HouseholdInput,
  householdInputSchema,
  householdSchema,
} from './household';
import { type Item, reviseItem } from '../items/item';
import {
  type OperationContext,
  patchHousehold,
  type Records,
  replaceItems,
} from '../records';
import { isConsumedWeekly } from '../weeks/weekClose';

export function createRecords(
  context: OperationContext,
  input: HouseholdInput,
): Records {
  const weekStart = findWeekStart(context.today, input.weekStartDay);
  return {
    household: householdSchema.parse({
      ...input,
      id: context.createId(),
      createdAt: context.instant,
      weekAnchors: [{ weekIndex: 0, weekStart }],
    }),
    items: [],
    emergencyItems: [],
    openList: null,
    confirmedLists: { count: 0, recent: [] },
    weekCloses: { count: 0, recent: [] },
    receipts: [],
    receiptCorrections: {},
    confirmUndo: null,
    closeUndo: null,
    importUndo: [],
  };
}

/** Pet supplies do not depend on the number of people. */
export function isScaledByPeople(item: Item): boolean {
  return isConsumedWeekly(item) && item.category !== 'Pet';
}

function scaleWeeklyUses(
  records: Records,
  context: OperationContext,
  factor: number,
): Records {
  const scaledItems = records.items.filter(isScaledByPeople).map(item => {
    const scaledUse = multiplyDecimal(item.weeklyUse, factor);
    const weeklyUse = Math.max(MIN_QUANTITY, scaledUse);
    return reviseItem(item, { weeklyUse }, context.instant);
  });
  return replaceItems(records, scaledItems);
}

export function updateHousehold(
  records: Records,
  context: OperationContext,
  changes: Partial<HouseholdInput>,
  { scalesWeeklyUse = false } = {},
): Records {
  const { household } = records;
  const input = householdInputSchema.parse({ ...household, ...changes });
  const weekAnchors =
    input.weekStartDay === household.weekStartDay
      ? household.weekAnchors
      : reanchorWeeks(household, input.weekStartDay, context.today);
  const updated = patchHousehold(records, { ...input, weekAnchors });
  if (!scalesWeeklyUse) return updated;
  const factor = countPeople(input) / countPeople(household);
  return scaleWeeklyUses(updated, context, factor);
}

export function setStoredWater(
  records: Records,
  _context: OperationContext,
  litres: number,
): Records {
  const storedWaterLitres = amountSchema.parse(litres);
  return patchHousehold(records, { storedWaterLitres });
}

/** Replaces the entered fields of a placeholder household. Items and history stay. */
export function repeatSetup(
  records: Records,
  context: OperationContext,
  input: HouseholdInput,
): Records {
  return patchHousehold(updateHousehold(records, context, input), {
    needsSetup: false,
  });
}
