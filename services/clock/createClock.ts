import type { Clock } from './Clock';

export function createClock(): Clock {
  return { getNow: () => new Date() };
}
