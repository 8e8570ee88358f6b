import {
  buildItem,
  createSession,
  relaunchSession,
} from '../../test/factories';
import { exportRows, importRows } from '../../test/spreadsheets';
import { countPacksToGoal, getCoverage, getReserveGoal } from '../reserve/goal';
import { convertItem } from './unitChange';

const SIX_MONTHS = { targetMonths: 6 };
const RICE_AT_GOAL = { unit: 'lb', packSize: 5, weeklyUse: 2, reserveQty: 52 };

describe('52 lb at its goal, changed to kilograms', () => {
  async function convertRice() {
    const session = await createSession({
      household: SIX_MONTHS,
      items: [RICE_AT_GOAL],
    });
    await session.actions.updateItem(session.getItem('Rice').id, {
      unit: 'kg',
    });
    return session;
  }

  test('stays at its goal with the same stock, also after a relaunch', async () => {
    const rice = (await relaunchSession(await convertRice())).getItem('Rice');
    expect(rice.reserveQty).toBeCloseTo(23.5868, 4);
    expect(getCoverage(rice, SIX_MONTHS)).toBe(1);
  });

  test('gets no extra pack on the list', async () => {
    const session = await convertRice();
    await session.actions.generateList();
    const groups = session.records.openList.lines.map(line => line.group);
    expect(groups).toEqual(['regular']);
  });

  test.each([
    [{ packSize: 10 }, 23.5868],
    [{ weeklyUse: 1 }, 26],
    [{ keepsReserve: false }, 0],
    [{ isLongTerm: true, longTermGoal: 40 }, 40],
  ])('has after the edit %j a goal of %p', async (changes, expectedGoal) => {
    const session = await convertRice();
    await session.actions.updateItem(session.getItem('Rice').id, changes);
    expect(getReserveGoal(session.getItem('Rice'), SIX_MONTHS)).toBeCloseTo(
      expectedGoal,
      4,
    );
  });
});

test('26 lb stays at its goal after an import in kilograms is undone', async () => {
  const session = await createSession({
    household: SIX_MONTHS,
    items: [{ unit: 'lb', reserveQty: 26 }],
  });
  const [row] = exportRows(session);
  await importRows(session, [{ ...row, Unit: 'kg' }]);
  expect(session.getItem('Rice').unit).toBe('kg');
  await session.actions.undoImport();
  expect(session.getItem('Rice')).toMatchObject({ unit: 'lb', weeklyUse: 1 });
  expect(countPacksToGoal(session.getItem('Rice'), SIX_MONTHS)).toBe(0);
});

test('a weekly use that is raised with the unit change raises the goal', async () => {
  const session = await createSession({ items: [RICE_AT_GOAL] });
  const changes = { unit: 'kg', weeklyUse: 1 };
  await session.actions.updateItem(session.getItem('Rice').id, changes);
  expect(getReserveGoal(session.getItem('Rice'), SIX_MONTHS)).toBe(26);
});

test.each([
  ['an empty reserve', { packSize: 1, weeklyUse: 2.3 }, 60],
  ['a long-term goal', { isLongTerm: true, longTermGoal: 100 }, 100],
  ['a shelf-life limit', { weeklyUse: 0.25, shelfLifeMonths: 2.1 }, 1],
])('%s needs the same packs in kilograms', (_, fields, expectedCount) => {
  const item = buildItem({ unit: 'lb', ...fields });
  const packCounts = [item, convertItem(item, { unit: 'kg' })].map(version =>
    countPacksToGoal(version, SIX_MONTHS),
  );
  expect(packCounts).toEqual([expectedCount, expectedCount]);
});
