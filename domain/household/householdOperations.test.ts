import { createSession } from '../../test/factories';
import { getWeekStart } from '../weeks/calendar';

const ITEMS = [
  { weeklyUse: 1.5 },
  { name: 'Dog food', kind: 'supply', category: 'Pet' },
];
const getWeeklyUses = session =>
  session.records.items.map(item => item.weeklyUse);

test('weekly uses scale with the people, except for pet supplies', async () => {
  const session = await createSession({ items: ITEMS });
  await session.actions.updateHousehold(
    { children: 2 },
    { scalesWeeklyUse: true },
  );
  expect(getWeeklyUses(session)).toEqual([2, 1]);
});

test('weekly uses stay unless scaling is accepted', async () => {
  const session = await createSession({ items: ITEMS });
  await session.actions.updateHousehold({ children: 2 });
  expect(getWeeklyUses(session)).toEqual([1.5, 1]);
});

test('scaling down never removes a weekly use', async () => {
  const session = await createSession({ items: [{ weeklyUse: 0.01 }] });
  await session.actions.updateHousehold(
    { adults: 1, children: 0 },
    { scalesWeeklyUse: true },
  );
  expect(getWeeklyUses(session)).toEqual([0.01]);
});

test('a new week start day applies from the next week', async () => {
  const session = await createSession();
  await session.actions.updateHousehold({ weekStartDay: 6 });
  expect(getWeekStart(session.records.household, 1)).toBe('2027-01-16');
});
