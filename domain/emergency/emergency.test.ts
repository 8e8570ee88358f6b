import {
  buildEmergencyItem,
  buildHousehold,
  TODAY,
} from '../../test/factories';
import { toCalendarDate } from '../common/dates';
import {
  calculateEmergencyDays,
  findNextExpiryDecrease,
  isExpiringSoon,
} from './emergency';

const household = buildHousehold({ pets: 2 });

test('a kit for 4 people and 30 days lasts 3 people 40 days, whatever the pets', () => {
  expect(calculateEmergencyDays([buildEmergencyItem()], household, TODAY)).toBe(
    40,
  );
});

test.each([
  [new Date(2027, 2, 10, 23, 59), 40],
  [new Date(2027, 2, 11, 0, 0), 0],
])('at %s a kit that expires on 10 March counts %p days', (now, expected) => {
  const kit = buildEmergencyItem({ expires: '2027-03-10' });
  expect(calculateEmergencyDays([kit], household, toCalendarDate(now))).toBe(
    expected,
  );
});

test.each([
  ['2027-01-10', false],
  ['2027-01-11', true],
  ['2027-03-12', true],
  ['2027-03-13', false],
  [null, false],
])('on 11 January an expiry of %p is soon: %p', (expires, expected) => {
  expect(isExpiringSoon(buildEmergencyItem({ expires }), TODAY)).toBe(expected);
});

test('the total drops on the day after the next expiry', () => {
  const entries = [
    buildEmergencyItem({ expires: '2030-01-01' }),
    buildEmergencyItem({
      name: 'MRE',
      peoplePerUnit: 2,
      daysPerUnit: 6,
      expires: '2027-03-01',
    }),
  ];
  expect(findNextExpiryDecrease(entries, household, TODAY)).toEqual({
    date: '2027-03-02',
    days: 40,
  });
});

test('an expiry that leaves the whole days unchanged is not a decrease', () => {
  const bar = buildEmergencyItem({
    name: 'Bar',
    peoplePerUnit: 1,
    daysPerUnit: 1,
    expires: '2027-03-01',
  });
  expect(
    findNextExpiryDecrease([buildEmergencyItem(), bar], household, TODAY),
  ).toBeNull();
});

test('entries that expire on one date leave the total together', () => {
  const entries = ['2027-03-01', '2027-03-01', '2027-04-01'].map(expires =>
    buildEmergencyItem({ expires }),
  );
  expect(findNextExpiryDecrease(entries, household, TODAY)).toEqual({
    date: '2027-03-02',
    days: 40,
  });
});
