import { weakMapMemoize } from 'reselect';

const MAX_CACHE_SIZE = 10_000;

/** Memoises a function of primitive arguments, whose cache garbage collection cannot bound. */
export function memoizeByValue<Arguments extends unknown[], Result>(
  calculate: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  return weakMapMemoize(calculate, { maxSize: MAX_CACHE_SIZE });
}

/** As `memoizeByValue` for one string, at the cost of one map lookup. For use in comparators and per-item loops. */
export function memoizeByString<Result extends string | number>(
  calculate: (key: string) => Result,
): (key: string) => Result {
  const resultsByKey = new Map<string, Result>();
  return key => {
    const cachedResult = resultsByKey.get(key);
    if (cachedResult !== undefined) return cachedResult;
    if (resultsByKey.size >= MAX_CACHE_SIZE) resultsByKey.clear();
    const result = calculate(key);
    resultsByKey.set(key, result);
    return result;
  };
}
