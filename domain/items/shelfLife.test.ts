import { addCalendarDays } from '../common/dates';
import { createBatch, getBestBefore } from '../stock/batches';
import { toMonthCount, toShelfLife } from './shelfLife';

const DAY_COUNTS = Array.from({ length: 29 }, (_, index) => index + 1);

test.each([
  [1, 'day'],
  [5, 'day'],
  [35, 'day'],
  [18, 'month'],
  [30, 'year'],
])('a shelf life of %d %ss reads back as typed', (count, unit) => {
  expect(toShelfLife(toMonthCount({ count, unit }))).toEqual({ count, unit });
});

test('a shelf life in days ends that many days after storing', () => {
  const batch = createBatch(1, '2027-02-10');
  const dates = DAY_COUNTS.map(count =>
    getBestBefore(batch, {
      shelfLifeMonths: toMonthCount({ count, unit: 'day' }),
    }),
  );
  expect(dates).toEqual(
    DAY_COUNTS.map(count => addCalendarDays('2027-02-10', count)),
  );
});
