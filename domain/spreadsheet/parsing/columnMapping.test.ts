import { assignField } from './columnMapping';

test('assigning a field removes it from its previous column', () => {
  expect(assignField(['name', 'quantity', null], 2, 'quantity')).toEqual([
    'name',
    null,
    'quantity',
  ]);
});

test('assigning null leaves the other columns unchanged', () => {
  expect(assignField(['name', 'quantity', null], 1, null)).toEqual([
    'name',
    null,
    null,
  ]);
});
