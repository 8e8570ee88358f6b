import { createSearchPredicate, normalizeText } from './text';

test.each(['creme', 'CRÈME', 'fraiche creme', '  crem '])(
  'the query %p finds "Crème fraîche"',
  query => {
    expect(createSearchPredicate(query)(normalizeText('Crème fraîche'))).toBe(
      true,
    );
  },
);

test('a query needs every word to match', () => {
  expect(createSearchPredicate('brown rice')('white rice')).toBe(false);
});

test('a typographic apostrophe equals a straight one', () => {
  expect(normalizeText('Baker’s yeast')).toBe("baker's yeast");
});

test.each([
  ['soaps', 'bar soap', true],
  ['tomatoes', 'tomato', true],
  ['tomatoes', 'tomato, chopped', true],
  ['berry', 'blueberries', true],
  ['loaves', 'white loaf', true],
  ['peas', 'peanut butter', false],
  ['pas', 'paper towels', false],
  ['(2', 'rice (2 kg)', true],
])('the query %p against %p gives %p', (query, text, expected) => {
  expect(createSearchPredicate(query)(text)).toBe(expected);
});
