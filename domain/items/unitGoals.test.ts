import fc from 'fast-check';
import {
  createDecimalArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/arbitraries';
import {
  buildItem,
  createSession,
  relaunchSession,
} from '../../test/factories';
import { exportRows, importRows } from '../../test/spreadsheets';
import {
  addDecimals,
  multiplyDecimal,
  subtractToZero,
} from '../common/decimal';
import { TARGET_MONTHS } from '../household/household';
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
    expect(rice.reserveQty).toBe(23.59);
    expect(getCoverage(rice, SIX_MONTHS)).toBe(1);
  });

  test('gets no extra pack on the list', async () => {
    const session = await convertRice();
    await session.actions.generateList();
    const groups = session.records.openList.lines.map(line => line.group);
    expect(groups).toEqual(['regular']);
  });

  test.each([
    [{ packSize: 10 }, 23.59],
    [{ weeklyUse: 1 }, 26],
    [{ keepsReserve: false }, 0],
    [{ isLongTerm: true, longTermGoal: 40 }, 40],
  ])('has after the edit %j a goal of %p', async (changes, expectedGoal) => {
    const session = await convertRice();
    await session.actions.updateItem(session.getItem('Rice').id, changes);
    expect(getReserveGoal(session.getItem('Rice'), SIX_MONTHS)).toBe(
      expectedGoal,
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

test('no series of unit changes alters the packs to the goal at any target', () =>
  fc.assert(
    fc.property(
      fc.shuffledSubarray(['g', 'kg', 'oz', 'lb', 'can'], { minLength: 2 }),
      fc.record({
        packSize: createDecimalArbitrary(25, 5000),
        weeklyUse: createDecimalArbitrary(25, 5000),
        buyEvery: fc.constantFrom(1, 2, 4),
        shelfLifeMonths: fc.constantFrom(null, 3, 12),
        isLongTerm: fc.boolean(),
        longTermGoal: createDecimalArbitrary(100, 50000),
      }),
      fc.integer({ min: 0, max: 60 }),
      fc.constantFrom(0, 0.01, 0.2),
      ([unit, ...nextUnits], fields, missingPackCount, surplus) => {
        // Rounding matters most when the reserve is a whole number of packs from the goal.
        const goal = getReserveGoal(buildItem(fields), SIX_MONTHS);
        const missing = multiplyDecimal(fields.packSize, missingPackCount);
        const reserveQty = addDecimals(subtractToZero(goal, missing), surplus);
        const countPacks = item =>
          TARGET_MONTHS.map(targetMonths =>
            countPacksToGoal(item, { targetMonths }),
          );
        let item = buildItem({ ...fields, unit, reserveQty });
        const expectedCounts = countPacks(item);
        for (const nextUnit of nextUnits) {
          item = convertItem(item, { unit: nextUnit });
          expect(countPacks(item)).toEqual(expectedCounts);
        }
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  ));
