import fc from 'fast-check';
import { SUGGESTION_CATALOG } from '../catalog/suggestions';

import { isPreselected, matchReceiptLines } from './matchReceiptLines';

const createItems = names => names.map(name => ({ id: name, name }));

function getPreselectedId(line, names) {
  const [match] = matchReceiptLines([line], createItems(names));
  return isPreselected(match) ? match.itemId : null;
}

describe('pre-selects', () => {
  test.each([
    ['a plural', 'CARROT 1KG 0.89', 'Carrots'],
    ['dropped vowels', 'BLBRRY 250G 2.50', 'Blueberries'],
    ['a truncated word', 'CAULIFL 1.10', 'Cauliflower'],
    ['a truncated phrase', 'PEANUT BU 3.10', 'Peanut butter'],
    ['a truncation that fits two varieties', 'THIN SPAGH 1.10', 'Pasta'],
    ['two letters that end a phrase', 'GRANOLA BR 2.10', 'Granola bars'],
    ['plural fruit of an unknown brand', 'NORVIK LIMES 1.50', 'Limes'],
    ['milk from a dairy', 'HILL DAIRY LIGHT MILK 2L 2.10', 'Milk'],
    ['abbreviations', 'BNLS CHKN BRST 7.20', 'Chicken breast'],
    ['a digit read for a letter', 'P0TAT0ES 2.00', 'Potatoes'],
    ['a letter read for another', 'RlCE 2.00', 'Rice'],
    ['a missing space', 'OLIVEOIL 7.00', 'Olive oil'],
    ['an extra space', 'BLUE BERRIES 2.50', 'Blueberries'],
    ['reversed words', 'BEANS BLACK 0.99', 'Black beans'],
    ['a variety', 'MATURE CHEDDAR 3.50', 'Cheese'],
    ['a synonym', 'LOO ROLL 9PK 4.00', 'Toilet paper'],
    ['a catalogue alias', 'PILCHARDS 1.20', 'Sardines'],
    ['a brand of a catalogue alias', 'OATLY 1L 2.10', 'Plant milk'],
    ['a brand', 'PAMPERS SZ4 12.00', 'Diapers'],
    ['the head noun', 'HONEY OAT BREAD 2.20', 'Bread'],
    ['the product before "in"', 'SALMON IN OLIVE OIL 3.00', 'Salmon'],
    ['free-range eggs', 'EGGS FREE RANGE 3.00', 'Eggs'],
    ['fruit in syrup as canned', 'PEACHES IN SYRUP 1.10', 'Canned peaches'],
    ['milk named by its fat content', 'DAIRYLEE 1% 2L 2.80', 'Milk'],
    ['a product with "total" in its name', 'COLGATE TOTAL 3.00', 'Toothpaste'],
    ['a repeated word', 'HALF & HALF 2.10', 'Half and half'],
    ['an item named with its brand', 'KETCHUP 2.50', 'Heinz ketchup'],
    ['a name outside the vocabulary', 'GOCHUJNG 4.00', 'Gochujang'],
    ['two of three unknown words', 'NASI GORENG 3.00', 'Nasi goreng bumbu'],
    ['an accented name', 'CREME FRAICHE 1.40', 'Crème fraîche'],
    ['an initial and an ending', 'CHESTNUT M/ROOMS 1.20', 'Mushrooms'],
    ['an initial that starts a phrase', 'VANILLA I/CREAM 3.00', 'Ice cream'],
    ['an initial before a whole product', 'F/RANGE EGGS 2.00', 'Eggs'],
    [
      'a product after a word that resembles a brand',
      'SCOT SALMON 5.00',
      'Salmon',
    ],
    ['white eggs as eggs', 'LARGE WHITE EGGS 3.00', 'Eggs'],
    ['a name cut to one letter', 'CREAMY PEANUT B 3.10', 'Peanut butter'],
    ['words without spaces', 'SmoothPeanutButter500g 2.10', 'Peanut butter'],
    ['a product after a possessive', 'BERRYS WHOLE MILK 2.10', 'Milk'],
    [
      'a product beside a word that splits',
      'CHICKEN LEGS ATTACHED 6.20',
      'Chicken',
    ],
    ['a cut of poultry', 'WHOLE LEG QTRS 6.20', 'Chicken'],
    ['a spelling by ear', 'BANNANES 1.20', 'Bananas'],
    ['a name in another script', 'ГРЕЧКА 1.40', 'Гречка'],
  ])('%s', (_, line, name) => {
    expect(getPreselectedId(line, [name])).toBe(name);
  });

  test.each([
    ['CHEDDAR CHEESE 3.50', 'Cheddar', 'Cheese'],
    ['BROWN BASMATI RICE 2.00', 'Brown rice', 'Rice'],
    ['WHITE RICE 2.00', 'Rice', 'Brown rice'],
    ['APRICOT JAM 2.00', 'Apricot jam', 'Jam'],
    ['PEANUT BUTTER 3.00', 'Peanut butter', 'Butter'],
  ])('%s as %s and not %s', (line, expectedName, otherName) => {
    expect(getPreselectedId(line, [otherName, expectedName])).toBe(
      expectedName,
    );
  });

  test('each catalogue item from its own name, with the whole catalogue tracked', () => {
    const names = SUGGESTION_CATALOG.map(suggestion => suggestion.name);
    const matches = matchReceiptLines(names, createItems(names));
    expect(matches.filter(isPreselected).map(match => match.itemId)).toEqual(
      names,
    );
  });
});

describe('does not pre-select', () => {
  test.each([
    ['RICE VINEGAR 2.29', 'Rice'],
    ['VINEGAR RICE 2.29', 'Rice'],
    ['PEANUT BUTTER 3.00', 'Butter'],
    ['COCONUT MILK 1.20', 'Milk'],
    ['CAT FOOD TUNA 0.80', 'Tuna'],
    ['APPLE SHAMPOO 2.00', 'Apples'],
    ['SUGAR FREE MINTS 1.00', 'Sugar'],
    ['CHEESE & ONION 1.00', 'Cheese'],
    ['CHICKEN ZINGERS 4.00', 'Chicken'],
    ['PEACH 500ML 1.50', 'Peaches'],
    ['FROZEN MANGO 3.00', 'Mangoes'],
    ['PEACHES 2.00', 'Canned peaches'],
    ['MOZZARELLA 2.00', 'Cheddar'],
    ['BROWN RICE 2.00', 'White rice'],
    ['RASPBERRY JAM 2.00', 'Apricot jam'],
    ['HOISIN SAUCE 2.00', 'Tartare sauce'],
    ['COLGATE TOOTHBRUSH 2.00', 'Toothpaste'],
    ['BATTER 1.00', 'Butter'],
    ['BANANA FLAVOURED MILK 1.00', 'Milk'],
    ['SEA SALT FLAVOUR 1.00', 'Salt'],
    ['RICE 2.00', 'Rice semolina'],
    ['DAIRY MILK 110G 1.50', 'Milk'],
    ['PRETZEL BUNS 3.00', 'Pretzels'],
    ['DIAPER PASTE 4.00', 'Diapers'],
    ['NORVIK LIME 1.50', 'Limes'],
    ['CBT GREEK STYLE 1.00', 'Bread'],
    ['SMITHFIELD PORK 5.00', 'Potato chips'],
    ['ROASTED MUSHROOM PIZ 4.00', 'Mushrooms'],
    ['JAM DNUTS 1.50', 'Jam'],
    ['NORVIK BCRNT 2.00', 'Baking soda'],
    ['BROCCOLI FLOR 2.00', 'Flour'],
    ['CRISP APPLE 1.00', 'Potato chips'],
    ['PROTEIN POT 1.50', 'Potatoes'],
    ['ICE POPS 2.00', 'Soda'],
    ['CANDIED LEMONS 3.00', 'Lemons'],
    ['CRACKER THIN PIZZA 4.00', 'Crackers'],
    ['CHK TKA 4.00', 'Chicken'],
    ['FRI 12 MARCH', 'French fries'],
  ])('%s as %s', (line, name) => {
    expect(getPreselectedId(line, [name])).toBeNull();
  });

  test('a line that fits two items equally', () => {
    expect(
      getPreselectedId('RICE 2.00', ['Basmati', 'Jasmine rice']),
    ).toBeNull();
  });
});

test('offers an uncertain guess below the threshold', () => {
  const [match] = matchReceiptLines(['CHEESE 3.00'], createItems(['Cheddar']));
  expect(match.itemId).toBe('Cheddar');
  expect(isPreselected(match)).toBe(false);
});

test.each([
  'COUPON RICE 0.50',
  'RICE -0.50',
  'RICE 0.50-',
  'RICE BONUS 200 PTS',
  'YOU SAVED ON RICE 1.00',
  'TOTAL 12.00',
  '14 RICE STREET',
])('never matches the non-product row %s', line => {
  expect(
    matchReceiptLines([line], createItems(['Rice', 'Total'])),
  ).toMatchObject([{ isProduct: false, itemId: null, confidence: 0 }]);
});

test('treats unknown rows above and below the priced rows as non-products', () => {
  const lines = ['GREENFIELD', 'JAM 2.00', 'ZORP', 'TEA 3.00', 'GOODBYE'];
  expect(matchReceiptLines(lines, []).map(match => match.isProduct)).toEqual([
    false,
    true,
    true,
    true,
    false,
  ]);
});

test('never matches an archived item', () => {
  const items = [{ id: 'rice', name: 'Rice', archived: true }];
  expect(matchReceiptLines(['RICE 2.00'], items)[0].itemId).toBeNull();
});

test('does not keep the items of one call for the next', () => {
  matchReceiptLines(['RICE 2.00'], createItems(['Rice zorp']));
  expect(getPreselectedId('ZORP RICE 2.00', ['Rice'])).toBe('Rice');
});

test('returns every line unchanged and in order, with a confidence from 0 to 1', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('RICE', '2 @', '0 @', '1.99', '-', 'kg', 'constructor'),
  );
  const text = fc.array(word, { maxLength: 5 }).map(words => words.join(' '));
  fc.assert(
    fc.property(fc.array(text), fc.array(text), (lines, names) => {
      const matches = matchReceiptLines(lines, createItems(names));
      expect(matches.map(match => match.rawLine)).toEqual(lines);
      for (const { confidence } of matches) {
        expect(confidence).toBeGreaterThanOrEqual(0);
        expect(confidence).toBeLessThanOrEqual(1);
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});

describe('the open list', () => {
  const matchListed = (line, items, listedId) =>
    matchReceiptLines([line], items, {}, new Set([listedId]))
      .filter(isPreselected)
      .map(match => match.itemId);

  test.each(['Basmati', 'Jasmine rice'])('settles a tie for %s', listedId => {
    const items = createItems(['Basmati', 'Jasmine rice']);
    expect(matchListed('RICE 2.00', items, listedId)).toEqual([listedId]);
  });

  test('confirms a doubtful name only at the known price', () => {
    const items = [{ id: 'Limes', name: 'Limes', packPrice: 1.5 }];
    expect(matchListed('NORVIK LIME 1.50', items, 'Limes')).toEqual(['Limes']);
    expect(matchListed('NORVIK LIME 2.75', items, 'Limes')).toEqual([]);
  });

  test('does not outweigh a name that says otherwise', () => {
    const items = createItems(['Brown rice', 'White rice']);
    expect(matchListed('BROWN RICE 2.00', items, 'White rice')).toEqual([
      'Brown rice',
    ]);
  });
});

test('does not pre-select the products under an "Unavailable" heading', () => {
  const lines = ['Jam $2.00', 'Qty 1', 'Unavailable', 'Rice $3.00'];
  const matches = matchReceiptLines(lines, createItems(['Jam', 'Rice']));
  expect(matches.filter(isPreselected)).toMatchObject([{ itemId: 'Jam' }]);
});

describe('corrections', () => {
  const items = createItems(['Rice', 'Pasta']);
  function matchCorrectedLine(line, itemId) {
    const [{ correctionKey }] = matchReceiptLines([line], items);
    return matchReceiptLines([line], items, { [correctionKey]: itemId })[0];
  }

  test('replace the guess', () => {
    expect(matchCorrectedLine('RICE 2.00', 'Pasta')).toMatchObject({
      itemId: 'Pasta',
      confidence: 1,
      isCorrected: true,
    });
  });

  test('mark a product as untracked', () => {
    expect(matchCorrectedLine('RICE 2.00', null)).toMatchObject({
      itemId: null,
      isCorrected: true,
    });
  });

  test('are ignored when their item is deleted', () => {
    expect(matchCorrectedLine('RICE 2.00', 'deleted')).toMatchObject({
      itemId: 'Rice',
      isCorrected: false,
    });
  });

  test('are not read from the object prototype', () => {
    expect(matchReceiptLines(['CONSTRUCTOR 2.00'], items, {})).toMatchObject([
      { correctionKey: 'constructor', itemId: null, isCorrected: false },
    ]);
  });
});
