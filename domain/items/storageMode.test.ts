import { createSession } from '../../test/factories';
import { planPutAway } from '../shopping/putAwayOperations';
import { toStorageFields } from './itemEditing';

const changeMode = (session, mode) =>
  session.actions.updateItem(session.getItem('Rice').id, toStorageFields(mode));

/** The list has 1 regular and 10 extra packs of rice. */
async function createListSession() {
  const session = await createSession({ items: [{}] });
  await session.actions.generateList();
  return session;
}

test.each(['fresh', 'longTerm'])('%s keeps every batch', async mode => {
  const session = await createSession({
    items: [{ pantryQty: 2, reserveQty: 5 }],
  });
  const { pantryBatches, reserveBatches } = session.getItem('Rice');
  await changeMode(session, mode);
  expect(session.getItem('Rice')).toMatchObject({
    ...toStorageFields(mode),
    pantryBatches,
    reserveBatches,
  });
});

test.each([
  ['fresh', 'regular'],
  ['longTerm', 'extra'],
])('%s keeps only the %s line of two unchecked ones', async (mode, group) => {
  const session = await createListSession();
  await changeMode(session, mode);
  expect(session.records.openList.lines).toMatchObject([{ group }]);
});

test.each(['fresh', 'longTerm'])('%s still buys checked lines', async mode => {
  const session = await createListSession();
  await session.actions.setAllLinesChecked(true);
  await changeMode(session, mode);
  await session.buyList();
  expect(session.getItem('Rice')).toMatchObject({
    pantryQty: 1,
    reserveQty: 10,
  });
});

test.each(['fresh', 'longTerm'])('%s cancels a pending swap', async mode => {
  const reserveBatches = [
    { quantity: 5, storedOn: '2026-01-01', bestBefore: '2027-03-01' },
  ];
  const session = await createSession({
    items: [{ reserveQty: 5, reserveBatches }],
  });
  const getSwaps = () =>
    planPutAway(session.records, session.store.getState().today).swaps;
  await session.buyList();
  expect(getSwaps()).toHaveLength(1);
  await changeMode(session, mode);
  expect(getSwaps()).toEqual([]);
});
