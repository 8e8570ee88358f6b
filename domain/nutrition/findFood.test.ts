import { findFood } from './findFood';
import { findTableFood } from './recognizeFood';

describe.each([
  [
    'the last food named is the product',
    [
      ['chardonnay vinegar', 'vinegar'],
      ['pizza mushrooms', 'mushrooms'],
      ['roaster chickens', 'whole chicken'],
      ['sweet cucumber pickles', 'sweet pickles'],
      ['pie apples', 'apples'],
      ['hard red wheat berries', 'wheat'],
      ['sandwich cheddar', 'cheese'],
      ['rabbit jointed', 'rabbit'],
      ['india gate basmati', 'rice'],
      ['dak brand picnic style ham', 'ham'],
    ],
  ],
  [
    'a flavour or brand can follow the product',
    [
      ['jam strawberry', 'jam'],
      ['ramen chicken', 'ramen'],
      ['spaghetti barilla', 'spaghetti'],
      ['maruchan beef', 'ramen'],
      ['smuckers strawberry', 'jam'],
    ],
  ],
  [
    'a specific food replaces a class or a cut',
    [
      ['lamb steaks', 'lamb'],
      ['venison chops', 'venison'],
      ['brie cheese', 'brie'],
      ['fruit (dates)', 'dates'],
      ['winter squash - acorn', 'acorn squash'],
      ['pork stir fry', 'pork'],
      ['carrot puree', 'carrots'],
      ['einkorn berries', 'einkorn'],
      ['amaranth seed', 'amaranth'],
    ],
  ],
  [
    'a product of one fruit or vegetable is that of its group',
    [
      ['plum butter', 'apple butter'],
      ['fig spread', 'jam'],
      ['celery juice', 'vegetable juice'],
    ],
  ],
  [
    'a note can only complete the name',
    [
      ['milk (evaporated)', 'evaporated milk'],
      ['strawberry, jam', 'jam'],
      ['bananas (muffins)', 'bananas'],
      ['muffins, chocolate chip', 'muffins'],
      ['apples: sauce', 'apple sauce'],
      ['juice, apple', 'apple juice'],
      ['paste, tomato', 'tomato paste'],
      ['pyaz (onion)', 'onions'],
      ['kirkland, almonds', 'almonds'],
    ],
  ],
  [
    'a list counts as its food with the least energy',
    [
      ['crisps and crackers', 'crackers'],
      ['pesto & basil', 'pesto'],
    ],
  ],
  [
    'the ingredients of one dish are no list',
    [
      ['pork and leek dumplings', 'dumplings'],
      ['bean and cheese burritos', 'burritos'],
      ['del monte peas & carrots', 'peas carrots'],
    ],
  ],
  [
    'a misspelt word completes a phrase',
    [
      ['grean beans', 'green beans'],
      ['tomato sause', 'tomato sauce'],
    ],
  ],
  [
    'a synonym takes the figures of the most general name',
    [
      ['rashers', 'bacon'],
      ['trifle', 'pudding'],
    ],
  ],
])('%s', (_title, cases) => {
  test.each(cases)('%s is %s', (text, expectedName) => {
    expect(findTableFood(expectedName)).toBeDefined();
    expect(findFood(text)).toEqual(findTableFood(expectedName));
  });
});
