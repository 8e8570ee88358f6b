import { loadScenario } from '../../dev/samples/scenarios';
import { FakeStorage } from '../../dev/standIns/FakeStorage';
import { selectReserveSummary } from '../../store/selectors/records';
import { buildItem, createSession, NOW } from '../../test/factories';

const BREAD = {
  name: 'Bread',
  keepsReserve: false,
  shelfLifeMonths: 0.16,
  pantryQty: 3,
};

const closeWeeks = (session, options) =>
  session.actions.closeWeeks({
    expectedCloseCount: session.records.weekCloses.count,
    ...options,
  });

function getStock(session, name = 'Rice') {
  const { pantryQty, reserveQty } = session.getItem(name);
  return [pantryQty, reserveQty];
}

const loadFamily = () => loadScenario('family', new FakeStorage(), NOW);

describe('"We shopped as usual"', () => {
  test('keeps the sample family’s reserve through a forgotten month', async () => {
    const session = await loadFamily();
    const getProgress = () =>
      selectReserveSummary(session.store.getState()).progress;
    const progress = getProgress();
    await session.advanceDays(28);
    await closeWeeks(session, { weekCount: 4, method: 'usual' });
    expect(getProgress()).toBe(progress);
  });

  test('leaves the pantry that the regular lists would have left', async () => {
    const seed = {
      household: { weeklyExtraBudget: 0 },
      items: [{ packSize: 5, weeklyUse: 1.5, buyEvery: 4, reserveQty: 9 }],
    };
    const recorded = await createSession(seed);
    await recorded.simulateWeeks(6);
    const assumed = await createSession(seed);
    await assumed.advanceDays(42);
    await closeWeeks(assumed, { weekCount: 6, method: 'usual' });
    expect(getStock(assumed)).toEqual(getStock(recorded));
  });

  test('records no consumption', async () => {
    const session = await createSession({ items: [{}] });
    await session.advanceDays(7);
    await closeWeeks(session, { method: 'usual' });
    expect(session.records.weekCloses.recent).toMatchObject([
      { wasAssumed: true, entries: [] },
    ]);
  });
});

test.each(['usual', 'away'])(
  'in a catch-up with %s, a week with a shop is closed as normal',
  async method => {
    const session = await createSession({ items: [{}] });
    await session.buyList();
    await session.advanceDays(21);
    await closeWeeks(session, { weekCount: 3, method });
    const { recent } = session.records.weekCloses;
    expect(recent.map(close => close.entries.length)).toEqual([1, 0, 0]);
  },
);

describe('events apply in date order', () => {
  async function confirmAfterFiveWeeks(boughtOn) {
    const session = await createSession({
      household: { weeklyExtraBudget: 4 },
      items: [{ reserveQty: 3 }],
    });
    await session.actions.generateList();
    await session.actions.setAllLinesChecked(true);
    await session.advanceDays(35);
    await session.actions.confirmList(session.records.openList.id, boughtOn);
    return session;
  }

  test.each([
    ['usual', [1, 5]],
    ['stock', [1, 2]],
    ['away', [1, 5]],
  ])('a catch-up with %s leaves today’s shop', async (method, expected) => {
    const session = await confirmAfterFiveWeeks();
    await closeWeeks(session, { weekCount: 5, method });
    expect(getStock(session)).toEqual(expected);
  });

  test('a shop that is dated back is eaten from its week on', async () => {
    const session = await confirmAfterFiveWeeks('2027-01-12');
    await closeWeeks(session, { weekCount: 5, method: 'stock' });
    expect(getStock(session)).toEqual([0, 1]);
  });

  test('a catch-up leaves what a later shop took from the reserve', async () => {
    const session = await createSession({ items: [{ reserveQty: 30 }] });
    await session.advanceDays(14);
    await session.buyList();
    await closeWeeks(session, { weekCount: 2, method: 'usual' });
    expect(getStock(session)).toEqual([1, 29]);
  });

  test('a week does not consume an item that was added after it', async () => {
    const session = await createSession({ items: [{}] });
    await session.advanceDays(7);
    await session.actions.addItems([buildItem({ name: 'Tea' })]);
    await session.closeWeek();
    expect(session.records.weekCloses.recent[0].entries).toHaveLength(1);
  });
});

test('an item that was not used keeps its stock', async () => {
  const session = await createSession({ items: [{ pantryQty: 2 }] });
  const unusedItemIds = new Set([session.getItem('Rice').id]);
  await closeWeeks(session, { unusedItemIds });
  expect(getStock(session)).toEqual([2, 0]);
});

describe('fresh food past its date', () => {
  test('leaves the pantry at the close, and is recorded', async () => {
    const session = await createSession({ items: [BREAD] });
    await session.closeWeek();
    expect(getStock(session, 'Bread')).toEqual([0, 0]);
    expect(session.records.weekCloses.recent[0].discards).toMatchObject([
      { quantity: 2 },
    ]);
  });

  test('stays when the user keeps it', async () => {
    const session = await createSession({ items: [BREAD] });
    const keptItemIds = new Set([session.getItem('Bread').id]);
    await closeWeeks(session, { keptItemIds });
    expect(getStock(session, 'Bread')).toEqual([2, 0]);
  });

  test('returns with an undo', async () => {
    const session = await createSession({ items: [BREAD] });
    await session.closeWeek();
    await session.actions.undoClose();
    expect(getStock(session, 'Bread')).toEqual([3, 0]);
  });

  test.each([
    ['has no shelf life', { shelfLifeMonths: null }],
    ['is in date', { shelfLifeMonths: 1 }],
    ['keeps a reserve', { keepsReserve: true }],
  ])('does not include food that %s', async (_, changes) => {
    const session = await createSession({ items: [{ ...BREAD, ...changes }] });
    await session.closeWeek();
    expect(getStock(session, 'Bread')).toEqual([2, 0]);
  });

  test('does not include food from a later week', async () => {
    const session = await createSession({
      items: [{ ...BREAD, pantryQty: 1 }],
    });
    await session.advanceDays(7);
    await session.actions.addStock(session.getItem('Bread').id, 2, 'pantry');
    await session.advanceDays(6);
    await session.closeWeek();
    expect(getStock(session, 'Bread')).toEqual([2, 0]);
  });

  test('is back on the list after a month away', async () => {
    const session = await loadFamily();
    await session.actions.addStock(session.getItem('Eggs').id, 24, 'pantry');
    await session.advanceDays(28);
    await closeWeeks(session, { weekCount: 4, method: 'away' });
    await session.actions.generateList();
    expect(session.records.openList.lines).toContainEqual(
      expect.objectContaining({ name: 'Eggs', packs: 2 }),
    );
  });
});
