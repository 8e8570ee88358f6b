import { findShopDateError } from './shopDate';

test.each([
  ['2027-02-10', null],
  ['2027-02-11', 'inFuture'],
  ['2027-01-04', null],
  ['2027-01-03', 'beforeList'],
])(
  'on 10 February, a list of 11 January dated %s has the error %p',
  (boughtOn, expected) => {
    const list = { weekStart: '2027-01-11' };
    expect(findShopDateError(list, boughtOn, '2027-02-10')).toBe(expected);
  },
);
