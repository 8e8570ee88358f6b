import { selectWeekStatus } from '../../store/selectors/records';
import { createSession } from '../../test/factories';

const getStatus = session => selectWeekStatus(session.store.getState());

/** Closes week 0, then shops on the first day of week 1. */
async function shopInSecondWeek() {
  const session = await createSession({ items: [{ weeklyUse: 5 }] });
  await session.simulateWeeks(1);
  await session.buyList();
  return session;
}

test('a date that moves back a day does not renew the budget', async () => {
  const session = await shopInSecondWeek();
  await session.advanceDays(-1);
  await session.actions.generateList();
  expect(session.records.openList).toMatchObject({ weekIndex: 1, budget: 0 });
});

test('a close on a date that moved back a day does not reopen the later week', async () => {
  const session = await shopInSecondWeek();
  await session.closeWeek();
  await session.advanceDays(-1);
  await session.closeWeek();
  await session.advanceDays(1);
  expect(getStatus(session).isCurrentWeekClosed).toBe(true);
});

test('the calendar decides again after a clock that was far ahead is corrected', async () => {
  const session = await createSession({ items: [{}] });
  await session.advanceDays(700);
  await session.buyList();
  await session.advanceDays(-700);
  expect(getStatus(session).currentWeekIndex).toBe(0);
});
