import { buildItem, TODAY } from '../../test/factories';
import { addCalendarDays } from '../common/dates';
import { assessStockRisk } from './rotation';

/** Each batch is a pair of a quantity and the days until its date. */
function buildCans(batches, overrides = {}) {
  return buildItem({
    unit: 'can',
    reserveQty: batches.reduce((sum, [quantity]) => sum + quantity, 0),
    reserveBatches: batches.map(([quantity, daysLeft]) => ({
      quantity,
      storedOn: '2026-01-01',
      bestBefore: addCalendarDays(TODAY, daysLeft),
    })),
    ...overrides,
  });
}

test('20 cans, 1 a week and 12 weeks left put 8 at risk', () => {
  expect(assessStockRisk(buildCans([[20, 84]]), TODAY)).toEqual({
    atRiskQuantity: 8,
    pastDateQuantity: 0,
    bestBefore: '2027-04-05',
  });
});

test('stock that is eaten in time is not at risk', () => {
  expect(assessStockRisk(buildCans([[12, 84]]), TODAY)).toBeNull();
});

test('a later batch waits for the earlier one', () => {
  const cans = buildCans([
    [4, 28],
    [4, 42],
  ]);
  expect(assessStockRisk(cans, TODAY).atRiskQuantity).toBe(2);
});

test('a counted unit is at risk in whole units', () => {
  expect(assessStockRisk(buildCans([[20, 80]]), TODAY).atRiskQuantity).toBe(9);
});

test('stock past its date is reported apart', () => {
  expect(
    assessStockRisk(
      buildCans([
        [3, -1],
        [2, 84],
      ]),
      TODAY,
    ),
  ).toMatchObject({
    atRiskQuantity: 0,
    pastDateQuantity: 3,
  });
});

test('a batch without a date is assessed by the shelf life', () => {
  const item = buildItem({ reserveQty: 20, shelfLifeMonths: 3 });
  expect(assessStockRisk(item, TODAY).bestBefore).toBe('2027-04-11');
});

test('stock with no date and no shelf life is never at risk', () => {
  expect(assessStockRisk(buildItem({ reserveQty: 999 }), TODAY)).toBeNull();
});

test.each([
  [60, 5],
  [61, undefined],
])(
  'without a weekly use, %p days left put %p at risk',
  (daysLeft, expected) => {
    const cans = buildCans([[5, daysLeft]], { weeklyUse: 0 });
    expect(assessStockRisk(cans, TODAY)?.atRiskQuantity).toBe(expected);
  },
);
