import { countFreeDaysLeft } from './access';

test.each([
  [null, 7],
  ['2027-01-11T11:59:00Z', 7],
  ['2027-01-13T12:00:00Z', 5],
  ['2027-01-18T11:59:00Z', 1],
  ['2027-02-01T00:00:00Z', 0],
])('at %s, %i free days are left', (latestSeenAt, expected) => {
  const firstSetupAt = '2027-01-11T12:00:00Z';
  expect(
    countFreeDaysLeft({ entitlement: null, firstSetupAt, latestSeenAt }),
  ).toBe(expected);
});
