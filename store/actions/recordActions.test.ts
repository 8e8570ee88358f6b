import { buildEmergencyItem, createSession, TODAY } from '../../test/factories';

test('setStoredWater saves the litres', async () => {
  const session = await createSession();
  await session.actions.setStoredWater(40);
  expect(session.records.household.storedWaterLitres).toBe(40);
});

test('setDailyNeeds saves both needs', async () => {
  const session = await createSession();
  const needs = { adultKcal: 2500, childKcal: 1200 };
  await session.actions.setDailyNeeds(needs);
  expect(session.records.household).toMatchObject(needs);
});

test('setCategoryOrder saves each category once', async () => {
  const session = await createSession();
  await session.actions.setCategoryOrder(['Dairy', 'Grains', 'Dairy']);
  expect(session.records.household.categoryOrder).toEqual(['Dairy', 'Grains']);
});

test('updateItems changes each item', async () => {
  const session = await createSession({ items: [{}, { name: 'Oats' }] });
  await session.actions.updateItems(
    session.records.items.map(({ id }, index) => ({
      itemId: id,
      changes: { packPrice: 5 + index },
    })),
  );
  expect(session.records.items.map(item => item.packPrice)).toEqual([5, 6]);
});

test('discardBatch removes part of a batch', async () => {
  const session = await createSession({ items: [{ reserveQty: 5 }] });
  await session.actions.discardBatch({
    itemId: session.getItem('Rice').id,
    area: 'reserve',
    batchIndex: 0,
    quantity: 2,
  });
  expect(session.getItem('Rice').reserveQty).toBe(3);
});

test('saveUp moves the week’s extra budget to savings', async () => {
  const session = await createSession({ items: [{ packPrice: 35 }] });
  await session.actions.generateList();
  await session.actions.saveUp();
  expect(session.records.household.savedBudget).toBe(20);
});

describe('with an open list', () => {
  async function createListSession() {
    const session = await createSession();
    await session.actions.generateList();
    await session.actions.addOneOffLine('Cake');
    await session.actions.addOneOffLine('Card');
    return session;
  }

  test('removeOneOffLine removes only that line', async () => {
    const session = await createListSession();
    const [cake, card] = session.records.openList.oneOffLines;
    await session.actions.removeOneOffLine(cake.id);
    expect(session.records.openList.oneOffLines).toEqual([card]);
  });

  test('discardList closes the list without a shop', async () => {
    const session = await createListSession();
    await session.actions.discardList();
    expect(session.records).toMatchObject({
      openList: null,
      confirmedLists: { count: 0 },
    });
  });
});

describe('emergency food', () => {
  test('addEmergencyItem appends an entry', async () => {
    const session = await createSession();
    await session.actions.addEmergencyItem(buildEmergencyItem({ units: 3 }));
    expect(session.records.emergencyItems).toMatchObject([{ units: 3 }]);
  });

  test('updateEmergencyItem changes only that entry', async () => {
    const session = await createSession({ emergencyItems: [{}, {}] });
    const [{ id }] = session.records.emergencyItems;
    await session.actions.updateEmergencyItem(id, { units: 2 });
    expect(session.records.emergencyItems).toMatchObject([
      { units: 2 },
      { units: 1 },
    ]);
  });

  test('deleteEmergencyItem marks only that entry as deleted', async () => {
    const session = await createSession({ emergencyItems: [{}, {}] });
    const [first, second] = session.records.emergencyItems;
    await session.actions.deleteEmergencyItem(first.id);
    expect(session.records.emergencyItems).toEqual([
      { ...first, deletedOn: TODAY },
      second,
    ]);
  });
});
