import { buildItem, createSession } from '../../test/factories';
import { calculateConsumption, findItemsToCorrect } from './weekClose';

test.each([
  [2, 3, { fromPantry: 1, fromReserve: 0, shortfall: 0 }],
  [0.5, 3, { fromPantry: 0.5, fromReserve: 0.5, shortfall: 0 }],
  [0.1, 0.2, { fromPantry: 0.1, fromReserve: 0.2, shortfall: 0.7 }],
])('pantry %p and reserve %p give %j', (pantryQty, reserveQty, expected) => {
  expect(calculateConsumption(buildItem({ pantryQty, reserveQty }))).toEqual(
    expected,
  );
});

describe('findItemsToCorrect', () => {
  async function closeWeeksOnReserve(closeCount) {
    const session = await createSession({ items: [{ reserveQty: 2 }] });
    for (let index = 0; index < closeCount; index++) await session.closeWeek();
    return session;
  }
  const findNames = ({ records }) =>
    findItemsToCorrect(records.items, records.weekCloses.recent).map(
      item => item.name,
    );

  test('finds an item after three closes that exceed its pantry', async () => {
    expect(findNames(await closeWeeksOnReserve(3))).toEqual(['Rice']);
  });

  test('finds nothing after two', async () => {
    expect(findNames(await closeWeeksOnReserve(2))).toEqual([]);
  });

  test.each([{ weeklyUse: 0.5 }, { pantryQty: 4 }])(
    'drops an item corrected with %j',
    async changes => {
      const session = await closeWeeksOnReserve(3);
      await session.actions.updateItem(session.getItem('Rice').id, changes);
      expect(findNames(session)).toEqual([]);
    },
  );
});
