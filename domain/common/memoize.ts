import { weakMapMemoize } from 'reselect';

const MAX_CACHE_SIZE = 10_000;

/** Memoises a function of primitive arguments, whose cache garbage collection cannot bound. */
export function memoizeByValue<Arguments extends unknown[], Result>(
  calculate: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  return weakMapMemoize(calculate, { maxSize: MAX_CACHE_SIZE });
}
