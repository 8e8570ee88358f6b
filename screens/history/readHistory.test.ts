import fc from 'fast-check';
import { groupByWeek } from '../../domain/weeks/history';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { createHistoryPager, readHistoryWeek } from './readHistory';

function createLog(weekIndexes) {
  const log = {
    entries: weekIndexes.map((weekIndex, id) => ({ weekIndex, id })),
    count: weekIndexes.length,
    readEntryCount: 0,
    async read(startIndex, endIndex) {
      log.readEntryCount += endIndex - startIndex;
      return log.entries.slice(startIndex, endIndex);
    },
  };
  return log;
}

function createWeeklySource(weekCount) {
  const weekIndexes = Array.from({ length: weekCount }, (_, index) => index);
  return { lists: createLog(weekIndexes), closes: createLog(weekIndexes) };
}

const countReadEntries = ({ lists, closes }) =>
  lists.readEntryCount + closes.readEntryCount;

const logArbitrary = fc
  .array(fc.nat(30), { maxLength: 60, size: 'max' })
  .map(weekIndexes =>
    createLog(weekIndexes.sort((left, right) => left - right)),
  );
const sourceArbitrary = fc.record({
  lists: logArbitrary,
  closes: logArbitrary,
});

test.each([6, 520])(
  'the first page of %p weeks reads 12 entries',
  async weekCount => {
    const source = createWeeklySource(weekCount);
    await createHistoryPager(source)(5);
    expect(countReadEntries(source)).toBe(12);
  },
);

test('paging to the first week reads each entry once', async () => {
  const source = createWeeklySource(50);
  const readPage = createHistoryPager(source);
  await readPage(5);
  expect((await readPage(50)).hasEarlierWeeks).toBe(false);
  expect(countReadEntries(source)).toBe(100);
});

test('a page holds the newest weeks, each complete', () =>
  fc.assert(
    fc.asyncProperty(
      sourceArbitrary,
      fc.integer({ min: 1, max: 35 }),
      async (source, minWeekCount) => {
        const allWeeks = groupByWeek(
          source.lists.entries,
          source.closes.entries,
        );
        const { weeks, hasEarlierWeeks } =
          await createHistoryPager(source)(minWeekCount);
        expect(weeks).toEqual(
          allWeeks.slice(0, Math.max(minWeekCount, weeks.length)),
        );
        expect(hasEarlierWeeks).toBe(weeks.length < allWeeks.length);
      },
    ),
    PROPERTY_OPTIONS,
  ));

test('a week is found with all of its entries', () =>
  fc.assert(
    fc.asyncProperty(sourceArbitrary, fc.nat(31), async (source, weekIndex) => {
      const isInWeek = entry => entry.weekIndex === weekIndex;
      expect(await readHistoryWeek(source, weekIndex)).toEqual({
        weekIndex,
        lists: source.lists.entries.filter(isInWeek),
        closes: source.closes.entries.filter(isInWeek),
      });
    }),
    PROPERTY_OPTIONS,
  ));

test('finding one of 520 weeks reads at most 24 entries', async () => {
  const source = createWeeklySource(520);
  await readHistoryWeek(source, 123);
  expect(countReadEntries(source)).toBeLessThanOrEqual(24);
});
