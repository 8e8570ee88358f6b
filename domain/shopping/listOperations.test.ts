import { createSession, TODAY } from '../../test/factories';
import { calculateBudgetUse, calculateListTotals } from './listTotals';
import { getCurrentBudget, isListOutdated } from './listOperations';

const getUsedBudget = ({ records }) =>
  calculateBudgetUse(records.openList.lines, getCurrentBudget(records, TODAY))
    .usedBudget;

async function createListSession(options = {}) {
  const session = await createSession({ items: [{}], ...options });
  await session.actions.generateList();
  const getKey = (group, name = 'Rice') =>
    `${group}:${session.getItem(name).id}`;
  const describeLines = () =>
    session.records.openList.lines.map(
      line =>
        `${line.group} ${line.name} ×${line.boughtPacks}${line.checked ? ' ✓' : ''}`,
    );
  return { session, actions: session.actions, getKey, describeLines };
}

test('a second list is refused while one is open', async () => {
  const { actions } = await createListSession();
  expect(await actions.generateList()).toBe(false);
});

test('checking the second of three lines keeps the order', async () => {
  const { actions, getKey, describeLines } = await createListSession({
    household: { weeklyExtraBudget: 0 },
    items: [{ name: 'Oats' }, { name: 'Pasta' }, {}],
  });
  await actions.setLineChecked(getKey('regular', 'Pasta'), true);
  expect(describeLines()).toEqual([
    'regular Oats ×1',
    'regular Pasta ×1 ✓',
    'regular Rice ×1',
  ]);
});

test('lowering bought packs from 3 to 1 uses 2 of a budget of 10', async () => {
  const { session, actions, getKey } = await createListSession({
    household: { weeklyExtraBudget: 10 },
    items: [{ reserveQty: 23 }],
  });
  await actions.setBoughtPacks(getKey('extra'), 1);
  expect(getUsedBudget(session)).toBe(2);
});

test('the totals count the lines without a price', async () => {
  const { session } = await createListSession({ items: [{ packPrice: 0 }] });
  expect(calculateListTotals(session.records.openList)).toMatchObject({
    totalCost: 0,
    unpricedLineCount: 1,
  });
});

test('an item change marks the list outdated and leaves its lines as built', async () => {
  const { session, actions } = await createListSession();
  await actions.updateItem(session.getItem('Rice').id, { packPrice: 4 });
  expect(isListOutdated(session.records)).toBe(true);
  expect(session.records.openList.lines[0].packPrice).toBe(2);
});

test('editing a line does not mark the list outdated', async () => {
  const { session, actions, getKey } = await createListSession();
  await actions.setBoughtPacks(getKey('extra'), 1);
  expect(isListOutdated(session.records)).toBe(false);
});

test('updating keeps checks and edits, and spends the rest of the budget', async () => {
  const { actions, getKey, describeLines } = await createListSession({
    items: [{}, { name: 'Oats' }],
  });
  await actions.setLineChecked(getKey('regular'), true);
  await actions.setBoughtPacks(getKey('extra'), 2);
  await actions.updateList();
  expect(describeLines()).toEqual([
    'regular Oats ×1',
    'regular Rice ×1 ✓',
    'extra Oats ×8',
    'extra Rice ×2',
  ]);
});

test('a removed line stays off the list after an update', async () => {
  const { actions, getKey, describeLines } = await createListSession();
  await actions.removeLine(getKey('extra'));
  await actions.updateList();
  expect(describeLines()).toEqual(['regular Rice ×1']);
});

test('a line added by hand survives an update', async () => {
  const { session, actions, describeLines } = await createListSession({
    items: [{ pantryQty: 5, reserveQty: 26 }],
  });
  await actions.addLine(session.getItem('Rice').id, 'regular');
  await actions.updateList();
  expect(describeLines()).toEqual(['regular Rice ×1']);
});

test('correcting a price updates the item and its lines without rebuilding', async () => {
  const { session, actions } = await createListSession();
  await actions.setItemPrice(session.getItem('Rice').id, 2.5);
  expect(session.getItem('Rice').packPrice).toBe(2.5);
  expect(calculateListTotals(session.records.openList)).toMatchObject({
    regularCost: 2.5,
    extraCost: 25,
  });
});

test('a first price brings a skipped item into the extra group', async () => {
  const { session, actions, describeLines } = await createListSession({
    items: [{ packPrice: 0 }],
  });
  await actions.setItemPrice(session.getItem('Rice').id, 5);
  expect(describeLines()).toEqual(['regular Rice ×1', 'extra Rice ×4']);
});
