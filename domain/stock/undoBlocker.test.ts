import { createSession } from '../../test/factories';
import { findCloseUndoBlocker, findConfirmUndoBlocker } from './undoBlocker';

async function createShoppedSession() {
  const session = await createSession({ items: [{}] });
  await session.buyList();
  return session;
}

test('nothing blocks the undo of the latest action', async () => {
  const { records } = await createShoppedSession();
  expect(findConfirmUndoBlocker(records)).toBeNull();
});

test('a later close must be undone before a confirm', async () => {
  const session = await createShoppedSession();
  await session.closeWeek();
  expect(findConfirmUndoBlocker(session.records)).toEqual({
    cause: 'laterAction',
  });
});

test('a later confirm does not block the undo of a close', async () => {
  const session = await createShoppedSession();
  await session.closeWeek();
  await session.buyList();
  expect(findCloseUndoBlocker(session.records)).toBeNull();
});

test('bought stock that was used names its item', async () => {
  const session = await createShoppedSession();
  await session.actions.consumeStock(session.getItem('Rice').id, 1);
  expect(findConfirmUndoBlocker(session.records)).toMatchObject({
    cause: 'stockMissing',
    item: { name: 'Rice' },
  });
});
