import { buildItem, TODAY } from '../../test/factories';
import { addCalendarDays } from '../common/dates';
import { assessStockRisk, findBatchRisks } from './risk';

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

test('the pantry is eaten first, and can be at risk itself', () => {
  const item = buildItem({
    unit: 'can',
    shelfLifeMonths: 3,
    pantryQty: 20,
    reserveQty: 12,
  });
  expect(findBatchRisks(item, TODAY)).toMatchObject([
    { area: 'pantry', quantity: 8 },
    { area: 'reserve', quantity: 12 },
  ]);
});

test('a batch does not inherit the risk of an earlier one', () => {
  const cans = buildCans([
    [4, 7],
    [4, 70],
  ]);
  expect(findBatchRisks(cans, TODAY)).toMatchObject([{ quantity: 3 }]);
});

test('a batch is past its date from the day after it', () => {
  const risks = findBatchRisks(
    buildCans([
      [4, -1],
      [4, 0],
    ]),
    TODAY,
  );
  expect(risks.map(risk => risk.status)).toEqual(['pastDate', 'atRisk']);
});

test.each([
  [null, undefined],
  ['2027-01-05', 2],
])(
  'fresh food with the date %p has %p past its date',
  (bestBefore, expected) => {
    const milk = buildItem({
      keepsReserve: false,
      shelfLifeMonths: 0.25,
      pantryQty: 2,
      pantryBatches: [{ quantity: 2, storedOn: '2026-12-01', bestBefore }],
    });
    expect(assessStockRisk(milk, TODAY)?.pastDateQuantity).toBe(expected);
  },
);

test('unclosed weeks from before an item was added do not count as eating time', () => {
  const cans = buildCans([[20, 84]], { addedOn: TODAY });
  expect(assessStockRisk(cans, TODAY, '2026-12-28').atRiskQuantity).toBe(8);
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
