import {
  buildItem,
  createSession,
  relaunchSession,
} from '../../test/factories';
import { getListInputVersion } from '../shopping/shoppingList';

async function deleteRiceFromOpenList() {
  const session = await createSession({
    items: [{ reserveQty: 3 }, { name: 'Oats' }],
  });
  await session.actions.generateList();
  await session.actions.setAllLinesChecked(true);
  const { openList } = session.records;
  const rice = session.getItem('Rice');
  await session.actions.deleteItem(rice.id);
  return { session, rice, priorList: openList };
}

function isListCurrent({ openList, items, household }) {
  return openList.inputVersion === getListInputVersion(items, household);
}

test('undoing a deletion restores the item and its checked lines', async () => {
  const { session, rice, priorList } = await deleteRiceFromOpenList();
  await session.actions.restoreItem(rice.id, priorList);
  const relaunched = await relaunchSession(session);
  expect(relaunched.getItem('Rice')).toEqual(rice);
  expect(relaunched.records.openList).toEqual(priorList);
});

test('a second undo changes nothing', async () => {
  const { session, rice, priorList } = await deleteRiceFromOpenList();
  await session.actions.restoreItem(rice.id, priorList);
  await session.actions.restoreItem(rice.id, priorList);
  expect(session.records.openList).toEqual(priorList);
});

test('an undo after the list was confirmed restores only the item', async () => {
  const { session, rice, priorList } = await deleteRiceFromOpenList();
  await session.buyList();
  await session.actions.restoreItem(rice.id, priorList);
  expect(session.getItem('Rice')).toMatchObject({
    archived: false,
    reserveQty: 3,
  });
  expect(session.records.openList).toBeNull();
});

test('restoring an item without its lines makes the open list out of date', async () => {
  const { session, rice } = await deleteRiceFromOpenList();
  await session.actions.restoreItem(rice.id);
  expect(isListCurrent(session.records)).toBe(false);
});

test('an item whose name has been reused is not restored', async () => {
  const { session, rice } = await deleteRiceFromOpenList();
  await session.actions.addItems([buildItem({ name: 'rice' })]);
  expect(await session.actions.restoreItem(rice.id)).toBe(false);
  expect(session.store.getState().failure.code).toBe('duplicateName');
});
