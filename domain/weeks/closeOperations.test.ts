import { selectWeekStatus } from '../../store/selectors/records';
import {
  buildItem,
  createSession,
  relaunchSession,
  TODAY,
} from '../../test/factories';
import { getClosePeriod } from './closePeriod';

const getStatus = session => selectWeekStatus(session.store.getState());
const getWeekStarts = session =>
  session.records.weekCloses.recent.map(close => close.weekStart);

async function createSessionAfterWeeks(weekCount) {
  const session = await createSession({
    items: [{ pantryQty: 1, reserveQty: 13 }],
  });
  await session.advanceDays(7 * weekCount);
  return session;
}

test('a close stores the consumption and the figures after it', async () => {
  const session = await createSessionAfterWeeks(0);
  await session.closeWeek();
  expect(session.records.weekCloses.recent).toMatchObject([
    {
      weekStart: TODAY,
      progress: 0.5,
      everydayWeeks: 13,
      entries: [{ fromPantry: 1, fromReserve: 0, shortfall: 0 }],
    },
  ]);
});

test('a repeated request closes once', async () => {
  const session = await createSessionAfterWeeks(0);
  await session.actions.closeWeeks({ expectedCloseCount: 0 });
  await session.actions.closeWeeks({ expectedCloseCount: 0 });
  expect(session.records.weekCloses.count).toBe(1);
});

test('a close takes the oldest unclosed week', async () => {
  const session = await createSessionAfterWeeks(3);
  await session.closeWeek();
  expect(getWeekStarts(session)).toEqual([TODAY]);
});

test('weeks before the first item are never overdue', async () => {
  const session = await createSession();
  await session.advanceDays(21);
  await session.actions.addItems([buildItem()]);
  expect(getStatus(session).overdueWeekCount).toBe(0);
});

test('the current week counts as closed only after its own close', async () => {
  const session = await createSessionAfterWeeks(1);
  await session.closeWeek();
  expect(getStatus(session).isCalendarWeekClosed).toBe(false);
  await session.closeWeek();
  expect(getStatus(session).isCalendarWeekClosed).toBe(true);
});

test('a second close consumes again under the current week', async () => {
  const session = await createSessionAfterWeeks(0);
  await session.closeWeek();
  await session.closeWeek();
  expect(getWeekStarts(session)).toEqual([TODAY, TODAY]);
  expect(session.getItem('Rice').reserveQty).toBe(12);
});

test.each([
  ['stock', 11],
  ['usual', 13],
  ['away', 13],
])(
  'catching up 3 weeks with method %s leaves a reserve of %p',
  async (method, expected) => {
    const session = await createSessionAfterWeeks(3);
    await session.actions.closeWeeks({
      expectedCloseCount: 0,
      weekCount: 3,
      method,
    });
    expect(getWeekStarts(session)).toEqual([TODAY, '2027-01-18', '2027-01-25']);
    expect(session.getItem('Rice').reserveQty).toBe(expected);
  },
);

test('undoing a catch-up after a relaunch brings back the earlier closes', async () => {
  const session = await createSessionAfterWeeks(12);
  await session.closeWeek();
  await session.actions.closeWeeks({ expectedCloseCount: 1, weekCount: 10 });
  const relaunched = await relaunchSession(session);
  await relaunched.actions.undoClose();
  expect(getWeekStarts(relaunched)).toEqual([TODAY]);
});

test('a close can be undone only once', async () => {
  const session = await createSessionAfterWeeks(1);
  await session.closeWeek();
  await session.closeWeek();
  await session.actions.undoClose();
  expect(await session.actions.undoClose()).toBe(false);
});

test('five weeks can be undone after a price is corrected', async () => {
  const session = await createSessionAfterWeeks(5);
  await session.actions.closeWeeks({ expectedCloseCount: 0, weekCount: 5 });
  await session.actions.setItemPrice(session.getItem('Rice').id, 3);
  await session.actions.undoClose();
  expect(session.getItem('Rice')).toMatchObject({
    pantryQty: 1,
    reserveQty: 13,
    packPrice: 3,
  });
});

describe('an open list with nothing to buy', () => {
  async function createSessionWithEmptyList() {
    const session = await createSession({
      items: [{ pantryQty: 5, reserveQty: 26 }],
    });
    await session.actions.generateList();
    return session;
  }

  test('raises no warning before a close', async () => {
    const { records } = await createSessionWithEmptyList();
    expect(getClosePeriod(records, TODAY).hasOpenList).toBe(false);
  });

  test('is discarded when its week is closed', async () => {
    const session = await createSessionWithEmptyList();
    await session.closeWeek();
    expect(session.records.openList).toBeNull();
  });
});

test('a close keeps an open list that has lines', async () => {
  const session = await createSessionAfterWeeks(0);
  await session.actions.generateList();
  const { openList } = session.records;
  await session.closeWeek();
  expect(session.records.openList).toEqual(openList);
});
