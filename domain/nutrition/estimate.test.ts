import { SUGGESTION_CATALOG } from '../catalog/suggestions';
import { STOP_WORDS } from '../receipt/lexicon';
import { extractWords, normalizeReceiptText } from '../receipt/tokenizeText';
import { estimateCaloriesPerUnit, estimateNutrients } from './estimate';
import { identifyListedFood } from './identifyFood';
import { parseFoodName } from './parseFoodName';
import { indexFoodTable, parseFood } from './table/foodTable';

test('every catalogue food has an estimate with a USDA number, in both of its units', () => {
  const foodsWithoutEstimate = SUGGESTION_CATALOG.filter(
    ({ kind, name, unit, usUnit }) =>
      kind === 'food' &&
      [unit, usUnit].some(
        unit => !/^\d{5}$/.test(estimateNutrients({ name, unit })?.usdaNumber),
      ),
  );
  expect(foodsWithoutEstimate.map(food => food.name)).toEqual([]);
});

test('the table names every catalogue food exactly, so that launch builds no vocabulary for one', () => {
  const table = indexFoodTable();
  const missingFoods = SUGGESTION_CATALOG.filter(
    ({ kind, name }) =>
      kind === 'food' && !table.has(parseFoodName(name).productText.trim()),
  );
  expect(missingFoods.map(food => food.name)).toEqual([]);
});

test('the category of a catalogue food does not make it another food', () => {
  const changedFoods = SUGGESTION_CATALOG.filter(
    ({ kind, name, category }) =>
      kind === 'food' &&
      identifyListedFood(name, category).food !==
        identifyListedFood(name, '').food,
  );
  expect(changedFoods.map(food => food.name)).toEqual([]);
});

test('the names of the table are normalised, as the recognizer requires', () => {
  const names = [...indexFoodTable().keys()];
  expect(names.filter(name => name !== normalizeReceiptText(name))).toEqual([]);
});

test('no name of the table has a word that parsing removes, which could never match', () => {
  const names = [...indexFoodTable().keys()];
  expect(
    names.filter(name => parseFoodName(name).productText !== name),
  ).toEqual([]);
});

test('no two foods of the table have names that differ only in words that the recognizer drops', () => {
  const entriesByWords = new Map();
  const conflictingNames = [];
  for (const [name, entry] of indexFoodTable()) {
    const words = extractWords(name)
      .filter(word => !STOP_WORDS.has(word))
      .join(' ');
    if (!entriesByWords.has(words)) entriesByWords.set(words, entry);
    if (entriesByWords.get(words) !== entry) conflictingNames.push(name);
  }
  expect(conflictingNames).toEqual([]);
});

test('no row of the table has more energy in its protein and fat than in all', () => {
  const names = [...indexFoodTable()]
    .map(([name, entry]) => [name, parseFood(entry)])
    .filter(([, food]) =>
      [food.defaultForm, ...food.otherForms.values()].some(
        ({ per100Grams: { kcal, proteinGrams, fatGrams } }) =>
          !(4 * proteinGrams + 9 * fatGrams <= 1.1 * kcal),
      ),
    )
    .map(([name]) => name);
  expect(names).toEqual([]);
});

describe.each([
  [
    'the unit decides the form',
    [
      ['Black beans', 'lb', 1547],
      ['Black beans', 'can', 387],
      ['Black beans', '#10 can', 8269],
      ['Green beans', 'quart', 144],
      ['Milk', 'quart', 488],
      ['Milk', 'can', 474],
      ['Olive oil', 'L', 8070],
      ['Bananas', 'kg', 570],
      ['Bananas', 'bananas', 105],
      ['Hard red wheat', 'bucket', 50227],
      ['Flour', 'bucket', 41278],
      ['Brown sugar', '#10 can', 7619],
      ['Powdered milk', '#10 can', 5728],
      ['Peaches', '#2.5 can', 439],
      ['Pudding', 'box', 362],
      ['Pudding', 'can', 520],
      ['Gravy', 'envelope', 92],
      ['Almond milk', 'box', 146],
      ['Honey', 'bucket', 82445],
      ['Grape jam', 'half-pints', 890],
      ['Onions', '#10 can', 3272],
      ['Chard', 'quarts', 140],
      ['Corn', 'quarts', 528],
      ['Venison', 'pints', 537],
      ['Marmalade', 'pint', 1574],
      ['Ranch dressing', 'packet', 82],
      ['Mashed potatoes', 'box', 804],
      ['Cornbread', 'box', 836],
      ['Lemonade', 'canister', 2077],
      ['Wheat', '#', 1483],
    ],
  ],
  [
    'the name decides the form',
    [
      ['Canned chickpeas', 'kg', 880],
      ['Milk, non-fat dry', 'kg', 3580],
      ['Egg powder', 'kg', 5920],
      ['Salt pork in brine', 'kg', 7480],
      ['Powered milk', 'kg', 3580],
      ['Baking powder', 'kg', 530],
      ['Freeze-dried strawberries', '#10 can', 822],
      ['Cooked rice', 'kg', 1300],
      ['Frozen broccoli', 'kg', 260],
      ['Canned meat or beans', 'can', 349],
      ['Sugar or honey', 'kg', 3040],
      ['Sugar/honey', 'kg', 3040],
      ['Crisp bread/dry biscuits', 'kg', 3660],
      ['Rice and beans', 'kg', 3470],
      ['Grains (wheat, rice, corn, etc.)', 'kg', 3270],
      ['Applesauce cups', 'piece', 46],
      ['Creamy potato soup mix', 'kg', 3770],
      ['Instant refried beans', 'kg', 3470],
      ['Corn, creamed', 'can', 301],
      ['Grape juice', 'kg', 600],
      ['Capers', 'kg', 230],
      ['Peach butter', 'kg', 1730],
      ['Dilled green tomatoes', 'pint', 37],
      ['Microwave popcorn', 'packet', 401],
      ['Bread crumbs', 'canister', 1679],
    ],
  ],
  [
    'a stated size replaces the usual one',
    [
      ['Jif Creamy Peanut Butter 40 oz', 'jar', 6781],
      ['Augason Farms Hard Red Wheat 26 lb pail', 'piece', 38564],
      ['Rice', '25 lb bag', 41390],
      ['Rice 2x5kg', 'pack', 36500],
      ['Apple juice, half gallon', 'bottle', 913],
      ['Rice 25 lb', 'lb', 1656],
      ['Pinto beans #10', 'can', 8371],
      ['Black beans 15 oz', 'piece', 387],
      ['Black beans', '15 oz', 387],
      ['Peaches 15 oz', 'each', 230],
      ['Corn', '15 oz', 259],
      ['Penne 14.5 oz', 'box', 1525],
      ['Chicken broth 32 oz', 'each', 54],
      ['Granola bars 8.9 oz', 'bar', 113],
    ],
  ],
  [
    'a jar, a bag or a case states its size without a weight',
    [
      ['Applesauce', 'quart jars', 410],
      ['Peaches (quarts)', 'each', 540],
      ['Strawberry jam', 'jelly jars', 890],
      ['Salsa', '1 1/2 pints', 226],
      ['Strawberries', 'gallon bags', 834],
      ['Zucchini', '2 C bags', 42],
      ['Tomatoes', 'large can', 127],
      ['Small red beans', 'can', 357],
      ['Green beans', 'case of 12', 740],
      ['Black beans 15 oz', 'case of 12', 4644],
      ['Granola bars 48 ct', 'box', 5426],
      ['Tuna', 'six-packs', 583],
      ['Bagels', 'doz', 2851],
    ],
  ],
  [
    'a size is read as its label means it',
    [
      ['Corn syrup', '16 oz bottle', 1947],
      ['Chocolate bar 100 g', 'each', 535],
      ['Wholemeal loaf 800g', 'each', 2128],
      ['Peach jam', '8 oz jars', 890],
      ['Peach jam', '18 oz jar', 1419],
      ['Limes', 'large', 20],
      ['Oats', 'c.', 307],
      ['Single-serve applesauce', 'each', 46],
      ['Custard', '4 pack', 383],
      ['Bagels 20 oz', 'each', 238],
      ['Meatballs', 'lb bags', 1297],
      ['Oats', '5 gal bucket', 31806],
      ['Walnuts in shell', 'kg', 3270],
      ['Rice', '250 g pouch', 325],
      ['Rice', '5 lb pouch', 8278],
    ],
  ],
  [
    'a word about preserving selects the form',
    [
      ['Peaches in juice', 'can', 187],
      ['Peaches in heavy syrup', 'can', 315],
      ['Frozen peaches', 'quart', 240],
      ['Peaches', 'quart freezer bags', 240],
      ['Frozen orange juice', 'can', 592],
      ['Dilly beans', 'pint', 72],
      ['Pickle beans', 'pint', 72],
      ['Green beans: froze', 'cup', 47],
      ['Strawberries (washed, dried, then frozen)', 'cup', 52],
      ['Dried apples (freezer)', 'kg', 2430],
      ['Homemade chicken stock', 'cup', 86],
      ['Fresh pasta', 'kg', 2880],
      ['Dry roasted peanuts', 'kg', 5870],
      ['15 bean soup', 'lb', 1574],
    ],
  ],
  [
    'a variant has its own figures and the containers of the food',
    [
      ['Light mayonnaise', 'jar', 1047],
      ['Spam Lite', 'can', 666],
      ['Applesauce, sweetened', 'jar', 442],
      ['Sliced peaches with sugar', 'cup', 235],
      ['Sweetened dried cherries', 'kg', 3330],
      ['Triple Zero yogurt', 'kg', 590],
    ],
  ],
  [
    'a small pack of a snack is a single serving',
    [
      ['Single-serving cereal', 'box', 100],
      ['Trail mix, individual size', 'each', 208],
      ['Raisins', 'small box', 108],
      ['Cocoa', 'packet', 111],
    ],
  ],
  [
    'liquid counts only where the label includes it',
    [
      ['Black olives 6 oz', 'can', 193],
      ['Mushrooms, drained', '200 g can', 50],
      ['Tuna', '70 g pouch', 60],
    ],
  ],
  [
    'coffee, tea and spices count as 0',
    [
      ['Coffee', 'g', 0],
      ['Manzanilla', 'piece', 0],
      ['Tea bags', 'box', 0],
      ['Garlic powder', 'kg', 0],
      ['Iodized salt', 'bucket', 0],
    ],
  ],
])('%s', (_title, cases) => {
  test.each(cases)('%s per %s', (name, unit, expectedKcal) => {
    expect(Math.round(estimateCaloriesPerUnit({ name, unit }) ?? NaN)).toBe(
      expectedKcal,
    );
  });
});

test.each([
  ['Ready-to-eat rice or noodles', 1300],
  ['Cooked noodles', 1380],
  ['Strawberry/rhubarb jam', 2780],
  ['Bamboo shoots', 117.8],
  ['Dill relish', 120],
  ['Turkey bacon', 2260],
  ['Frozen hash browns', 820],
  ['Goat cheese', 2640],
])('%s holds %d kcal a kilogram', (name, expected) => {
  expect(estimateCaloriesPerUnit({ name, unit: 'kg' })).toBeCloseTo(expected);
});

test.each([
  [{ unit: 'g', packSize: 400 }],
  [{ unit: 'g', category: 'Canned' }],
])('beans by weight are cooked when the item is %j', item => {
  expect(estimateCaloriesPerUnit({ name: 'Black beans', ...item })).toBeCloseTo(
    0.91,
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
])(
  '%s per %s in the category %s counts as %s',
  (name, unit, category, expectedName) => {
    const expected = estimateCaloriesPerUnit({ name: expectedName, unit });
    expect(expected).toBeGreaterThan(0);
    expect(estimateCaloriesPerUnit({ name, unit, category })).toBe(expected);
  },
);

test.each([
  ['Rice', 'bag'],
  ['Rice', 'can'],
  ['Porridge', 'pack'],
  ['Kool-Aid', 'packet'],
  ['Ketchup', 'packet'],
  ['Grits', 'packet'],
  ['Flour', 'each'],
  ['Tuna', 'case'],
  ['Instant rice', 'pack'],
  ['Juice', 'bottles/boxes'],
  ['Mountain House entrees', 'bucket'],
  ['Canned peaches', 'bucket'],
  ['Light pesto', 'jar'],
  ['Sugar free syrup', 'bottle'],
  ['Rice cooker', 'kg'],
  ['Single-serving granola', 'box'],
  ['Honey sticks', 'each'],
  ['Wheat', 'piece'],
  ['Beef bones', 'lb'],
  ['Mini bagels', 'dozen'],
  ['Honey', 'small jar'],
  ['Sandwiches, peanut butter', 'kg'],
  ['Dog food', 'kg'],
  ['Diet drinks', 'can'],
  ['Gran’s special', 'jar'],
  ['', 'kg'],
])('%s per %s has no sound estimate', (name, unit) => {
  expect(estimateCaloriesPerUnit({ name, unit })).toBeNull();
});
