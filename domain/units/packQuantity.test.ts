import fc from 'fast-check';
import { itemInputSchema } from '../items/item';
import { parsePackQuantity } from './packQuantity';

const PARSED_LABELS = {
  'a single measure': [
    ['500g', 500, 'g'],
    ['1,5 KG', 1.5, 'kg'],
    ['2 litres ℮', 2, 'L'],
    ['75 cl', 750, 'ml'],
    ['5 dl', 500, 'ml'],
    ['450 г', 450, 'g'],
    ['５００ ｇ', 500, 'g'],
    ['300 g\n\nPrint 30 g on the sachet', 300, 'g'],
  ],
  'US units': [
    ['NET WT.12 OZ', 12, 'oz'],
    ['.5 oz', 0.5, 'oz'],
    ['12 fl. oz.', 12, 'fl oz'],
    ['1 lb. 4 oz.', 20, 'oz'],
    ['1 lb 16 oz', 1, 'lb'],
    ['1½ lb', 1.5, 'lb'],
    ['1/2 gal', 64, 'fl oz'],
    ['1.5 qt', 48, 'fl oz'],
  ],
  'a multipack': [
    ['6×1,5L', 9, 'L'],
    ['100gx4', 400, 'g'],
    ['2 x 4 x 125 g', 1000, 'g'],
    ['6 pots de 125 g', 750, 'g'],
    ['2 x 6 rolls', 12, 'roll'],
  ],
  'a restated size': [
    ['20 oz (1 lb 4 oz) 567 g', 20, 'oz'],
    ['12 oz (355 ml)', 12, 'fl oz'],
    ['1 kg (4 x 250 g)', 1, 'kg'],
    ['6 x 12 fl oz (355 ml)', 72, 'fl oz'],
    ['500 ml / 450 g', 500, 'ml'],
    ['2 pints (1.136 L)', 1136, 'ml'],
    ['400 g, drained 240 g', 400, 'g'],
  ],
  'three digits after a separator': [
    ['1,000 g', 1000, 'g'],
    ['1 000 g', 1000, 'g'],
    ['1.500 kg', 1.5, 'kg'],
    ['0,125 kg', 125, 'g'],
    ['1.125 lb', 18, 'oz'],
  ],
  'a count': [
    ['12 large eggs', 12, 'piece'],
    ['1 dozen', 12, 'piece'],
    ['80 tea bags', 80, 'piece'],
    ['pack of 6', 6, 'piece'],
    ['4 cans', 4, 'can'],
    ['12 double rolls', 12, 'roll'],
  ],
};

const REFUSED_LABELS = {
  'no known unit': ['', '250', '20 x 30 cm', '400 mg', '2 pints'],
  'an invalid amount': ['0 g', '-5 g', '1.2.3 g', '1.5 pcs', '9999999 g'],
  'an ambiguous number': ['1.134 g', '6 330 ml', '12/16 oz', '400-500 g'],
  'a count beside a measure': ['6 cans, 330 ml', '12 oz (340 g) x 6'],
  'conflicting sizes': ['400 g / 240 g', '25 g (1 L)', '4 x 1 pint (568 ml)'],
  'a partial amount': [
    '200 g + 200 g',
    '125 g each',
    'twin pack 400 g',
    '1 qt 1 pt',
  ],
  'a count in words': ['triple pack 80 g', 'five 25 g bars', 'multipack 25 g'],
  'a number that is not the contents': [
    '#10 can',
    'No. 10 can',
    'makes 2 litres',
    '20 g protein',
    '20 x 50 L',
  ],
};

describe.each(Object.entries(PARSED_LABELS))('with %s', (_group, cases) => {
  it.each(cases)('reads %j as %d %s', (text, packSize, unit) => {
    expect(parsePackQuantity(text)).toEqual({ packSize, unit });
  });
});

describe.each(Object.entries(REFUSED_LABELS))('with %s', (_group, labels) => {
  it.each(labels)('returns null for %j', text => {
    expect(parsePackQuantity(text)).toBeNull();
  });
});

it('returns only values that an item stores unchanged', () => {
  const schema = itemInputSchema.pick({ packSize: true, unit: true });
  const label = fc.stringMatching(
    /^(\d{1,2} x )?\d{1,4}([.,]\d{1,4})? ?(g|kg|lb|cl|l|gal|pcs)$/,
  );
  fc.assert(
    fc.property(label, text => {
      const quantity = parsePackQuantity(text);
      fc.pre(quantity !== null);
      expect(schema.parse(quantity)).toEqual(quantity);
    }),
    { seed: 1 },
  );
});
