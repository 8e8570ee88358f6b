import { estimateCaloriesPerUnit } from './estimate';

const estimateKcal = (name, unit) => estimateCaloriesPerUnit({ name, unit });

describe.each([
  [
    'a case holds several containers',
    [
      ['Rice', 'case of 6 #10 cans', 6, 'Rice', '#10 can'],
      ['Pinto beans #10 cans', 'case', 6, 'Pinto beans', '#10 can'],
      ['Oats (case of 4 #10 cans)', 'piece', 4, 'Oats', '#10 can'],
      ['Oats (case of 4 #10 cans)', 'can', 1, 'Oats', '#10 can'],
      ['Spaghetti', 'case of 12', 12, 'Spaghetti', 'box'],
      ['Flour 5 lb', 'case of 8', 40, 'Flour', 'lb'],
      ['Chili', 'case of 12 (15 oz)', 180, 'Chili', 'oz'],
      ['Tomato sauce 24/8oz', 'case', 192, 'Tomato sauce', 'oz'],
      ['Corn, 15 oz × 12', 'case', 180, 'Canned corn', 'oz'],
      ['Cream of chicken', 'flat of 12', 12, 'Cream of chicken', 'can'],
      ['Coke 12pk', 'each', 12, 'Coke', 'can'],
    ],
  ],
  [
    'a size applies however it is written',
    [
      ['Olive oil 2L', 'btl', 2, 'Olive oil', 'L'],
      ['Cheddar 2 lb', 'block', 2, 'Cheddar', 'lb'],
      ['Pancake mix 3 lb 4 oz', 'can', 52, 'Pancake mix', 'oz'],
      ['Apple juice', '200 ml cans or boxes', 200, 'Apple juice', 'ml'],
      ['Mince', "kilo's", 1, 'Mince', 'kg'],
      ['Diced onions', '16 oz', 16, 'Diced onions', 'oz'],
      ['Butter sticks', 'each', 1, 'Butter', 'stick'],
    ],
  ],
  [
    'only a remark is left out of the name',
    [
      ['Wheat to grind', 'kg', 1, 'Wheat', 'kg'],
      ['Rice we sealed at the stake center', 'kg', 1, 'Rice', 'kg'],
      ['Pinto beans (from dry)', 'pint', 1, 'Canned pinto beans', 'pint'],
      ['Pears lt syrup', 'quart', 1, 'Canned pears', 'quart'],
      ['Easy to cook rice', 'kg', 1, 'Rice', 'kg'],
      ['Veggie crumbles', 'kg', 1, 'Veggie burgers', 'kg'],
      ['Microwave pop', 'bag', 1, 'Microwave popcorn', 'bag'],
      ['Chicken pieces', 'kg', 1, 'Chicken legs', 'kg'],
      ['Kind bars', 'each', 1, 'Nature Valley bars', 'each'],
    ],
  ],
  [
    'food for long-term storage is dry',
    [
      ['Evaporated apples', 'lb', 1, 'Dried apples', 'lb'],
      ['Thrive broccoli', 'oz', 1, 'Dried broccoli', 'oz'],
    ],
  ],
  [
    'wet food stays wet',
    [
      ['Milk 4 L', 'bag', 4, 'Milk', 'L'],
      ['Thrive Market chickpeas 15 oz', 'can', 15, 'Canned chickpeas', 'oz'],
      ['Peaches (LDS cannery)', '29 oz can', 29, 'Canned peaches', 'oz'],
      ['Peaches, not sweetened', 'quart', 1, 'Peaches', 'quart'],
      ['Whole chicken 4 lb', 'pouch', 4, 'Whole chicken', 'lb'],
    ],
  ],
  [
    'one part of a pack is not the whole',
    [
      ['Spaghetti 12/16 oz', 'box', 1, 'Spaghetti', 'lb'],
      ['Saltines 16 oz', 'sleeve', 1, 'Saltines', 'sleeve'],
      ['Peanuts snack pack', 'pack', 28, 'Peanuts', 'g'],
    ],
  ],
  [
    'a size that the container cannot hold is a total',
    [
      ['Wheat 33 lb', 'case of 6', 33, 'Wheat', 'lb'],
      ['Wheat (300 lbs)', 'bucket', 1, 'Wheat', 'bucket'],
      ['Rice 25 lb bag', '#10 can', 1, 'Rice', '#10 can'],
      ['Black beans 24 lb case', 'can', 1, 'Black beans', 'can'],
      ['Honey 60 lb can', 'can', 60, 'Honey', 'lb'],
    ],
  ],
  [
    'the weight of a large can tells dry food from wet',
    [
      ['Rice', '5.4 lb can', 5.4, 'Rice', 'lb'],
      ['Macaroni', '3 lb can', 3, 'Macaroni', 'lb'],
      ['Pinto beans', '5.2 lb can', 5.2, 'Dry pinto beans', 'lb'],
      ['Milk', '4 lb can', 4, 'Dry milk', 'lb'],
      ['Pinto beans', '53 oz can', 53, 'Canned pinto beans', 'oz'],
      ['Chickpeas', '2.5 kg tin', 2.5, 'Canned chickpeas', 'kg'],
      ['Kidney beans', '108 oz #10 can', 108, 'Canned kidney beans', 'oz'],
      ['Corn', '1 lb #10 can', 1, 'Freeze-dried corn', 'lb'],
      ['Apples', '104 oz #10 can', 104, 'Canned apples', 'oz'],
      ['Refried beans', '2.4 lb #10 can', 2.4, 'Dried refried beans', 'lb'],
      ['Peanut butter', '6.5 lb #10 can', 6.5, 'Peanut butter', 'lb'],
    ],
  ],
  [
    'dry food stays dry in a can',
    [
      ['Butter', '#10 can', 1, 'Butter powder', '#10 can'],
      ['Canned wheat', '#10 can', 1, 'Wheat', '#10 can'],
      ['Rice, canned', '#10 can', 1, 'Rice', '#10 can'],
      ['Dry pack canned beans', 'lb', 1, 'Beans', 'lb'],
      ['Oven canned flour', 'quart', 1, 'Flour', 'quart'],
    ],
  ],
])('%s', (_title, cases) => {
  test.each(cases)(
    '%s per %s is %d × %s per %s',
    (name, unit, factor, expectedName, expectedUnit) => {
      const expected = factor * estimateKcal(expectedName, expectedUnit);
      expect(expected).toBeGreaterThan(0);
      expect(estimateKcal(name, unit)).toBeCloseTo(expected);
    },
  );
});

test.each([
  ['Blueberries', 'lb', 'Dried fruit', 'Dried blueberries'],
  ['Corn', 'quart', 'Frozen', 'Frozen corn'],
  ['Tomatoes', 'lb', 'Canned', 'Canned tomatoes'],
  ['Apricot', 'pint', 'Jams & Jellies', 'Jam'],
  ['Black', 'can', 'Beans', 'Black beans'],
  ['Cheddar cheese', 'can', 'Soups', 'Cheese soup'],
  ['Honey', 'lb', 'Jams', 'Honey'],
  ['Bacon', 'lb', 'Fats', 'Bacon'],
  ['Corn', 'lb', 'Whole grains', 'Dent corn'],
  ['Olive', 'L', 'Oils', 'Olive oil'],
  ['Ground', 'lb', 'Pork', 'Ground pork'],
  ['Beets', 'pint', 'Pickles', 'Pickled beets'],
  ['Baby limas', 'lb', 'Deep freeze', 'Frozen lima beans'],
  ['Potato shreds', 'oz', 'Freeze dried / dehydrated', 'Dried potatoes'],
  ['Peas', 'lb', 'Beans', 'Peas'],
  ['Potatoes', 'lb', 'Dry goods', 'Potatoes'],
  ['Apples', 'lb', 'Canned and dried', 'Apples'],
  ['Brown rice', 'lb', 'Frozen', 'Brown rice'],
  ['Peaches', 'can', 'Dried fruit', 'Canned peaches'],
  ['Fresh apples', 'lb', 'Dried fruit', 'Apples'],
  ['Navy beans', '5 gal bucket', 'Canned', 'Dry navy beans'],
  ['Pinto beans', 'lb', '#10 cans', 'Dry pinto beans'],
  ['Pinto beans', 'lb', 'Dry pack canning', 'Dry pinto beans'],
  ['Corn', 'lb', 'Grains', 'Dent corn'],
  ['Seed wheat', 'lb', 'Other', 'Wheat'],
])(
  '%s per %s in the category %s counts as %s',
  (name, unit, category, expectedName) => {
    const expected = estimateCaloriesPerUnit({ name: expectedName, unit });
    expect(expected).toBeGreaterThan(0);
    expect(estimateCaloriesPerUnit({ name, unit, category })).toBe(expected);
  },
);

test.each([
  ['Other', 'Canned peaches'],
  ['Produce', 'Fresh peaches'],
])(
  'peaches in packs of 15 oz in the category %s are %s',
  (category, expectedName) => {
    const item = { name: 'Peaches', unit: 'oz', packSize: 15, category };
    expect(estimateCaloriesPerUnit(item)).toBe(
      estimateKcal(expectedName, 'oz'),
    );
  },
);
