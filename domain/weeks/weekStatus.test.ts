import { loadScenario } from '../../dev/samples/scenarios';
import { FakeStorage } from '../../dev/standIns/FakeStorage';
import { selectWeekStatus } from '../../store/selectors/records';
import { createSession, NOW } from '../../test/factories';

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
  expect(getStatus(session).isCalendarWeekClosed).toBe(true);
});

test('the next week is current once the calendar week is closed', async () => {
  const session = await createSession({ items: [{}] });
  await session.buyList();
  await session.closeWeek();
  expect(getStatus(session)).toMatchObject({
    currentWeekIndex: 1,
    hasShop: false,
  });
});

test('a list made after a close on Sunday is the list of Monday', async () => {
  const generateAfterClose = async dayCount => {
    const session = await loadScenario('family', new FakeStorage(), NOW);
    await session.buyList();
    await session.advanceDays(6);
    await session.closeWeek();
    await session.advanceDays(dayCount);
    await session.actions.generateList();
    const { weekIndex, budget, lines } = session.records.openList;
    return [weekIndex, budget, lines.map(line => [line.name, line.packs])];
  };
  expect(await generateAfterClose(0)).toEqual(await generateAfterClose(1));
});
