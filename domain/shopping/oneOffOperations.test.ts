import { createSession } from '../../test/factories';
import { calculateListTotals } from './listTotals';

/** The list has one regular line at 2, a checked cake at 12 and an unchecked card without a price. */
async function createListSession() {
  const session = await createSession({
    household: { weeklyExtraBudget: 0 },
    items: [{}],
  });
  const { actions } = session;
  await actions.generateList();
  await actions.addOneOffLine('Cake', 12);
  await actions.addOneOffLine(' Card ');
  const [cake] = session.records.openList.oneOffLines;
  await actions.updateOneOffLine(cake.id, { checked: true });
  return {
    session,
    actions,
    confirmList: () => actions.confirmList(session.records.openList.id),
    getNames: () => session.records.openList.oneOffLines.map(line => line.name),
  };
}

test('one-off lines count in the total', async () => {
  const { session } = await createListSession();
  expect(calculateListTotals(session.records.openList)).toMatchObject({
    totalCost: 14,
    lineCount: 3,
    checkedLineCount: 1,
    unpricedLineCount: 1,
  });
});

test('a confirmed one-off line changes no item and no budget', async () => {
  const { session, confirmList } = await createListSession();
  const { items } = session.records;
  await confirmList();
  expect(session.records.items).toBe(items);
  expect(session.records.household.weekBudgets).toMatchObject([{ spent: 0 }]);
});

test('an unchecked line carries to the next list, past a purchase off the list', async () => {
  const { session, actions, confirmList, getNames } = await createListSession();
  await confirmList();
  await actions.recordPurchase({
    itemId: session.getItem('Rice').id,
    quantity: 1,
    destination: 'pantry',
  });
  await actions.generateList();
  expect(getNames()).toEqual(['Card']);
});

test('the lines of a discarded list carry to the next', async () => {
  const { actions, getNames } = await createListSession();
  await actions.discardList();
  await actions.generateList();
  expect(getNames()).toEqual(['Cake', 'Card']);
});

test('an update keeps the lines', async () => {
  const { actions, getNames } = await createListSession();
  await actions.updateList();
  expect(getNames()).toEqual(['Cake', 'Card']);
});

test('undoing a confirm restores each line once', async () => {
  const { actions, confirmList, getNames } = await createListSession();
  await confirmList();
  await actions.generateList();
  await actions.discardList();
  await actions.undoConfirm();
  expect(getNames()).toEqual(['Cake', 'Card']);
});

test('a blank name is refused', async () => {
  const { actions } = await createListSession();
  expect(await actions.addOneOffLine('  ')).toBe(false);
});
