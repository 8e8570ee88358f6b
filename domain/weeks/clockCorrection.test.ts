import { selectWeekStatus } from '../../store/selectors/records';
import { createSession, relaunchSession } from '../../test/factories';
import { importCsv } from '../../test/spreadsheets';
import { getWeekEnd, getWeekStart } from './calendar';
import { MAX_OVERDUE_WEEK_COUNT } from './weekStatus';

const DAYS_PER_YEAR = 364;

const getStatus = session => selectWeekStatus(session.store.getState());

async function setUpOneYearAhead(weekCount = 0) {
  const session = await createSession({ items: [{ reserveQty: 5 }] });
  await session.simulateWeeks(weekCount);
  await session.advanceDays(-DAYS_PER_YEAR);
  return session;
}

test('weeks advance after a setup with the clock a year ahead', async () => {
  const session = await setUpOneYearAhead();
  await session.advanceDays(14);
  expect(getStatus(session).currentWeekIndex).toBe(2);
});

test('weeks continue after those closed with the clock ahead', async () => {
  const session = await setUpOneYearAhead(3);
  await session.advanceDays(7);
  expect(getStatus(session)).toMatchObject({
    currentWeekIndex: 3,
    overdueWeekCount: 0,
    isCalendarWeekClosed: false,
  });
});

test('the week before a correction still has seven days', async () => {
  const { household } = (await setUpOneYearAhead(3)).records;
  expect([getWeekStart(household, 1), getWeekEnd(household, 1)]).toEqual([
    '2027-01-18',
    '2027-01-24',
  ]);
});

test('stock stored with the clock a year ahead gets its true date', async () => {
  const session = await setUpOneYearAhead();
  expect(session.getItem('Rice').reserveBatches).toMatchObject([
    { storedOn: '2026-01-12' },
  ]);
});

test('a correction survives a relaunch', async () => {
  const relaunched = await relaunchSession(await setUpOneYearAhead());
  expect(getWeekStart(relaunched.records.household, 0)).toBe('2026-01-12');
});

test('a clock that is behind for a while changes nothing once it returns', async () => {
  const session = await createSession({ items: [{ reserveQty: 5 }] });
  await session.simulateWeeks(3);
  const { records } = session;
  await session.advanceDays(-20 * DAYS_PER_YEAR);
  await session.advanceDays(20 * DAYS_PER_YEAR);
  expect(session.records).toEqual(records);
});

test('a setup with the clock decades behind leaves a bounded catch-up', async () => {
  const session = await createSession({ items: [{}] });
  await session.advanceDays(27 * DAYS_PER_YEAR);
  expect(getStatus(session).overdueWeekCount).toBe(MAX_OVERDUE_WEEK_COUNT);
});

test('a shop made with the clock a year ahead can be undone after the correction', async () => {
  const session = await createSession({ items: [{}] });
  await session.buyList();
  await session.advanceDays(-DAYS_PER_YEAR);
  expect(await session.actions.undoConfirm()).toBe(true);
});

test('stock stored while the clock was ahead in later use gets its true date', async () => {
  const session = await createSession({ items: [{ reserveQty: 5 }] });
  const closeAway = weekCount =>
    session.actions.closeWeeks({
      expectedCloseCount: session.records.weekCloses.count,
      weekCount,
      method: 'away',
    });
  await session.advanceDays(14 + DAYS_PER_YEAR);
  await closeAway(55);
  await session.actions.addStock(session.getItem('Rice').id, 2, 'reserve');
  await session.advanceDays(-DAYS_PER_YEAR);
  await session.advanceDays(7);
  await closeAway(1);
  await session.advanceDays(1);
  expect(session.getItem('Rice').reserveBatches).toMatchObject([
    { quantity: 5, storedOn: '2027-01-11' },
    { quantity: 2, storedOn: '2027-01-25' },
  ]);
});

describe('redating a setup made with the clock a year behind', () => {
  async function redateAfterOneYear() {
    const session = await createSession({ items: [{ reserveQty: 5 }] });
    await session.advanceDays(DAYS_PER_YEAR + 2);
    await session.actions.addStock(session.getItem('Rice').id, 2, 'reserve');
    await session.actions.redateSetup();
    return relaunchSession(session);
  }

  test('leaves no week to catch up', async () => {
    expect(getStatus(await redateAfterOneYear())).toMatchObject({
      currentWeekIndex: 0,
      overdueWeekCount: 0,
    });
  });

  test('moves only the dates from the wrong clock', async () => {
    const session = await redateAfterOneYear();
    expect(session.getItem('Rice').reserveBatches).toMatchObject([
      { quantity: 5, storedOn: '2028-01-10' },
      { quantity: 2, storedOn: '2028-01-12' },
    ]);
  });

  test('keeps an import undoable', async () => {
    const session = await createSession();
    await importCsv(session, 'Name,Qty\nRice,9 kg');
    await session.advanceDays(DAYS_PER_YEAR);
    await session.actions.redateSetup();
    await session.actions.undoImport();
    expect(session.records.items).toMatchObject([{ reserveQty: 0 }]);
  });

  test('keeps a purchase off the list undoable', async () => {
    const session = await createSession({ items: [{}] });
    const itemId = session.getItem('Rice').id;
    await session.actions.recordPurchase({
      itemId,
      quantity: 4,
      destination: 'reserve',
    });
    await session.advanceDays(DAYS_PER_YEAR);
    await session.actions.redateSetup();
    await session.actions.undoPurchase();
    expect(session.getItem('Rice').reserveQty).toBe(0);
  });
});

test.each([
  ['a short break', 0, 12],
  ['a long break after weeks of use', 5, 52],
])(
  'a setup is not redated after %s',
  async (_, usedWeekCount, gapWeekCount) => {
    const session = await createSession({ items: [{}] });
    await session.simulateWeeks(usedWeekCount);
    await session.advanceDays(7 * gapWeekCount);
    expect(await session.actions.redateSetup()).toBe(false);
  },
);

test('one catch-up of the longest period leaves no week overdue', async () => {
  const session = await createSession({ items: [{ reserveQty: 5 }] });
  await session.advanceDays(3 * DAYS_PER_YEAR);
  await session.actions.closeWeeks({
    expectedCloseCount: 0,
    weekCount: MAX_OVERDUE_WEEK_COUNT,
    method: 'usual',
  });
  expect(getStatus(session).overdueWeekCount).toBe(0);
});
