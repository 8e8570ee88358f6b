import { buildHousehold } from '../test/factories';
import { formatMembers } from './settings';

test.each([
  [{ adults: 1, children: 0, pets: 0 }, '1 adult'],
  [{ adults: 2, children: 3, pets: 1 }, '2 adults, 3 children, 1 pet'],
])('%j is "%s"', (members, expected) => {
  expect(formatMembers(buildHousehold(members))).toBe(expected);
});
