import { type Household, householdSchema } from '../household/household';
import { type ItemInput, itemInputSchema } from '../items/item';
import { addItems, updateItem } from '../items/itemOperations';
import {
  type OperationContext,
  patchHousehold,
  type Records,
} from '../records';
import { findStapleItem } from './staplePlan';

export function setDailyNeeds(
  records: Records,
  _context: OperationContext,
  needs: Pick<Household, 'adultKcal' | 'childKcal'>,
): Records {
  const { adultKcal, childKcal } = householdSchema.parse({
    ...records.household,
    ...needs,
  });
  return patchHousehold(records, { adultKcal, childKcal });
}

export function setLivingOnReserve(
  records: Records,
  _context: OperationContext,
  isLivingOnReserve: boolean,
): Records {
  return patchHousehold(records, { isLivingOnReserve });
}

/** Adds each staple, or sets the goal and price of the one that the household has. A repeat changes nothing. */
export function adoptStaples(
  records: Records,
  context: OperationContext,
  staples: readonly ItemInput[],
): Records {
  return staples.reduce((adopted, staple) => {
    const storedItem = findStapleItem(adopted.items, staple.catalogKey);
    const { longTermGoal, packPrice } = staple;
    return storedItem
      ? updateItem(adopted, context, storedItem.id, { longTermGoal, packPrice })
      : addItems(adopted, context, [itemInputSchema.parse(staple)]);
  }, records);
}
