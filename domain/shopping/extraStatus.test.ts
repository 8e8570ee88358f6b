import { buildHousehold, buildItem } from '../../test/factories';
import { getExtraStatus } from './extraStatus';

test.each([
  ['available', {}, 20, 0.01],
  ['budgetSpent', {}, 20, 0],
  ['zeroBudget', {}, 0, 0],
  ['goalReached', { reserveQty: 26 }, 20, 20],
  ['goalReached', { reserveQty: 26 }, 0, 0],
  ['noGoal', { keepsReserve: false }, 20, 20],
  ['noGoal', { weeklyUse: 0 }, 20, 20],
])(
  'returns %s for item %j, a budget of %d and %d remaining',
  (expected, overrides, weeklyExtraBudget, remainingBudget) => {
    const household = buildHousehold({ weeklyExtraBudget });
    const items = [buildItem(overrides)];
    expect(getExtraStatus(items, household, remainingBudget)).toBe(expected);
  },
);
