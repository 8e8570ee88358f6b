import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../test/arbitraries';
import { buildHousehold, TODAY } from '../../test/factories';
import {
  findWeekStart,
  getWeekEnd,
  getWeekIndex,
  getWeekStart,
  reanchorWeeks,
  getWeekStartChangeDate,
} from './calendar';
import { addCalendarDays } from '../common/dates';

const WEDNESDAY = 3;

function changeWeekStartDay(household, weekStartDay, today) {
  return {
    ...household,
    weekStartDay,
    weekAnchors: reanchorWeeks(household, weekStartDay, today),
  };
}

test.each([
  ['2025-03-18', '2025-03-12'],
  ['2025-03-19', '2025-03-19'],
])('with Wednesday weeks, %s is in the week of %s', (date, expected) => {
  expect(findWeekStart(date, WEDNESDAY)).toBe(expected);
});

test.each([
  ['2027-01-11', 0],
  ['2027-01-17', 0],
  ['2027-01-18', 1],
  ['2028-01-10', 52],
  ['2026-12-01', 0],
])('%s is in week %p after setup on 11 January 2027', (date, expected) => {
  expect(getWeekIndex(buildHousehold(), date)).toBe(expected);
});

test('a two-week cycle due on 21 December 2026 is next due on 4 January 2027', () => {
  const household = buildHousehold({ createdAt: '2026-12-07T20:00:00.000Z' });
  const weekIndexes = ['2026-12-21', '2026-12-28', '2027-01-04'].map(date =>
    getWeekIndex(household, date),
  );
  expect(weekIndexes).toEqual([2, 3, 4]);
});

test('changing Monday to Wednesday on a Tuesday lengthens the current week', () => {
  const household = changeWeekStartDay(
    buildHousehold(),
    WEDNESDAY,
    '2027-01-12',
  );
  expect([getWeekStart(household, 0), getWeekEnd(household, 0)]).toEqual([
    '2027-01-11',
    '2027-01-19',
  ]);
});

test('changing the week start day and changing it back keeps the weeks', () => {
  const changed = changeWeekStartDay(buildHousehold(), 5, TODAY);
  const restored = changeWeekStartDay(changed, 1, TODAY);
  expect(getWeekStart(restored, 1)).toBe('2027-01-18');
});

test('changes of the week start day neither skip nor repeat a week', () => {
  const dailyChoices = fc.array(fc.option(fc.nat(6), { freq: 2 }), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(dailyChoices, choices => {
      let household = buildHousehold();
      let previousIndex = 0;
      choices.forEach((weekStartDay, dayIndex) => {
        const today = addCalendarDays(TODAY, dayIndex);
        const weekIndex = getWeekIndex(household, today);
        if (weekStartDay !== null)
          household = changeWeekStartDay(household, weekStartDay, today);
        expect(getWeekIndex(household, today)).toBe(weekIndex);
        expect([0, 1]).toContain(weekIndex - previousIndex);
        previousIndex = weekIndex;
      });
    }),
    PROPERTY_OPTIONS,
  );
});

describe('getWeekStartChangeDate', () => {
  const household = buildHousehold();
  const changedHousehold = buildHousehold({
    weekStartDay: 6,
    weekAnchors: reanchorWeeks(household, 6, TODAY),
  });

  test('an unchanged day has no change date', () => {
    expect(getWeekStartChangeDate(household, 1, TODAY)).toBeNull();
  });

  test('a change from Monday to Saturday applies on the next Saturday', () => {
    expect(getWeekStartChangeDate(household, 6, TODAY)).toBe('2027-01-16');
  });

  test.each([
    ['2027-01-15', '2027-01-16'],
    ['2027-01-16', null],
  ])('on %s, the date of a saved change is %s', (today, expected) => {
    expect(getWeekStartChangeDate(changedHousehold, 6, today)).toBe(expected);
  });
});
