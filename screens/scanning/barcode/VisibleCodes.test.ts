import { VISIBILITY_TIMEOUT_MS, VisibleCodes } from './VisibleCodes';

const OATS = { barcode: '5012345678900', bestBefore: null };
const RICE = { barcode: '96385074', bestBefore: null };
const DATED_OATS = { ...OATS, bestBefore: '2028-03-31' };

let visibleCodes;
const recordCodes = (...codes) =>
  codes.map(code => visibleCodes.recordCode(code));

beforeEach(() => {
  jest.useFakeTimers();
  visibleCodes = new VisibleCodes();
});
afterEach(() => jest.useRealTimers());

test('a code that stays in view is one pack', () => {
  visibleCodes.recordCode(OATS);
  for (let second = 0; second < 60; second++) {
    jest.advanceTimersByTime(1000);
    expect(visibleCodes.recordCode(OATS)).toBe('repeat');
  }
});

test('a code that leaves and returns is another pack', () => {
  visibleCodes.recordCode(OATS);
  jest.advanceTimersByTime(VISIBILITY_TIMEOUT_MS);
  expect(visibleCodes.recordCode(OATS)).toBe('newPack');
});

test('two products in view count once each', () => {
  expect(recordCodes(OATS, RICE, OATS, RICE)).toEqual([
    'newPack',
    'newPack',
    'repeat',
    'repeat',
  ]);
});

test('the two codes of one pack count once, in either order', () => {
  expect(recordCodes(OATS, DATED_OATS, OATS, DATED_OATS)).toEqual([
    'newPack',
    'newDate',
    'repeat',
    'repeat',
  ]);
});

test('a second date is another pack', () => {
  const laterOats = { ...OATS, bestBefore: '2028-06-30' };
  expect(recordCodes(DATED_OATS, laterOats)).toEqual(['newPack', 'newPack']);
});

test('a code that is still in view after a pause is the same pack', () => {
  visibleCodes.recordCode(OATS);
  visibleCodes.pauseTimeouts();
  jest.advanceTimersByTime(60_000);
  visibleCodes.resumeTimeouts();
  jest.advanceTimersByTime(2000);
  expect(visibleCodes.recordCode(OATS)).toBe('repeat');
});
