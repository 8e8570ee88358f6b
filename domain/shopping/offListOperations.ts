import type { CalendarDate } from '../common/dates';
import { itemInputSchema } from '../items/item';
import { getActiveItem, type OperationContext, type Records } from '../records';
import type { StockArea } from '../stock/batch';
import { assertLocationExists } from '../stock/locations';
import type { BatchDetails } from '../stock/stockOperations';
import { getWeekStart } from '../weeks/calendar';
import { getWeekStatus } from '../weeks/weekStatus';
import { recordShop } from './confirmOperations';
import { createLine, shoppingListSchema } from './shoppingLine';

export type OffListPurchase = BatchDetails & {
  itemId: string;
  /** In the item's unit. */
  quantity: number;
  destination: StockArea;
  /** The price of the whole quantity. 0 means that it is unknown. */
  price?: number;
  boughtOn?: CalendarDate;
};

const amountsSchema = itemInputSchema.pick({ packSize: true, packPrice: true });

/** Records a purchase as a confirmed list of one line, so that it is dated, charged, undoable and in the history. */
export function recordPurchase(
  records: Records,
  context: OperationContext,
  purchase: OffListPurchase,
): Records {
  const { itemId, quantity, destination, bestBefore, locationId } = purchase;
  const { price = 0, boughtOn = context.today } = purchase;
  assertLocationExists(records, locationId);
  const pack = amountsSchema.parse({ packSize: quantity, packPrice: price });
  const line = createLine(
    { ...getActiveItem(records, itemId), ...pack },
    destination === 'reserve' ? 'extra' : 'regular',
    1,
  );
  const weekIndex = getWeekStatus(records, context.today).currentWeekIndex;
  const list = shoppingListSchema.parse({
    id: context.createId(),
    weekIndex,
    weekStart: getWeekStart(records.household, weekIndex),
    status: 'open',
    budget: 0,
    savedBudget: records.household.savedBudget,
    lines: [
      {
        ...line,
        checked: true,
        ...(bestBefore && { bestBefore }),
        ...(locationId !== undefined && { locationId }),
      },
    ],
    inputVersion: '',
    outcome: null,
    isOffList: true,
    isPutAway: false,
  });
  return recordShop(records, context, list, boughtOn);
}
