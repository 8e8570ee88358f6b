import { createClock } from './createClock';

it('reads the system time on each call', () => {
  jest.useFakeTimers({ now: 0 });
  const clock = createClock();
  jest.setSystemTime(1000);
  expect(clock.getNow()).toEqual(new Date(1000));
});
