import * as clockCorrection from '../domain/weeks/clockCorrection';
import { buildItem, createSession, relaunchSession } from '../test/factories';

async function createSessionWithFailingWrite() {
  const session = await createSession({ items: [{ reserveQty: 5 }] });
  const failingCallIndex = session.storage.calls.length;
  session.storage.shouldFail = (_, callIndex) => callIndex === failingCallIndex;
  const moveOne = () =>
    session.actions.moveStock(session.getItem('Rice').id, 1, 'pantry');
  return { session, moveOne };
}

test('memory changes before the write finishes', async () => {
  const session = await createSession({ items: [{ reserveQty: 5 }] });
  const saved = session.actions.moveStock(
    session.getItem('Rice').id,
    1,
    'pantry',
  );
  expect(session.getItem('Rice').pantryQty).toBe(1);
  await saved;
});

test('a confirm is one write', async () => {
  const session = await createSession({ items: [{}, { name: 'Oats' }] });
  await session.actions.generateList();
  await session.actions.setAllLinesChecked(true);
  session.storage.calls = [];
  await session.actions.confirmList(session.records.openList.id);
  expect(session.storage.calls).toEqual(['setMany']);
});

test('a failed write is reported', async () => {
  const { session, moveOne } = await createSessionWithFailingWrite();
  expect(await moveOne()).toBe(false);
  expect(session.store.getState().failure).toEqual({ code: 'saveFailed' });
});

test('a failed write returns memory to what is stored', async () => {
  const { session, moveOne } = await createSessionWithFailingWrite();
  const before = session.records;
  await moveOne();
  expect(session.records).toEqual(before);
});

test('an action built on a failed write is dropped with it', async () => {
  const { session, moveOne } = await createSessionWithFailingWrite();
  expect(await Promise.all([moveOne(), moveOne()])).toEqual([false, false]);
  expect((await relaunchSession(session)).getItem('Rice').pantryQty).toBe(0);
});

test('the next action after a failed write is saved', async () => {
  const { session, moveOne } = await createSessionWithFailingWrite();
  await moveOne();
  await moveOne();
  expect((await relaunchSession(session)).getItem('Rice').pantryQty).toBe(1);
});

describe('when a write commits but reports failure', () => {
  async function addOats({ failsReads }) {
    const session = await createSession({ items: [{}] });
    const { storage } = session;
    const setMany = storage.setMany.bind(storage);
    jest.spyOn(storage, 'setMany').mockImplementationOnce(async entries => {
      await setMany(entries);
      storage.shouldFail = () => failsReads;
      throw new Error('Simulated failure after commit');
    });
    const isSaved = await session.actions.addItems([
      buildItem({ name: 'Oats' }),
    ]);
    storage.shouldFail = () => false;
    return { session, isSaved };
  }

  test('the action is reported as saved', async () => {
    expect((await addOats({ failsReads: false })).isSaved).toBe(true);
  });

  test.each([false, true])(
    'later actions agree with storage (reads fail too: %p)',
    async failsReads => {
      const { session } = await addOats({ failsReads });
      await session.actions.addItems([buildItem({ name: 'Lentils' })]);
      await session.actions.addItems([buildItem({ name: 'Salt' })]);
      const { items } = (await relaunchSession(session)).records;
      expect(items).toEqual(session.records.items);
      expect(items.map(item => item.name)).toEqual(
        expect.arrayContaining(['Oats', 'Salt']),
      );
    },
  );
});

test('a calendar correction is calculated once, and saved', async () => {
  const session = await createSession({ items: [{}] });
  const correctCalendarSpy = jest.spyOn(clockCorrection, 'correctCalendar');
  await session.advanceDays(-70);
  expect(correctCalendarSpy).toHaveBeenCalledTimes(1);
  correctCalendarSpy.mockRestore();
  await session.actions.generateList();
  const { household } = (await relaunchSession(session)).records;
  expect(household.weekAnchors.at(-1).isClockCorrection).toBe(true);
});
