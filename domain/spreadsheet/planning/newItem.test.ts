import { reviewCsv } from '../../../test/spreadsheets';
import { getStorageMode } from '../../items/item';
import { getItemNutrients } from '../../nutrition/itemNutrients';

const getItems = (text, settings?) => reviewCsv(text, [], settings).newItems;
const getItem = (text, settings?) => getItems(text, settings)[0];

describe('sizes', () => {
  test.each([
    'Item,Qty,Size,Unit\nTomatoes,24,400g,cans',
    'Item,Qty,Unit,Size\nTomatoes,24,cans,400 g',
    'Item,Qty\nTomatoes,24 cans (400 g)',
    'Item,Qty\nTomatoes,24 x 400 g tins',
  ])('%j is 24 cans in the reserve', text => {
    expect(getItem(text)).toMatchObject({
      unit: 'can',
      packSize: 1,
      reserveQty: 24,
      keepsReserve: true,
      category: 'Canned',
    });
  });

  test.each([
    'Item,Qty,Unit,Size\nChickpeas,12,cans,15.5',
    'Item,Qty,Size,Unit\nChickpeas,12,15.5,cans',
  ])('%j is single cans, with a note', text => {
    expect(reviewCsv(text)).toMatchObject({
      newItems: [{ unit: 'can', packSize: 1, reserveQty: 12 }],
      noteGroups: [{ code: 'missing-unit', field: 'size' }],
    });
  });

  test.each([
    'Item,Qty,Unit,Size\nRice,4,buckets,25 lb\nRice,10,lb,',
    'Item,Qty,Unit,Size\nRice,2,bags,5 lb\nRice,4,buckets,25 lb',
    'Item,Qty,Size,Unit\nRice,4,25 lb,buckets\nRice,2,5,lb',
    'Item,Qty,Unit,Size (lb)\nRice,4,buckets,25\nRice,2,bags,5',
    'Item,Qty\nRice,4 buckets of 25 lb\nRice,10 lb',
  ])('%j is one total', text => {
    expect(getItems(text)).toMatchObject([{ unit: 'lb', reserveQty: 110 }]);
  });

  test('a can of twice the size counts as two', () => {
    const text = 'Item,Qty,Unit,Size\nTuna,10,cans,5 oz\nTuna,2,cans,10 oz';
    expect(getItem(text)).toMatchObject({ unit: 'can', reserveQty: 14 });
  });

  test('each size keeps its own price', () => {
    const text =
      'Item,Qty,Unit,Size,Price\nRice,2,bags,5 lb,6\nRice,4,buckets,25 lb,30';
    expect(getItem(text)).toMatchObject({
      packSize: 5,
      packPrice: 6,
      otherPacks: [{ size: 25, price: 30 }],
    });
  });
});

describe('kind', () => {
  test.each([
    'Cleaning supplies',
    'Paper products',
    'First Aid',
    'Non-food',
    'Pet food',
    'Health & beauty',
  ])('the category %s holds supplies', category => {
    expect(getItem(`Item,Qty,Category\nZorbo,2,${category}`).kind).toBe(
      'supply',
    );
  });

  test.each(['Baking supplies', 'Food supplies', 'Breakfast'])(
    'the category %s holds food',
    category => {
      expect(getItem(`Item,Qty,Category\nZorbo,2,${category}`).kind).toBe(
        'food',
      );
    },
  );

  test('a section label gives the kind of an unknown item', () => {
    const items = getItems('Item,Qty\nBathroom,\nZorbo,2\nBreakfast,\nZippo,1');
    expect(items).toMatchObject([{ kind: 'supply' }, { kind: 'food' }]);
  });
});

describe('how it is kept', () => {
  test.each([
    ['Item,Qty,Location\nChicken breast,10 lb,Chest freezer', 'rotating'],
    ['Item,Qty,Location\nChicken breast,2 lb,Fridge', 'fresh'],
    ['Item,Qty\nOnions,2 #10 cans', 'rotating'],
    ['Item,Qty,Best before\nCarrots,2 kg,2035', 'rotating'],
    ['Item,Qty,Location\nRice,50 lb,Long term', 'longTerm'],
    ['Item,Pantry,Long term\nRice,,50 lb', 'longTerm'],
    ['Item,Pantry,Long term\nRice,2 lb,50 lb', 'rotating'],
    ['Item,Qty,Long-term\nRice,50 lb,yes', 'longTerm'],
    ['Item,Qty,Best by\nHard red wheat,270 lb,2050-01-01', 'longTerm'],
    ['Item,Qty,Best by\nRice,50 lb,2030-01-01', 'rotating'],
    ['Item,Qty,Location,Weekly use\nRice,50 lb,Long term,2', 'rotating'],
  ])('%j is %s', (text, storageMode) => {
    expect(getStorageMode(getItem(text))).toBe(storageMode);
  });

  test('meat in a freezer is in the reserve, without its shelf life in the fridge', () => {
    const review = reviewCsv(
      'Item,Qty,Location\nMinced beef,10 lb,Chest freezer',
    );
    const [location] = review.newLocations;
    expect(location.name).toBe('Chest freezer');
    expect(review.newItems).toMatchObject([
      {
        shelfLifeMonths: null,
        reserveBatches: [{ quantity: 10, locationId: location.id }],
      },
    ]);
  });

  test('dry beans do not take the catalogue’s canned entry', () => {
    expect(getItem('Pinto beans,25 lb')).toMatchObject({
      category: 'Other',
      shelfLifeMonths: null,
    });
  });

  test.each([
    ['Long-term wheat,50 lb,Garage', 360],
    ['Pasta,50 lb,Long term', null],
  ])('%s is long-term with a shelf life of %s', (row, shelfLifeMonths) => {
    expect(getItem(`Item,Qty,Where\n${row}`)).toMatchObject({
      isLongTerm: true,
      shelfLifeMonths,
    });
  });

  test('fresh food goes to the pantry', () => {
    expect(getItem('Bananas,6')).toMatchObject({ pantryQty: 6, reserveQty: 0 });
  });
});

describe('varieties', () => {
  const BEANS = 'Item,Type,Qty\nBeans,Black,10\nBeans,Pinto,6';

  test('two types of one name are two items', () => {
    expect(getItems(BEANS)).toMatchObject([
      { name: 'Beans (Black)', reserveQty: 10 },
      { name: 'Beans (Pinto)', reserveQty: 6 },
    ]);
  });

  test('one type alone keeps the plain name', () => {
    expect(getItem('Item,Type,Qty\nRice,Basmati,1').name).toBe('Rice');
  });

  test('one type alone finds the item that an earlier import made', () => {
    const items = getItems(BEANS).map(item => ({ ...item, id: item.name }));
    expect(
      reviewCsv('Item,Type,Qty\nBeans,Pinto,5', items).updates,
    ).toMatchObject([
      { item: { name: 'Beans (Pinto)' }, changes: { reserveQty: 5 } },
    ]);
  });
});

describe('changes in the review', () => {
  const overrideRice = override => ({
    overrides: new Map([['new item rice', override]]),
  });

  test('replace what the sheet and the catalogue say', () => {
    const override = {
      storageMode: 'longTerm',
      packSize: 10,
      location: 'Loft',
    };
    expect(
      reviewCsv('Item,Qty,Where\nRice,2 kg,Shed', [], overrideRice(override)),
    ).toMatchObject({
      newItems: [{ isLongTerm: true, packSize: 10 }],
      newLocations: [{ name: 'Loft' }],
    });
  });

  test('an excluded item creates no location', () => {
    expect(
      reviewCsv(
        'Item,Qty,Where\nRice,2 kg,Shed',
        [],
        overrideRice({ isExcluded: true }),
      ),
    ).toMatchObject({
      newItems: [],
      newLocations: [],
      excludedItems: [{ name: 'Rice' }],
    });
  });
});

describe('calories of a sized container', () => {
  test('follow the stated size', () => {
    const item = getItem('Item,Qty,Unit,Size\nPeanut butter,8,jars,40 oz');
    expect(getItemNutrients(item)?.perUnit.kcal).toBeCloseTo(6750, -3);
  });

  test('stay a plain estimate for the usual size', () => {
    const item = getItem('Item,Qty,Unit,Size\nBlack beans,8,cans,15 oz');
    expect(item.calorieLabel).toBeUndefined();
  });
});

test('cans of a food that is usually frozen are not frozen', () => {
  const [item] = reviewCsv('Item,Cans\nPeas,12').newItems;
  expect(item.category).toBe('Canned');
});
