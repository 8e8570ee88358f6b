import { createSection, groupBy } from './sections';

test('a section starts with its heading', () => {
  expect(createSection('Dairy', ['Milk'])).toEqual(['Dairy', 'Milk']);
});

test('an empty section has no heading', () => {
  expect(createSection('Dairy', [])).toEqual([]);
});

test('groups are in order of first appearance', () => {
  const groups = groupBy(['rice', 'oats', 'rye'], name => name[0]);

  expect([...groups]).toEqual([
    ['r', ['rice', 'rye']],
    ['o', ['oats']],
  ]);
});
