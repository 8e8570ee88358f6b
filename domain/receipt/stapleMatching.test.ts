import { isPreselected, matchReceiptLines } from './matchReceiptLines';

const OATS = { id: 'oats', name: 'Rolled oats', unit: 'lb', packSize: 20 };
const STAPLE = {
  id: 'staple',
  name: 'Long-term oats',
  catalogKey: 'long-term-oats',
  unit: 'lb',
  packSize: 4,
  packPrice: 5,
};

function findMatchedId(line, items, listedIds) {
  const [match] = matchReceiptLines([line], items, {}, new Set(listedIds));
  return isPreselected(match) ? match.itemId : null;
}

test.each(['Long-term oats', 'Langzeit-Haferflocken'])(
  'the staple %s is matched by the name of its food',
  name => {
    expect(findMatchedId('OATS 4.80', [{ ...STAPLE, name }], [])).toBe(
      'staple',
    );
  },
);

test.each([
  ['QUAKER OATS 4LB 4.80', ['oats', 'staple'], 'staple'],
  ['QUAKER OATS 3 @ 5.00 15.00', ['oats', 'staple'], 'staple'],
  ['QUAKER OATS 4.80', ['staple'], 'staple'],
  ['QUAKER OATS 20LB 24.00', ['staple'], 'oats'],
  ['QUAKER OATS 4.80', ['oats', 'staple'], 'oats'],
  ['QUAKER OATS 4LB 4.80', ['oats'], 'oats'],
  ['QUAKER OATS 4.80', [], 'oats'],
])('%s with %j on the list is %s', (line, listedIds, expectedId) => {
  expect(findMatchedId(line, [OATS, STAPLE], listedIds)).toBe(expectedId);
});

test.each([
  ['GV SPAGHETTI 4LB 4.80', 'pasta', 'staple'],
  ['GV LONG GRAIN RICE 10LB 8.50', 'rice', 'staple'],
  ['GV DRIED BEANS 4LB 5.10', 'beans', 'staple'],
  ['NONFAT DRY MILK 2LB 11.00', 'milk', 'staple'],
  ['WHOLE MILK 1GAL 3.50', 'milk', null],
  ['BLACK BEANS 15OZ 0.85', 'beans', null],
  ['VEGETABLE OIL 48OZ 4.00', 'coconut-oil', null],
  ['WHEAT BREAD 2.00', 'wheat', null],
])('%s with the listed staple %s is %s', (line, key, expectedId) => {
  const staple = { ...STAPLE, catalogKey: `long-term-${key}` };
  expect(findMatchedId(line, [staple], ['staple'])).toBe(expectedId);
});
