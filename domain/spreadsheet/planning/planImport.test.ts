import { buildItem } from '../../../test/factories';
import { reviewCsv } from '../../../test/spreadsheets';
import { MAX_ACTIVE_ITEM_COUNT } from '../../limits';
import { findSuggestion } from '../../catalog/suggestions';
import { parseSpreadsheet } from '../parseSpreadsheet';
import { planImport } from './planImport';

const TODAY = '2027-01-10';
const BARCODE = '5012345678900';

const createItem = (overrides = {}) =>
  buildItem({
    id: 'rice',
    pantryQty: 1,
    reserveQty: 5,
    reserveBatches: [
      { quantity: 2, storedOn: '2026-01-01', bestBefore: '2027-06-01' },
      { quantity: 3, storedOn: '2026-09-01', bestBefore: null },
    ],
    ...overrides,
  });

const planSheet = (text, items = [], settings = {}) =>
  planImport(parseSpreadsheet(text).rows, items, {
    destination: 'reserve',
    today: TODAY,
    ...settings,
  });

describe('new items', () => {
  test('stores best-before dates as reserve batches', () => {
    const { newItems } = planSheet(
      'Name,Qty,Best before,Purchased\nBeans,4 cans,2028-01-31,2026-05-01\nbeans,2 tins,,',
    );
    expect(newItems).toMatchObject([
      {
        name: 'Beans',
        unit: 'can',
        reserveQty: 6,
        reserveBatches: [
          { quantity: 4, storedOn: '2026-05-01', bestBefore: '2028-01-31' },
          { quantity: 2, storedOn: TODAY, bestBefore: null },
        ],
      },
    ]);
  });

  test('keeps the date of pantry stock', () => {
    const { newItems } = planSheet(
      'Name,Qty,Best before\nRice,2 kg,2028-01-31',
      [],
      { destination: 'pantry' },
    );
    expect(newItems).toMatchObject([
      {
        pantryBatches: [{ quantity: 2, bestBefore: '2028-01-31' }],
        reserveBatches: [],
      },
    ]);
  });

  test.each(['Toilet paper', 'Bananas', 'Rice'])(
    'completes %s from the catalogue, without a weekly use or price',
    name => {
      const { kind, category, keepsReserve, shelfLifeMonths } =
        findSuggestion(name);
      expect(planSheet(`${name},2`).newItems).toMatchObject([
        {
          kind,
          category,
          keepsReserve,
          shelfLifeMonths,
          weeklyUse: 0,
          packPrice: 0,
        },
      ]);
    },
  );

  test('does not treat canned stock as fresh', () => {
    expect(planSheet('Oranges,6 cans').newItems).toMatchObject([
      { keepsReserve: true, shelfLifeMonths: null },
    ]);
  });

  test('derives the kind from a built-in category', () => {
    const { newItems } = planSheet('Name,Qty,Category\nZorbo,1,cleaning');
    expect(newItems).toMatchObject([{ kind: 'supply', category: 'Cleaning' }]);
  });

  test('notes a goal for food that is not kept long term', () => {
    expect(planSheet('Name,Qty,Goal\nRice,2 kg,50').notes).toMatchObject([
      { code: 'goal-unused' },
    ]);
  });

  test('notes an assumed unit', () => {
    expect(planSheet('Rice,2').notes).toMatchObject([
      { code: 'unit-assumed', value: 'pack' },
    ]);
  });

  test('notes the pack size that a price is assumed to buy', () => {
    expect(planSheet('Name,Qty,Price\nPasta,1500 g,1.20').notes).toMatchObject([
      { code: 'pack-size-assumed', value: '500 g' },
    ]);
  });

  test('rejects new items beyond the item limit and still updates existing ones', () => {
    const items = Array.from(
      { length: MAX_ACTIVE_ITEM_COUNT - 1 },
      (_, index) => createItem({ id: `item-${index}`, name: `Item ${index}` }),
    );
    const plan = planSheet('Name,Qty\nOats,1\nSalt,1\nOats,1\nItem 7,9', items);
    expect(plan.newItems).toMatchObject([{ name: 'Oats', reserveQty: 2 }]);
    expect(plan.updates).toHaveLength(1);
    expect(plan.rejectedRows).toMatchObject([
      { code: 'item-limit', value: 'Salt' },
    ]);
  });
});

describe('repeated names', () => {
  test('converts units', () => {
    const { newItems, notes } = planSheet('Rice,2 kg\nRICE,500 g');
    expect(newItems).toMatchObject([{ reserveQty: 2.5, unit: 'kg' }]);
    expect(notes).toMatchObject([{ lineNumber: 2, code: 'unit-converted' }]);
  });

  test('rejects the row whose unit has no conversion', () => {
    const { newItems, rejectedRows } = planSheet('Paste,2 tbsp\nPaste,3 cans');
    expect(newItems).toMatchObject([{ reserveQty: 3, unit: 'can' }]);
    expect(rejectedRows).toMatchObject([
      { lineNumber: 1, code: 'unit-mismatch', value: 'tbsp' },
    ]);
  });

  test('rejects the row that takes the sum past the quantity limit', () => {
    const { rejectedRows } = planSheet('Rice,900000 g\nRice,200 kg');
    expect(rejectedRows).toMatchObject([
      { lineNumber: 2, code: 'out-of-range' },
    ]);
  });

  test('keeps the first of two prices and notes the second', () => {
    const { newItems, notes } = planSheet(
      'Name,Qty,Price\nJam,1 jar,2\nJam,1 jar,3',
    );
    expect(newItems[0].packPrice).toBe(2);
    expect(notes).toMatchObject([{ code: 'conflicting-value', value: '3' }]);
  });
});

describe('existing items', () => {
  const getChanges = (text, settings?) =>
    planSheet(text, [createItem()], settings).updates[0].changes;

  test('changes nothing when a sheet is imported again on a later day', () => {
    const text =
      'Name,Qty,Expiry,Bought,Where\nOats,2 kg,2028-01-31,,\nOats,500 g,,2026-03-01,\nOats,1 kg,,,\nOats,1 kg,,,pantry';
    const items = planSheet(text).newItems.map(createItem);
    expect(planSheet(text, items, { today: '2027-05-01' })).toMatchObject({
      newItems: [],
      updates: [],
      unchangedItems: items,
    });
  });

  test('replaces only the location that the sheet counts', () => {
    expect(getChanges('rice,3000 g', { destination: 'pantry' })).toEqual({
      pantryQty: 3,
      pantryBatches: expect.any(Array),
    });
  });

  test('removes the oldest stock when the sheet has less', () => {
    expect(getChanges('Rice,4 kg').reserveBatches).toEqual([
      { quantity: 1, storedOn: '2026-01-01', bestBefore: '2027-06-01' },
      { quantity: 3, storedOn: '2026-09-01', bestBefore: null },
    ]);
  });

  test('stores only the surplus as a new batch when the sheet has more', () => {
    expect(getChanges('Rice,7 kg').reserveBatches).toEqual([
      ...createItem().reserveBatches,
      { quantity: 2, storedOn: TODAY, bestBefore: null },
    ]);
  });

  test('a date for existing stock keeps its stored day', () => {
    const text = 'Name,Qty,Expiry\nRice,2 kg,2027-06-01\nRice,3 kg,2029-01-01';
    expect(getChanges(text).reserveBatches[1]).toEqual({
      quantity: 3,
      storedOn: '2026-09-01',
      bestBefore: '2029-01-01',
    });
  });

  test.each(['3?', '', '3 cans'])(
    'a second row of %j does not lower the stock',
    cell => {
      const review = reviewCsv(`Name,Qty\nRice,2 kg\nRice,${cell}`, [
        createItem(),
      ]);
      expect(review.updates).toEqual([]);
      expect(review.noteGroups.map(({ code }) => code)).toContain(
        'incomplete-count',
      );
    },
  );

  test('stock in a location that the sheet does not name stays', () => {
    const inShed = {
      quantity: 5,
      storedOn: '2026-01-01',
      bestBefore: null,
      locationId: 'shed',
    };
    const plan = planSheet(
      'Name,Qty,Where\nRice,2 kg,Loft',
      [createItem({ reserveBatches: [inShed] })],
      {
        locations: [{ id: 'shed', name: 'Shed' }],
      },
    );
    expect(plan.updates[0].changes.reserveQty).toBe(7);
  });

  test.each([
    [[], 'Tomatoes (canned)'],
    [
      [{ id: 'canned', name: 'Canned tomatoes', unit: 'can' }],
      'Canned tomatoes',
    ],
  ])('cans do not join the fresh item of their name', (otherItems, name) => {
    const items = [{ name: 'Tomatoes', keepsReserve: false }, ...otherItems];
    const plan = planSheet('Tomatoes,24 cans (400 g)', items.map(createItem));
    expect([
      ...plan.newItems,
      ...plan.updates.map(({ item }) => item),
    ]).toMatchObject([{ name }]);
  });

  test('ignores an invisible character in the stored name', () => {
    expect(
      planSheet('Rice,5 kg', [createItem({ name: 'Rice\u200B' })])
        .unchangedItems,
    ).toHaveLength(1);
  });

  test('adds to the stock in add mode', () => {
    expect(
      getChanges('Name,Pantry,Reserve\nRice,2,3', { mode: 'add' }),
    ).toMatchObject({ pantryQty: 3, reserveQty: 8 });
  });

  test('keeps the values whose cells are blank', () => {
    expect(getChanges('Name,Qty,Price,Weekly use\nRice,,,2')).toEqual({
      weeklyUse: 2,
    });
  });

  test('matches by barcode and keeps the name', () => {
    const plan = planSheet(`Name,Pantry,EAN\nBasmati,4,${BARCODE}`, [
      createItem({ barcode: BARCODE }),
    ]);
    expect(plan.updates).toMatchObject([
      { item: { name: 'Rice' }, changes: { pantryQty: 4 } },
    ]);
  });

  test('rejects a row whose name and barcode match different items', () => {
    const items = [
      createItem(),
      createItem({ id: 'oats', name: 'Oats', barcode: BARCODE }),
    ];
    expect(planSheet(`Name,Qty,EAN\nRice,4,${BARCODE}`, items)).toMatchObject({
      updates: [],
      rejectedRows: [{ code: 'ambiguous-item' }],
    });
  });

  test("rejects a unit that does not convert to the item's", () => {
    expect(planSheet('Rice,2 bags', [createItem()])).toMatchObject({
      updates: [],
      rejectedRows: [{ code: 'unit-mismatch' }],
    });
  });

  test('does not match an archived item', () => {
    const plan = planSheet('Rice,2 kg', [createItem({ archived: true })]);
    expect(plan.newItems).toHaveLength(1);
  });
});
