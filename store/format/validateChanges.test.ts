import fc from 'fast-check';
import { z } from 'zod';
import { MAX_STORED_AMOUNT } from '../../domain/limits';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import {
  buildHousehold,
  createSession,
  relaunchSession,
} from '../../test/factories';
import { SampleSession } from '../../dev/samples/SampleSession';
import { FakeStorage } from '../../dev/standIns/FakeStorage';
import { createChangeValidator } from './changeValidator';
import { diffRecords } from './diffRecords';
import { RECORD_KINDS } from './recordKinds';

const YEAR_3000 = new Date(3000, 0, 15);

test.each([
  [
    'scaling weekly use past the limit',
    { weeklyUse: MAX_STORED_AMOUNT },
    ({ actions }) =>
      actions.updateHousehold({ adults: 20 }, { scalesWeeklyUse: true }),
  ],
  [
    'adding stock past the limit',
    { pantryQty: MAX_STORED_AMOUNT },
    session =>
      session.actions.addStock(session.getItem('Rice').id, 1, 'pantry'),
  ],
  [
    'adding stock in the year 3000',
    {},
    async session => {
      session.clock.advanceDays(973 * 366);
      await session.actions.refreshEntitlement();
      return session.actions.addStock(session.getItem('Rice').id, 1, 'reserve');
    },
  ],
])('%s is refused and changes nothing', async (_, item, act) => {
  const session = await createSession({ items: [item] });
  const { items } = session.records;
  expect(await act(session)).toBe(false);
  expect(session.store.getState().failure).toEqual({ code: 'outOfRange' });
  expect((await relaunchSession(session)).records.items).toEqual(items);
});

test('setup in the year 3000 is refused', async () => {
  const session = new SampleSession(new FakeStorage(), YEAR_3000);
  await session.launch();
  expect(await session.actions.setUpHousehold(buildHousehold())).toBe(false);
});

test('only the parts that changed are validated', () => {
  const checkName = jest.fn(() => true);
  const schema = z.object({
    lines: z.array(z.object({ name: z.string().refine(checkName) })),
  });
  const lines = Array.from({ length: 100 }, (_, index) => ({
    name: `line ${index}`,
  }));
  createChangeValidator(schema)(
    { lines: lines.with(5, { name: 'changed' }) },
    { lines },
  );
  expect(checkName).toHaveBeenCalledTimes(1);
});

/** Returns a copy of `value` in which the field that `selectors` lead to is `replacement`. */
function replaceField(value, [selector, ...selectors], replacement) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (selector === undefined || keys.length === 0) return replacement;
  const key = keys[selector % keys.length];
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceField(value[key], selectors, replacement);
  return copy;
}

test('a changed record that passes is one that its whole schema accepts', async () => {
  const session = await createSession({
    items: [{ reserveQty: 3 }],
    emergencyItems: [{}],
  });
  await session.simulateWeeks(2);
  await session.actions.generateList();
  const records = diffRecords(null, session.records);

  fc.assert(
    fc.property(
      fc.constantFrom(...records),
      fc.array(fc.nat(), { minLength: 1, maxLength: 4 }),
      fc.constantFrom(
        null,
        undefined,
        -1,
        7,
        1e13,
        NaN,
        '',
        '3000-01-01',
        [],
        {},
      ),
      ({ kind, value }, selectors, replacement) => {
        const { schema } = RECORD_KINDS[kind];
        const changed = replaceField(value, selectors, replacement);
        const passes = createChangeValidator(schema)(changed, value);
        return !passes || schema.safeParse(changed).success;
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});
