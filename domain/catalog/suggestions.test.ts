import pluralize from 'pluralize';
import { CATEGORIES, DEFAULT_CATEGORY, ITEM_KINDS } from '../items/categories';
import { itemInputSchema } from '../items/item';
import { MAX_MEMBER_COUNT } from '../limits';
import { createItemInput } from './createItemInput';
import {
  findSuggestion,
  findSuggestionBySuffix,
  searchSuggestions,
  STARTER_SUGGESTION_KEYS,
  SUGGESTION_CATALOG,
} from './suggestions';
import { normalizeText } from '../common/text';
import { COUNTED_UNITS, getConversionFactor } from '../units/units';

const ONE_ADULT = { adults: 1, children: 0, pets: 0 };
const FAMILY = { adults: 2, children: 2, pets: 2 };
const LARGEST_HOUSEHOLD = {
  adults: MAX_MEMBER_COUNT,
  children: MAX_MEMBER_COUNT,
  pets: MAX_MEMBER_COUNT,
};

const getNames = suggestions => suggestions.map(({ name }) => name);
const getTerms = ({ name, aliases }) => [normalizeText(name), ...aliases];
const filterByKind = kind =>
  SUGGESTION_CATALOG.filter(suggestion => suggestion.kind === kind);
const findDuplicates = values =>
  values.filter((value, index) => values.indexOf(value) !== index);

describe('SUGGESTION_CATALOG', () => {
  test('has at least 170 foods and 65 supplies', () => {
    expect(filterByKind('food').length).toBeGreaterThanOrEqual(170);
    expect(filterByKind('supply').length).toBeGreaterThanOrEqual(65);
  });

  test.each(ITEM_KINDS)('covers the %s categories in display order', kind => {
    const categories = new Set(filterByKind(kind).map(entry => entry.category));
    expect([...categories, DEFAULT_CATEGORY]).toEqual(CATEGORIES[kind]);
  });

  test('has unique keys', () => {
    expect(findDuplicates(SUGGESTION_CATALOG.map(({ key }) => key))).toEqual(
      [],
    );
  });

  test('uses each name and alias once, ignoring plural', () => {
    const terms = SUGGESTION_CATALOG.flatMap(getTerms);
    expect(findDuplicates(terms.map(pluralize.plural))).toEqual([]);
  });

  test('stores aliases in normalised form', () => {
    const aliases = SUGGESTION_CATALOG.flatMap(entry => entry.aliases);
    expect(aliases.map(normalizeText)).toEqual(aliases);
    expect(aliases.filter(alias => /^$|[,&-]/.test(alias))).toEqual([]);
  });

  test.each([
    ['unit', ['g', 'kg', 'ml', 'L']],
    ['usUnit', ['oz', 'lb', 'fl oz', 'gal']],
  ])('has a counted unit or one of its system in %s', (field, measures) => {
    const allowedUnits = [...measures, ...COUNTED_UNITS];
    const invalidEntries = SUGGESTION_CATALOG.filter(
      suggestion => !allowedUnits.includes(suggestion[field]),
    );
    expect(getNames(invalidEntries)).toEqual([]);
  });

  test('keeps no reserve of fresh food or food that lasts under 3 months', () => {
    const perishableEntries = SUGGESTION_CATALOG.filter(
      ({ category, shelfLifeMonths }) =>
        ['Produce', 'Meat', 'Bakery'].includes(category) ||
        (shelfLifeMonths !== null && shelfLifeMonths < 3),
    );
    expect(perishableEntries.filter(entry => entry.keepsReserve)).toEqual([]);
  });

  test('gives every fresh food a shelf life, drinks excepted', () => {
    const undatedEntries = filterByKind('food').filter(
      entry =>
        !entry.keepsReserve &&
        entry.category !== 'Drinks' &&
        entry.shelfLifeMonths === null,
    );
    expect(undatedEntries.map(entry => entry.name)).toEqual([]);
  });

  test.each([
    ['Rice', 24],
    ['Apples', 0.69],
    ['Salt', null],
  ])('gives %s a shelfLifeMonths of %s', (name, expected) => {
    expect(findSuggestion(name).shelfLifeMonths).toBe(expected);
  });
});

describe('STARTER_SUGGESTION_KEYS', () => {
  test.each(ITEM_KINDS)('lists %s entries that keep a reserve', kind => {
    const reserveKeys = filterByKind(kind)
      .filter(suggestion => suggestion.keepsReserve)
      .map(({ key }) => key);
    expect(reserveKeys).toEqual(
      expect.arrayContaining([...STARTER_SUGGESTION_KEYS[kind]]),
    );
  });
});

describe('findSuggestion', () => {
  test('resolves every name and alias to its own entry', () => {
    for (const suggestion of SUGGESTION_CATALOG) {
      for (const term of getTerms(suggestion)) {
        expect(findSuggestion(term)).toBe(suggestion);
      }
    }
  });

  test.each([
    ['  ROLLED   oats ', 'Rolled oats'],
    ['Crème fraîche', 'Sour cream'],
    ['Tomato', 'Tomatoes'],
    ['cookie', 'Cookies'],
    ['Bay leaf', 'Bay leaves'],
    ['Chicken breasts', 'Chicken breast'],
    ['nappy', 'Diapers'],
    ['Washing-up liquid', 'Dish soap'],
    ['Mac & cheese', 'Macaroni cheese'],
    ['Children’s pain relief', "Children's pain relief"],
  ])('resolves %j to %s', (name, expected) => {
    expect(findSuggestion(name).name).toBe(expected);
  });

  test.each(['', 'ric', 'Rice pudding', 'constructor', '$1'])(
    'returns undefined for %j',
    name => {
      expect(findSuggestion(name)).toBeUndefined();
    },
  );
});

describe('findSuggestionBySuffix', () => {
  test('prefers the longest suffix', () => {
    expect(findSuggestionBySuffix('Organic peanut butter', 'food').name).toBe(
      'Peanut butter',
    );
  });

  test('ignores leading words', () => {
    expect(findSuggestionBySuffix('Rice pudding', 'food')).toBeUndefined();
  });

  test('ignores entries of the other kind', () => {
    expect(findSuggestionBySuffix('Dishwasher salt', 'supply')).toBeUndefined();
  });
});

describe('searchSuggestions', () => {
  test('ranks name prefixes before other matches', () => {
    expect(getNames(searchSuggestions('rice'))).toEqual([
      'Rice',
      'Rice noodles',
      'Rice cakes',
      'Brown rice',
      'Long-term white rice',
      'Vinegar',
    ]);
  });

  test('ranks an exact name before a longer name', () => {
    expect(searchSuggestions('garlic')[0].name).toBe('Garlic');
  });

  test('ranks an alias before a match inside a word', () => {
    expect(searchSuggestions('cola')[0].name).toBe('Soft drinks');
  });

  test.each([
    ['zucch', 'Courgettes'],
    ['butter peanut', 'Peanut butter'],
    ['tunas', 'Tuna'],
    ['JALAPEÑO', 'Chillies'],
  ])('matches %j to %s only', (query, expected) => {
    expect(getNames(searchSuggestions(query))).toEqual([expected]);
  });

  test('does not combine words from different aliases', () => {
    expect(searchSuggestions('cheddar feta')).toEqual([]);
  });

  test('finds a singular name by its plural', () => {
    expect(getNames(searchSuggestions('soaps'))).toContain('Bar soap');
  });

  test('filters by kind', () => {
    expect(getNames(searchSuggestions('coffee', 'supply'))).toEqual([
      'Coffee filters',
    ]);
  });

  test('returns catalogue order for a blank query', () => {
    expect(searchSuggestions(' ', 'supply')).toEqual(filterByKind('supply'));
  });
});

describe('createItemInput', () => {
  test('creates an item with no price or stock', () => {
    expect(createItemInput(findSuggestion('Rice'), FAMILY, 'metric')).toEqual({
      kind: 'food',
      name: 'Rice',
      category: 'Grains',
      unit: 'kg',
      packSize: 2,
      packPrice: 0,
      weeklyUse: 1,
      buyEvery: 2,
      pantryQty: 0,
      reserveQty: 0,
      barcode: null,
      keepsReserve: true,
      shelfLifeMonths: 24,
      otherPacks: [],
      isLongTerm: false,
      longTermGoal: null,
      catalogKey: 'rice',
    });
  });

  test('converts and rounds the weekly use for US units', () => {
    expect(createItemInput(findSuggestion('Rice'), FAMILY, 'us')).toMatchObject(
      { unit: 'lb', packSize: 5, weeklyUse: 2 },
    );
  });

  test.each([
    ['Eggs', 4.5, 18],
    ['Coffee', 100, 200],
    ['Dog food', 2, 4],
    ['Bleach', 0.1, 0.1],
    ['Diapers', 35, 35],
  ])('scales %s to %d for one adult and %d for a family', (name, ...uses) => {
    const weeklyUses = [ONE_ADULT, FAMILY].map(
      members =>
        createItemInput(findSuggestion(name), members, 'metric').weeklyUse,
    );
    expect(weeklyUses).toEqual(uses);
  });

  test('rejects a usUnit that has no conversion', () => {
    const suggestion = { ...findSuggestion('Rice'), usUnit: 'bag' };
    expect(() => createItemInput(suggestion, FAMILY, 'us')).toThrow(
      'no conversion from kg to bag',
    );
  });

  describe.each(['metric', 'us'])('in %s units', unitSystem => {
    test.each([ONE_ADULT, FAMILY, LARGEST_HOUSEHOLD])(
      'satisfies the item schema with every entry for %j',
      members => {
        for (const suggestion of SUGGESTION_CATALOG) {
          const input = createItemInput(suggestion, members, unitSystem);
          expect(itemInputSchema.parse(input)).toEqual(input);
        }
      },
    );

    test('rounds every weekly use by less than 15%', () => {
      const distortedEntries = SUGGESTION_CATALOG.filter(suggestion => {
        const input = createItemInput(suggestion, ONE_ADULT, unitSystem);
        const exactUse =
          suggestion.weeklyUse *
          getConversionFactor(suggestion.unit, input.unit);
        return Math.abs(input.weeklyUse / exactUse - 1) >= 0.15;
      });
      expect(getNames(distortedEntries)).toEqual([]);
    });
  });
});
