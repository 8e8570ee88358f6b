import { memoizeByString } from './memoize';

test('memoizeByString calculates each key once, including a falsy result', () => {
  const getLength = jest.fn(text => text.length);
  const getCachedLength = memoizeByString(getLength);
  expect(['', 'ab', '', 'ab'].map(getCachedLength)).toEqual([0, 2, 0, 2]);
  expect(getLength).toHaveBeenCalledTimes(2);
});
